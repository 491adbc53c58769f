import sql from 'sql-template-tag';

const IDEMPOTENCY_KEY_RETENTION = '90 days';

/** Runs outside any tenant. */
export async function deleteExpiredRows(transaction, now) {
  await transaction.execute(sql`delete from sessions where expires_at < ${now}`);
  await transaction.execute(sql`
    delete from idempotency_keys
    where created_at < ${now}::timestamptz - ${IDEMPOTENCY_KEY_RETENTION}::interval`);
}
