import sql from 'sql-template-tag';
import {buildFilterConditions, listRecords} from '../../database/listRecords.js';
import {selectFields} from '../../database/records.js';
import {buildEmployeeScopeCondition} from '../../database/scope.js';
import {buildUnindexedSearchCondition} from '../../database/search.js';
import {getScope} from '../../permissions.js';

const finalisedCondition = sql`payslips.run_id in (select run_id from finalised_payroll_periods)`;

/** Row-level security hides drafts from scope "own". */
export const payslipTable = {
  name: 'payslips',
  module: 'payroll',
  columns: sql`
    ${selectFields('payslips', [
      'id',
      'tenantId',
      'runId',
      'periodStart',
      'periodEnd',
      'employeeId',
      'employeeName',
      'employeeTitle',
      'employeeDepartment',
      'hireDate',
      'terminationDate',
      'workingDays',
      'notEmployedDays',
      'isPartPaid',
      'base',
      'notEmployedAmount',
      'unpaidLeaveAmount',
      'allowances',
      'deductions',
      'uncollectedDeductions',
      'net',
      'isAllowancesEdited',
      'isDeductionsEdited',
      'createdAt',
      'updatedAt',
    ])},
    payslips.unpaid_leave_days::float8 as "unpaidLeaveDays",
    (payslips.working_days - payslips.not_employed_days - payslips.unpaid_leave_days)::float8 as "paidDays",
    case when ${finalisedCondition} then 'finalised' else 'draft' end as status`,
  buildScopeCondition: member =>
    buildEmployeeScopeCondition(member, 'payroll', 'payslips.employee_id'),
};

const PAYSLIPS_BY_NAME = {
  columns: ['employee_name', 'id'],
  direction: 'asc',
  getCursorValues: payslip => [payslip.employeeName, payslip.id],
};

const LATEST_PERIOD_FIRST = {
  columns: ['period_start', 'id'],
  direction: 'desc',
  getCursorValues: payslip => [payslip.periodStart, payslip.id],
};

export function listPayslips(transaction, {limit, cursor, search, status, ...filters}) {
  // The search index knows neither the run nor the policy of scope "own". Both leave few rows.
  const isSearchIndexed = !filters.runId && getScope(transaction.member, 'payroll') === 'all';
  const conditions = [
    ...buildFilterConditions(payslipTable, filters),
    // IS TRUE keeps the planner from joining, which would sort every payslip.
    status === 'finalised' && sql`(${finalisedCondition}) is true`,
    // Drafts are few, and their own condition can use the index of runs.
    status === 'draft' &&
      sql`payslips.run_id = any(array(select id from payroll_runs where status = 'draft'))`,
    search && !isSearchIndexed && buildUnindexedSearchCondition(sql`payslips.search_text`, search),
  ].filter(Boolean);
  const order = filters.runId ? PAYSLIPS_BY_NAME : LATEST_PERIOD_FIRST;
  return listRecords(transaction, payslipTable, {
    limit,
    cursor,
    order,
    conditions,
    search: isSearchIndexed ? search : undefined,
  });
}

export function getRecurringAmounts(transaction, employeeId) {
  return transaction.queryRow(sql`
    select recurring_allowance as allowances, recurring_deduction as deductions
    from employee_pay
    where id = ${employeeId}`);
}
