import sql, {join, raw} from 'sql-template-tag';
import {ConflictError, NotFoundError} from '../errors.js';
import {toColumnName} from './columnNames.js';
import {buildAccessCondition} from './scope.js';

/**
 * @typedef {object} Table
 * @property {string} name
 * @property {string} module The permission module that guards the table.
 * @property {import('sql-template-tag').Sql} columns The select list of a record, aliased to API field names.
 * @property {(member: object) => import('sql-template-tag').Sql} [buildScopeCondition]
 *   The rows that scope "own" or "team" reaches. Absent in a module without scopes.
 * @property {(transaction: object) => Promise<Table>} [chooseListTable] Returns the definition whose
 *   scope condition reads the member's rows fastest.
 */

// No rule computes with these, and a Date for each would be half the cost of a list in this process.
const FORMATTED_INSTANT_FIELDS = ['createdAt', 'updatedAt'];

function selectField(tableName, field) {
  const column = `${tableName}.${toColumnName(field)}`;
  const value = FORMATTED_INSTANT_FIELDS.includes(field) ? `app.format_instant(${column})` : column;
  return `${value} as "${field}"`;
}

/** Builds a select list from API field names, such as `tasks.due_date as "dueDate"`. */
export function selectFields(tableName, fields) {
  return raw(fields.map(field => selectField(tableName, field)).join(', '));
}

function listDefinedEntries(values) {
  return Object.entries(values).filter(([, value]) => value !== undefined);
}

function buildRecordCondition(transaction, table, id) {
  return sql`${buildAccessCondition(transaction.member, table)} and ${raw(table.name)}.id = ${id}`;
}

function assertRecordFound(record, table, id) {
  if (!record) {
    throw new NotFoundError(`${table.name} has no record with id ${id} in this tenant and scope`);
  }
  return record;
}

/** Returns the record, or undefined when it is outside the member's tenant and scope. */
export function findRecord(transaction, table, id) {
  return transaction.queryRow(sql`
    select ${table.columns} from ${raw(table.name)} where ${buildRecordCondition(transaction, table, id)}`);
}

export async function getRecord(transaction, table, id) {
  return assertRecordFound(await findRecord(transaction, table, id), table, id);
}

/** Returns the record, locked until the transaction ends. The member needs an update policy on it. */
export async function lockRecord(transaction, table, id) {
  const record = await transaction.queryRow(sql`
    select ${table.columns} from ${raw(table.name)}
    where ${buildRecordCondition(transaction, table, id)}
    for no key update`);
  return assertRecordFound(record, table, id);
}

/** The keys of `values` become column names, so they come from a strict schema or from code. */
export function insertRecord(transaction, table, values) {
  const entries = listDefinedEntries(values);
  return transaction.queryRow(sql`
    insert into ${raw(table.name)} (${raw(entries.map(([field]) => toColumnName(field)).join(', '))})
    values (${join(entries.map(([, value]) => value))})
    returning ${table.columns}`);
}

/** The SET list of a partial update: the fields that `values` defines, and `updated_at`. */
export function buildAssignments(values) {
  const assignments = listDefinedEntries(values).map(
    ([field, value]) => sql`${raw(toColumnName(field))} = ${value}`,
  );
  return join([...assignments, sql`updated_at = app.get_current_time()`]);
}

export async function updateRecord(transaction, table, id, values) {
  const record = await transaction.queryRow(sql`
    update ${raw(table.name)}
    set ${buildAssignments(values)}
    where ${buildRecordCondition(transaction, table, id)}
    returning ${table.columns}`);
  return assertRecordFound(record, table, id);
}

/** Answers 409 with the referencing table as `dependent` when other records depend on this one. */
export async function deleteRecord(transaction, table, id) {
  try {
    const record = await transaction.queryRow(sql`
      delete from ${raw(table.name)} where ${buildRecordCondition(transaction, table, id)} returning id`);
    assertRecordFound(record, table, id);
  } catch (error) {
    if (error.code !== 'invalid_reference') {
      throw error;
    }
    const dependent = error.cause.referencingTable;
    throw new ConflictError('record_in_use', `${dependent} depend on ${table.name} record ${id}`, {
      dependent,
    });
  }
}
