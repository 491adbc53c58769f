import AsyncStorage from '@react-native-async-storage/async-storage';
import {notifyProblem} from '../utils/notifications';
import {createHttpClient} from './api/createHttpClient';
import {createConnectivity} from './offline/createConnectivity';
import {createAuthSession} from './session/createAuthSession';
import {createUserSession} from './session/createUserSession';

/** Builds the services that live as long as the app. */
export function createServices(config, platformAdapters) {
  const {browserSignIn, fileStorage, secureStorage} = platformAdapters;
  const connectivity = createConnectivity(config.apiUrl);
  const httpClient = createHttpClient({
    apiUrl: config.apiUrl,
    onNetworkError: connectivity.checkReachability,
  });
  const authSession = createAuthSession({httpClient, secureStorage, browserSignIn});

  function createSessionForUser(userId) {
    return createUserSession({
      userId,
      authSession,
      connectivity,
      httpClient,
      storage: AsyncStorage,
      fileStorage,
      onProblem: notifyProblem,
    });
  }

  return {config, platformAdapters, connectivity, authSession, createSessionForUser};
}
