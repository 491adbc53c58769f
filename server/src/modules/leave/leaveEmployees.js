import sql, {raw} from 'sql-template-tag';
import {acquireTenantLock} from '../../database/locks.js';
import {buildEmployeeScopeCondition} from '../../database/scope.js';
import {buildUnindexedSearchCondition} from '../../database/search.js';
import {InvalidReferenceError} from '../../errors.js';
import {buildBalanceQuery} from './balances.js';

export const employeeBalanceTable = {
  name: 'leave_employees',
  module: 'leave',
  columns: sql`
    leave_employees.id,
    leave_employees.id as "employeeId",
    leave_employees.full_name as "employeeName",
    leave_employees.hire_date as "hireDate",
    leave_employees.termination_date as "terminationDate",
    ${buildBalanceQuery(sql`leave_employees`)} as balance,
    (
      select json_build_object(
        'annual', coalesce(sum(days) filter (where type = 'annual'), 0),
        'sick', coalesce(sum(days) filter (where type = 'sick'), 0)
      )
      from leave_requests
      where (tenant_id, employee_id) = (leave_employees.tenant_id, leave_employees.id) and status = 'pending'
    ) as "pendingDays"`,
  buildScopeCondition: member => buildEmployeeScopeCondition(member, 'leave', 'leave_employees.id'),
};

export const BALANCES_BY_NAME = {
  columns: ['full_name', 'id'],
  direction: 'asc',
  getCursorValues: employee => [employee.employeeName, employee.employeeId],
};

export function buildNotLeftCondition(date) {
  return sql`(leave_employees.termination_date is null or leave_employees.termination_date >= ${date})`;
}

/** Matches the rows of a table with an `employee_id` whose employee matches `search`. */
export function buildEmployeeSearchConditions(tableName, search) {
  if (!search) {
    return [];
  }
  return [
    sql`${raw(tableName)}.employee_id in (
      select id from leave_employees
      where ${buildUnindexedSearchCondition(sql`name_search_text`, search)})`,
  ];
}

/** Returns the employee that a request body names, with their balance and pending days. */
export async function getLeaveEmployee(transaction, employeeId) {
  const employee = await transaction.queryRow(sql`
    select ${employeeBalanceTable.columns} from leave_employees where id = ${employeeId}`);
  if (!employee) {
    throw new InvalidReferenceError('employeeId', employeeId, 'employee in this tenant and scope');
  }
  return employee;
}

/**
 * Every write of leave or of a balance takes this lock before it reads, and so does every payroll
 * write. A balance is therefore never spent twice, and no approval slips past a finalisation.
 */
export function acquireLeaveLock(transaction) {
  return acquireTenantLock(transaction, 'leave');
}
