import {AttendanceScreen} from './AttendanceScreen';
import {EmployeeAttendanceScreen} from './EmployeeAttendanceScreen';

export const ATTENDANCE_SCREENS = [
  {name: 'Attendance', getComponent: () => AttendanceScreen, permission: 'attendance:view'},
  {
    name: 'EmployeeAttendance',
    getComponent: () => EmployeeAttendanceScreen,
    permission: 'attendance:view',
  },
];
