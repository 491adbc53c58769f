import {EmployeeDetailScreen} from './EmployeeDetailScreen';
import {EmployeeFormScreen} from './EmployeeFormScreen';
import {EmployeeListScreen} from './EmployeeListScreen';

export const EMPLOYEE_SCREENS = [
  {name: 'Employees', getComponent: () => EmployeeListScreen, permission: 'employees:view'},
  {name: 'EmployeeDetail', getComponent: () => EmployeeDetailScreen, permission: 'employees:view'},
  {name: 'EmployeeForm', getComponent: () => EmployeeFormScreen, permission: 'employees:view'},
];
