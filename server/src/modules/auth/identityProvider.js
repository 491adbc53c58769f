import * as oidc from 'openid-client';
import {ApiError, UnauthorizedError} from '../../errors.js';

const SCOPES = ['openid', 'email', 'profile'];
const PROVIDER_TIMEOUT_SECONDS = 10;

function translateProviderError(error) {
  if (error instanceof oidc.ResponseBodyError && error.status < 500) {
    return new UnauthorizedError(
      'sign_in_refused',
      `the identity provider answered "${error.error}"`,
    );
  }
  const apiError = new ApiError(
    503,
    'identity_provider_unavailable',
    'the identity provider gave no usable answer',
  );
  apiError.cause = error;
  return apiError;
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
      OIDC_CLIENT_SECRET ? oidc.ClientSecretBasic(OIDC_CLIENT_SECRET) : oidc.None(),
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
    const idTokenClaims = tokens.claims();
    const claims = idTokenClaims.email
      ? idTokenClaims
      : await oidc.fetchUserInfo(config, tokens.access_token, idTokenClaims.sub);
    return {
      subject: claims.sub,
      email: claims.email,
      isEmailVerified: claims.email_verified === true,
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
