import {formatCalendarDate} from '../../utils/dates';
import {formatCount, joinDetails} from '../../utils/text';

export function isPayslipEdited(payslip) {
  return payslip.isAllowancesEdited || payslip.isDeductionsEdited;
}

/** Returns "Joined 16 Feb", "Left 20 Feb", both, or "" for someone employed throughout. */
export function describeEmployment({hireDate, terminationDate}) {
  return joinDetails(
    hireDate && `Joined ${formatCalendarDate(hireDate, 'd MMM')}`,
    terminationDate && `Left ${formatCalendarDate(terminationDate, 'd MMM')}`,
  );
}

/** Returns why `payslip` is part-paid, or "" when it is not. */
export function describePartPay(payslip) {
  return joinDetails(
    describeEmployment(payslip),
    payslip.unpaidLeaveDays > 0 && formatCount(payslip.unpaidLeaveDays, 'unpaid day'),
  );
}
