import {createContext, useContext, useEffect, useState} from 'react';
import {useStore} from '../hooks/useStore';
import {createServices} from '../services/createServices';

const ServicesContext = createContext(null);

export function ServicesProvider({config, platformAdapters, children}) {
  const [services] = useState(() => createServices(config, platformAdapters));
  useEffect(() => {
    services.authSession.restoreSession();
    return services.connectivity.startMonitoring();
  }, [services]);
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

export function useServices() {
  return useContext(ServicesContext);
}

export function usePlatformAdapters() {
  return useServices().platformAdapters;
}

export function useIsOnline() {
  return useStore(useServices().connectivity.store, state => state.isOnline);
}
