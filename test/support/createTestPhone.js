/* global jest */
import {createHttpClient} from '../../src/services/api/createHttpClient';
import {createAuthSession} from '../../src/services/session/createAuthSession';
import {createUserSession} from '../../src/services/session/createUserSession';
import {createStore} from '../../src/utils/createStore';
import {API_URL} from './createFakeApi';
import {createMemoryStorage, createSecureStorage} from './createMemoryStorage';

/** Runs pending promises, and the fake timers that are due within `durationMs`. */
export const advanceTime = (durationMs = 0) => jest.advanceTimersByTimeAsync(durationMs);

export const failStorage = () => Promise.reject(new Error('disk full'));

function createFileStorage(storedFileNames) {
  return {
    async copyToAppStorage({name}) {
      storedFileNames.add(name);
      return {storageKey: name, name};
    },
    async createFormDataPart({storageKey}) {
      if (!storedFileNames.has(storageKey)) {
        throw Object.assign(new Error('the file is missing'), {code: 'ENOENT'});
      }
      return storageKey;
    },
    deleteFile: async ({storageKey}) => storedFileNames.delete(storageKey),
    deleteDownloads: async () => {},
  };
}

/** The app's real services on storage that outlasts `restartApp`. Needs fake timers and `createFakeApi`. */
export function createTestPhone() {
  const rows = new Map();
  const storedFileNames = new Set();
  const connectivity = {store: createStore({isOnline: true})};
  const browserSignIn = {};

  async function startUserSession() {
    const {userId} = phone.authSession.store.getState();
    const session = createUserSession({
      userId,
      authSession: phone.authSession,
      connectivity,
      httpClient: phone.httpClient,
      storage: phone.storage,
      fileStorage: createFileStorage(storedFileNames),
      onProblem: message => phone.toasts.push(message),
    });
    // As SessionGate does.
    const unsubscribe = phone.authSession.store.subscribe(() => {
      unsubscribe();
      session.stopSession({shouldClearCache: true});
    });
    phone.session = session;
    phone.queue = session.writeQueue;
    await session.startSession();
    await advanceTime();
  }

  const phone = {
    connectivity,
    rows,
    storedFileNames,
    toasts: [],
    storage: createMemoryStorage(rows),
    secureStorage: createSecureStorage(createMemoryStorage()),
    httpClient: createHttpClient({apiUrl: API_URL, onNetworkError: () => {}}),
    listEntries: () => phone.queue.store.getState().entries,
    listKeys: prefix => [...rows.keys()].filter(key => key.startsWith(prefix)),
    async restartApp() {
      await phone.session?.stopSession({shouldClearCache: false});
      const {httpClient, secureStorage} = phone;
      phone.authSession = createAuthSession({httpClient, secureStorage, browserSignIn});
      await phone.authSession.restoreSession();
      if (phone.authSession.store.getState().userId) {
        await startUserSession();
      }
    },
    async signIn(userId) {
      browserSignIn.requestAuthorization = async () => ({code: userId});
      await phone.authSession.signIn();
      await startUserSession();
    },
    setOnline(isOnline) {
      connectivity.store.setState({isOnline});
      return advanceTime();
    },
  };
  return phone;
}

export async function createSignedInPhone() {
  const phone = createTestPhone();
  await phone.restartApp();
  await phone.signIn('ann');
  return phone;
}
