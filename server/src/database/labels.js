// A label is free text that groups records, such as a category. A table stores it in a column
// beside a generated "<column>_key", which ignores case.
import sql, {empty, raw} from 'sql-template-tag';
import {buildAccessCondition} from './scope.js';

const MAX_SUGGESTION_COUNT = 200;

/** A sub-select, so that a prepared statement computes the key once and not for each row. */
function selectLabelKey(label) {
  return sql`(select app.build_label_key(${label}))`;
}

/** Builds a condition for each defined filter. The keys of `filters` become column names. */
export function buildLabelConditions(table, filters) {
  return Object.entries(filters)
    .filter(([, label]) => label !== undefined)
    .map(
      ([column, label]) => sql`${raw(`${table.name}.${column}_key`)} = ${selectLabelKey(label)}`,
    );
}

/**
 * The sub-select of a stored spelling of the label whose key is the SQL expression `key`.
 * It seeks in key order: given an equality, the planner expects an early match and scans the table.
 */
export function selectLabelSpelling(member, table, column, key, excludedId) {
  const keyColumn = raw(`${column}_key`);
  return sql`(
    select case when ${keyColumn} = ${key} then ${raw(column)} end
    from ${raw(table.name)}
    where ${buildAccessCondition(member, table)} and ${keyColumn} >= ${key}
      ${excludedId ? sql`and id <> ${excludedId}` : empty}
    order by ${keyColumn}
    limit 1)`;
}

/**
 * Returns the spelling that records other than `recordId` use for `label`, or `label` when it is new.
 * Passes undefined through.
 */
export async function resolveLabel(transaction, table, column, label, recordId) {
  if (!label) {
    return label;
  }
  const key = selectLabelKey(label);
  const {spelling} = await transaction.queryRow(sql`
    select ${selectLabelSpelling(transaction.member, table, column, key, recordId)} as spelling`);
  return spelling ?? label;
}

/** Returns the labels of the records that the member can see, the most used first. */
export async function listLabels(transaction, table, column, condition = sql`true`) {
  const {member} = transaction;
  const rows = await transaction.queryRows(sql`
    select ${selectLabelSpelling(member, table, column, sql`labels.key`)} as label
    from (
      select ${raw(column)}_key as key, count(*) as use_count
      from ${raw(table.name)}
      where ${buildAccessCondition(member, table)} and ${condition}
      group by key
      order by use_count desc, key
      limit ${MAX_SUGGESTION_COUNT}
    ) as labels
    where key <> ''
    order by use_count desc, key`);
  return rows.map(row => row.label);
}
