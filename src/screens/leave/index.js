import {LeaveBalanceListScreen} from './LeaveBalanceListScreen';
import {LeaveBalanceScreen} from './LeaveBalanceScreen';
import {LeaveDetailScreen} from './LeaveDetailScreen';
import {LeaveFormScreen} from './LeaveFormScreen';
import {LeaveScreen} from './LeaveScreen';
import {LeaveYearScreen} from './LeaveYearScreen';

export const LEAVE_SCREENS = [
  {name: 'Leave', getComponent: () => LeaveScreen, permission: 'leave:view'},
  {name: 'LeaveDetail', getComponent: () => LeaveDetailScreen, permission: 'leave:view'},
  {name: 'LeaveForm', getComponent: () => LeaveFormScreen, permission: 'leave:view'},
  {name: 'LeaveBalance', getComponent: () => LeaveBalanceScreen, permission: 'leave:view'},
  {name: 'LeaveBalances', getComponent: () => LeaveBalanceListScreen, permission: 'leave:view'},
  {name: 'LeaveYear', getComponent: () => LeaveYearScreen, permission: 'leave:approve'},
];
