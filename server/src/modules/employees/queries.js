import sql from 'sql-template-tag';
import {buildFilterConditions} from '../../database/listRecords.js';
import {getRecord, selectFields} from '../../database/records.js';
import {buildAccessCondition, buildEmployeeScopeCondition} from '../../database/scope.js';
import {selectEmployeeName} from '../directory/nameDirectories.js';
import {leaveBalanceColumn} from '../leave/balances.js';
import {tenantToday} from '../tenants/queries.js';
import {payColumn, presentPay} from './pay.js';

// "tenant" makes every app reload its membership, whose link or team may have changed.
export const EMPLOYEE_COLLECTIONS = [
  'employees',
  'directory',
  'attendance',
  'leave',
  'members',
  'tenant',
];

const employeeStatus = sql`app.get_employee_status(employees.status, employees.termination_date, ${tenantToday})`;

/** Pass each row through `presentEmployee`. */
export const employeeTable = {
  name: 'employees',
  module: 'employees',
  columns: sql`
    ${selectFields('employees', [
      'id',
      'tenantId',
      'fullName',
      'email',
      'department',
      'title',
      'managerId',
      'hireDate',
      'terminationDate',
      'customFields',
      'createdAt',
      'updatedAt',
    ])},
    ${employeeStatus} as status,
    ${selectEmployeeName('employees.manager_id')} as "managerName",
    (
      select json_build_object('id', membership_id, 'userId', user_id, 'status', membership_status)
      from employee_links where employee_links.employee_id = employees.id
    ) as membership,
    ${leaveBalanceColumn},
    ${payColumn}`,
  buildScopeCondition: member => buildEmployeeScopeCondition(member, 'employees', 'employees.id'),
};

export function buildEmployeeConditions({status, ...filters}) {
  return [
    ...buildFilterConditions(employeeTable, filters),
    // The planner expects an expression's value in few rows and would sort them all. COALESCE hides it.
    status && sql`coalesce(${employeeStatus} = ${status}, false)`,
  ].filter(Boolean);
}

export function presentEmployee(member, {pay, ...employee}) {
  return {...employee, ...presentPay(member, employee.id, pay)};
}

export async function getPresentedEmployee(transaction, id) {
  return presentEmployee(transaction.member, await getRecord(transaction, employeeTable, id));
}

export function countEmployeesByDepartment(transaction) {
  return transaction.queryRows(sql`
    select department as name, count(*) as "employeeCount"
    from employees
    where ${buildAccessCondition(transaction.member, employeeTable)} and department <> ''
    group by department
    order by department`);
}

export function summarizeEmployees(transaction) {
  return transaction.queryRow(sql`
    select count(*) as "totalCount",
      count(*) filter (where ${employeeStatus} = 'active') as "activeCount",
      count(*) filter (where ${employeeStatus} = 'onLeave') as "onLeaveCount"
    from employees
    where ${buildAccessCondition(transaction.member, employeeTable)}`);
}
