import {createStore} from '../../utils/createStore';
import {RequestError} from '../api/RequestError';

const CREDENTIALS_KEY = 'credentials';

/** Holds the tokens, in memory and in the keychain. The store's `userId` is null while signed out. */
export function createAuthSession({httpClient, secureStorage, browserSignIn}) {
  const store = createStore({isRestored: false, userId: null, wasRevoked: false});
  let credentials = null;
  let pendingRefresh = null;

  function saveCredentials(newCredentials) {
    credentials = newCredentials;
    return secureStorage.writeSecret(CREDENTIALS_KEY, JSON.stringify(credentials));
  }

  function clearCredentials({wasRevoked}) {
    credentials = null;
    store.setState({userId: null, wasRevoked});
    return secureStorage.deleteSecret(CREDENTIALS_KEY);
  }

  async function restoreSession() {
    // An unreadable keychain leads to Sign-in. Queued writes wait there for the same user.
    credentials = JSON.parse(await secureStorage.readSecret(CREDENTIALS_KEY).catch(() => null));
    store.setState({isRestored: true, userId: credentials?.userId ?? null});
  }

  /** Resolves without signing in when the user closes the browser. */
  async function signIn() {
    const signInConfig = await httpClient.sendRequest({path: '/auth/config'});
    const authorization = await browserSignIn.requestAuthorization(signInConfig);
    if (!authorization) {
      return;
    }
    const tokens = await httpClient.sendRequest({
      method: 'post',
      path: '/auth/session',
      body: authorization,
    });
    const {user} = await httpClient.sendRequest({path: '/me', accessToken: tokens.accessToken});
    await saveCredentials({...tokens, userId: user.id});
    store.setState({userId: user.id, wasRevoked: false});
  }

  /** Offline, the tokens are deleted from the phone and the server's session is left to expire. */
  async function signOut() {
    const refreshToken = credentials?.refreshToken;
    await clearCredentials({wasRevoked: false});
    if (refreshToken) {
      await httpClient
        .sendRequest({method: 'post', path: '/auth/sign-out', body: {refreshToken}})
        .catch(() => {});
    }
  }

  async function refreshCredentials() {
    const staleCredentials = credentials;
    try {
      const body = {refreshToken: staleCredentials.refreshToken};
      const tokens = await httpClient.sendRequest({method: 'post', path: '/auth/refresh', body});
      if (credentials === staleCredentials) {
        await saveCredentials({...tokens, userId: staleCredentials.userId});
      }
    } catch (error) {
      if (error.status === 401 && credentials === staleCredentials) {
        await clearCredentials({wasRevoked: true});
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
