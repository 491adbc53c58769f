import {readdir} from 'node:fs/promises';
import path from 'node:path';
import pg from 'pg';

const MIGRATION_DIRECTORY = new URL('../../migrations/', import.meta.url);
const TIMEOUT_MS = 5000;
const UNDEFINED_TABLE = '42P01';
// Refused credentials and an unknown database, which waiting does not repair.
const CONFIGURATION_ERROR_CODES = ['28000', '28P01', '3D000'];

/** Returns undefined when the database does not answer. */
async function listAppliedMigrations(databaseUrl) {
  const client = new pg.Client({
    connectionString: databaseUrl,
    connectionTimeoutMillis: TIMEOUT_MS,
    query_timeout: TIMEOUT_MS,
  });
  // The running query rejects with the same error, and an "error" event without a listener ends the process.
  client.on('error', () => {});
  try {
    await client.connect();
    const {rows} = await client.query('select name from migrations');
    return rows.map(row => row.name);
  } catch (error) {
    if (CONFIGURATION_ERROR_CODES.includes(error.code)) {
      throw new Error('DATABASE_URL is invalid', {cause: error});
    }
    return error.code === UNDEFINED_TABLE ? [] : undefined;
  } finally {
    await client.end();
  }
}

/** Accepts a database that does not answer, so that the server can start during an outage. */
export async function assertDatabaseIsMigrated(databaseUrl) {
  const appliedNames = await listAppliedMigrations(databaseUrl);
  if (!appliedNames) {
    return;
  }
  const fileNames = await readdir(MIGRATION_DIRECTORY);
  const pendingName = fileNames
    .map(fileName => path.parse(fileName).name)
    .find(name => !appliedNames.includes(name));
  if (pendingName) {
    throw new Error(`The database lacks migration ${pendingName}: run "npm run migrate"`);
  }
}
