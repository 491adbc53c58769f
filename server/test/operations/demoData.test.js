// Each test restores the documented backup of the demo data, which has rows in every module, and works on that copy.
import {mkdtemp, readdir, readFile, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {afterAll, beforeAll, describe, expect, onTestFinished, test} from 'vitest';
import {readBody} from '../../dev/scriptedServer.js';
import {seedDemoData} from '../../dev/seedDemoData.js';
import {TEST_LOGINS} from '../../dev/testLogins.js';
import {runProgram} from '../support/processes.js';
import {connectSocket, waitForDisconnection} from '../support/sockets.js';
import {startTestServer} from '../support/startTestServer.js';
import {hashTables, listTablesContaining} from '../support/tableContents.js';
import {createTestDatabase} from '../support/testDatabase.js';

const MANUAL_URL = new URL('../../../docs/operations.md', import.meta.url);
const SEED_TIMEOUT_MS = 300_000;

let sourceDatabase;
let sourceServer;
let backupDirectory;

/** Runs the first shell block under `heading` in the operations manual. */
async function runDocumentedCommands(heading, {DATABASE_URL, DOCUMENT_DIRECTORY}) {
  const manual = await readFile(MANUAL_URL, 'utf8');
  const [, script] = manual.match(new RegExp(`^## ${heading}$.*?\`\`\`sh\n(.*?)\`\`\``, 'ms'));
  const {exitCode, stderr} = await runProgram('sh', ['-e', '-c', script], {
    DATABASE_URL,
    DOCUMENT_DIRECTORY,
    BACKUP_DIRECTORY: backupDirectory,
  });
  expect(exitCode, stderr).toBe(0);
}

/** Returns a server on the backup, restored into an empty directory and a database with another owner. */
async function startRestoredServer() {
  const {url, dropTestDatabase} = await createTestDatabase({isMigrated: false});
  const server = await startTestServer({DATABASE_URL: url});
  onTestFinished(async () => {
    await server.stopServer();
    await dropTestDatabase();
  });
  await runDocumentedCommands('Restore', server.settings);
  return server;
}

async function signInToHarbourStudio(server, login) {
  const user = await server.signInAs(login);
  const {memberships} = await readBody(user.get('/me'));
  return user.selectTenant(
    memberships.find(({tenant}) => tenant.name === 'Harbour Studio').tenantId,
  );
}

async function readDocumentFiles({settings: {DOCUMENT_DIRECTORY}}) {
  const entries = await readdir(DOCUMENT_DIRECTORY, {recursive: true, withFileTypes: true});
  const files = {};
  for (const entry of entries.filter(candidate => candidate.isFile())) {
    const filePath = path.join(entry.parentPath, entry.name);
    files[path.relative(DOCUMENT_DIRECTORY, filePath)] = await readFile(filePath, 'base64');
  }
  return files;
}

beforeAll(async () => {
  sourceDatabase = await createTestDatabase();
  sourceServer = await startTestServer({DATABASE_URL: sourceDatabase.url});
  backupDirectory = await mkdtemp(path.join(tmpdir(), 'firmstead-backup-'));
  await seedDemoData(sourceServer.settings);
  await runDocumentedCommands('Backup', sourceServer.settings);
}, SEED_TIMEOUT_MS);

afterAll(async () => {
  await sourceServer.stopServer();
  await sourceDatabase.dropTestDatabase();
  await rm(backupDirectory, {recursive: true});
});

describe('the documented backup', () => {
  test('gives back every record and document', async () => {
    const sourceFiles = await readDocumentFiles(sourceServer);

    const server = await startRestoredServer();

    expect(await hashTables(server.dependencies.pool)).toEqual(
      await hashTables(sourceServer.dependencies.pool),
    );
    expect(await readDocumentFiles(server)).toEqual(sourceFiles);
    expect(sourceFiles).not.toEqual({});
  });

  test('gives back a server that accepts writes and keeps tenants apart', async () => {
    const server = await startRestoredServer();
    const admin = await signInToHarbourStudio(server, TEST_LOGINS.admin);
    const {parentTenantId} = await readBody(admin.get('/tenant'));

    expect(await admin.post('/tickets', {subject: 'Café door sticks'})).toMatchObject({
      status: 201,
    });
    expect(await admin.selectTenant(parentTenantId).get('/tickets')).toMatchObject({status: 403});
  });
});

test("the overview's figures are the Dashboard's for every test login", async () => {
  const server = await startRestoredServer();

  for (const login of Object.values(TEST_LOGINS)) {
    const member = await signInToHarbourStudio(server, login);
    const {items} = await readBody(member.get('/me/overview'));
    const {tickets, leave} = await readBody(member.get('/dashboard'));

    const overview = items.find(item => item.tenantId === member.tenantId);
    expect([overview.openTicketCount, overview.waitingApprovalCount ?? 0], login.label).toEqual([
      tickets?.openCount ?? null,
      leave?.awaitingDecisionCount ?? 0,
    ]);
  }
});

test('deleting a tenant leaves no row, file or connection of it', async () => {
  const server = await startRestoredServer();
  const admin = await signInToHarbourStudio(server, TEST_LOGINS.admin);
  const socket = await connectSocket(server, admin);

  await readBody(admin.delete('/tenant', {name: 'Harbour Studio'}, {'Idempotency-Key': 'delete'}));

  expect(await listTablesContaining(server.dependencies.pool, [admin.tenantId])).toEqual([]);
  expect(await readdir(server.settings.DOCUMENT_DIRECTORY)).not.toContain(admin.tenantId);
  await waitForDisconnection(socket);
});

test("deleting the accounts of a tenant's staff leaves their subjects in no table", async () => {
  const server = await startRestoredServer();
  const logins = Object.values(TEST_LOGINS).filter(login => login !== TEST_LOGINS.providerAdmin);

  for (const login of logins) {
    const user = await server.signInAs(login);
    await readBody(user.delete('/me'));
  }

  const quotedSubjects = logins.map(login => JSON.stringify(login.subject));
  expect(await listTablesContaining(server.dependencies.pool, quotedSubjects)).toEqual([]);
});
