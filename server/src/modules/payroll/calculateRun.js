import Big from 'big.js';
import sql from 'sql-template-tag';
import {formatAmount} from '../../money.js';
import {getWorkingDates} from '../leave/workingDates.js';
import {calculatePayslip} from '../payslips/calculatePayslip.js';

// Whoever joins or left within this many days of the period is listed as left out.
const NEARBY_DAY_COUNT = 31;

/** One statement, so that employees, salaries and leave come from one snapshot. */
function listPayrollInputs(transaction, {periodStart, periodEnd}) {
  return transaction.queryRows(sql`
    select id as "employeeId", full_name as "employeeName", title as "employeeTitle",
      department as "employeeDepartment", hire_date as "hireDate", termination_date as "terminationDate",
      base_salary as base, recurring_allowance as allowances, recurring_deduction as deductions,
      (
        select coalesce(sum(case when is_half_day then 0.5 else 1 end), 0)::float8
        from payroll_unpaid_leave, unnest(counted_dates) as counted_date
        where employee_id = payroll_employees.id and status = 'approved'
          and end_date >= ${periodStart} and start_date <= ${periodEnd}
          and counted_date between greatest(${periodStart}, hire_date) and least(${periodEnd}, termination_date)
      ) as "unpaidLeaveDays"
    from payroll_employees
    where hire_date <= ${periodEnd}::date + ${NEARBY_DAY_COUNT}::integer
      and (termination_date is null or termination_date >= ${periodStart}::date - ${NEARBY_DAY_COUNT}::integer)
    order by full_name, id`);
}

function countEmployedDays({hireDate, terminationDate}, workingDates) {
  return workingDates.filter(
    date => date >= hireDate && (terminationDate === null || date <= terminationDate),
  ).length;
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
    unpaidLeaveDays: Math.min(input.unpaidLeaveDays, employedDays),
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
    const employedDays = countEmployedDays(input, workingDates);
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
