import {isDeepStrictEqual} from 'node:util';
import {createAdapter} from '@socket.io/postgres-adapter';
import {Server} from 'socket.io';
import {beginMemberRequest} from '../database/beginRequest.js';
import {runTransaction} from '../database/transaction.js';
import {ApiError} from '../errors.js';
import {parseTenantId} from '../http/parseRequest.js';
import {hasPermission} from '../permissions.js';
import {COLLECTION_MODULES} from './collections.js';
import {createAdapterPool} from './createAdapterPool.js';

const COALESCING_DELAY_MS = 50;
const MAX_CLIENT_MESSAGE_BYTES = 10_000;
// The adapter's default, 8000, is one byte more than PostgreSQL accepts.
const MAX_NOTIFY_BYTES = 7999;

function getCollectionRoom(tenantId, collection) {
  return `collection:${tenantId}:${collection}`;
}

function getMembershipRoom(tenantId, membershipId) {
  return `membership:${tenantId}:${membershipId}`;
}

function listRooms(session, member) {
  const visibleCollections = Object.entries(COLLECTION_MODULES)
    .filter(([, module]) => module === null || hasPermission(member, `${module}:view`))
    .map(([collection]) => collection);
  return [
    `session:${session.sessionId}`,
    `user:${session.userId}`,
    `tenant:${member.tenantId}`,
    getMembershipRoom(member.tenantId, member.id),
    `role:${member.tenantId}:${member.role.id}`,
    ...visibleCollections.map(collection => getCollectionRoom(member.tenantId, collection)),
  ];
}

/** Tells connected members which collections changed. Events carry no record data. */
export function createLiveUpdates(dependencies) {
  const {accessTokens, clock, concurrencyLimiter, logger, pool, rateLimiter, settings} =
    dependencies;
  const io = new Server({
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: MAX_CLIENT_MESSAGE_BYTES,
  });
  const pendingCollectionsByTenantId = new Map();

  // While this instance was not listening it missed changes and disconnections. A device whose
  // transport closes connects again, is authorised again and refetches.
  const adapterPool = createAdapterPool(settings, logger, () =>
    io.sockets.sockets.forEach(socket => socket.conn.close()),
  );
  io.adapter(
    createAdapter(adapterPool, {
      payloadThreshold: MAX_NOTIFY_BYTES,
      errorHandler: error => logger.warn({reason: error.message}, 'live update adapter failed'),
    }),
  );

  async function readPermittedRooms({session, tenantId}) {
    const member = await concurrencyLimiter.runWithPermit(`tenant:${tenantId}`, () =>
      runTransaction(pool, transaction =>
        beginMemberRequest(transaction, session, tenantId, clock.getTime()),
      ),
    );
    return listRooms(session, member);
  }

  async function authorizeSocket(socket) {
    const {accessToken, tenantId} = socket.handshake.auth;
    const session = await accessTokens.verifyToken(accessToken, clock.getTime());
    await rateLimiter.consumeForUser(session.userId);
    socket.data = {session, tenantId: parseTenantId(tenantId)};
    socket.data.rooms = await readPermittedRooms(socket.data);
    socket.join(socket.data.rooms);
  }

  io.use(async (socket, next) => {
    try {
      await authorizeSocket(socket);
      next();
    } catch (error) {
      const {status, code} =
        error instanceof ApiError ? error : {status: 500, code: 'internal_error'};
      next(Object.assign(new Error(code), {data: {status, code}}));
    }
  });

  // disconnectRoom cannot reach a socket before it is connected, so a change of access that
  // committed during its authorisation shows only in a second read.
  io.on('connection', async socket => {
    const rooms = await readPermittedRooms(socket.data).catch(() => []);
    if (!isDeepStrictEqual(rooms, socket.data.rooms)) {
      socket.disconnect();
    }
  });

  function emitPendingChanges(tenantId) {
    for (const collection of pendingCollectionsByTenantId.get(tenantId) ?? []) {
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

  /** Tells only the devices of `member`, for data that is theirs alone. */
  function publishOwnChanges(member, collections) {
    io.to(getMembershipRoom(member.tenantId, member.id)).emit('change', {collections});
  }

  // A disconnected device that connects again is authorised again, with its current role.
  function disconnectRoom(room) {
    io.in(room).disconnectSockets();
  }

  async function attachToServer(httpServer) {
    io.attach(httpServer);
    await adapterPool.waitForListenAttempt();
  }

  async function closeConnections() {
    [...pendingCollectionsByTenantId.keys()].forEach(emitPendingChanges);
    await adapterPool.waitForListenAttempt();
    await io.close();
    await adapterPool.end();
  }

  return {
    attachToServer,
    closeConnections,
    /** Sends `payload` to the other instances' subscribers of `event`, and to no device. */
    publishToInstances: (event, payload) => io.serverSideEmit(event, payload),
    subscribeToInstances: (event, listener) => io.on(event, listener),
    publishChanges,
    publishOwnChanges,
    disconnectSession: sessionId => disconnectRoom(`session:${sessionId}`),
    disconnectUser: userId => disconnectRoom(`user:${userId}`),
    disconnectTenant: tenantId => disconnectRoom(`tenant:${tenantId}`),
    disconnectMembership: (tenantId, membershipId) =>
      disconnectRoom(getMembershipRoom(tenantId, membershipId)),
    disconnectRole: (tenantId, roleId) => disconnectRoom(`role:${tenantId}:${roleId}`),
  };
}
