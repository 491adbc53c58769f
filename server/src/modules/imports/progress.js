// An import's rows are invisible until it commits, so its transaction reports progress in its
// application_name. Every server instance can read that, and it ends with the transaction.
import {createHash} from 'node:crypto';
import sql from 'sql-template-tag';

/** Hashed because application_name holds at most 63 bytes. */
function buildNamePrefix({tenantId, userId}) {
  return `import ${createHash('sha256').update(`${tenantId}:${userId}`).digest('hex').slice(0, 32)} `;
}

export function reportProgress(transaction, savedRowCount, rowCount) {
  const name = `${buildNamePrefix(transaction.member)}${savedRowCount}/${rowCount}`;
  return transaction.execute(sql`select set_config('application_name', ${name}, true)`);
}

export async function getProgress(transaction) {
  const prefix = buildNamePrefix(transaction.member);
  const activity = await transaction.queryRow(sql`
    select application_name as name from pg_stat_activity where starts_with(application_name, ${prefix})`);
  const [savedRowCount, rowCount] = activity?.name.slice(prefix.length).split('/').map(Number) ?? [
    0, 0,
  ];
  return {isRunning: Boolean(activity), savedRowCount, rowCount};
}
