import {execFile} from 'node:child_process';
import {promisify} from 'node:util';

/** Runs the operator's command with an expiry `dayOffset` days from today in UTC. */
export function runSetPlan(backend, tenantId, plan, dayOffset) {
  const now = backend.clock.getTime();
  const expiresOn = new Date(now.getTime() + dayOffset * 86_400_000).toISOString().slice(0, 10);
  return promisify(execFile)(
    process.execPath,
    [
      'server/src/commands/setPlan.js',
      '--tenant',
      tenantId,
      '--plan',
      plan,
      '--expires',
      expiresOn,
    ],
    {env: {DATABASE_URL: backend.settings.DATABASE_URL}},
  );
}
