import {createHttpClient} from '../../src/services/api/createHttpClient';
import {createAuthSession} from '../../src/services/session/createAuthSession';
import {createUserSession} from '../../src/services/session/createUserSession';
import {createStore} from '../../src/utils/createStore';
import {createMemoryStorage, createSecureStorage} from '../support/createMemoryStorage';

const RETRY_DELAY_MS = 20;

/** Starts the app's services on the Map `rows`. After `killClient`, none of their storage calls completes. */
export async function startClient({apiUrl, rows, onProblem}) {
  let isKilled = false;
  const storage = Object.fromEntries(
    Object.entries(createMemoryStorage(rows)).map(([name, method]) => [
      name,
      (...parameters) => (isKilled ? new Promise(() => {}) : method(...parameters)),
    ]),
  );

  const httpClient = createHttpClient({apiUrl, onNetworkError: () => {}});
  const authSession = createAuthSession({httpClient, secureStorage: createSecureStorage(storage)});
  await authSession.restoreSession();
  authSession.store.subscribe(({wasRevoked}) => wasRevoked && onProblem('the user was signed out'));
  const session = createUserSession({
    userId: authSession.store.getState().userId,
    authSession,
    connectivity: {store: createStore({isOnline: true})},
    httpClient,
    storage,
    fileStorage: {deleteDownloads: async () => {}},
    onProblem,
  });
  await session.startSession();

  // Does what "Send now" does, so that the run spends no time in backoff.
  const retryTimer = setInterval(session.writeQueue.replayNow, RETRY_DELAY_MS);

  function killClient() {
    isKilled = true;
    clearInterval(retryTimer);
    session.stopSession({shouldClearCache: false});
  }

  return {writeQueue: session.writeQueue, killClient};
}
