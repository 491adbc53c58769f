import {io} from 'socket.io-client';

const INITIAL_RECONNECTION_DELAY_MS = 500;
const MAX_RECONNECTION_DELAY_MS = 30_000;

/**
 * Listens for the tenant's change events until the returned function is called.
 * `onConnected` runs after every connection, because events were missed before it.
 * `onRejected` runs when the server ends or refuses the connection: the token expired, or the role changed.
 */
export function connectLiveUpdates({
  apiUrl,
  api,
  connectivity,
  tenantId,
  onChange,
  onConnected,
  onRejected,
}) {
  const socket = io(apiUrl, {
    transports: ['websocket'],
    forceNew: true,
    autoConnect: connectivity.store.getState().isOnline,
    auth: sendAuth =>
      api.runWithAccessToken(accessToken => sendAuth({accessToken, tenantId})).catch(() => {}),
  });
  let reconnectionDelayMs = INITIAL_RECONNECTION_DELAY_MS;
  let reconnectionTimer;
  let isStopped = false;

  // Socket.IO reconnects by itself while `socket.active`, which a rejection by the server clears.
  async function handleInterruption() {
    if (socket.active) {
      return;
    }
    await onRejected();
    if (!isStopped) {
      reconnectionTimer = setTimeout(() => socket.connect(), reconnectionDelayMs);
      reconnectionDelayMs = Math.min(reconnectionDelayMs * 2, MAX_RECONNECTION_DELAY_MS);
    }
  }

  socket.on('connect', () => {
    reconnectionDelayMs = INITIAL_RECONNECTION_DELAY_MS;
    onConnected();
  });
  socket.on('change', ({collections}) => onChange(collections));
  socket.on('connect_error', handleInterruption);
  socket.on('disconnect', reason => reason !== 'io client disconnect' && handleInterruption());

  const unsubscribeFromConnectivity = connectivity.store.subscribe(({isOnline}) =>
    isOnline ? socket.connect() : socket.disconnect(),
  );

  return function disconnectLiveUpdates() {
    isStopped = true;
    clearTimeout(reconnectionTimer);
    unsubscribeFromConnectivity();
    socket.disconnect();
  };
}
