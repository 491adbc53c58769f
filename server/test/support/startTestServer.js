import {mkdtemp, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {inject} from 'vitest';
import {startScriptedServer} from '../../dev/scriptedServer.js';
import {readSettings, serverSettingsSchema} from '../../src/settings.js';
import {assertResponseSchema} from './assertResponseSchema.js';

/** `environment` overrides settings. Every response is checked against its route's schema. */
export async function startTestServer(environment = {}, overrides = {}) {
  const temporaryDirectory = await mkdtemp(path.join(tmpdir(), 'firmstead-documents-'));
  const settings = readSettings(serverSettingsSchema, {
    DATABASE_URL: inject('databaseUrl'),
    OIDC_ISSUER: 'http://127.0.0.1:1',
    OIDC_CLIENT_ID: 'unused',
    TOKEN_SECRET: 'a-test-secret-of-at-least-32-characters',
    DOCUMENT_DIRECTORY: temporaryDirectory,
    RATE_LIMIT_PER_MINUTE: '1000000',
    LOG_LEVEL: 'error',
    ...environment,
  });
  const server = await startScriptedServer(settings, {
    onResponse: assertResponseSchema,
    ...overrides,
  });

  async function stopServer() {
    await server.stopServer();
    await rm(temporaryDirectory, {recursive: true, force: true});
  }

  return {...server, settings, stopServer};
}
