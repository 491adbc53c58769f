import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {createServer} from 'node:net';
import {tmpdir} from 'node:os';
import {createInterface} from 'node:readline';
import * as oidc from 'openid-client';
import supertest from 'supertest';
import {expect, inject, onTestFinished, test} from 'vitest';
import {replaceDatabaseName} from '../../dev/databases.js';
import {readBody} from '../../dev/scriptedServer.js';
import {DEV_CLIENT_ID, startIdentityProvider} from '../../dev/startIdentityProvider.js';
import {runProgram, SERVER_DIRECTORY} from '../support/processes.js';
import {createTestDatabase} from '../support/testDatabase.js';

const ENTRY_PATH = 'src/main.js';
const REDIRECT_URI = 'com.firmstead.app:/oauth/callback';
const ENVIRONMENT = {
  DATABASE_URL: inject('databaseUrl'),
  PORT: '0',
  OIDC_ISSUER: 'https://issuer.invalid',
  OIDC_CLIENT_ID: DEV_CLIENT_ID,
  TOKEN_SECRET: 'a-test-secret-of-at-least-32-characters',
  DOCUMENT_DIRECTORY: tmpdir(),
};

function runEntryToExit(environment) {
  return runProgram(process.execPath, [ENTRY_PATH], environment);
}

async function startEntry(environment) {
  const child = spawn(process.execPath, [ENTRY_PATH], {
    cwd: SERVER_DIRECTORY,
    env: {...ENVIRONMENT, ...environment},
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  onTestFinished(() => child.kill('SIGKILL'));
  const logRecords = [];
  createInterface(child.stdout).on('line', line => logRecords.push(JSON.parse(line)));
  const findStartRecord = () => logRecords.find(record => record.msg === 'server started');
  await expect.poll(findStartRecord).toBeDefined();
  return {child, api: supertest(`http://127.0.0.1:${findStartRecord().port}`)};
}

/** Does what the phone's browser does, and returns the body of POST /auth/session. */
async function requestAuthorizationCode({issuer, authorizationEndpoint, clientId, scopes}, login) {
  const browser = supertest.agent(issuer);
  const codeVerifier = oidc.randomPKCECodeVerifier();
  const getLocation = response => new URL(response.headers.location, issuer);

  const authorization = await browser.get(new URL(authorizationEndpoint).pathname).query({
    client_id: clientId,
    redirect_uri: REDIRECT_URI,
    response_type: 'code',
    scope: scopes.join(' '),
    code_challenge: await oidc.calculatePKCECodeChallenge(codeVerifier),
    code_challenge_method: 'S256',
  });
  const interaction = await browser
    .post(getLocation(authorization).pathname)
    .type('form')
    .send({login});
  const callback = await browser.get(getLocation(interaction).pathname);
  return {
    code: getLocation(callback).searchParams.get('code'),
    codeVerifier,
    redirectUri: REDIRECT_URI,
  };
}

test('signs a user in against a separate OpenID Connect provider', async () => {
  const clientSecret = 'a-client-secret';
  const {issuer, stopProvider} = await startIdentityProvider({port: 0, clientSecret});
  onTestFinished(stopProvider);
  const {api} = await startEntry({OIDC_ISSUER: issuer, OIDC_CLIENT_SECRET: clientSecret});
  const config = await readBody(api.get('/auth/config'));
  const authorization = await requestAuthorizationCode(config, 'production@example.com');

  const {accessToken} = await readBody(api.post('/auth/session').send(authorization));

  const {user} = await readBody(api.get('/me').auth(accessToken, {type: 'bearer'}));
  expect(user).toMatchObject({email: 'production@example.com', isEmailVerified: true});
});

test('exits with status 0 on SIGTERM', async () => {
  const {child, api} = await startEntry();
  await readBody(api.get('/health'));

  child.kill('SIGTERM');

  expect(await once(child, 'exit')).toEqual([0, null]);
});

test('names every missing setting', async () => {
  expect(await runEntryToExit({})).toMatchObject({
    exitCode: 1,
    stderr:
      'DATABASE_URL is missing; OIDC_ISSUER is missing; OIDC_CLIENT_ID is missing; TOKEN_SECRET is missing; DOCUMENT_DIRECTORY is missing\n',
  });
});

test('refuses an http: issuer outside loopback', async () => {
  expect(
    await runEntryToExit({...ENVIRONMENT, OIDC_ISSUER: 'http://issuer.invalid'}),
  ).toMatchObject({
    exitCode: 1,
    stderr: 'OIDC_ISSUER is invalid: an http: issuer must be on loopback\n',
  });
});

test('refuses an unmigrated database', async () => {
  const {url, dropTestDatabase} = await createTestDatabase({isMigrated: false});
  onTestFinished(dropTestDatabase);

  expect(await runEntryToExit({...ENVIRONMENT, DATABASE_URL: url})).toMatchObject({
    exitCode: 1,
    stderr: 'The database lacks migration 0001_request_context: run "npm run migrate"\n',
  });
});

test('refuses a database that does not exist', async () => {
  const url = replaceDatabaseName(ENVIRONMENT.DATABASE_URL, 'firmstead_missing');

  expect(await runEntryToExit({...ENVIRONMENT, DATABASE_URL: url})).toMatchObject({
    exitCode: 1,
    stderr: expect.stringMatching(/^DATABASE_URL is invalid: .*firmstead_missing/),
  });
});

test('starts during a database outage and reports it as unhealthy', async () => {
  const resettingServer = createServer(socket => socket.destroy()).listen(0, '127.0.0.1');
  await once(resettingServer, 'listening');
  onTestFinished(() => resettingServer.close());

  const {api} = await startEntry({
    DATABASE_URL: `postgres://firmstead@127.0.0.1:${resettingServer.address().port}/firmstead`,
  });

  expect(await api.get('/health')).toMatchObject({status: 503});
});
