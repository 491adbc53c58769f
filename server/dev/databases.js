import pg from 'pg';

const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@127.0.0.1:5432/firmstead_dev';
const DATABASE_URL_FORMAT = 'postgres://USER:PASSWORD@HOST:PORT/firmstead_dev';
const MAINTENANCE_DATABASE_NAME = 'postgres';

/** The address of the development database. Tests create their own databases on the same server. */
export const DEV_DATABASE_URL = process.env.DATABASE_URL || DEFAULT_DATABASE_URL;

export function getDatabaseName(databaseUrl) {
  const databaseName = URL.canParse(databaseUrl) && new URL(databaseUrl).pathname.slice(1);
  if (!databaseName) {
    throw new Error(`DATABASE_URL names no database: set it to ${DATABASE_URL_FORMAT}`);
  }
  return decodeURIComponent(databaseName);
}

export function replaceDatabaseName(databaseUrl, databaseName) {
  const url = new URL(databaseUrl);
  url.pathname = databaseName;
  return url.href;
}

/** Calls `work(client)` on the server of DEV_DATABASE_URL, outside any Firmstead database. */
export async function runOnMaintenanceDatabase(work) {
  const client = new pg.Client({
    connectionString: replaceDatabaseName(DEV_DATABASE_URL, MAINTENANCE_DATABASE_NAME),
    connectionTimeoutMillis: 5000,
  });
  await client.connect().catch(error => {
    throw new Error(
      `Cannot reach PostgreSQL at ${client.host}:${client.port} (${error.message || error.code}): start it, or set DATABASE_URL to ${DATABASE_URL_FORMAT}`,
    );
  });
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

export function createDatabaseIfMissing(databaseName, ownerName) {
  return runOnMaintenanceDatabase(async client => {
    const {rowCount} = await client.query('select from pg_database where datname = $1', [
      databaseName,
    ]);
    if (rowCount === 0) {
      const owner = pg.escapeIdentifier(ownerName ?? client.user);
      await client.query(
        `create database ${pg.escapeIdentifier(databaseName)} owner ${owner} template template0 encoding 'UTF8'`,
      );
    }
  });
}

export function dropDatabase(databaseName) {
  return runOnMaintenanceDatabase(client =>
    client.query(`drop database if exists ${pg.escapeIdentifier(databaseName)} with (force)`),
  );
}
