// These queries run outside any tenant, with the database owner's rights.
import {createHash, randomBytes} from 'node:crypto';
import sql from 'sql-template-tag';

const SESSION_IDLE_LIFETIME = '90 days';

function generateRefreshToken() {
  return randomBytes(32).toString('base64url');
}

function hashToken(token) {
  return createHash('sha256').update(token).digest();
}

/** Sets who the transaction's audit records name, and their time. */
export function setAuditActor(transaction, userId, now) {
  return transaction.execute(sql`
    select set_config('app.user_id', ${userId}, true), set_config('app.current_time', ${now.toISOString()}, true)`);
}

/** The provider's name is only the first display name: the user may have edited it since. */
export function upsertUser(transaction, {subject, email, isEmailVerified, name}) {
  return transaction.execute(sql`
    insert into users (id, email, is_email_verified, display_name)
    values (${subject}, ${email.toLowerCase()}, ${isEmailVerified}, ${name || email.split('@')[0]})
    on conflict (id) do update set email = excluded.email, is_email_verified = excluded.is_email_verified`);
}

export async function insertSession(transaction, userId, now) {
  const refreshToken = generateRefreshToken();
  const {sessionId} = await transaction.queryRow(sql`
    insert into sessions (user_id, refresh_token_hash, expires_at)
    values (${userId}, ${hashToken(refreshToken)}, ${now}::timestamptz + ${SESSION_IDLE_LIFETIME}::interval)
    returning id as "sessionId"`);
  return {userId, sessionId, refreshToken};
}

/**
 * Replaces the session's refresh token, or returns undefined when `presentedToken` is not valid.
 * The presented token stays valid until its successor is used, so a lost response can be retried.
 */
export async function rotateRefreshToken(transaction, presentedToken, now) {
  const presentedHash = hashToken(presentedToken);
  const refreshToken = generateRefreshToken();
  const session = await transaction.queryRow(sql`
    update sessions
    set previous_refresh_token_hash = ${presentedHash},
      refresh_token_hash = ${hashToken(refreshToken)},
      expires_at = ${now}::timestamptz + ${SESSION_IDLE_LIFETIME}::interval
    where ${presentedHash} in (refresh_token_hash, previous_refresh_token_hash) and expires_at > ${now}
    returning user_id as "userId", id as "sessionId"`);
  return session && {...session, refreshToken};
}

export function deleteSession(transaction, refreshToken) {
  return transaction.queryRow(sql`
    delete from sessions
    where ${hashToken(refreshToken)} in (refresh_token_hash, previous_refresh_token_hash)
    returning id as "sessionId"`);
}
