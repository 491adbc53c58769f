import sql from 'sql-template-tag';
import {buildAccessCondition} from '../../database/scope.js';
import {hasPermission} from '../../permissions.js';
import {listDirectoryMembers} from '../directory/queries.js';
import {membershipTable} from '../members/queries.js';
import {forEachInBatches} from './batches.js';

/** @typedef {{id: string, name: string, email?: string, hireDate?: string, isActive: boolean}} Person */

function addDetails(people, details) {
  const detailsById = new Map(details.map(row => [row.id, row]));
  return people.map(person => ({...person, ...detailsById.get(person.id)}));
}

/** Only the addresses that the caller may see can name a member. */
export async function listMembers(transaction) {
  const {member} = transaction;
  const members = await listDirectoryMembers(transaction);
  const memberships = hasPermission(member, 'members:view')
    ? await transaction.queryRows(sql`
        select ${membershipTable.columns} from memberships where ${buildAccessCondition(member, membershipTable)}`)
    : [];
  return addDetails(
    members.map(({userId, displayName, isActive}) => ({id: userId, name: displayName, isActive})),
    memberships.map(({userId, email}) => ({id: userId, email})),
  );
}

/** Row-level security leaves only the details that the caller may see. */
export async function listEmployees(transaction) {
  const [employees, details] = await Promise.all([
    transaction.queryRows(
      sql`select id, full_name as name, not is_terminated as "isActive" from employee_directory`,
    ),
    transaction.queryRows(
      sql`select id, email, hire_date as "hireDate" from employees where tenant_id = ${transaction.member.tenantId}`,
    ),
  ]);
  return addDetails(employees, details);
}

/** Ignores case, spacing and the brackets of "Ann Lee <ann@example.com>". */
export function buildNameKey(text) {
  return String(text)
    .normalize()
    .toLowerCase()
    .replace(/[\s<>()]+/g, ' ')
    .trim();
}

/** The texts that tell `person` from a namesake, the most readable first. */
function listQualifiedNames({id, name, email, hireDate}) {
  return [email, hireDate, id].filter(Boolean).map(detail => `${name} (${detail})`);
}

/** Returns a Map by id of the text that `resolvePeople` resolves to each of `people`. */
export function buildPersonLabels(people) {
  const nameCounts = new Map();
  for (const key of people.map(person => buildNameKey(person.name))) {
    nameCounts.set(key, (nameCounts.get(key) ?? 0) + 1);
  }
  const buildLabel = person =>
    nameCounts.get(buildNameKey(person.name)) > 1 ? listQualifiedNames(person)[0] : person.name;
  return new Map(people.map(person => [person.id, buildLabel(person)]));
}

/**
 * Sets `field` to the id of the one of `people` whose name, e-mail address or id is in the cell.
 * With `inactiveCode`, naming a person who is not active is a problem of that code.
 */
export async function resolvePeople(rows, field, people, inactiveCode) {
  const filledRows = rows.filter(row => row.getCell(field) !== '');
  if (filledRows.length === 0) {
    return;
  }
  const peopleByKey = new Map();
  await forEachInBatches(people, person => {
    const texts = [person.name, person.email, person.id, ...listQualifiedNames(person)];
    for (const key of new Set(texts.filter(Boolean).map(buildNameKey))) {
      peopleByKey.set(key, peopleByKey.has(key) ? 'several' : person);
    }
  });

  await forEachInBatches(filledRows, row => {
    const person = peopleByKey.get(buildNameKey(row.getCell(field)));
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
