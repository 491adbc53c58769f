import {LeaveBalanceListScreen} from './LeaveBalanceListScreen';
import {LeaveBalanceScreen} from './LeaveBalanceScreen';
import {LeaveDetailScreen} from './LeaveDetailScreen';
import {LeaveFormScreen} from './LeaveFormScreen';
import {LeaveScreen} from './LeaveScreen';
import {LeaveYearScreen} from './LeaveYearScreen';

export const LEAVE_SCREENS = [
  {name: 'Leave', component: LeaveScreen, permission: 'leave:view'},
  {name: 'LeaveDetail', component: LeaveDetailScreen, permission: 'leave:view'},
  {name: 'LeaveForm', component: LeaveFormScreen, permission: 'leave:view'},
  {name: 'LeaveBalance', component: LeaveBalanceScreen, permission: 'leave:view'},
  {name: 'LeaveBalances', component: LeaveBalanceListScreen, permission: 'leave:view'},
  {name: 'LeaveYear', component: LeaveYearScreen, permission: 'leave:approve'},
];
