import {Platform} from 'react-native';
import {createStore} from '../../utils/createStore';
import {createAppLock, isContentHidden} from './createAppLock';

// The AppState values that each platform reports on leaving the app, and while a system prompt is open.
const LEAVING_STATUSES = {ios: ['inactive', 'background'], android: ['background']}[Platform.OS];
const PROMPT_STATUS = {ios: 'inactive', android: 'background'}[Platform.OS];

const flushPromises = () => new Promise(setImmediate);

async function startLock({
  userId = 'ann',
  enabledUserId = 'ann',
  availability = 'available',
  readSecret,
} = {}) {
  const secrets = new Map([[`biometricLock/${enabledUserId}`, 'enabled']]);
  const sessionStore = createStore({isRestored: true, userId});
  let emitAppState;
  let resolvePrompt;
  const biometrics = {
    getAvailability: async () => availability,
    authenticateUser: jest.fn(() => {
      emitAppState(PROMPT_STATUS);
      return new Promise(resolve => (resolvePrompt = resolve));
    }),
    setPreviewHidden: jest.fn(),
  };
  const lock = createAppLock({
    appState: {
      currentState: 'active',
      addEventListener: (type, listener) => (emitAppState = listener),
    },
    authSession: {store: sessionStore},
    biometrics,
    secureStorage: {
      readSecret: readSecret ?? (async key => secrets.get(key) ?? null),
      writeSecret: async (key, value) => secrets.set(key, value),
      deleteSecret: async key => secrets.delete(key),
    },
  });
  lock.startMonitoring();
  await flushPromises();

  return {
    ...lock,
    biometrics,
    secrets,
    emitAppState,
    isHidden: () => isContentHidden(lock.store.getState()),
    leaveApp: () => LEAVING_STATUSES.forEach(emitAppState),
    /** The result arrives before the app is active again. */
    async answerPrompt(result) {
      await flushPromises();
      resolvePrompt(result);
      await flushPromises();
      emitAppState('active');
    },
    async changeUser(newUserId) {
      sessionStore.setState({userId: newUserId});
      await flushPromises();
    },
  };
}

async function startUnlockedLock(options) {
  const lock = await startLock(options);
  await lock.answerPrompt('success');
  lock.biometrics.authenticateUser.mockClear();
  return lock;
}

describe('at start', () => {
  test('hides the content until the setting is read', async () => {
    const lock = await startLock({readSecret: () => new Promise(() => {})});

    expect(lock.isHidden()).toBe(true);
  });

  test('stays locked when the setting cannot be read', async () => {
    const lock = await startLock({readSecret: () => Promise.reject(new Error('keychain failure'))});

    expect(lock.store.getState().isLocked).toBe(true);
  });

  test("ignores another user's setting", async () => {
    const lock = await startLock({enabledUserId: 'ben'});

    expect(lock.isHidden()).toBe(false);
  });

  test('hides the app switcher preview', async () => {
    const lock = await startLock();

    expect(lock.biometrics.setPreviewHidden).toHaveBeenLastCalledWith(true);
  });

  test('unlocks after one successful prompt', async () => {
    const lock = await startLock();

    await lock.answerPrompt('success');

    expect(lock.isHidden()).toBe(false);
    expect(lock.biometrics.authenticateUser).toHaveBeenCalledTimes(1);
  });

  test.each(['cancelled', 'failed', 'lockedOut', 'unavailable'])(
    'stays locked without prompting again after result %s',
    async result => {
      const lock = await startLock();

      await lock.answerPrompt(result);

      expect(lock.store.getState()).toMatchObject({isLocked: true, promptResult: result});
      expect(lock.biometrics.authenticateUser).toHaveBeenCalledTimes(1);
    },
  );

  test('does not prompt again when the app is active before the result arrives', async () => {
    const lock = await startLock();

    lock.emitAppState('active');
    await lock.answerPrompt('cancelled');

    expect(lock.biometrics.authenticateUser).toHaveBeenCalledTimes(1);
  });

  test('opens after signing in again, without a prompt', async () => {
    const lock = await startLock();
    await lock.answerPrompt('lockedOut');

    await lock.changeUser(null);
    lock.leaveApp();
    lock.emitAppState('active');
    await lock.changeUser('ann');

    expect(lock.store.getState()).toMatchObject({isEnabled: true, isLocked: false});
    expect(lock.biometrics.authenticateUser).toHaveBeenCalledTimes(1);
  });
});

describe('in the background', () => {
  test('locks, and prompts only on return', async () => {
    const lock = await startUnlockedLock();

    lock.leaveApp();
    expect(lock.store.getState().isLocked).toBe(true);
    expect(lock.biometrics.authenticateUser).not.toHaveBeenCalled();

    lock.emitAppState('active');
    expect(lock.biometrics.authenticateUser).toHaveBeenCalledTimes(1);
  });

  test('hides the content while inactive, without locking', async () => {
    const lock = await startUnlockedLock();

    lock.emitAppState('inactive');
    expect(lock.isHidden()).toBe(true);

    lock.emitAppState('active');
    expect(lock.isHidden()).toBe(false);
  });

  test('hides nothing while disabled', async () => {
    const lock = await startLock({enabledUserId: 'ben'});

    lock.leaveApp();

    expect(lock.isHidden()).toBe(false);
  });
});

describe('the setting', () => {
  test.each([
    ['success', true],
    ['cancelled', false],
  ])('after enabling with result %s, is stored: %s', async (result, isStored) => {
    const lock = await startLock({enabledUserId: 'ben'});

    lock.enableLock();
    await lock.answerPrompt(result);

    expect(lock.secrets.has('biometricLock/ann')).toBe(isStored);
    expect(lock.isHidden()).toBe(false);
  });

  test.each(['noSensor', 'notEnrolled'])(
    'cannot be enabled with availability %s',
    async availability => {
      const lock = await startLock({enabledUserId: 'ben', availability});

      expect(await lock.enableLock()).toBe(availability);
      expect(lock.store.getState().isEnabled).toBe(false);
    },
  );

  test.each([
    ['success', false],
    ['cancelled', true],
  ])('after disabling with result %s, is stored: %s', async (result, isStored) => {
    const lock = await startUnlockedLock();

    lock.disableLock();
    await lock.answerPrompt(result);

    expect(lock.secrets.has('biometricLock/ann')).toBe(isStored);
  });

  test('can be disabled once nothing is enrolled', async () => {
    const lock = await startUnlockedLock({availability: 'notEnrolled'});

    await lock.disableLock();

    expect(lock.store.getState().isEnabled).toBe(false);
  });
});
