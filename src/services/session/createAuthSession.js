import {createStore} from '../../utils/createStore';
import {repeatUntilAnswered} from '../api/repeatUntilAnswered';
import {RequestError} from '../api/RequestError';

const CREDENTIALS_KEY = 'credentials';

function throwKeychainError(error) {
  throw new RequestError({code: 'keychain_failed', detail: error.message});
}

/** Holds the tokens, in memory and in the keychain. The store's `userId` is null while signed out. */
export function createAuthSession({httpClient, secureStorage, browserSignIn}) {
  const store = createStore({isRestored: false, userId: null, wasRevoked: false});
  let credentials = null;
  let pendingRefresh = null;

  function storeCredentials(newCredentials) {
    return secureStorage.writeSecret(CREDENTIALS_KEY, JSON.stringify(newCredentials));
  }

  async function restoreSession() {
    // An unreadable keychain leads to Sign-in. Queued writes wait there for the same user.
    credentials = await secureStorage
      .readSecret(CREDENTIALS_KEY)
      .then(JSON.parse)
      .catch(() => null);
    store.setState({isRestored: true, userId: credentials?.userId ?? null});
  }

  /** Resolves without signing in when the user closes the browser. */
  async function signIn() {
    const signInConfig = await httpClient.sendRequest({path: '/auth/config'});
    const authorization = await browserSignIn.requestAuthorization(signInConfig);
    if (!authorization) {
      return;
    }
    // Repeated, because a failure from here on costs the user another visit to the browser.
    const tokens = await repeatUntilAnswered(() =>
      httpClient.sendRequest({method: 'post', path: '/auth/session', body: authorization}),
    );
    const {user} = await repeatUntilAnswered(() =>
      httpClient.sendRequest({path: '/me', accessToken: tokens.accessToken}),
    );
    const newCredentials = {...tokens, userId: user.id};
    await storeCredentials(newCredentials).catch(throwKeychainError);
    credentials = newCredentials;
    store.setState({userId: user.id, wasRevoked: false});
  }

  /**
   * Offline, the tokens are deleted from the phone and the server's session is left to expire.
   * Rejects when the keychain keeps them, because the next start would then be signed in.
   */
  async function signOut() {
    const previousCredentials = credentials;
    // Cleared first, so that a refresh in flight does not store its tokens.
    credentials = null;
    await secureStorage.deleteSecret(CREDENTIALS_KEY).catch(error => {
      credentials = previousCredentials;
      throwKeychainError(error);
    });
    store.setState({userId: null, wasRevoked: false});
    if (previousCredentials) {
      const body = {refreshToken: previousCredentials.refreshToken};
      await httpClient.sendRequest({method: 'post', path: '/auth/sign-out', body}).catch(() => {});
    }
  }

  // Tokens that stay in the keychain are refused again after the next start.
  function handleRevocation() {
    credentials = null;
    store.setState({userId: null, wasRevoked: true});
    return secureStorage.deleteSecret(CREDENTIALS_KEY).catch(() => {});
  }

  async function exchangeRefreshToken(refreshToken) {
    const body = {refreshToken};
    const tokens = await httpClient.sendRequest({method: 'post', path: '/auth/refresh', body});
    return {...tokens, previousRefreshToken: refreshToken};
  }

  /**
   * A timed-out refresh that reaches the server after its retry revokes the token that the retry
   * returned. The token that both presented is then still valid.
   */
  function requestTokens({refreshToken, previousRefreshToken}) {
    return exchangeRefreshToken(refreshToken).catch(error => {
      if (error.status === 401 && previousRefreshToken) {
        return exchangeRefreshToken(previousRefreshToken);
      }
      throw error;
    });
  }

  async function refreshCredentials() {
    const staleCredentials = credentials;
    try {
      const tokens = await requestTokens(staleCredentials);
      if (credentials === staleCredentials) {
        credentials = {...tokens, userId: staleCredentials.userId};
        // The tokens in memory work without the keychain. At worst the next start asks to sign in.
        await storeCredentials(credentials).catch(() => {});
      }
    } catch (error) {
      if (error.status === 401 && credentials === staleCredentials) {
        await handleRevocation();
      }
      // Without a status, the caller's own request counts as undelivered and not as refused.
      throw new RequestError({code: error.code, detail: error.message}, error.retryAfterMs);
    } finally {
      pendingRefresh = null;
    }
  }

  /** Never hands out another user's token, whenever the caller's request runs. */
  function getAccessToken(userId) {
    if (credentials?.userId !== userId) {
      throw new RequestError({
        status: 401,
        code: 'signed_out',
        detail: `user ${userId} is not signed in`,
      });
    }
    return credentials.accessToken;
  }

  /** Calls `sendWithToken(accessToken)`. After a 401 it refreshes the token, once for all callers, and calls again. */
  async function runWithAccessToken(userId, sendWithToken) {
    const accessToken = getAccessToken(userId);
    try {
      return await sendWithToken(accessToken);
    } catch (error) {
      if (error.status !== 401) {
        throw error;
      }
      if (getAccessToken(userId) === accessToken) {
        pendingRefresh ??= refreshCredentials();
        await pendingRefresh;
      }
      return sendWithToken(getAccessToken(userId));
    }
  }

  return {store, restoreSession, signIn, signOut, runWithAccessToken};
}
