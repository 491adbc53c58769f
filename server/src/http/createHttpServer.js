import {createServer} from 'node:http';

const DRAIN_TIMEOUT_MS = 10_000;
// Longer than a load balancer's usual 60 s, so that it never reuses a connection that is closing.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

/** Returns the HTTP server of `app`, and a function that closes it once running requests have finished. */
export function createHttpServer(app) {
  const httpServer = createServer({keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS}, app);
  const sockets = new Set();
  const openResponses = new Set();
  let onDrained;

  httpServer.on('connection', socket => {
    sockets.add(socket);
    socket.once('close', () => sockets.delete(socket));
  });
  httpServer.on('request', (request, response) => {
    openResponses.add(response);
    response.once('close', () => {
      openResponses.delete(response);
      if (openResponses.size === 0) {
        onDrained?.();
      }
    });
  });

  async function drainHttpServer() {
    httpServer.close();
    if (openResponses.size > 0) {
      let timer;
      await new Promise(resolve => {
        onDrained = resolve;
        timer = setTimeout(resolve, DRAIN_TIMEOUT_MS);
      });
      clearTimeout(timer);
    }
    // Unlike closeAllConnections(), this reaches WebSocket connections too.
    sockets.forEach(socket => socket.destroy());
  }

  return {httpServer, drainHttpServer};
}
