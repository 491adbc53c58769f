import * as oidc from 'openid-client';
import supertest from 'supertest';
import {describe, expect, onTestFinished, test} from 'vitest';
import {readBody} from '../../dev/scriptedServer.js';
import {DEV_CLIENT_ID, startIdentityProvider} from '../../dev/startIdentityProvider.js';
import {generateEmail} from '../support/factories.js';
import {startInstance} from '../support/instances.js';

const REDIRECT_URI = 'com.firmstead.app:/oauth/callback';
const REFUSED = {status: 401, body: {code: 'sign_in_refused'}};
const UNAVAILABLE = {status: 503, body: {code: 'identity_provider_unavailable'}};

/** Starts the stand-in provider, and a server that uses the production OpenID Connect client. */
async function startSignInServers({clientSecret, serverClientSecret = clientSecret} = {}) {
  const provider = await startIdentityProvider({port: 0, clientSecret});
  onTestFinished(() => provider.stopProvider());
  const {anonymousClient} = await startInstance(
    {
      OIDC_ISSUER: provider.issuer,
      OIDC_CLIENT_ID: DEV_CLIENT_ID,
      OIDC_CLIENT_SECRET: serverClientSecret ?? '',
    },
    {identityProvider: undefined},
  );
  return {provider, client: anonymousClient};
}

/** Does what the app and the browser do, and returns the body of POST /auth/session. */
async function requestAuthorization(client, email = generateEmail()) {
  const config = await readBody(client.get('/auth/config'));
  const codeVerifier = oidc.randomPKCECodeVerifier();
  const browser = supertest.agent(config.issuer);
  const getLocationPath = ({headers}) => new URL(headers.location, config.issuer).pathname;

  const pageRedirect = await browser.get(new URL(config.authorizationEndpoint).pathname).query({
    client_id: config.clientId,
    response_type: 'code',
    scope: config.scopes.join(' '),
    redirect_uri: REDIRECT_URI,
    nonce: oidc.randomNonce(),
    code_challenge: await oidc.calculatePKCECodeChallenge(codeVerifier),
    code_challenge_method: 'S256',
  });
  const resumeRedirect = await browser
    .post(getLocationPath(pageRedirect))
    .type('form')
    .send({login: email});
  const appRedirect = await browser.get(getLocationPath(resumeRedirect));
  const code = new URL(appRedirect.headers.location).searchParams.get('code');
  return {code, codeVerifier, redirectUri: REDIRECT_URI};
}

describe('OpenID Connect sign-in', () => {
  test.each([
    ['public', undefined],
    ['confidential', 'a client secret'],
  ])('works as a %s client', async (clientType, clientSecret) => {
    const {client} = await startSignInServers({clientSecret});
    const email = generateEmail();

    const {accessToken} = await readBody(
      client.post('/auth/session', await requestAuthorization(client, email)),
    );

    expect(await client.get('/me', {}, {Authorization: `Bearer ${accessToken}`})).toMatchObject({
      body: {user: {id: email, email, isEmailVerified: true}, memberships: [], invites: []},
    });
  });

  test.each([
    ['codeVerifier', 'x'.repeat(43)],
    ['redirectUri', 'com.firmstead.app:/other'],
    ['code', 'unknown'],
  ])('refuses a wrong %s', async (field, value) => {
    const {client} = await startSignInServers();
    const authorization = await requestAuthorization(client);

    const response = await client.post('/auth/session', {...authorization, [field]: value});

    expect(response).toMatchObject(REFUSED);
  });

  test('refuses a reused code', async () => {
    const {client} = await startSignInServers();
    const authorization = await requestAuthorization(client);
    await readBody(client.post('/auth/session', authorization));

    expect(await client.post('/auth/session', authorization)).toMatchObject(REFUSED);
  });

  test("does not blame the user for the server's wrong client secret", async () => {
    const {client} = await startSignInServers({clientSecret: 'right', serverClientSecret: 'wrong'});

    const response = await client.post('/auth/session', await requestAuthorization(client));

    expect(response).toMatchObject(UNAVAILABLE);
  });

  test('answers 503 when the provider is down at discovery', async () => {
    const {client, provider} = await startSignInServers();
    await provider.stopProvider();

    expect(await client.get('/auth/config')).toMatchObject(UNAVAILABLE);
  });

  test('answers 503 when the provider is down at the code exchange', async () => {
    const {client, provider} = await startSignInServers();
    const authorization = await requestAuthorization(client);
    await provider.stopProvider();

    expect(await client.post('/auth/session', authorization)).toMatchObject(UNAVAILABLE);
  });
});
