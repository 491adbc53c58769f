import sql from 'sql-template-tag';
import {getRecord, selectFields} from '../../database/records.js';
import {ConflictError} from '../../errors.js';
import {acquireLeaveLock} from '../leave/leaveEmployees.js';

/** A run belongs to no employee, so scope "own" reaches none. */
const buildScopeCondition = () => sql`false`;

export const runTable = {
  name: 'payroll_runs',
  module: 'payroll',
  columns: selectFields('payroll_runs', [
    'id',
    'tenantId',
    'periodStart',
    'periodEnd',
    'status',
    'totalNet',
    'workingDays',
    'payslipCount',
    'partPaidCount',
    'leftOutCount',
    'finalisedAt',
    'finalisedBy',
    'createdAt',
    'updatedAt',
  ]),
  buildScopeCondition,
};

export const LATEST_RUN_FIRST = {
  columns: ['period_start'],
  direction: 'desc',
  getCursorValues: run => [run.periodStart],
};

export const omissionTable = {
  name: 'payroll_omissions',
  module: 'payroll',
  columns: sql`
    payroll_omissions.employee_id as id,
    ${selectFields('payroll_omissions', ['employeeId', 'employeeName', 'reason'])}`,
  buildScopeCondition,
};

export const OMISSIONS_BY_NAME = {
  columns: ['employee_name', 'employee_id'],
  direction: 'asc',
  getCursorValues: omission => [omission.employeeName, omission.employeeId],
};

export async function getDraftRun(transaction, id) {
  const run = await getRecord(transaction, runTable, id);
  if (run.status === 'finalised') {
    throw new ConflictError('payroll_finalised', `payroll run ${id} has status "finalised"`);
  }
  return run;
}

export async function lockDraftRun(transaction, id) {
  await acquireLeaveLock(transaction);
  return getDraftRun(transaction, id);
}

export function refreshPayslipNames(transaction, runId) {
  return transaction.execute(sql`call app.refresh_payslip_names(${runId})`);
}

export function updateTotalNet(transaction, runId) {
  return transaction.execute(sql`
    update payroll_runs
    set total_net = (select sum(net) from payslips where run_id = ${runId}), updated_at = app.get_current_time()
    where id = ${runId}`);
}

/** The month that follows the latest run, or the current calendar month for the first. */
export function getNextPeriod(transaction) {
  return transaction.queryRow(sql`
    select period_start as "periodStart", period_end as "periodEnd",
      cardinality(app.list_working_dates(period_start, period_end)) as "workingDays"
    from coalesce(
      (select max(period_end) + 1 from payroll_runs),
      date_trunc('month', ${transaction.member.tenant.today}::timestamp)::date
    ) as period_start, cast(period_start + interval '1 month - 1 day' as date) as period_end`);
}

export async function countEmployeesWithoutSalary(transaction, run) {
  const {count} = await transaction.queryRow(sql`
    select count(*) from payroll_omissions where run_id = ${run.id} and reason = 'noSalary'`);
  return count;
}

export async function countPendingUnpaidLeave(transaction, {periodStart, periodEnd}) {
  const {count} = await transaction.queryRow(sql`
    select count(*) from payroll_unpaid_leave
    where status = 'pending' and exists (
      select from unnest(counted_dates) as counted_date where counted_date between ${periodStart} and ${periodEnd})`);
  return count;
}
