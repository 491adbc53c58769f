import {afterAll} from 'vitest';
import {seedDemoData} from '../../dev/seedDemoData.js';
import {TEST_LOGINS} from '../../dev/testLogins.js';
import {readBody} from '../../dev/scriptedServer.js';
import {startTestServer} from './startTestServer.js';
import {createTestDatabase} from './testDatabase.js';

/** Starts a server on a new database with the demo data. Both end with the test file. */
export async function startDemoServer() {
  const {url, dropTestDatabase} = await createTestDatabase();
  const server = await startTestServer({DATABASE_URL: url});

  async function stopDemoServer() {
    await server.stopServer();
    await dropTestDatabase();
  }

  await seedDemoData(server.settings).catch(async error => {
    await stopDemoServer();
    throw error;
  });
  afterAll(stopDemoServer);

  /** Returns the client of a Harbour Studio login, such as "admin" or "employee". */
  async function signInAsLogin(loginName) {
    const user = await server.signInAs(TEST_LOGINS[loginName]);
    const {memberships} = await readBody(user.get('/me'));
    const {tenantId, employeeId} = memberships.find(({tenant}) => tenant.name === 'Harbour Studio');
    return {...user.selectTenant(tenantId), employeeId};
  }

  return {...server, signInAsLogin};
}
