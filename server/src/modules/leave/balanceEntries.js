import sql from 'sql-template-tag';
import {insertRecord, selectFields} from '../../database/records.js';
import {buildEmployeeScopeCondition} from '../../database/scope.js';
import {assertFullScope} from '../../permissions.js';
import {selectEmployeeName} from '../directory/nameDirectories.js';
import {acquireLeaveLock, getLeaveEmployee} from './leaveEmployees.js';
import {createInsufficientBalanceError} from './leaveRules.js';

const requestOfEntry = sql`
  from leave_requests
  where (tenant_id, id) = (leave_balance_entries.tenant_id, leave_balance_entries.request_id)`;

export const balanceEntryTable = {
  name: 'leave_balance_entries',
  module: 'leave',
  columns: sql`
    ${selectFields('leave_balance_entries', [
      'id',
      'sequenceNumber',
      'employeeId',
      'type',
      'kind',
      'reason',
      'requestId',
      'leaveYear',
      'createdBy',
      'createdAt',
    ])},
    ${selectEmployeeName('leave_balance_entries.employee_id')} as "employeeName",
    leave_balance_entries.days::float8,
    (select start_date ${requestOfEntry}) as "requestStart",
    (select end_date ${requestOfEntry}) as "requestEnd",
    (
      select (coalesce(sum(earlier.days), 0) + leave_balance_entries.days)::float8
      from leave_balance_entries as earlier
      where (earlier.tenant_id, earlier.employee_id, earlier.type)
          = (leave_balance_entries.tenant_id, leave_balance_entries.employee_id, leave_balance_entries.type)
        and earlier.sequence_number < leave_balance_entries.sequence_number
    ) as "balanceAfter"`,
  buildScopeCondition: member =>
    buildEmployeeScopeCondition(member, 'leave', 'leave_balance_entries.employee_id'),
};

/** `body` matches `adjustmentSchema`. */
export async function adjustBalance(transaction, body) {
  const {member} = transaction;
  if (body.employeeId === member.employeeId) {
    assertFullScope(member, 'leave:approve');
  }
  await acquireLeaveLock(transaction);
  const {balance} = await getLeaveEmployee(transaction, body.employeeId);
  if (body.type === 'annual' && balance.annual + body.days < 0) {
    throw createInsufficientBalanceError(-body.days, balance.annual);
  }
  return insertRecord(transaction, balanceEntryTable, {...body, kind: 'adjustment'});
}
