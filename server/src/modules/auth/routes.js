import {runTransaction} from '../../database/transaction.js';
import {UnauthorizedError} from '../../errors.js';
import {defineRoute} from '../../http/defineRoute.js';
import {MEMBERSHIP_COLLECTIONS} from '../members/queries.js';
import {acceptInvitesOfNewUser} from '../members/receivedInviteQueries.js';
import {
  deleteSession,
  insertSession,
  rotateRefreshToken,
  setAuditActor,
  upsertUser,
} from './queries.js';
import {
  refreshTokenSchema,
  sessionCreateSchema,
  signInConfigSchema,
  tokenPairSchema,
} from './schemas.js';

async function buildTokenPair({accessTokens}, session, now) {
  return {
    accessToken: await accessTokens.signToken(session, now),
    refreshToken: session.refreshToken,
  };
}

const getSignInConfigRoute = defineRoute({
  operationId: 'getSignInConfig',
  summary: "Get what the app needs to open the identity provider's sign-in page",
  method: 'get',
  path: '/auth/config',
  access: 'public',
  response: signInConfigSchema,
  handler: ({dependencies}) => dependencies.identityProvider.getSignInConfig(),
});

const createSessionRoute = defineRoute({
  operationId: 'createSession',
  summary: 'Exchange an authorization code for tokens',
  method: 'post',
  path: '/auth/session',
  access: 'public',
  body: sessionCreateSchema,
  response: tokenPairSchema,
  async handler({body, now, dependencies}) {
    const identity = await dependencies.identityProvider.exchangeCode(body);
    if (!identity.email) {
      throw new UnauthorizedError('email_missing', 'the identity provider sent no email claim');
    }
    const session = await runTransaction(dependencies.pool, async transaction => {
      await setAuditActor(transaction, identity.subject, now);
      await upsertUser(transaction, identity);
      for (const {tenantId} of await acceptInvitesOfNewUser(transaction, identity.subject)) {
        transaction.afterCommit(() =>
          dependencies.liveUpdates.publishChanges(tenantId, MEMBERSHIP_COLLECTIONS),
        );
      }
      return insertSession(transaction, identity.subject, now);
    });
    return buildTokenPair(dependencies, session, now);
  },
});

const refreshSessionRoute = defineRoute({
  operationId: 'refreshSession',
  summary: 'Exchange a refresh token for a new pair of tokens',
  method: 'post',
  path: '/auth/refresh',
  access: 'public',
  body: refreshTokenSchema,
  response: tokenPairSchema,
  async handler({body, now, dependencies}) {
    const session = await runTransaction(dependencies.pool, transaction =>
      rotateRefreshToken(transaction, body.refreshToken, now),
    );
    if (!session) {
      throw new UnauthorizedError(
        'refresh_token_invalid',
        'refreshToken is unknown, replaced, revoked or expired',
      );
    }
    return buildTokenPair(dependencies, session, now);
  },
});

const endSessionRoute = defineRoute({
  operationId: 'endSession',
  summary: 'Sign out: revoke the session of a refresh token, with its access tokens',
  method: 'post',
  path: '/auth/sign-out',
  access: 'public',
  body: refreshTokenSchema,
  async handler({body, dependencies}) {
    const session = await runTransaction(dependencies.pool, transaction =>
      deleteSession(transaction, body.refreshToken),
    );
    if (session) {
      dependencies.liveUpdates.disconnectSession(session.sessionId);
    }
  },
});

export const routes = [
  getSignInConfigRoute,
  createSessionRoute,
  refreshSessionRoute,
  endSessionRoute,
];
