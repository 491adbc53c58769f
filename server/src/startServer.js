import {once} from 'node:events';
import {createServer} from 'node:http';
import pino from 'pino';
import {createApp} from './app.js';
import {deleteExpiredRows} from './database/deleteExpiredRows.js';
import {createPool} from './database/pool.js';
import {runTransaction} from './database/transaction.js';
import {createRateLimiter} from './http/rateLimiter.js';
import {createLiveUpdates} from './live/createLiveUpdates.js';
import {createAccessTokens} from './modules/auth/accessTokens.js';
import {createIdentityProvider} from './modules/auth/identityProvider.js';

const CLEANUP_INTERVAL_MS = 60 * 60 * 1000;

function createDependencies(settings, overrides) {
  const {
    clock = {getTime: () => new Date()},
    identityProvider = createIdentityProvider(settings),
    logger = pino({level: settings.LOG_LEVEL}),
    middleware = [],
  } = overrides;
  const pool = createPool(settings, logger);
  const accessTokens = createAccessTokens(settings.TOKEN_SECRET);
  const rateLimiter = createRateLimiter(settings.RATE_LIMIT_PER_MINUTE);
  const liveUpdates = createLiveUpdates({accessTokens, clock, logger, pool, rateLimiter});
  return {
    accessTokens,
    clock,
    identityProvider,
    liveUpdates,
    logger,
    middleware,
    pool,
    rateLimiter,
    settings,
  };
}

function scheduleCleanup({clock, logger, pool}) {
  return setInterval(() => {
    runTransaction(pool, transaction => deleteExpiredRows(transaction, clock.getTime())).catch(
      error => logger.warn({reason: error.message}, 'deleting expired rows failed'),
    );
  }, CLEANUP_INTERVAL_MS);
}

/** `overrides` replaces the clock, identity provider or logger, or adds Express middleware. */
export async function startServer(settings, overrides = {}) {
  const dependencies = createDependencies(settings, overrides);
  const httpServer = createServer(createApp(dependencies));
  dependencies.liveUpdates.attachToServer(httpServer);
  await once(httpServer.listen(settings.PORT, settings.HOST), 'listening');
  const cleanupTimer = scheduleCleanup(dependencies);

  /** Lets running requests finish, then closes the database connections. */
  async function stopServer() {
    clearInterval(cleanupTimer);
    await dependencies.liveUpdates.close();
    await dependencies.pool.end();
  }

  return {port: httpServer.address().port, dependencies, stopServer};
}
