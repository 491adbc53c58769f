import {createStore} from '../../utils/createStore';

const ENABLED_VALUE = 'enabled';
const DISABLED_STATE = {isLoading: false, isEnabled: false, isLocked: false, promptResult: null};

const getSettingKey = userId => `biometricLock/${userId}`;

/** iOS takes the app switcher's snapshot while the app is inactive, before it is locked. */
export function isContentHidden({isLoading, isEnabled, isLocked, isActive}) {
  return isLoading || isLocked || (isEnabled && !isActive);
}

/** The biometric lock of the signed-in user on this phone. `appState` is React Native's AppState. */
export function createAppLock({appState, authSession, biometrics, secureStorage}) {
  const store = createStore({
    ...DISABLED_STATE,
    isLoading: true,
    isActive: true,
    isPrompting: false,
  });
  // Undefined until the stored session is restored, and null while signed out.
  let userId;
  let isPromptDue = false;

  async function showPrompt(promptMessage) {
    isPromptDue = false;
    store.setState({isPrompting: true});
    const result = await biometrics.authenticateUser(promptMessage);
    store.setState({isPrompting: false});
    return result;
  }

  async function unlockApp() {
    if (store.getState().isPrompting) {
      return;
    }
    store.setState({promptResult: null});
    const promptResult = await showPrompt('Unlock Firmstead');
    store.setState(promptResult === 'success' ? {isLocked: false} : {promptResult});
  }

  function showDuePrompt() {
    const {isLocked, isActive} = store.getState();
    if (isPromptDue && isLocked && isActive) {
      unlockApp();
    }
  }

  function handleAppStateChange(status) {
    const {isEnabled, isPrompting} = store.getState();
    store.setState({isActive: status === 'active'});
    if (status === 'background' && isEnabled) {
      store.setState({isLocked: true, promptResult: null});
      // Android's passcode screen moves the app to the background. Prompting after it would loop.
      isPromptDue = !isPrompting;
    }
    showDuePrompt();
  }

  async function handleSessionChange(session) {
    if (!session.isRestored || session.userId === userId) {
      return;
    }
    // A sign-in has just identified the user, so only a restored session starts locked.
    const isRestoredSession = userId === undefined;
    userId = session.userId;
    // An unreadable setting must not open the app.
    const setting =
      userId && (await secureStorage.readSecret(getSettingKey(userId)).catch(() => ENABLED_VALUE));
    if (userId !== session.userId) {
      return;
    }
    const isEnabled = setting === ENABLED_VALUE;
    isPromptDue = isEnabled && isRestoredSession;
    biometrics.setPreviewHidden(isEnabled);
    store.setState({...DISABLED_STATE, isEnabled, isLocked: isPromptDue});
    showDuePrompt();
  }

  async function saveSetting(isEnabled) {
    const key = getSettingKey(userId);
    await (isEnabled
      ? secureStorage.writeSecret(key, ENABLED_VALUE)
      : secureStorage.deleteSecret(key));
    biometrics.setPreviewHidden(isEnabled);
    store.setState({...DISABLED_STATE, isEnabled});
  }

  /** Resolves with the availability when the sensor cannot be used, and else with the prompt's result. */
  async function enableLock() {
    const availability = await biometrics.getAvailability();
    const result =
      availability === 'available' ? await showPrompt('Turn on the lock') : availability;
    if (result === 'success') {
      await saveSetting(true);
    }
    return result;
  }

  /** Needs no prompt when the sensor cannot be used, because the user could otherwise never disable it. */
  async function disableLock() {
    const availability = await biometrics.getAvailability();
    const result = availability === 'available' ? await showPrompt('Turn off the lock') : 'success';
    if (result === 'success') {
      await saveSetting(false);
    }
    return result;
  }

  /** Returns the function that stops monitoring. */
  function startMonitoring() {
    store.setState({isActive: appState.currentState === 'active'});
    const appStateSubscription = appState.addEventListener('change', handleAppStateChange);
    const unsubscribeFromSession = authSession.store.subscribe(handleSessionChange);
    handleSessionChange(authSession.store.getState());
    return function stopMonitoring() {
      appStateSubscription.remove();
      unsubscribeFromSession();
    };
  }

  return {store, startMonitoring, unlockApp, enableLock, disableLock};
}
