import sql from 'sql-template-tag';
import {buildAssignments} from '../../database/records.js';
import {formatAmount, parseAmount} from '../../money.js';
import {assertFullScope, hasFullScope} from '../../permissions.js';

/** Null when the employee has no pay, and when row-level security hides it. */
export const payColumn = sql`(
  select json_build_object(
    'baseSalary', base_salary::text,
    'recurringAllowance', recurring_allowance::text,
    'recurringDeduction', recurring_deduction::text
  )
  from employee_pay
  where (employee_pay.tenant_id, employee_pay.id) = (employees.tenant_id, employees.id)
) as pay`;

/** Returns the pay fields, or no fields when `member` may not see the pay of `employeeId`. */
export function presentPay(member, employeeId, pay) {
  if (employeeId !== member.employeeId && !hasFullScope(member, 'payroll:view')) {
    return {};
  }
  return {
    baseSalary: pay?.baseSalary ? formatAmount(pay.baseSalary, member.tenant) : null,
    recurringAllowance: formatAmount(pay?.recurringAllowance ?? 0, member.tenant),
    recurringDeduction: formatAmount(pay?.recurringDeduction ?? 0, member.tenant),
  };
}

/** Splits a request body into its checked `pay`, which is null without pay fields, and the rest. */
export function extractPay(
  member,
  {baseSalary, recurringAllowance, recurringDeduction, ...fields},
) {
  const payEntries = Object.entries({baseSalary, recurringAllowance, recurringDeduction}).filter(
    ([, amount]) => amount !== undefined,
  );
  if (payEntries.length === 0) {
    return {pay: null, fields};
  }
  assertFullScope(member, 'payroll:edit');
  const pay = Object.fromEntries(
    payEntries.map(([field, amount]) => [field, parseAmount(field, amount, member.tenant)]),
  );
  return {pay, fields};
}

/** Changes only the fields that `pay` defines. */
export function upsertPay(transaction, employeeId, pay) {
  return transaction.execute(sql`
    insert into employee_pay (id, base_salary, recurring_allowance, recurring_deduction)
    values (${employeeId}, ${pay.baseSalary}, ${pay.recurringAllowance ?? 0}, ${pay.recurringDeduction ?? 0})
    on conflict (tenant_id, id) do update set ${buildAssignments(pay)}`);
}
