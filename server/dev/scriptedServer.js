import {decodeJwt} from 'jose';
import supertest from 'supertest';
import {runTransaction} from '../src/database/transaction.js';
import {updatePlan} from '../src/modules/subscription/operatorQueries.js';
import {startServer} from '../src/startServer.js';

/** Follows real time until `setTime` freezes it. */
function createSettableClock() {
  let frozenTime = null;
  return {
    getTime: () => frozenTime ?? new Date(),
    setTime(instant) {
      frozenTime = new Date(instant);
    },
    resetTime() {
      frozenTime = null;
    },
  };
}

/** Treats the authorization code as the JSON of an identity. */
const stubIdentityProvider = {
  exchangeCode: async ({code}) => JSON.parse(code),
};

/**
 * Starts the real server on a free loopback port, with a settable clock and a sign-in that needs no
 * browser. The demo data and the tests use it. `onResponse` is called with every client response.
 */
export async function startScriptedServer(settings, {onResponse = () => {}, ...overrides} = {}) {
  const clock = createSettableClock();
  const server = await startServer(
    {...settings, HOST: '127.0.0.1', PORT: 0},
    {clock, identityProvider: stubIdentityProvider, ...overrides},
  );
  const url = `http://127.0.0.1:${server.port}`;
  const agent = supertest(url);

  /** A client signs a token for each request, so it stays valid wherever the clock is set. */
  function createClient(session, tenantId) {
    function createAccessToken() {
      return server.dependencies.accessTokens.signToken(session, clock.getTime());
    }

    async function sendRequest(method, path, configureRequest, headers = {}) {
      const accessToken = session && (await createAccessToken());
      const request = agent[method](path).set({
        ...(session && {Authorization: `Bearer ${accessToken}`}),
        ...(tenantId && {'X-Tenant-Id': tenantId}),
        ...headers,
      });
      const response = await configureRequest(request);
      onResponse(method, path, response);
      return response;
    }

    return {
      ...session,
      tenantId,
      createAccessToken,
      selectTenant: otherTenantId => createClient(session, otherTenantId),
      get: (path, query = {}, headers) =>
        sendRequest('get', path, request => request.query(query), headers),
      post: (path, body, headers) =>
        sendRequest('post', path, request => request.send(body), headers),
      patch: (path, body, headers) =>
        sendRequest('patch', path, request => request.send(body), headers),
      delete: (path, body, headers) =>
        sendRequest('delete', path, request => request.send(body), headers),
      download: (path, query = {}) =>
        sendRequest('get', path, request => request.query(query).responseType('blob')),
      upload: (path, {fields = {}, fileName, content}, headers) =>
        sendRequest(
          'post',
          path,
          request => request.field(fields).attach('file', content, fileName),
          headers,
        ),
    };
  }

  const anonymousClient = createClient();

  /** Returns a client without a tenant for `{subject, email, name, isEmailVerified}`. */
  async function signInAs(identity) {
    const {body: tokens} = await anonymousClient.post('/auth/session', {
      code: JSON.stringify({isEmailVerified: true, ...identity}),
      codeVerifier: 'unused',
      redirectUri: 'unused',
    });
    const {sub: userId, sid: sessionId} = decodeJwt(tokens.accessToken);
    return createClient({userId, sessionId, email: identity.email, tokens});
  }

  /** Stands in for the operator's set-plan command. Plan "free" ignores `expiresOn`. */
  function setPlan(tenantId, plan, expiresOn) {
    return runTransaction(server.dependencies.pool, transaction =>
      updatePlan(transaction, tenantId, plan, plan === 'free' ? null : expiresOn),
    );
  }

  return {...server, setPlan, url, clock, anonymousClient, createClient, signInAs};
}

/** Returns the body of a successful response, and throws the problem's detail for any other. */
export async function readBody(pendingResponse) {
  const {ok, status, body, request} = await pendingResponse;
  if (!ok) {
    throw new Error(
      `${request.method} ${request.url} answered ${status} ${body.code}: ${body.detail}`,
    );
  }
  return body;
}
