// These statements run as the database owner, outside any tenant, and no response waits for them.
import sql, {raw} from 'sql-template-tag';

function runInBackground({pool, logger}, {text, values}) {
  return pool
    .query(text, values)
    .catch(error => logger.warn({reason: error.message}, 'table maintenance for an import failed'));
}

/** A trigram index collects new entries in a pending list, which every search scans until it is merged. */
export function mergeSearchIndexes(dependencies, table) {
  return runInBackground(
    dependencies,
    sql`
      select gin_clean_pending_list(indexrelid)
      from pg_index where indrelid = ${table.name}::regclass and pg_get_indexdef(indexrelid) like '% USING gin %'`,
  );
}

/** Until autovacuum notices a large import, the planner takes the tenant for a small one. */
export function refreshStatistics(dependencies, table) {
  return runInBackground(dependencies, sql`analyze (skip_locked) ${raw(table.name)}`);
}
