import {expect, onTestFinished} from 'vitest';
import {queryAsOwner, server} from './server.js';
import {startTestServer} from './startTestServer.js';

/** Starts another instance on the test file's database, and stops it when the test ends. */
export async function startInstance(environment, overrides) {
  const instance = await startTestServer({LOG_LEVEL: 'silent', ...environment}, overrides);
  onTestFinished(() => instance.stopServer());
  return instance;
}

/** Returns a client that calls `instance` with the session and tenant of `client`. */
export function createInstanceClient(instance, {userId, sessionId, tenantId}) {
  return instance.createClient({userId, sessionId}, tenantId);
}

/** Locks a task's row, so that requests which change it keep running until `unlockTask` is called. */
export async function lockTask(task) {
  const connection = await server.dependencies.pool.connect();
  onTestFinished(() => connection.release(true));
  await connection.query('begin');
  await connection.query('select from tasks where id = $1 for update', [task.id]);

  async function countBlockedStatements() {
    const [{count}] = await queryAsOwner(
      `with recursive blocked (pid) as (
         select $1::integer
         union
         select activity.pid from pg_stat_activity as activity, blocked
         where blocked.pid = any (pg_blocking_pids(activity.pid))
       )
       select count(*) - 1 as count from blocked`,
      [connection.processID],
    );
    return count;
  }

  return {
    waitForBlockedStatements: count => expect.poll(countBlockedStatements).toBe(count),
    unlockTask: () => connection.query('rollback'),
  };
}
