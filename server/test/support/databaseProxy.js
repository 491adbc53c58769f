import {once} from 'node:events';
import {connect, createServer} from 'node:net';

/** A loopback TCP proxy in front of `databaseUrl`, through which a test simulates an outage. */
export async function startDatabaseProxy(databaseUrl) {
  const target = new URL(databaseUrl);
  const sockets = new Set();
  let isAvailable = true;

  function forwardData(source, destination) {
    sockets.add(source);
    source.pipe(destination);
    source.on('error', () => {});
    source.on('close', () => {
      sockets.delete(source);
      destination.destroy();
    });
  }

  const proxy = createServer(clientSocket => {
    if (!isAvailable) {
      clientSocket.destroy();
      return;
    }
    const databaseSocket = connect(Number(target.port || 5432), target.hostname);
    forwardData(clientSocket, databaseSocket);
    forwardData(databaseSocket, clientSocket);
  });
  await once(proxy.listen(0, '127.0.0.1'), 'listening');

  function startOutage() {
    isAvailable = false;
    sockets.forEach(socket => socket.destroy());
  }

  return {
    url: Object.assign(new URL(databaseUrl), {host: `127.0.0.1:${proxy.address().port}`}).href,
    getSocketCount: () => sockets.size,
    /** Discards the traffic of open connections without closing them. */
    dropTraffic: () => sockets.forEach(socket => socket.unpipe().resume()),
    startOutage,
    endOutage() {
      isAvailable = true;
    },
    stopProxy() {
      startOutage();
      return once(proxy.close(), 'close');
    },
  };
}
