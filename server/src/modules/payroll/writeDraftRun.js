import sql, {raw} from 'sql-template-tag';
import {toColumnName} from '../../database/columnNames.js';
import {insertRecord, updateRecord} from '../../database/records.js';
import {acquireLeaveLock} from '../leave/leaveEmployees.js';
import {payslipTable} from '../payslips/queries.js';
import {calculateRun} from './calculateRun.js';
import {runTable} from './queries.js';

/** A draft is outdated when one of these differs. Its other amounts follow from them. */
const FIGURE_FIELDS = [
  'hireDate',
  'terminationDate',
  'workingDays',
  'notEmployedDays',
  'unpaidLeaveDays',
  'base',
  'allowances',
  'deductions',
];
const PAYSLIP_FIELDS = [
  ...FIGURE_FIELDS,
  'employeeId',
  'employeeName',
  'employeeTitle',
  'employeeDepartment',
  'notEmployedAmount',
  'unpaidLeaveAmount',
  'uncollectedDeductions',
  'net',
  'isAllowancesEdited',
  'isDeductionsEdited',
];
const PAYSLIP_COLUMNS = PAYSLIP_FIELDS.map(toColumnName);

function isChanged(payslip, storedPayslip, fields) {
  return !storedPayslip || fields.some(field => payslip[field] !== storedPayslip[field]);
}

function upsertPayslips(transaction, run, payslips) {
  const rows = payslips.map(payslip =>
    Object.fromEntries(
      PAYSLIP_FIELDS.map((field, index) => [PAYSLIP_COLUMNS[index], payslip[field]]),
    ),
  );
  const columns = raw(PAYSLIP_COLUMNS.join(', '));
  return transaction.execute(sql`
    insert into payslips (run_id, period_start, period_end, ${columns})
    select ${run.id}, ${run.periodStart}, ${run.periodEnd}, ${columns}
    from json_populate_recordset(null::payslips, ${JSON.stringify(rows)})
    on conflict (tenant_id, employee_id, period_start) do update
    set (${columns}, updated_at) = (
      ${raw(PAYSLIP_COLUMNS.map(column => `excluded.${column}`).join(', '))}, excluded.updated_at)`);
}

function insertOmissions(transaction, run, omissions) {
  return transaction.execute(sql`
    insert into payroll_omissions (run_id, employee_id, employee_name, reason)
    select ${run.id}, * from json_to_recordset(${JSON.stringify(omissions)})
      as omissions ("employeeId" uuid, "employeeName" text, reason text)`);
}

/** Calculates the draft `run` afresh. `obsoletePayslips` are stored ones that it no longer contains. */
async function compareWithDraft(transaction, run) {
  const rows = await transaction.queryRows(
    sql`select ${payslipTable.columns} from payslips where run_id = ${run.id}`,
  );
  const storedPayslips = new Map(rows.map(payslip => [payslip.employeeId, payslip]));
  const calculation = await calculateRun(transaction, run, storedPayslips);
  const paidEmployeeIds = new Set(calculation.payslips.map(payslip => payslip.employeeId));
  return {
    ...calculation,
    obsoletePayslips: rows.filter(payslip => !paidEmployeeIds.has(payslip.employeeId)),
    listChangedPayslips: fields =>
      calculation.payslips.filter(payslip =>
        isChanged(payslip, storedPayslips.get(payslip.employeeId), fields),
      ),
  };
}

export async function createDraftRun(transaction, fields) {
  await acquireLeaveLock(transaction);
  const {payslips, omissions, totals} = await calculateRun(transaction, fields);
  const run = await insertRecord(transaction, runTable, {...fields, ...totals});
  await upsertPayslips(transaction, run, payslips);
  await insertOmissions(transaction, run, omissions);
  return run;
}

/** Payslips keep their ids and manual edits. */
export async function recalculateDraftRun(transaction, run) {
  const {omissions, totals, obsoletePayslips, listChangedPayslips} = await compareWithDraft(
    transaction,
    run,
  );
  await transaction.execute(
    sql`delete from payslips where id = any(${obsoletePayslips.map(({id}) => id)})`,
  );
  await upsertPayslips(transaction, run, listChangedPayslips(PAYSLIP_FIELDS));
  await transaction.execute(sql`delete from payroll_omissions where run_id = ${run.id}`);
  await insertOmissions(transaction, run, omissions);
  return updateRecord(transaction, runTable, run.id, totals);
}

/** Returns the employees whom recalculating would pay differently, or newly leave out for want of a salary. */
export async function listOutdatedEmployees(transaction, run) {
  const {omissions, obsoletePayslips, listChangedPayslips} = await compareWithDraft(
    transaction,
    run,
  );
  const {storedOmissionIds} = await transaction.queryRow(sql`
    select array(select employee_id from payroll_omissions where run_id = ${run.id}) as "storedOmissionIds"`);
  const reportedIds = new Set([
    ...storedOmissionIds,
    ...obsoletePayslips.map(payslip => payslip.employeeId),
  ]);
  const newOmissions = omissions.filter(
    ({employeeId, reason}) => reason === 'noSalary' && !reportedIds.has(employeeId),
  );
  return [...listChangedPayslips(FIGURE_FIELDS), ...obsoletePayslips, ...newOmissions].map(
    ({employeeId, employeeName}) => ({employeeId, employeeName}),
  );
}
