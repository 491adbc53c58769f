import {PayrollRunScreen} from './PayrollRunScreen';
import {PayrollScreen} from './PayrollScreen';
import {PayslipDetailScreen} from './PayslipDetailScreen';

export const PAYROLL_SCREENS = [
  {name: 'Payroll', component: PayrollScreen, permission: 'payroll:view'},
  {name: 'PayrollRun', component: PayrollRunScreen, permission: 'payroll:view'},
  {name: 'PayslipDetail', component: PayslipDetailScreen, permission: 'payroll:view'},
];
