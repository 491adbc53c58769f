import sql, {raw} from 'sql-template-tag';
import {toColumnName} from '../../database/columnNames.js';

/**
 * Enqueues one statement that inserts `records`, which all have the same keys.
 * An undefined value is stored as null.
 */
export function enqueueRecords(transaction, tableName, records) {
  if (records.length === 0) {
    return;
  }
  const columns = Object.keys(records[0]).map(field => [field, toColumnName(field)]);
  const rows = records.map(record =>
    Object.fromEntries(columns.map(([field, column]) => [column, record[field]])),
  );
  const columnList = raw(columns.map(([, column]) => column).join(', '));
  transaction.enqueue(sql`
    insert into ${raw(tableName)} (${columnList})
    select ${columnList} from json_populate_recordset(null::${raw(tableName)}, ${JSON.stringify(rows)})`);
}
