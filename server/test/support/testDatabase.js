import {randomBytes} from 'node:crypto';
import {
  createDatabaseIfMissing,
  DEV_DATABASE_URL,
  dropDatabase,
  replaceDatabaseName,
  runOnMaintenanceDatabase,
} from '../../dev/databases.js';
import {migrateDatabase} from '../../src/database/migrate.js';

/** Creates a database whose owner has CREATEROLE and is no superuser, as in production. */
export async function createTestDatabase({isMigrated = true} = {}) {
  const name = `firmstead_test_${randomBytes(6).toString('hex')}`;
  const password = randomBytes(16).toString('hex');
  await runOnMaintenanceDatabase(async client => {
    await client.query(`create role ${name} login createrole password '${password}'`);
    await client.query(`grant ${name} to current_user`);
    // From PostgreSQL 16, granting a role that another user created needs its admin option.
    const {rowCount} = await client.query(`select from pg_roles where rolname = 'firmstead_app'`);
    if (rowCount > 0) {
      await client.query(`grant firmstead_app to ${name} with admin option`);
    }
  });
  await createDatabaseIfMissing(name, name);

  const url = Object.assign(new URL(replaceDatabaseName(DEV_DATABASE_URL, name)), {
    username: name,
    password,
  }).href;

  async function dropTestDatabase() {
    await dropDatabase(name);
    await runOnMaintenanceDatabase(client => client.query(`drop role ${name}`));
  }

  if (isMigrated) {
    await migrateDatabase(url).catch(async error => {
      await dropTestDatabase();
      throw error;
    });
  }
  return {name, url, dropTestDatabase};
}
