import axios from 'axios';

export const API_URL = 'http://127.0.0.1';

export const buildResponse = (data, status = 200) => ({
  status,
  headers: {'content-type': 'application/json; charset=utf-8'},
  data,
});

export const buildProblem = (status, code, headers) => ({
  status,
  headers: {'content-type': 'application/problem+json; charset=utf-8', ...headers},
  data: {status, code},
});

export const buildWebPage = status => ({
  status,
  headers: {'content-type': 'text/html'},
  data: '<h1>Accept the terms</h1>',
});

export const failNetwork = () => Promise.reject(new Error('Network Error'));

export function buildMembership(tenantId, actions = ['view', 'edit']) {
  return {tenantId, employeeId: null, role: {permissions: {tasks: actions}, scopes: {}}};
}

/**
 * Answers every axios request from memory: sessions, the profile, and tasks with idempotency keys.
 * The fault test and the end-to-end tests run the same code against the real server.
 */
export function createFakeApi() {
  const resultsByKey = new Map();
  const interceptors = [];
  let tokenVersion = 1;

  const issueTokens = userId =>
    buildResponse({
      accessToken: `${userId}:${tokenVersion}`,
      refreshToken: `${userId}:r${tokenVersion}`,
    });

  function writeTask({method, path, body}) {
    const id = path.split('/')[2] ?? body.id;
    if (method !== 'post' && !api.tasks.has(id)) {
      return buildProblem(404, 'not_found');
    }
    if (method === 'delete') {
      api.tasks.delete(id);
      return {status: 204, headers: {}, data: ''};
    }
    api.tasks.set(id, {...api.tasks.get(id), ...body});
    return buildResponse(api.tasks.get(id));
  }

  function writeIdempotently(request) {
    const stored = resultsByKey.get(request.idempotencyKey);
    const bodyText = JSON.stringify(request.body);
    if (stored) {
      return stored.bodyText === bodyText
        ? stored.response
        : buildProblem(422, 'idempotency_key_reused');
    }
    const response = writeTask(request);
    if (response.status < 300) {
      resultsByKey.set(request.idempotencyKey, {bodyText, response});
      api.commits.push(request);
    }
    return response;
  }

  function readTasks({path, query: {status} = {}}) {
    const id = path.split('/')[2];
    if (id) {
      return api.tasks.has(id) ? buildResponse(api.tasks.get(id)) : buildProblem(404, 'not_found');
    }
    const items = [...api.tasks.values()].filter(task => !status || task.status === status);
    return buildResponse({items, nextCursor: null});
  }

  function handleRequest(request) {
    const {method, path, body, userId, accessToken} = request;
    if (path === '/auth/session' || path === '/auth/refresh') {
      return issueTokens(body.code ?? body.refreshToken.split(':')[0]);
    }
    if (path.startsWith('/auth/') || path === '/health') {
      return buildResponse({});
    }
    if (accessToken !== `${userId}:${tokenVersion}`) {
      return buildProblem(401, 'token_invalid');
    }
    if (path === '/me') {
      return buildResponse({user: {id: userId}, memberships: api.memberships, invites: []});
    }
    return method === 'get' ? readTasks(request) : writeIdempotently(request);
  }

  async function adaptRequest({method, url, params, data, headers, timeout}) {
    const accessToken = headers.Authorization?.replace('Bearer ', '');
    const request = {
      method,
      path: url,
      query: params,
      body: typeof data === 'string' ? JSON.parse(data) : data && Object.fromEntries(data),
      accessToken,
      userId: accessToken?.split(':')[0],
      tenantId: headers['X-Tenant-Id'],
      idempotencyKey: headers['Idempotency-Key'],
    };
    api.requests.push(request);
    const interceptor = interceptors.find(
      ({route, remainingCount}) => remainingCount > 0 && route === `${method} ${url}`,
    );
    if (!interceptor) {
      return handleRequest(request);
    }
    interceptor.remainingCount -= 1;
    const timeoutError = Object.assign(new Error('timeout'), {code: 'ECONNABORTED'});
    return Promise.race([
      interceptor.respond(() => handleRequest(request)),
      new Promise((resolve, reject) => setTimeout(reject, timeout, timeoutError)),
    ]);
  }

  const api = {
    tasks: new Map(),
    memberships: [buildMembership('acme'), buildMembership('globex')],
    requests: [],
    commits: [],
    countRequests: route =>
      api.requests.filter(({method, path}) => `${method} ${path}` === route).length,
    /** `respond(handleRequest)` answers the next `count` requests to a route such as "post /tasks". */
    interceptRequests(route, respond, count = 1) {
      interceptors.push({route, respond, remainingCount: count});
    },
    /** Delays the next response on `route` until the returned function is called. */
    holdResponse(route) {
      let releaseResponse;
      const release = new Promise(resolve => (releaseResponse = resolve));
      api.interceptRequests(route, async handle => {
        const response = handle();
        await release;
        return response;
      });
      return releaseResponse;
    },
    expireAccessTokens() {
      tokenVersion += 1;
    },
  };
  axios.defaults.adapter = adaptRequest;
  return api;
}
