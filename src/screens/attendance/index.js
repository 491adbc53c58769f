import {AttendanceHistoryScreen} from './AttendanceHistoryScreen';
import {AttendanceScreen} from './AttendanceScreen';

export const ATTENDANCE_SCREENS = [
  {name: 'Attendance', component: AttendanceScreen, permission: 'attendance:view'},
  {name: 'AttendanceHistory', component: AttendanceHistoryScreen, permission: 'attendance:view'},
];
