import {once} from 'node:events';
import pino from 'pino';
import {createApp} from './app.js';
import {deleteExpiredRows} from './database/deleteExpiredRows.js';
import {createPool} from './database/pool.js';
import {runTransaction} from './database/transaction.js';
import {createConcurrencyLimiter} from './http/concurrencyLimiter.js';
import {createHttpServer} from './http/createHttpServer.js';
import {createRateLimiter} from './http/rateLimiter.js';
import {createLiveUpdates} from './live/createLiveUpdates.js';
import {createAccessTokens} from './modules/auth/accessTokens.js';
import {createIdentityProvider} from './modules/auth/identityProvider.js';

const CLEANUP_INTERVAL_MS = 60 * 60 * 1000;
const REQUEST_COUNT_REPORT_INTERVAL_MS = 250;
const MAX_POOL_SHARE_PER_TENANT = 0.75;
const PERMIT_TIMEOUT_MS = 10_000;

function createDependencies(settings, overrides) {
  const {
    clock = {getTime: () => new Date()},
    identityProvider = createIdentityProvider(settings),
    logger = pino({level: settings.LOG_LEVEL}),
    middleware = [],
  } = overrides;
  const dependencies = {
    accessTokens: createAccessTokens(settings.TOKEN_SECRET),
    clock,
    concurrencyLimiter: createConcurrencyLimiter({
      maxConcurrency: Math.max(
        1,
        Math.floor(settings.DATABASE_POOL_SIZE * MAX_POOL_SHARE_PER_TENANT),
      ),
      timeoutMs: PERMIT_TIMEOUT_MS,
    }),
    identityProvider,
    logger,
    middleware,
    pool: createPool(settings, logger),
    rateLimiter: createRateLimiter(settings.RATE_LIMIT_PER_MINUTE),
    settings,
  };
  return {...dependencies, liveUpdates: createLiveUpdates(dependencies)};
}

function scheduleCleanup({clock, logger, pool}) {
  return setInterval(() => {
    runTransaction(pool, transaction => deleteExpiredRows(transaction, clock.getTime())).catch(
      error => logger.warn({reason: error.message}, 'deleting expired rows failed'),
    );
  }, CLEANUP_INTERVAL_MS);
}

/** Makes the rate limits hold across instances, with one message an interval from each busy instance. */
function shareRequestCounts({liveUpdates, rateLimiter}) {
  liveUpdates.subscribeToInstances('requestCounts', rateLimiter.addRemoteCounts);
  return setInterval(() => {
    const counts = rateLimiter.takeUnreportedCounts();
    if (counts.length > 0) {
      liveUpdates.publishToInstances('requestCounts', counts);
    }
  }, REQUEST_COUNT_REPORT_INTERVAL_MS);
}

/** `overrides` replaces the clock, identity provider or logger, or adds Express middleware. */
export async function startServer(settings, overrides = {}) {
  const dependencies = createDependencies(settings, overrides);
  const {httpServer, drainHttpServer} = createHttpServer(createApp(dependencies));
  await dependencies.liveUpdates.attachToServer(httpServer);
  await once(httpServer.listen(settings.PORT, settings.HOST), 'listening');
  const timers = [scheduleCleanup(dependencies), shareRequestCounts(dependencies)];
  let shutdown;

  async function shutDown() {
    timers.forEach(clearInterval);
    await drainHttpServer();
    await dependencies.liveUpdates.closeConnections();
    await dependencies.pool.end();
  }

  /** Lets running requests finish, then closes every connection. A second call joins the first. */
  function stopServer() {
    shutdown ??= shutDown();
    return shutdown;
  }

  return {port: httpServer.address().port, dependencies, stopServer};
}
