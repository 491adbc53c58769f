import NetInfo from '@react-native-community/netinfo';
import {focusManager, onlineManager} from '@tanstack/react-query';
import {AppState} from 'react-native';
import {createStore} from '../../utils/createStore';
import {createHttpClient} from '../api/createHttpClient';

const PROBE_TIMEOUT_MS = 5000;
const PROBE_INTERVAL_MS = 3000;

/** `isOnline` means that the phone has a network and that the API answers on it. */
export function createConnectivity(apiUrl) {
  const store = createStore({isOnline: true});
  const healthUrl = `${apiUrl}/health`;
  const probeClient = createHttpClient({apiUrl, onNetworkError: () => {}});
  let hasNetwork = true;
  let isMonitoring = false;
  let isProbing = false;
  let probeTimer;

  function setOnline(isOnline) {
    if (isOnline !== store.getState().isOnline) {
      onlineManager.setOnline(isOnline);
      store.setState({isOnline});
    }
  }

  /** Probes the API, and keeps probing until the API itself answers, with any status. */
  async function checkReachability() {
    if (isProbing || !hasNetwork || !isMonitoring) {
      return;
    }
    clearTimeout(probeTimer);
    isProbing = true;
    const isReachable = await probeClient
      .sendRequest({path: '/health', timeoutMs: PROBE_TIMEOUT_MS})
      .then(
        () => true,
        error => error.status !== undefined,
      );
    isProbing = false;
    setOnline(isReachable && hasNetwork);
    if (!isReachable && isMonitoring) {
      probeTimer = setTimeout(checkReachability, PROBE_INTERVAL_MS);
    }
  }

  function handleNetworkChange({isConnected}) {
    hasNetwork = isConnected !== false;
    if (!hasNetwork) {
      setOnline(false);
    } else if (!store.getState().isOnline) {
      checkReachability();
    }
  }

  /** Returns the function that stops monitoring. */
  function startMonitoring() {
    isMonitoring = true;
    // NetInfo's own probe calls a Google address by default. checkReachability replaces it.
    NetInfo.configure({reachabilityUrl: healthUrl, reachabilityShouldRun: () => false});
    onlineManager.setEventListener(() => {});
    onlineManager.setOnline(store.getState().isOnline);
    const unsubscribeFromNetwork = NetInfo.addEventListener(handleNetworkChange);
    const appStateSubscription = AppState.addEventListener('change', appState => {
      focusManager.setFocused(appState === 'active');
      // iOS reports no network change that happened in the background.
      if (appState === 'active') {
        NetInfo.refresh();
      }
    });
    return function stopMonitoring() {
      isMonitoring = false;
      clearTimeout(probeTimer);
      unsubscribeFromNetwork();
      appStateSubscription.remove();
    };
  }

  return {store, checkReachability, startMonitoring};
}
