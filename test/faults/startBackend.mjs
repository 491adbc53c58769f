import {fork} from 'node:child_process';
import {once} from 'node:events';
import {tmpdir} from 'node:os';
import {runOnMaintenanceDatabase} from '../../server/dev/databases.js';
import {readBody, startScriptedServer} from '../../server/dev/scriptedServer.js';
import {readSettings, serverSettingsSchema} from '../../server/src/settings.js';
import {createTestDatabase} from '../../server/test/support/testDatabase.js';

const TOKEN_EXPIRY_STEP_MS = 16 * 60 * 1000;

/** Calls `work` with a second, short-lived server instance that no fault touches. */
async function runWithServer(environment, work) {
  const server = await startScriptedServer(readSettings(serverSettingsSchema, environment));
  return work(server).finally(server.stopServer);
}

async function createAccount(server) {
  const user = await server.signInAs({subject: 'ann', email: 'ann@acme.example', name: 'Ann'});
  const tenant = await readBody(
    user.post('/tenants', {name: 'Acme', currency: 'USD', timeZone: 'UTC'}),
  );
  return {credentials: {...user.tokens, userId: user.userId}, tenantId: tenant.id};
}

async function listTaskChanges(server) {
  const {rows} = await server.dependencies.pool.query(`
    select action || ' ' || (coalesce(new_values, old_values) ->> 'title') as change
    from audit_records where table_name = 'tasks' order by id`);
  return rows.map(row => row.change);
}

/** Starts the real server as a child process, on a database of its own with one user and tenant. */
export async function startBackend() {
  const database = await createTestDatabase();
  const environment = {
    DATABASE_URL: database.url,
    DOCUMENT_DIRECTORY: tmpdir(),
    LOG_LEVEL: 'silent',
    OIDC_CLIENT_ID: 'unused',
    OIDC_ISSUER: 'http://127.0.0.1',
    RATE_LIMIT_PER_MINUTE: '1000000',
    TOKEN_SECRET: 'fault-test-secret-of-32-characters',
  };
  const account = await runWithServer(environment, createAccount);
  let time = Date.now();
  let child;
  let pendingUrl;

  function startProcess() {
    child = fork(new URL('serverProcess.mjs', import.meta.url), {
      env: {...environment, START_TIME: time},
      execArgv: [],
    });
    pendingUrl = once(child, 'message').then(([{url}]) => url);
  }

  function restartServer() {
    child.kill('SIGKILL');
    startProcess();
  }

  function expireAccessTokens() {
    time += TOKEN_EXPIRY_STEP_MS;
    child.send({time});
  }

  function cutDatabaseConnections() {
    return runOnMaintenanceDatabase(client =>
      client.query(
        'select pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and usename = $1',
        [database.name],
      ),
    );
  }

  async function stopBackend() {
    child.kill('SIGKILL');
    await database.dropTestDatabase();
  }

  startProcess();
  return {
    ...account,
    waitForUrl: () => pendingUrl,
    listTaskChanges: () => runWithServer(environment, listTaskChanges),
    restartServer,
    expireAccessTokens,
    cutDatabaseConnections,
    stopBackend,
  };
}
