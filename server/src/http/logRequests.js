import {randomUUID} from 'node:crypto';

/** Logs the route pattern, never the URL: a query string can hold personal data. */
export function createRequestLogger(logger) {
  return function logRequest(request, response, next) {
    const startTime = performance.now();
    request.id = randomUUID();
    response.setHeader('X-Request-Id', request.id);
    response.on('close', () =>
      logger.info(
        {
          requestId: request.id,
          method: request.method,
          route: request.route?.path,
          status: response.statusCode,
          durationMs: Math.round(performance.now() - startTime),
        },
        'request completed',
      ),
    );
    next();
  };
}
