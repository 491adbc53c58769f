import {setImmediate} from 'node:timers/promises';
import {createPool} from '../database/pool.js';

// One connection listens. The other publishes, which keeps this instance's messages in order.
const CONNECTION_COUNT = 2;

/**
 * The pool of the Socket.IO adapter, apart from the one that requests use. The adapter never
 * releases a lost connection, retries twice when it loses one during LISTEN, and keeps one that it
 * receives after closing. This wrapper covers all three.
 * `onListening` is called whenever a new connection has started to listen.
 */
export function createAdapterPool(settings, logger, onListening) {
  const pool = createPool({...settings, DATABASE_POOL_SIZE: CONNECTION_COUNT}, logger);
  let needsListener = true;
  let isClosed = false;
  let listenAttempt;

  async function connectListener() {
    needsListener = false;
    const client = await pool.connect().catch(error => {
      needsListener = true;
      throw error;
    });
    client.once('end', () => {
      needsListener = true;
      client.release(true);
    });
    return client;
  }

  async function confirmListening(client) {
    // By the next turn of the event loop the adapter has sent LISTEN, so this statement follows it.
    await setImmediate();
    await client.query('select');
    onListening();
  }

  return {
    connect() {
      if (isClosed || !needsListener) {
        // A rejection would make the adapter retry for ever.
        return new Promise(() => {});
      }
      const connection = connectListener();
      listenAttempt = connection
        .then(confirmListening)
        .catch(error => logger.warn({reason: error.message}, 'listening for live updates failed'));
      return connection;
    },
    query: (text, values) => pool.query(text, values),
    /** Resolves when the latest attempt to listen has succeeded or failed. */
    waitForListenAttempt: () => listenAttempt,
    async end() {
      isClosed = true;
      // Ending a pool abandons its queued statements, so wait behind them.
      if (pool.waitingCount > 0) {
        await pool.query('select').catch(() => {});
      }
      await pool.end();
    },
  };
}
