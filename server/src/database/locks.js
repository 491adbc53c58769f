import sql from 'sql-template-tag';

function buildLockKey({member}, lockName) {
  return sql`hashtextextended(${`${member.tenantId}:${lockName}`}, 0)`;
}

/** Serialises the transactions of the member's tenant that pass the same `lockName`. */
export function acquireTenantLock(transaction, lockName) {
  return transaction.execute(
    sql`select pg_advisory_xact_lock(${buildLockKey(transaction, lockName)})`,
  );
}

/** Like `acquireTenantLock`, but returns false at once when another transaction has the lock. */
export async function tryAcquireTenantLock(transaction, lockName) {
  const {isAcquired} = await transaction.queryRow(sql`
    select pg_try_advisory_xact_lock(${buildLockKey(transaction, lockName)}) as "isAcquired"`);
  return isAcquired;
}
