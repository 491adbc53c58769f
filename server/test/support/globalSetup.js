import {createTestDatabase} from './testDatabase.js';

/** All test files share one database. Each test creates its own tenant and users in it. */
export default async function setUpDatabase(project) {
  const {url, dropTestDatabase} = await createTestDatabase();
  project.provide('databaseUrl', url);
  return dropTestDatabase;
}
