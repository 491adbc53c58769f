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
async function startSignInServers({
  clientSecret,
  serverClientSecret = clientSecret,
  configuration,
} = {}) {
  const provider = await startIdentityProvider({port: 0, clientSecret, configuration});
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

async function signInAndGetUser(client) {
  const {accessToken} = await readBody(
    client.post('/auth/session', await requestAuthorization(client)),
  );
  const {user} = await readBody(client.get('/me', {}, {Authorization: `Bearer ${accessToken}`}));
  return user;
}

/** Configures the provider to send exactly these claims, beside `sub`, from each source. */
function configureClaims(claimsBySource) {
  return {
    conformIdTokenClaims: false,
    findAccount: (context, subject) => ({
      accountId: subject,
      claims: source => ({sub: subject, ...claimsBySource[source]}),
    }),
  };
}

describe('the verified flag', () => {
  const email = 'ann@claims.example';

  test.each([
    ['the string "true"', {id_token: {email, email_verified: 'true'}}, true],
    ['the string "false"', {id_token: {email, email_verified: 'false'}}, false],
    ['only in the user info', {id_token: {email}, userinfo: {email, email_verified: true}}, true],
    [
      'in the user info without an address',
      {id_token: {email}, userinfo: {email_verified: true}},
      false,
    ],
    ['absent', {id_token: {email}, userinfo: {email}}, false],
  ])('is read when it is %s', async (description, claimsBySource, isEmailVerified) => {
    const {client} = await startSignInServers({configuration: configureClaims(claimsBySource)});

    expect(await signInAndGetUser(client)).toMatchObject({email, isEmailVerified});
  });
});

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

  test('works with a provider that supports only client_secret_post', async () => {
    const {client} = await startSignInServers({
      clientSecret: 'a client secret',
      configuration: {clientAuthMethods: ['client_secret_post']},
    });

    expect(await signInAndGetUser(client)).toMatchObject({isEmailVerified: true});
  });

  test('ignores the iss, nonce and state that a client passes on', async () => {
    const {client, provider} = await startSignInServers();
    const authorization = await requestAuthorization(client);

    const response = await client.post('/auth/session', {
      ...authorization,
      iss: provider.issuer,
      nonce: 'a nonce',
      state: 'a state',
    });

    expect(response.status).toBe(200);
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

  test.each(['client_secret_basic', 'client_secret_post'])(
    "does not blame the user for the server's wrong secret with %s",
    async method => {
      const {client} = await startSignInServers({
        clientSecret: 'right',
        serverClientSecret: 'wrong',
        configuration: {clientAuthMethods: [method]},
      });

      const response = await client.post('/auth/session', await requestAuthorization(client));

      expect(response).toMatchObject(UNAVAILABLE);
    },
  );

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
