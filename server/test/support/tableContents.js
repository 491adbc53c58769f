import pg from 'pg';

/** Returns `{tableName: value}` for every table in the catalogue. `aggregate` reads rows as `record`. */
async function aggregateTables(pool, aggregate, values) {
  const {rows: tables} = await pool.query(
    `select tablename from pg_tables where schemaname = 'public' order by tablename`,
  );
  const results = {};
  for (const {tablename} of tables) {
    const {rows} = await pool.query(
      `select ${aggregate} as result from ${pg.escapeIdentifier(tablename)} as record`,
      values,
    );
    results[tablename] = rows[0].result;
  }
  return results;
}

/** The names of the tables in which the JSON of a row contains one of `texts`. */
export async function listTablesContaining(pool, texts) {
  const matches = await aggregateTables(pool, 'bool_or(to_jsonb(record)::text like any ($1))', [
    texts.map(text => `%${text}%`),
  ]);
  return Object.keys(matches).filter(tableName => matches[tableName]);
}

/** A hash of each table's rows, or null for an empty table. */
export function hashTables(pool) {
  return aggregateTables(
    pool,
    `md5(string_agg(record::text, '' order by record::text collate "C"))`,
  );
}
