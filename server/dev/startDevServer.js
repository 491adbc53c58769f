import cors from 'cors';
import {migrateDatabase} from '../src/database/migrate.js';
import {readSettings, serverSettingsSchema} from '../src/settings.js';
import {startServer} from '../src/startServer.js';
import {createDatabaseIfMissing, getDatabaseName} from './databases.js';
import {seedDemoData} from './seedDemoData.js';
import {DEV_CLIENT_ID, startIdentityProvider} from './startIdentityProvider.js';

const LOOPBACK_ORIGIN_PATTERN = /^http:\/\/(localhost|127\.0\.0\.1):\d+$/;

/**
 * Creates, migrates and seeds the database of `environment.DATABASE_URL`, then starts the stand-in
 * identity provider and the API. The browser preview, unlike the phone app, needs CORS.
 */
export async function startDevServer({environment, identityProviderPort, clock, middleware = []}) {
  await createDatabaseIfMissing(getDatabaseName(environment.DATABASE_URL));
  await migrateDatabase(environment.DATABASE_URL);

  const {issuer, stopProvider} = await startIdentityProvider({port: identityProviderPort});
  const settings = readSettings(serverSettingsSchema, {
    TOKEN_SECRET: 'development-only-secret-of-32-characters',
    LOG_LEVEL: 'warn',
    ...environment,
    OIDC_ISSUER: issuer,
    OIDC_CLIENT_ID: DEV_CLIENT_ID,
    OIDC_CLIENT_SECRET: '',
  });
  await seedDemoData(settings);

  const allowPreviewOrigin = cors({
    origin: LOOPBACK_ORIGIN_PATTERN,
    exposedHeaders: ['Retry-After', 'Content-Disposition'],
  });
  const server = await startServer(settings, {
    clock,
    middleware: [allowPreviewOrigin, ...middleware],
  });

  return {
    apiUrl: `http://127.0.0.1:${server.port}`,
    issuer,
    settings,
    stopDevServer: () => Promise.all([server.stopServer(), stopProvider()]),
  };
}
