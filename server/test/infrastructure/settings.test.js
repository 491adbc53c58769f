import {execFile} from 'node:child_process';
import {fileURLToPath} from 'node:url';
import {promisify} from 'node:util';
import {describe, expect, test} from 'vitest';
import {readSettings, serverSettingsSchema} from '../../src/settings.js';

const ENVIRONMENT = {
  DATABASE_URL: 'postgres://firmstead:password@database.example/firmstead',
  OIDC_ISSUER: 'https://login.example',
  OIDC_CLIENT_ID: 'firmstead',
  TOKEN_SECRET: 'x'.repeat(32),
  DOCUMENT_DIRECTORY: 'documents',
};

function readChangedSettings(changes) {
  return readSettings(serverSettingsSchema, {...ENVIRONMENT, ...changes});
}

describe('settings', () => {
  test('have defaults for the rest', () => {
    expect(readChangedSettings({PORT: ''})).toMatchObject({
      HOST: '127.0.0.1',
      PORT: 3000,
      RATE_LIMIT_PER_MINUTE: 600,
      TRUSTED_PROXY_COUNT: 0,
    });
  });

  test.each(Object.keys(ENVIRONMENT))('need %s', name => {
    expect(() => readChangedSettings({[name]: ''})).toThrow(`${name} is missing`);
  });

  test.each([
    ['DATABASE_URL', 'mysql://database.example/firmstead'],
    ['OIDC_ISSUER', 'http://login.example'],
    ['OIDC_ISSUER', 'login.example'],
    ['TOKEN_SECRET', 'short'],
    ['PORT', '65536'],
    ['RATE_LIMIT_PER_MINUTE', '0'],
    ['LOG_LEVEL', 'verbose'],
  ])('refuse %s=%s', (name, value) => {
    expect(() => readChangedSettings({[name]: value})).toThrow(`${name} is invalid`);
  });

  test('accept an http: issuer on loopback', () => {
    const changes = {OIDC_ISSUER: 'http://127.0.0.1:3001'};

    expect(readChangedSettings(changes)).toMatchObject(changes);
  });

  test('stop the production entry with one line when they are missing', async () => {
    const entryPath = fileURLToPath(new URL('../../src/main.js', import.meta.url));

    await expect(
      promisify(execFile)(process.execPath, [entryPath], {env: {}}),
    ).rejects.toMatchObject({
      code: 1,
      stderr: expect.stringMatching(/^DATABASE_URL is missing;.*\n$/),
    });
  });
});
