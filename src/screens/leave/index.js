import {LeaveBalanceScreen} from './LeaveBalanceScreen';
import {LeaveBalancesScreen} from './LeaveBalancesScreen';
import {LeaveDetailScreen} from './LeaveDetailScreen';
import {LeaveFormScreen} from './LeaveFormScreen';
import {LeaveScreen} from './LeaveScreen';
import {LeaveYearScreen} from './LeaveYearScreen';

export const LEAVE_SCREENS = [
  {name: 'Leave', component: LeaveScreen, permission: 'leave:view'},
  {name: 'LeaveDetail', component: LeaveDetailScreen, permission: 'leave:view'},
  {name: 'LeaveForm', component: LeaveFormScreen, permission: 'leave:view'},
  {name: 'LeaveBalance', component: LeaveBalanceScreen, permission: 'leave:view'},
  {name: 'LeaveBalances', component: LeaveBalancesScreen, permission: 'leave:view'},
  {name: 'LeaveYear', component: LeaveYearScreen, permission: 'leave:approve'},
];
