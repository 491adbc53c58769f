import {randomUUID} from 'node:crypto';
import sql from 'sql-template-tag';
import {insertOpeningBalances} from '../leave/balances.js';
import {assertValidTermination} from './employeeRules.js';
import {extractPay, upsertPay} from './pay.js';

/** Creates an employee from a parsed `employeeCreateSchema` body. Returns the id. */
export async function insertEmployee(transaction, body) {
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
