import {createContext, useContext, useEffect, useState} from 'react';
import {AppState} from 'react-native';
import {useStore} from '../hooks/useStore';
import {createAppLock, isContentHidden} from '../services/lock/createAppLock';
import {createStore} from '../utils/createStore';
import {useServices} from './ServicesContext';

// Outside the provider there is no lock, so nothing is hidden.
const AppLockContext = createContext({
  store: createStore({isLoading: false, isLocked: false, isEnabled: false}),
});

export function AppLockProvider({children}) {
  const {authSession, platformAdapters} = useServices();
  const {biometrics, secureStorage} = platformAdapters;
  const [appLock] = useState(() =>
    createAppLock({appState: AppState, authSession, biometrics, secureStorage}),
  );
  useEffect(() => appLock.startMonitoring(), [appLock]);
  return <AppLockContext value={appLock}>{children}</AppLockContext>;
}

export function useAppLock() {
  return useContext(AppLockContext);
}

export function useIsContentHidden() {
  return useStore(useAppLock().store, isContentHidden);
}
