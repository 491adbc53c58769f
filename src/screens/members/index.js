import {MemberListScreen} from './MemberListScreen';

export const MEMBER_SCREENS = [
  {name: 'Members', component: MemberListScreen, permission: 'members:view'},
];
