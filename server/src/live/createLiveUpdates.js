import {createAdapter} from '@socket.io/postgres-adapter';
import {Server} from 'socket.io';
import {beginMemberRequest} from '../database/beginRequest.js';
import {runTransaction} from '../database/transaction.js';
import {ApiError} from '../errors.js';
import {parseTenantId} from '../http/parseRequest.js';
import {hasPermission} from '../permissions.js';
import {COLLECTION_MODULES} from './collections.js';

const COALESCING_DELAY_MS = 50;

function getCollectionRoom(tenantId, collection) {
  return `collection:${tenantId}:${collection}`;
}

function listRooms(session, member) {
  const visibleCollections = Object.entries(COLLECTION_MODULES)
    .filter(([, module]) => module === null || hasPermission(member, `${module}:view`))
    .map(([collection]) => collection);
  return [
    `session:${session.sessionId}`,
    `user:${session.userId}`,
    `tenant:${member.tenantId}`,
    `membership:${member.tenantId}:${member.id}`,
    `role:${member.tenantId}:${member.role.id}`,
    ...visibleCollections.map(collection => getCollectionRoom(member.tenantId, collection)),
  ];
}

/** Tells connected members which collections changed. Events carry no record data. */
export function createLiveUpdates({accessTokens, clock, logger, pool, rateLimiter}) {
  const io = new Server({transports: ['websocket'], serveClient: false});
  const pendingCollectionsByTenantId = new Map();

  io.adapter(
    createAdapter(pool, {
      errorHandler: error => logger.warn({reason: error.message}, 'live update adapter failed'),
    }),
  );

  async function authorizeSocket({handshake}) {
    const now = clock.getTime();
    const session = await accessTokens.verifyToken(handshake.auth.accessToken, now);
    await rateLimiter.consumeForUser(session.userId);
    const member = await runTransaction(pool, transaction =>
      beginMemberRequest(transaction, session, parseTenantId(handshake.auth.tenantId), now),
    );
    return listRooms(session, member);
  }

  io.use(async (socket, next) => {
    try {
      socket.join(await authorizeSocket(socket));
      next();
    } catch (error) {
      const {status, code} =
        error instanceof ApiError ? error : {status: 500, code: 'internal_error'};
      next(Object.assign(new Error(code), {data: {status, code}}));
    }
  });

  function emitPendingChanges(tenantId) {
    for (const collection of pendingCollectionsByTenantId.get(tenantId)) {
      io.to(getCollectionRoom(tenantId, collection)).emit('change', {collections: [collection]});
    }
    pendingCollectionsByTenantId.delete(tenantId);
  }

  function publishChanges(tenantId, collections) {
    if (!pendingCollectionsByTenantId.has(tenantId)) {
      pendingCollectionsByTenantId.set(tenantId, new Set());
      setTimeout(() => emitPendingChanges(tenantId), COALESCING_DELAY_MS).unref();
    }
    collections.forEach(collection => pendingCollectionsByTenantId.get(tenantId).add(collection));
  }

  // A disconnected device that connects again is authorised again, with its current role.
  function disconnectRoom(room) {
    io.in(room).disconnectSockets();
  }

  return {
    attachToServer: httpServer => io.attach(httpServer),
    /** Also closes the attached HTTP server. */
    close: () => io.close(),
    publishChanges,
    disconnectSession: sessionId => disconnectRoom(`session:${sessionId}`),
    disconnectUser: userId => disconnectRoom(`user:${userId}`),
    disconnectTenant: tenantId => disconnectRoom(`tenant:${tenantId}`),
    disconnectMembership: (tenantId, membershipId) =>
      disconnectRoom(`membership:${tenantId}:${membershipId}`),
    disconnectRole: (tenantId, roleId) => disconnectRoom(`role:${tenantId}:${roleId}`),
  };
}
