import sql, {raw} from 'sql-template-tag';
import {buildFilterConditions, listRecords} from '../../database/listRecords.js';
import {BY_NAME} from '../../database/orders.js';

/** A sub-select of the name that the names-only view `viewName` holds for the id in `column`. */
export function selectDirectoryName(viewName, column) {
  return raw(`(select name from ${viewName} where ${viewName}.id = ${column})`);
}

/** A sub-select of the name of the employee whose id is in `column`. */
export function selectEmployeeName(column) {
  return raw(`(select full_name from employee_directory where employee_directory.id = ${column})`);
}

/** Returns one page of a names-only view, which needs the columns `name` and `name_search_text`. */
export function listDirectoryNames(transaction, table, {limit, cursor, search, ...filters}) {
  const conditions = buildFilterConditions(table, filters);
  if (search) {
    const patterns = sql`app.build_search_patterns(${search})`;
    // LIKE ALL cannot use the trigram index, so the first word has a condition of its own.
    conditions.push(
      sql`name_search_text like coalesce((${patterns})[1], '%')`,
      sql`coalesce(name_search_text like all(${patterns}), false)`,
    );
  }
  return listRecords(transaction, table, {limit, cursor, order: BY_NAME, conditions});
}
