// Compares rows with the records that the caller can see.
import sql, {raw} from 'sql-template-tag';
import {toColumnName} from '../../database/columnNames.js';
import {selectLabelSpelling} from '../../database/labels.js';
import {buildAccessCondition} from '../../database/scope.js';
import {forEachInBatches} from './batches.js';

const KEY_SEPARATOR = '\x1F';

/** Agrees with `app.build_label_key`. PostgreSQL accepts no NUL, and validation reports it. */
function buildKey(row, fields) {
  const text = fields.map(field => row.values[field] ?? '').join(KEY_SEPARATOR);
  return text.normalize().toLowerCase().replaceAll('\0', '');
}

/**
 * Returns the rows that equal a stored record in `fields`, ignoring case. Each record matches one row.
 * A set operation, because outdated statistics can turn a join into a nested loop.
 */
export async function listStoredRows(transaction, table, rows, fields) {
  const keys = new Map();
  await forEachInBatches(rows, row => keys.set(row, buildKey(row, fields)));
  const columns = fields
    .map(field => `coalesce(${toColumnName(field)}::text, '') collate "default"`)
    .join(', ');
  const matches = await transaction.queryRows(sql`
    select key, count(*) from (
      select json_array_elements_text(${JSON.stringify([...keys.values()].map(key => key.toWellFormed()))}) collate "C" as key
      intersect all
      select app.build_label_key(concat_ws(${KEY_SEPARATOR}::text, ${raw(columns)})) collate "C"
      from ${raw(table.name)} where ${buildAccessCondition(transaction.member, table)}
    ) as matches
    group by key`);

  const unmatchedCounts = new Map(matches.map(({key, count}) => [key, count]));
  return rows.filter(row => {
    const count = unmatchedCounts.get(keys.get(row));
    return count > 0 && unmatchedCounts.set(keys.get(row), count - 1);
  });
}

/** Adds a problem of `takenCode` where a stored record has the row's `field`, and one where an earlier row has. */
export async function checkUniqueField(transaction, table, rows, field, takenCode) {
  const filledRows = rows.filter(row => row.values[field]);
  for (const row of await listStoredRows(transaction, table, filledRows, [field])) {
    row.addProblem(field, takenCode, `${field} belongs to an existing record`);
  }
  const firstRowNumbers = new Map();
  await forEachInBatches(filledRows, row => {
    const key = buildKey(row, [field]);
    if (firstRowNumbers.has(key)) {
      row.addProblem(field, 'repeated_value', `${field} repeats row ${firstRowNumbers.get(key)}`);
    } else {
      firstRowNumbers.set(key, row.number);
    }
  });
}

/** The bulk form of `resolveLabel`: each label takes its stored spelling, or else its first in `records`. */
export async function resolveLabels(transaction, table, records, field) {
  const labels = [...new Set(records.map(record => record[field]))];
  const rows = await transaction.queryRows(sql`
    select label, coalesce(
      ${selectLabelSpelling(transaction.member, table, field, sql`labels.key`)},
      first_value(label) over (partition by key order by position)
    ) as spelling
    from (
      select label, position, app.build_label_key(label) collate "C" as key
      from unnest(${labels}::text[]) with ordinality as input (label, position)
    ) as labels`);
  const spellings = new Map(rows.map(({label, spelling}) => [label, spelling]));
  return records.map(record => ({...record, [field]: spellings.get(record[field])}));
}
