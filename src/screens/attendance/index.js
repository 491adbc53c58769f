import {AttendanceScreen} from './AttendanceScreen';
import {EmployeeAttendanceScreen} from './EmployeeAttendanceScreen';

export const ATTENDANCE_SCREENS = [
  {name: 'Attendance', component: AttendanceScreen, permission: 'attendance:view'},
  {name: 'EmployeeAttendance', component: EmployeeAttendanceScreen, permission: 'attendance:view'},
];
