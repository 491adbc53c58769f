import {generateKeyPairSync, randomUUID} from 'node:crypto';
import {once} from 'node:events';
import express from 'express';
import Provider from 'oidc-provider';
import {createMemoryAdapter} from './createMemoryAdapter.js';
import {renderSignInPage} from './signInPage.js';
import {getIdentity} from './testLogins.js';

export const DEV_CLIENT_ID = 'firmstead';
const PHONE_REDIRECT_URI = 'com.firmstead.app:/oauth/callback';
// A native client's loopback redirect matches on any port.
const PREVIEW_REDIRECT_URIS = ['http://localhost/callback.html', 'http://127.0.0.1/callback.html'];
const LIFETIME_SECONDS = 3600;

function findAccount(context, subject) {
  const {email, name} = getIdentity(subject);
  return {accountId: subject, claims: () => ({sub: subject, email, email_verified: true, name})};
}

function createProvider(issuer, clientSecret, configuration) {
  const {privateKey} = generateKeyPairSync('rsa', {modulusLength: 2048});
  const [secretMethod] = configuration.clientAuthMethods ?? ['client_secret_basic'];
  return new Provider(issuer, {
    adapter: createMemoryAdapter,
    clients: [
      {
        client_id: DEV_CLIENT_ID,
        client_secret: clientSecret,
        token_endpoint_auth_method: clientSecret ? secretMethod : 'none',
        application_type: 'native',
        redirect_uris: [PHONE_REDIRECT_URI, ...PREVIEW_REDIRECT_URIS],
      },
    ],
    claims: {openid: ['sub'], email: ['email', 'email_verified'], profile: ['name']},
    cookies: {keys: [randomUUID()]},
    features: {devInteractions: {enabled: false}},
    findAccount,
    jwks: {keys: [privateKey.export({format: 'jwk'})]},
    ttl: Object.fromEntries(
      ['AccessToken', 'Grant', 'IdToken', 'Interaction', 'Session'].map(name => [
        name,
        LIFETIME_SECONDS,
      ]),
    ),
    ...configuration,
  });
}

/**
 * Starts a real OpenID Connect provider on loopback that signs anyone in without a password.
 * `configuration` overrides options of oidc-provider.
 */
export async function startIdentityProvider({port, clientSecret, configuration = {}}) {
  const app = express();
  const httpServer = app.listen(port, '127.0.0.1');
  await once(httpServer, 'listening');
  const issuer = `http://127.0.0.1:${httpServer.address().port}`;
  const provider = createProvider(issuer, clientSecret, configuration);

  app.get('/interaction/:uid', (request, response) => response.send(renderSignInPage()));
  app.post('/interaction/:uid', express.urlencoded(), async (request, response) => {
    const {params} = await provider.interactionDetails(request, response);
    const accountId = getIdentity(request.body.login.toLowerCase()).subject;
    const grant = new provider.Grant({accountId, clientId: params.client_id});
    grant.addOIDCScope(params.scope);
    await provider.interactionFinished(request, response, {
      login: {accountId},
      consent: {grantId: await grant.save()},
    });
  });
  app.use(provider.callback());

  function stopProvider() {
    httpServer.closeAllConnections();
    return once(httpServer.close(), 'close');
  }

  return {issuer, stopProvider};
}
