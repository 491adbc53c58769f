import sql, {raw} from 'sql-template-tag';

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

/** Matches only the first `rowCount` matches in `order`. The member needs scope "all". */
export async function buildFirstMatchesCondition(transaction, table, {search, order, rowCount}) {
  const {matchIds} = await transaction.queryRow(sql`
    select app.find_first_search_match_ids(
      ${table.name}, ${table.module}, app.build_search_patterns(${search}),
      ${order.columns}, ${order.direction === 'desc'}, ${rowCount}
    ) as "matchIds"`);
  return sql`${raw(table.name)}.id = any(${matchIds}::uuid[])`;
}

/** Matches the SQL expression `searchText` without an index, for rows that are few or already narrowed. */
export function buildUnindexedSearchCondition(searchText, search) {
  return sql`${searchText} like all ((select app.build_search_patterns(${search}))::text[])`;
}
