import {MemberListScreen} from './MemberListScreen';

export const MEMBER_SCREENS = [
  {name: 'Members', getComponent: () => MemberListScreen, permission: 'members:view'},
];
