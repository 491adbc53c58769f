import * as oidc from 'openid-client';
import {ServiceUnavailableError, UnauthorizedError} from '../../errors.js';

const SCOPES = ['openid', 'email', 'profile'];
const PROVIDER_TIMEOUT_SECONDS = 10;
// The OAuth errors that the request's own values cause. Any other is the provider's or the operator's.
const REQUEST_ERROR_CODES = ['invalid_grant', 'invalid_request', 'access_denied'];

function translateProviderError(error) {
  if (error instanceof oidc.ResponseBodyError && REQUEST_ERROR_CODES.includes(error.error)) {
    return new UnauthorizedError(
      'sign_in_refused',
      `the identity provider answered "${error.error}"`,
    );
  }
  return new ServiceUnavailableError(
    'identity_provider_unavailable',
    'the identity provider gave no usable answer',
    error,
  );
}

/** Uses client_secret_basic, the standard's default, unless the provider's metadata omits it. */
function createClientAuthentication(clientSecret) {
  if (!clientSecret) {
    return oidc.None();
  }
  return (serverMetadata, ...request) => {
    const supportsBasic =
      serverMetadata.token_endpoint_auth_methods_supported?.includes('client_secret_basic') ?? true;
    const createMethod = supportsBasic ? oidc.ClientSecretBasic : oidc.ClientSecretPost;
    return createMethod(clientSecret)(serverMetadata, ...request);
  };
}

/** `email` and `email_verified` come from one source, so that the flag describes that address. */
async function readClaims(config, tokens) {
  const idTokenClaims = tokens.claims();
  const isComplete = idTokenClaims.email && idTokenClaims.email_verified !== undefined;
  if (isComplete || !config.serverMetadata().userinfo_endpoint) {
    return idTokenClaims;
  }
  const userInfo = await oidc.fetchUserInfo(config, tokens.access_token, idTokenClaims.sub);
  return userInfo.email ? {name: idTokenClaims.name, ...userInfo} : idTokenClaims;
}

/** The OpenID Connect client. Discovery runs on first use, so the server starts while the provider is down. */
export function createIdentityProvider({OIDC_ISSUER, OIDC_CLIENT_ID, OIDC_CLIENT_SECRET}) {
  const issuerUrl = new URL(OIDC_ISSUER);
  let configuration;

  async function discoverConfiguration() {
    configuration ??= await oidc.discovery(
      issuerUrl,
      OIDC_CLIENT_ID,
      undefined,
      createClientAuthentication(OIDC_CLIENT_SECRET),
      {
        timeout: PROVIDER_TIMEOUT_SECONDS,
        // The settings accept an http: issuer on loopback only.
        execute: issuerUrl.protocol === 'http:' ? [oidc.allowInsecureRequests] : [],
      },
    );
    return configuration;
  }

  async function readSignInConfig() {
    const metadata = (await discoverConfiguration()).serverMetadata();
    return {
      issuer: metadata.issuer,
      authorizationEndpoint: metadata.authorization_endpoint,
      tokenEndpoint: metadata.token_endpoint,
      clientId: OIDC_CLIENT_ID,
      scopes: SCOPES,
    };
  }

  // The app receives the redirect and checks its state, and PKCE binds the code to that app, so
  // only the token request is left to make. openid-client validates the ID token in its response.
  async function readIdentity({code, codeVerifier, redirectUri}) {
    const config = await discoverConfiguration();
    const tokens = await oidc.genericGrantRequest(config, 'authorization_code', {
      code,
      code_verifier: codeVerifier,
      redirect_uri: redirectUri,
    });
    const claims = await readClaims(config, tokens);
    return {
      subject: claims.sub,
      email: claims.email,
      // Some providers send the flag as a string.
      isEmailVerified: [true, 'true'].includes(claims.email_verified),
      name: claims.name,
    };
  }

  function rethrowProviderError(error) {
    throw translateProviderError(error);
  }

  return {
    getSignInConfig: () => readSignInConfig().catch(rethrowProviderError),
    exchangeCode: authorization => readIdentity(authorization).catch(rethrowProviderError),
  };
}
