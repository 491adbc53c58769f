import sql, {join, raw} from 'sql-template-tag';
import {getScope} from '../permissions.js';
import {toColumnName} from './columnNames.js';
import {decodeCursor, encodeCursor} from './cursor.js';
import {buildAccessCondition} from './scope.js';

/**
 * @typedef {object} Order
 * @property {string[]} columns Non-null columns that are unique together, matching an index.
 * @property {'asc' | 'desc'} direction
 * @property {(record: object) => unknown[]} getCursorValues The record's values of `columns`.
 */

/** @type {Order} */
export const NEWEST_FIRST = {
  columns: ['created_at', 'id'],
  direction: 'desc',
  getCursorValues: record => [record.createdAt, record.id],
};

/** Builds `column = value` for each defined filter. The keys of `filters` become column names. */
export function buildFilterConditions(table, filters) {
  return Object.entries(filters)
    .filter(([, value]) => value !== undefined)
    .map(([field, value]) => sql`${raw(`${table.name}.${toColumnName(field)}`)} = ${value}`);
}

/** The table needs a `search_text` column with a trigram index. */
export async function buildSearchCondition(transaction, table, search) {
  const {patterns, matchIds} = await transaction.queryRow(sql`
    select patterns, app.find_search_match_ids(${table.name}, ${table.module}, patterns)::text as "matchIds"
    from app.build_search_patterns(${search}) as patterns`);
  // The planner expects LIKE ALL to match nothing and would sort every row. COALESCE hides it.
  return matchIds
    ? sql`${raw(table.name)}.id = any(${matchIds}::uuid[])`
    : sql`coalesce(${raw(table.name)}.search_text like all(${patterns}::text[]), false)`;
}

function buildCursorCondition(orderColumns, direction, cursor) {
  const values = decodeCursor(cursor, orderColumns.length);
  return sql`(${raw(orderColumns.join(', '))}) ${raw(direction === 'asc' ? '>' : '<')} (${join(values)})`;
}

/**
 * Returns one keyset page as `{items, nextCursor}`.
 * @param {{limit: number, cursor?: string, search?: string, order: Order, conditions?: object[]}} options
 */
export async function listRecords(
  transaction,
  table,
  {limit, cursor, search, order, conditions = []},
) {
  const orderColumns = order.columns.map(column => `${table.name}.${column}`);
  const allConditions = [buildAccessCondition(transaction.member, table), ...conditions];
  if (search) {
    allConditions.push(await buildSearchCondition(transaction, table, search));
  }
  if (cursor) {
    allConditions.push(buildCursorCondition(orderColumns, order.direction, cursor));
  }

  // The best index for a filter or a scope depends on how many rows its value matches.
  const isPrepared =
    conditions.length === 0 && getScope(transaction.member, table.module) === 'all';
  // The limit is a literal, because a generic plan takes a parameter for a tenth of the rows.
  const statement = sql`
    select ${table.columns} from ${raw(table.name)}
    where (${join(allConditions, ') and (')})
    order by ${raw(orderColumns.map(column => `${column} ${order.direction}`).join(', '))}
    limit ${raw(String(limit + 1))}`;
  const rows = await transaction.queryRows(statement, {isPrepared});

  const items = rows.slice(0, limit);
  const nextCursor = rows.length > limit ? encodeCursor(order.getCursorValues(items.at(-1))) : null;
  return {items, nextCursor};
}
