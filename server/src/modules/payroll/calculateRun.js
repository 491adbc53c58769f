import Big from 'big.js';
import {formatAmount} from '../../money.js';
import {getWorkingDates} from '../leave/workingDates.js';
import {calculatePayslip} from '../payslips/calculatePayslip.js';
import {listPayrollInputs} from './payrollInputs.js';

function isEmployedOn({hireDate, terminationDate}, date) {
  return date >= hireDate && (terminationDate === null || date <= terminationDate);
}

function countUnpaidLeaveDays(input) {
  return input.unpaidDates
    .filter(({date}) => isEmployedOn(input, date))
    .reduce((total, {days}) => total + days, 0);
}

function findOmissionReason(input, employedDays, {periodStart, periodEnd}) {
  if (input.hireDate > periodEnd) {
    return 'hiredAfterPeriod';
  }
  if (input.terminationDate !== null && input.terminationDate < periodStart) {
    return 'leftBeforePeriod';
  }
  if (employedDays === 0) {
    return 'noWorkingDays';
  }
  return input.base === null ? 'noSalary' : undefined;
}

function buildPayslip(input, {employedDays, workingDates, previousPayslip, tenant}) {
  const {isAllowancesEdited = false, isDeductionsEdited = false} = previousPayslip ?? {};
  const {hireDate, terminationDate} = input;
  const payslip = {
    ...input,
    hireDate: hireDate > workingDates[0] ? hireDate : null,
    terminationDate:
      terminationDate !== null && terminationDate < workingDates.at(-1) ? terminationDate : null,
    workingDays: workingDates.length,
    notEmployedDays: workingDates.length - employedDays,
    // A request keeps its counted dates when holidays are added, so they can outnumber the working days.
    unpaidLeaveDays: Math.min(countUnpaidLeaveDays(input), employedDays),
    allowances: isAllowancesEdited ? previousPayslip.allowances : input.allowances,
    deductions: isDeductionsEdited ? previousPayslip.deductions : input.deductions,
    isAllowancesEdited,
    isDeductionsEdited,
  };
  return Object.assign(payslip, calculatePayslip(payslip, tenant));
}

/**
 * Calculates `period` from today's employees, salaries, leave and calendar, and writes nothing.
 * `previousPayslips` maps employee ids to the stored payslips whose manual edits are kept.
 */
export async function calculateRun(transaction, period, previousPayslips = new Map()) {
  const {tenant} = transaction.member;
  const workingDates = await getWorkingDates(transaction, {
    start: period.periodStart,
    end: period.periodEnd,
    endField: 'periodEnd',
  });
  const payslips = [];
  const omissions = [];
  for (const input of await listPayrollInputs(transaction, period)) {
    const {employeeId, employeeName} = input;
    const employedDays = workingDates.filter(date => isEmployedOn(input, date)).length;
    const reason = findOmissionReason(input, employedDays, period);
    if (reason) {
      omissions.push({employeeId, employeeName, reason});
    } else {
      const previousPayslip = previousPayslips.get(employeeId);
      payslips.push(buildPayslip(input, {employedDays, workingDates, previousPayslip, tenant}));
    }
  }
  const totals = {
    totalNet: formatAmount(
      payslips.reduce((total, {net}) => total.plus(net), new Big(0)),
      tenant,
    ),
    workingDays: workingDates.length,
    payslipCount: payslips.length,
    partPaidCount: payslips.filter(payslip => payslip.notEmployedDays + payslip.unpaidLeaveDays > 0)
      .length,
    leftOutCount: omissions.length,
  };
  return {payslips, omissions, totals};
}
