import {PayrollRunScreen} from './PayrollRunScreen';
import {PayrollScreen} from './PayrollScreen';
import {PayslipDetailScreen} from './PayslipDetailScreen';

export const PAYROLL_SCREENS = [
  {name: 'Payroll', getComponent: () => PayrollScreen, permission: 'payroll:view'},
  {name: 'PayrollRun', getComponent: () => PayrollRunScreen, permission: 'payroll:view'},
  {name: 'PayslipDetail', getComponent: () => PayslipDetailScreen, permission: 'payroll:view'},
];
