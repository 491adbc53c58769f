import {fileURLToPath} from 'node:url';
import express from 'express';
import helmet from 'helmet';
import {NotFoundError} from './errors.js';
import {createApiRouter} from './http/createApiRouter.js';
import {createErrorHandler} from './http/handleError.js';
import {createRequestLogger} from './http/logRequests.js';
import {routes} from './modules/index.js';

const SERVER_DIRECTORY = fileURLToPath(new URL('..', import.meta.url));

function preventCaching(request, response, next) {
  response.setHeader('Cache-Control', 'no-store');
  next();
}

export function createApp(dependencies) {
  const {logger, middleware, settings} = dependencies;
  const app = express();
  app.set('etag', false);
  app.set('trust proxy', settings.TRUSTED_PROXY_COUNT);
  app.use(createRequestLogger(logger), helmet(), preventCaching, ...middleware);
  app.use(createApiRouter(routes, dependencies));
  app.get('/openapi.json', (request, response) =>
    response.sendFile('openapi.json', {root: SERVER_DIRECTORY}),
  );

  app.use(request => {
    throw new NotFoundError(`no operation matches ${request.method} ${request.path}`);
  });
  app.use(createErrorHandler(logger));
  return app;
}
