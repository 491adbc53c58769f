import {randomUUID} from 'node:crypto';
import sql from 'sql-template-tag';
import {beginMemberRequest} from '../../database/beginRequest.js';
import {lockRecord, updateRecord} from '../../database/records.js';
import {insertWithCustomValues, mergeCustomValues} from '../customFields/values.js';
import {insertOpeningBalances} from '../leave/balances.js';
import {applyReinstatement, assertValidTermination} from './employeeRules.js';
import {extractPay, upsertPay} from './pay.js';
import {employeeTable, getPresentedEmployee} from './queries.js';

/** Inserts the employee with their pay and opening balances. Returns the id. */
async function insertEmployee(transaction, body) {
  const {pay, fields} = extractPay(transaction.member, body);
  const {
    id = randomUUID(),
    department = '',
    title = '',
    status = 'active',
    customFields = {},
  } = fields;
  assertValidTermination(fields);

  // No RETURNING: the row enters scope "own" or "team" only once the request context is read again.
  await transaction.execute(sql`
    insert into employees (id, full_name, email, department, title, manager_id, hire_date, termination_date, status, custom_fields)
    values (${id}, ${fields.fullName}, ${fields.email}, ${department}, ${title}, ${fields.managerId},
      ${fields.hireDate}, ${fields.terminationDate}, ${status}, ${customFields})`);
  if (pay) {
    await upsertPay(transaction, id, pay);
  }
  await insertOpeningBalances(transaction, [{employeeId: id, leaveBalance: fields.leaveBalance}]);
  return id;
}

/** `body` matches `employeeCreateSchema`. */
export async function createEmployee(transaction, body, {session, tenantId, now}) {
  async function insertAndRefreshMember() {
    const newId = await insertEmployee(transaction, body);
    // The new employee may be the caller or their direct report, which widens the caller's scope.
    await beginMemberRequest(transaction, session, tenantId, now);
    return newId;
  }
  const isCaller = newId => newId === transaction.member.employeeId;
  const id = await insertWithCustomValues(
    transaction,
    'employees',
    body.customFields,
    insertAndRefreshMember,
    isCaller,
  );
  return getPresentedEmployee(transaction, id);
}

/** `body` matches `employeeUpdateSchema`. */
export async function updateEmployee(transaction, id, body) {
  const {pay, fields} = extractPay(transaction.member, body);
  const employee = await lockRecord(transaction, employeeTable, id);
  const changes = applyReinstatement(employee, fields);
  assertValidTermination({...employee, ...changes});

  const values = await mergeCustomValues(transaction, 'employees', changes);
  await updateRecord(transaction, employeeTable, employee.id, values);
  if (pay) {
    await upsertPay(transaction, employee.id, pay);
  }
  // Read again, because the link changes after the update returns its row.
  return getPresentedEmployee(transaction, employee.id);
}
