const MIN_ROW_COUNT = 1000;

/**
 * Until autovacuum notices a large import, the planner takes the tenant for a small one.
 * Runs as the database owner, outside any tenant, and the response does not wait for it.
 */
export function refreshStatistics({pool, logger}, table, insertedRowCount) {
  if (insertedRowCount >= MIN_ROW_COUNT) {
    pool
      .query(`analyze (skip_locked) ${table.name}`)
      .catch(error => logger.warn({reason: error.message}, 'analysing after an import failed'));
  }
}
