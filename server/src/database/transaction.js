import {CONNECTION_TIMEOUT_MS} from './pool.js';
import {translateConnectionError, translateQueryError} from './translateError.js';

// Each connection keeps its prepared statements, so their number is bounded.
const MAX_PREPARED_STATEMENT_COUNT = 1000;
const LONG_STATEMENT_TIMEOUT_MS = 10 * 60 * 1000;
const statementNames = new Map();

function getStatementName(text) {
  if (!statementNames.has(text) && statementNames.size < MAX_PREPARED_STATEMENT_COUNT) {
    statementNames.set(text, `statement_${statementNames.size}`);
  }
  return statementNames.get(text);
}

/** Runs statements built with the `sql` tag of sql-template-tag. */
class Transaction {
  /** The active member, once `beginMemberRequest` has found one. */
  member = null;
  commitCallbacks = [];
  rollbackCallbacks = [];
  #client;
  #enqueuedResult;
  #hasEnded = false;
  /** Overrides the pool's `query_timeout` when it is set. */
  #queryTimeoutMs;

  constructor(client, isReadOnly) {
    this.#client = client;
    this.enqueue({text: isReadOnly ? 'begin read only' : 'begin'});
  }

  /** Resolves after the enqueued statements, and rejects with the first error among them all. */
  async #sendStatement({text, values}, {isPrepared = true} = {}) {
    const result = this.#client.query({
      name: isPrepared ? getStatementName(text) : undefined,
      text,
      values,
      query_timeout: this.#queryTimeoutMs,
    });
    result.catch(() => {});
    // In order, because an enqueued statement's error fails this one too, and both may arrive together.
    await this.#enqueuedResult;
    return result;
  }

  #assertNotEnded() {
    if (this.#hasEnded) {
      throw new Error('the transaction has ended, and its connection may serve another request');
    }
  }

  async #runStatement(statement, options) {
    this.#assertNotEnded();
    try {
      return await this.#sendStatement(statement, options);
    } catch (error) {
      throw translateQueryError(error);
    }
  }

  /** Sends `statement` in the round trip of the next one, which throws its error. */
  enqueue(statement) {
    this.#assertNotEnded();
    this.#enqueuedResult = this.#sendStatement(statement);
    this.#enqueuedResult.catch(() => {});
  }

  /** Gives the remaining statements and the commit at least LONG_STATEMENT_TIMEOUT_MS each. */
  async extendStatementTimeout() {
    const {timeoutMs} = await this.queryRow({
      text: `select set_config('statement_timeout', timeout_ms::text, true), timeout_ms as "timeoutMs"
        from pg_settings, greatest(setting::integer, $1) as timeout_ms
        where name = 'statement_timeout'`,
      values: [LONG_STATEMENT_TIMEOUT_MS],
    });
    this.#queryTimeoutMs = timeoutMs + CONNECTION_TIMEOUT_MS;
  }

  /** With `{isPrepared: false}`, PostgreSQL plans the statement for its values every time. */
  async queryRows(statement, options) {
    const {rows} = await this.#runStatement(statement, options);
    // pg's result stays reachable until the next major garbage collection. Emptying its array lets
    // a minor one free the rows, so that a long export does not grow the heap.
    return rows.splice(0);
  }

  /** Returns the first row, or undefined. */
  async queryRow(statement) {
    const rows = await this.queryRows(statement);
    return rows[0];
  }

  async execute(statement) {
    await this.queryRows(statement);
  }

  /** PostgreSQL answers COMMIT with ROLLBACK, and no error, after a statement has failed. */
  async commit() {
    const {command} = await this.#runStatement({text: 'commit'});
    if (command !== 'COMMIT') {
      throw new Error('the transaction rolled back because the error of a statement was ignored');
    }
  }

  /** Refuses later statements, such as those of a branch that outlives a failed `Promise.all`. */
  detachClient() {
    this.#hasEnded = true;
  }

  /** Registers an effect outside the database that must happen only if the transaction commits. */
  afterCommit(callback) {
    this.commitCallbacks.push(callback);
  }

  /** Registers the undoing of an effect outside the database. It runs only on a certain rollback. */
  afterRollback(callback) {
    this.rollbackCallbacks.push(callback);
  }
}

/**
 * Calls `work(transaction)` and commits, or rolls back if it throws.
 * The transaction runs as the database owner and sees every row until `beginMemberRequest` restricts it.
 */
export async function runTransaction(pool, work, {isReadOnly = false} = {}) {
  const client = await pool.connect().catch(error => {
    throw translateConnectionError(error);
  });
  const transaction = new Transaction(client, isReadOnly);
  let result;
  let isCommitSent = false;
  try {
    result = await work(transaction);
    isCommitSent = true;
    if (isReadOnly) {
      // Nothing depends on the answer, so it shares a round trip with the connection's next BEGIN.
      transaction.enqueue({text: 'commit'});
    } else {
      await transaction.commit();
    }
    transaction.detachClient();
    client.release();
  } catch (error) {
    transaction.detachClient();
    // Passing the rollback's own error to release() discards the broken connection.
    await client.query('rollback').then(() => client.release(), client.release);
    // A COMMIT whose answer was lost may have taken effect.
    const mayHaveCommitted = isCommitSent && error.code === 'database_unavailable';
    if (!mayHaveCommitted) {
      await Promise.allSettled(transaction.rollbackCallbacks.map(callback => callback()));
    }
    throw error;
  }
  await Promise.all(transaction.commitCallbacks.map(callback => callback()));
  return result;
}
