import {useUserSession} from '../context/UserSessionContext';
import {useStore} from './useStore';

/** The number of writes that are waiting or unsent, in all of the user's tenants. */
export function useQueueLength() {
  return useStore(useUserSession().writeQueue.store, state => state.entries.length);
}
