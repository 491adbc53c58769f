import {PayrollRunScreen} from './PayrollRunScreen';
import {PayrollScreen} from './PayrollScreen';
import {PayslipScreen} from './PayslipScreen';

export const PAYROLL_SCREENS = [
  {name: 'Payroll', component: PayrollScreen, permission: 'payroll:view'},
  {name: 'PayrollRun', component: PayrollRunScreen, permission: 'payroll:view'},
  {name: 'Payslip', component: PayslipScreen, permission: 'payroll:view'},
];
