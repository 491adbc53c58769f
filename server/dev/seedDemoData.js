import {readdirSync} from 'node:fs';
import {startScriptedServer} from './scriptedServer.js';

const DEMO_DIRECTORY = new URL('demo/', import.meta.url);
const UNFINISHED_MARKER_TABLE = 'unfinished_demo_data';

/** Deletes what an interrupted run left, so that the next one starts again. */
async function deleteUnfinishedDemoData(pool) {
  const {rowCount} = await pool.query('select from pg_tables where tablename = $1', [
    UNFINISHED_MARKER_TABLE,
  ]);
  if (rowCount > 0) {
    await pool.query(`delete from tenants; drop table ${UNFINISHED_MARKER_TABLE}`);
  }
}

/**
 * Fills a database that has no tenant by calling the API, so the data obeys every rule.
 * Runs the `seedData(demo)` of each numbered file in demo/, in order. A step adds what later steps
 * need to `demo`, and may set `demo.server.clock` to date its records.
 */
export async function seedDemoData(settings) {
  const server = await startScriptedServer({
    ...settings,
    RATE_LIMIT_PER_MINUTE: 1_000_000,
    LOG_LEVEL: 'error',
  });
  try {
    const {pool} = server.dependencies;
    await deleteUnfinishedDemoData(pool);
    const {rowCount} = await pool.query('select from tenants limit 1');
    if (rowCount > 0) {
      return;
    }
    await pool.query(`create table ${UNFINISHED_MARKER_TABLE} ()`);
    const demo = {server};
    const stepFileNames = readdirSync(DEMO_DIRECTORY).filter(name => /^\d/.test(name));
    for (const fileName of stepFileNames.sort()) {
      const {seedData} = await import(new URL(fileName, DEMO_DIRECTORY));
      await seedData(demo);
      server.clock.resetTime();
    }
    await pool.query(`drop table ${UNFINISHED_MARKER_TABLE}`);
  } finally {
    await server.stopServer();
  }
}
