import sql from 'sql-template-tag';
import {ForbiddenError, UnauthorizedError} from '../errors.js';

function assertSessionExists(context, {sessionId}) {
  if (context === null) {
    throw new UnauthorizedError('session_revoked', `session ${sessionId} has ended`);
  }
}

/** Checks the session for a request outside any tenant. The transaction keeps the owner's rights. */
export async function beginUserRequest(transaction, session, now) {
  const {context} = await transaction.queryRow(sql`
    select app.begin_request(${session.userId}, ${session.sessionId}, null, ${now}) as context`);
  assertSessionExists(context, session);
}

/**
 * Checks the session and the membership in `tenantId`, and switches the transaction to the
 * restricted role. Returns the member.
 */
export async function beginMemberRequest(transaction, session, tenantId, now) {
  // JIT compilation costs more than any of this server's statements gains from it.
  const {context} = await transaction.queryRow(sql`
    select set_config('role', 'firmstead_app', true), set_config('jit', 'off', true),
      app.begin_request(${session.userId}, ${session.sessionId}, ${tenantId}, ${now}) as context`);
  assertSessionExists(context, session);
  if (!context.member) {
    throw new ForbiddenError(
      'not_a_member',
      `the user has no active membership in X-Tenant-Id "${tenantId ?? ''}"`,
    );
  }
  transaction.member = context.member;
  return context.member;
}
