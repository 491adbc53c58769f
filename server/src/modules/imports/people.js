import sql from 'sql-template-tag';
import {buildAccessCondition} from '../../database/scope.js';
import {hasPermission} from '../../permissions.js';
import {listDirectoryMembers} from '../directory/queries.js';
import {membershipTable} from '../members/queries.js';
import {forEachInBatches} from './batches.js';

/** @typedef {{id: string, name: string, email?: string, isActive: boolean}} Person */

function addEmails(people, addresses) {
  const emailsById = new Map(addresses.map(({id, email}) => [id, email]));
  return people.map(person => ({...person, email: emailsById.get(person.id)}));
}

/** Only the addresses that the caller may see can name a member. */
export async function listMembers(transaction) {
  const {member} = transaction;
  const members = await listDirectoryMembers(transaction);
  const memberships = hasPermission(member, 'members:view')
    ? await transaction.queryRows(sql`
        select ${membershipTable.columns} from memberships where ${buildAccessCondition(member, membershipTable)}`)
    : [];
  return addEmails(
    members.map(({userId, displayName, isActive}) => ({id: userId, name: displayName, isActive})),
    memberships.map(({userId, email}) => ({id: userId, email})),
  );
}

/** Row-level security leaves only the addresses that the caller may see. */
export async function listEmployees(transaction) {
  const [employees, addresses] = await Promise.all([
    transaction.queryRows(sql`select id, full_name as name, not is_terminated as "isActive" from employee_directory`),
    transaction.queryRows(sql`select id, email from employees where tenant_id = ${transaction.member.tenantId}`),
  ]);
  return addEmails(employees, addresses);
}

function buildPersonKey(text) {
  return String(text).normalize().toLowerCase().replace(/\s+/g, ' ');
}

/**
 * Sets `field` to the id of the one of `people` whose name or e-mail address is in the cell.
 * With `inactiveCode`, naming a person who is not active is a problem of that code.
 */
export async function resolvePeople(rows, field, people, inactiveCode) {
  const peopleByKey = new Map();
  await forEachInBatches(people, person => {
    for (const key of new Set([person.name, person.email].filter(Boolean).map(buildPersonKey))) {
      peopleByKey.set(key, peopleByKey.has(key) ? 'several' : person);
    }
  });

  await forEachInBatches(rows.filter(row => row.getCell(field) !== ''), row => {
    const person = peopleByKey.get(buildPersonKey(row.getCell(field)));
    if (!person) {
      row.addProblem(field, 'unknown_person', `${field} matches no name or e-mail address`);
    } else if (person === 'several') {
      row.addProblem(field, 'ambiguous_person', `${field} matches more than one person`);
    } else if (inactiveCode && !person.isActive) {
      row.addProblem(field, inactiveCode, `${field} names a person who is not active`);
    } else {
      row.setValue(field, person.id);
    }
  });
}
