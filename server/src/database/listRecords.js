import sql, {join, raw} from 'sql-template-tag';
import {getScope} from '../permissions.js';
import {toColumnName} from './columnNames.js';
import {buildPage, decodeCursor} from './cursor.js';
import {JsonPage} from './JsonPage.js';
import {buildAccessCondition} from './scope.js';
import {buildSearchCondition} from './search.js';

/** Builds `column = value` for each defined filter. The keys of `filters` become column names. */
export function buildFilterConditions(table, filters) {
  return Object.entries(filters)
    .filter(([, value]) => value !== undefined)
    .map(([field, value]) => sql`${raw(`${table.name}.${toColumnName(field)}`)} = ${value}`);
}

/** The condition of the rows that the member's list holds for `conditions` and `search`. */
export async function buildListCondition(
  transaction,
  table,
  {conditions = [], search, isPlanShared},
) {
  const listTable = (await table.chooseListTable?.(transaction)) ?? table;
  const accessCondition = buildAccessCondition(transaction.member, listTable, {isPlanShared});
  const allConditions = [accessCondition, ...conditions];
  if (search) {
    allConditions.push(await buildSearchCondition(transaction, table, search));
  }
  return sql`(${join(allConditions, ') and (')})`;
}

function buildCursorCondition(orderColumns, direction, cursor) {
  const values = decodeCursor(cursor, orderColumns.length);
  return sql`(${raw(orderColumns.join(', '))}) ${raw(direction === 'asc' ? '>' : '<')} (${join(values)})`;
}

/**
 * @typedef {{limit: number, cursor?: string, search?: string, order: import('./orders.js').Order, conditions?: object[], isPrepared?: boolean}} PageOptions
 */

/** The statement selects one row more than the page holds. */
async function buildPageQuery(
  transaction,
  table,
  {
    limit,
    cursor,
    search,
    order,
    conditions = [],
    // The best index for a filter or a scope depends on how many rows its value matches.
    isPrepared = conditions.length === 0 && getScope(transaction.member, table.module) === 'all',
  },
) {
  const orderColumns = order.columns.map(column => `${table.name}.${column}`);
  const allConditions = [
    await buildListCondition(transaction, table, {conditions, search, isPlanShared: isPrepared}),
  ];
  if (cursor) {
    allConditions.push(buildCursorCondition(orderColumns, order.direction, cursor));
  }

  // A shared plan underestimates a large tenant. With the limit hidden, it still scans in sort order.
  const rowLimit = isPrepared ? sql`(select ${limit + 1}::integer)` : limit + 1;
  const statement = sql`
    select ${table.columns} from ${raw(table.name)}
    where ${join(allConditions, ' and ')}
    order by ${raw(orderColumns.map(column => `${column} ${order.direction}`).join(', '))}
    limit ${rowLimit}`;
  return {statement, isPrepared};
}

/**
 * Returns one keyset page as `{items, nextCursor}`.
 * @param {PageOptions} options
 */
export async function listRecords(transaction, table, options) {
  const {statement, isPrepared} = await buildPageQuery(transaction, table, options);
  const rows = await transaction.queryRows(statement, {isPrepared});
  return buildPage(rows, options.limit, options.order.getCursorValues);
}

/**
 * `listRecords` for a route that returns the records unchanged. PostgreSQL serialises them, so
 * `table.columns` must select each amount and instant as text.
 * @param {PageOptions} options
 */
export async function listRecordsAsJson(transaction, table, options) {
  const {statement, isPrepared} = await buildPageQuery(transaction, table, options);
  const rows = await transaction.queryRows(
    sql`select row_to_json(record)::text as json from (${statement}) as record`,
    {isPrepared},
  );
  const {items, nextCursor} = buildPage(
    rows.map(row => row.json),
    options.limit,
    json => options.order.getCursorValues(JSON.parse(json)),
  );
  return new JsonPage(items, nextCursor);
}
