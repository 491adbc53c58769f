import {afterAll, afterEach} from 'vitest';
import {beginMemberRequest} from '../../src/database/beginRequest.js';
import {runTransaction} from '../../src/database/transaction.js';
import {startTestServer} from './startTestServer.js';

/** The server of the test file that imports this module. */
export const server = await startTestServer();

afterEach(() => server.clock.resetTime());
afterAll(() => server.stopServer());

/** Runs SQL as the database owner, who sees every row. */
export async function queryAsOwner(text, values) {
  const {rows} = await server.dependencies.pool.query(text, values);
  return rows;
}

/** Runs SQL as the restricted role, in the request context of `client`. */
export function queryAsMember(client, text, values) {
  return runTransaction(server.dependencies.pool, async transaction => {
    await beginMemberRequest(transaction, client, client.tenantId, server.clock.getTime());
    return transaction.queryRows({text, values});
  });
}
