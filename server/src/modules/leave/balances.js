import sql from 'sql-template-tag';
import {BALANCE_TYPES} from './balanceSchemas.js';

/** A scalar subquery for `{annual, sick}`. `employee` is the alias of a row with tenant_id and id. */
export function buildBalanceQuery(employee) {
  return sql`(
    select json_build_object(
      'annual', coalesce(sum(entries.days) filter (where entries.type = 'annual'), 0),
      'sick', coalesce(sum(entries.days) filter (where entries.type = 'sick'), 0)
    )
    from leave_balance_entries as entries
    where (entries.tenant_id, entries.employee_id) = (${employee}.tenant_id, ${employee}.id)
  )`;
}

/** For a select list over `employees`. Null unless it is the caller's own or within their leave scope. */
export const leaveBalanceColumn = sql`
  case when employees.id = (select app.get_employee_id())
    or (select app.has_permission('leave:view')) and (
      (select app.has_full_scope('leave'))
      or employees.id = any ((select app.get_scoped_employee_ids('leave'))::uuid[])
    )
  then ${buildBalanceQuery(sql`employees`)} end as "leaveBalance"`;

/** Inserts, in order, those of `{employeeId, type, kind, days, leaveYear?}` that change a balance. */
export async function insertBalanceEntries(transaction, entries) {
  const changes = entries.filter(entry => entry.days !== 0);
  if (changes.length > 0) {
    await transaction.execute(sql`
      insert into leave_balance_entries (employee_id, type, kind, days, leave_year)
      select * from json_to_recordset(${JSON.stringify(changes)})
        as entries ("employeeId" uuid, type text, kind text, days numeric, "leaveYear" smallint)`);
  }
}

/** Records the `leaveBalance` of each new `{employeeId, leaveBalance?}`. Needs employees:create. */
export function insertOpeningBalances(transaction, employees) {
  return insertBalanceEntries(
    transaction,
    employees.flatMap(({employeeId, leaveBalance}) =>
      BALANCE_TYPES.map(type => ({
        employeeId,
        type,
        kind: 'opening',
        days: leaveBalance?.[type] ?? 0,
      })),
    ),
  );
}
