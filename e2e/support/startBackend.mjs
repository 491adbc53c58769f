import {randomUUID} from 'node:crypto';
import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {readBody, startScriptedServer} from '../../server/dev/scriptedServer.js';
import {startDevServer} from '../../server/dev/startDevServer.js';
import {getIdentity} from '../../server/dev/testLogins.js';
import {createTestDatabase} from '../../server/test/support/testDatabase.js';

// No tenant or phone of a test uses these, so a result that depends on either of them fails.
const SERVER_TIME_ZONE = 'Asia/Kathmandu';
const DATABASE_TIME_ZONE = 'America/St_Johns';

/**
 * Starts the real server with the demo data on a database of its own. A second instance on the same
 * database and clock gives tests API clients with which to arrange and check data.
 */
export async function startBackend() {
  process.env.TZ = SERVER_TIME_ZONE;
  const {url, dropTestDatabase} = await createTestDatabase();
  const documentDirectory = await mkdtemp(path.join(tmpdir(), 'firmstead-documents-'));
  // The demo data is seeded before the scripted server, which owns the settable clock, can start.
  const clock = {getTime: () => new Date()};
  const {apiUrl, settings, stopDevServer} = await startDevServer({
    environment: {
      DATABASE_URL: `${url}?options=${encodeURIComponent(`-c TimeZone=${DATABASE_TIME_ZONE}`)}`,
      DOCUMENT_DIRECTORY: documentDirectory,
      PORT: '0',
      RATE_LIMIT_PER_MINUTE: '100000',
      LOG_LEVEL: 'error',
    },
    identityProviderPort: 0,
    clock,
  });
  const scriptedServer = await startScriptedServer(settings);
  clock.getTime = scriptedServer.clock.getTime;

  const queryAsOwner = (text, values) => scriptedServer.dependencies.pool.query(text, values);
  const generateEmail = (name = 'ann') => `${name}@${randomUUID().slice(0, 8)}.example`;

  /** Returns an API client of the user whom the stand-in provider signs in for `email`, in their first tenant. */
  async function signInAs(email) {
    const user = await scriptedServer.signInAs(getIdentity(email));
    const {memberships} = await readBody(user.get('/me'));
    return user.selectTenant(memberships[0]?.tenantId);
  }

  function setPlan(tenantId, plan, expiresOn = '2199-01-01') {
    return queryAsOwner('update tenants set plan = $2, plan_expires_on = $3 where id = $1', [
      tenantId,
      plan,
      plan === 'free' ? null : expiresOn,
    ]);
  }

  /** Returns the client of a new tenant's admin. Pass its `email` to `openApp`. */
  async function createTenant({email = generateEmail(), plan = 'business', ...fields} = {}) {
    const user = await signInAs(email);
    const tenant = await readBody(
      user.post('/tenants', {name: 'Acme Test', currency: 'USD', timeZone: 'UTC', ...fields}),
    );
    await setPlan(tenant.id, plan);
    return user.selectTenant(tenant.id);
  }

  /** Returns the client of a new member who holds a new role. */
  async function createMember(
    admin,
    {
      permissions = {},
      scopes = {},
      email = generateEmail('ben'),
      roleName = `Role of ${email}`,
    } = {},
  ) {
    const role = await readBody(admin.post('/roles', {name: roleName, permissions, scopes}));
    const invite = await readBody(admin.post('/invites', {email, roleId: role.id}));
    return {...(await signInAs(email)), membershipId: invite.id, roleId: role.id};
  }

  async function stopBackend() {
    await Promise.all([stopDevServer(), scriptedServer.stopServer()]);
    await Promise.all([dropTestDatabase(), rm(documentDirectory, {recursive: true})]);
  }

  return {
    apiUrl,
    settings,
    clock: scriptedServer.clock,
    queryAsOwner,
    generateEmail,
    signInAs,
    setPlan,
    createTenant,
    createMember,
    stopBackend,
  };
}
