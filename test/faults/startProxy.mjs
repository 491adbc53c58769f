import {once} from 'node:events';
import http from 'node:http';
import {buffer as readBuffer} from 'node:stream/consumers';

async function forwardRequest(targetUrl, {method, url, headers}, body) {
  const request = http.request(targetUrl + url, {method, headers}).end(body);
  const [response] = await once(request, 'response');
  return {status: response.statusCode, headers: response.headers, body: await readBuffer(response)};
}

/**
 * Starts a loopback proxy. `handleRequest(forward)` decides each request's fate: it returns the
 * response, or nothing to close the connection without one.
 */
export async function startProxy({waitForTargetUrl, handleRequest}) {
  async function relayRequest(request, response) {
    const body = await readBuffer(request);
    const targetUrl = await waitForTargetUrl();
    const result = await handleRequest(() =>
      forwardRequest(targetUrl, request, body).catch(() => undefined),
    );
    if (result) {
      response.writeHead(result.status, result.headers).end(result.body);
    } else {
      response.destroy();
    }
  }

  const server = http.createServer(relayRequest).listen(0, '127.0.0.1');
  await once(server, 'listening');

  function stopProxy() {
    server.close();
    server.closeAllConnections();
  }

  return {url: `http://127.0.0.1:${server.address().port}`, stopProxy};
}
