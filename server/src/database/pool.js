import pg from 'pg';
import {BatchingSocket} from './BatchingSocket.js';

export const CONNECTION_TIMEOUT_MS = 5000;
const KEEP_ALIVE_DELAY_MS = 10_000;
const IDLE_TRANSACTION_TIMEOUT_MS = 60_000;

const types = new pg.TypeOverrides();
// A calendar date stays a string: a Date would shift with the process's time zone.
types.setTypeParser(pg.types.builtins.DATE, text => text);
types.setTypeParser(pg.types.builtins.INT8, Number);
const DATE_ARRAY_TYPE_ID = 1182;
const TEXT_ARRAY_TYPE_ID = 1009;
types.setTypeParser(DATE_ARRAY_TYPE_ID, pg.types.getTypeParser(TEXT_ARRAY_TYPE_ID));

export function createPool(settings, logger) {
  const pool = new pg.Pool({
    connectionString: settings.DATABASE_URL,
    max: settings.DATABASE_POOL_SIZE,
    statement_timeout: settings.STATEMENT_TIMEOUT_MS,
    // These three end the waits that a silent network failure leaves: the server's for a result or a
    // notification, and the database's for a commit while it holds locks.
    query_timeout: settings.STATEMENT_TIMEOUT_MS + CONNECTION_TIMEOUT_MS,
    keepAlive: true,
    idle_in_transaction_session_timeout: IDLE_TRANSACTION_TIMEOUT_MS,
    keepAliveInitialDelayMillis: KEEP_ALIVE_DELAY_MS,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    pipeline: true,
    stream: () => new BatchingSocket(),
    types,
  });
  // An "error" event without a listener ends the process. A checked-out client emits it on itself,
  // and an idle one on the pool as well.
  pool.on('connect', client =>
    client.on('error', error => logger.warn({reason: error.message}, 'database connection lost')),
  );
  pool.on('error', () => {});
  return pool;
}
