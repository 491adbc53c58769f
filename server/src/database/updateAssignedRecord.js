import sql, {raw} from 'sql-template-tag';
import {getScope} from '../permissions.js';
import {toColumnName} from './columnNames.js';
import {updateRecord} from './records.js';

/**
 * `updateRecord` for a table with a handover policy, where a new user in `userField` can take the
 * record out of the member's scope.
 */
export async function updateAssignedRecord(transaction, table, id, values, userField) {
  const {[userField]: userId, ...otherValues} = values;
  if (userId === undefined || getScope(transaction.member, table.module) === 'all') {
    return updateRecord(transaction, table, id, values);
  }
  const record = await updateRecord(transaction, table, id, otherValues);
  // An UPDATE that reads a column must leave a row that the member can select. CURRENT OF reads none.
  await transaction.execute(sql`
    declare handed_over_row cursor for
    select from ${raw(table.name)} where tenant_id = ${record.tenantId} and id = ${id} for no key update`);
  await transaction.execute(sql`move handed_over_row`);
  await transaction.execute(sql`
    update ${raw(table.name)} set ${raw(toColumnName(userField))} = ${userId}
    where current of handed_over_row`);
  await transaction.execute(sql`close handed_over_row`);
  return {...record, [userField]: userId};
}
