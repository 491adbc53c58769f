import {EmployeeDetailScreen} from './EmployeeDetailScreen';
import {EmployeeFormScreen} from './EmployeeFormScreen';
import {EmployeeListScreen} from './EmployeeListScreen';

export const EMPLOYEE_SCREENS = [
  {name: 'Employees', component: EmployeeListScreen, permission: 'employees:view'},
  {name: 'EmployeeDetail', component: EmployeeDetailScreen, permission: 'employees:view'},
  {name: 'EmployeeForm', component: EmployeeFormScreen, permission: 'employees:view'},
];
