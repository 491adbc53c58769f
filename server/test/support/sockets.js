import {io} from 'socket.io-client';
import {expect, onTestFinished} from 'vitest';

/**
 * Resolves with a connected socket, whose `changedCollections` lists every name that it received.
 * Rejects with the server's refusal. The socket closes when the test ends.
 */
export async function connectSocket({url}, client, options = {}) {
  const socket = io(url, {
    transports: ['websocket'],
    forceNew: true,
    reconnection: false,
    auth: {accessToken: await client.createAccessToken(), tenantId: client.tenantId},
    ...options,
  });
  onTestFinished(() => socket.close());
  socket.changedCollections = [];
  socket.on('change', ({collections}) => socket.changedCollections.push(...collections));
  await new Promise((resolve, reject) => {
    socket.once('connect', resolve).once('connect_error', reject);
  });
  return socket;
}

export function waitForChange(socket, collection) {
  return expect.poll(() => socket.changedCollections).toContain(collection);
}

export function waitForDisconnection(socket) {
  return expect.poll(() => socket.connected).toBe(false);
}
