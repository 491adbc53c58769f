import {useEffect} from 'react';
import {useUserSession} from '../context/UserSessionContext';
import {notifyProblem} from '../utils/notifications';

/**
 * Says why the active tenant closed when the profile stops listing it. The store calls the listener
 * before `refreshProfile` resolves, so the toast of the user's own leaving or deleting replaces this one.
 */
export function useLostAccessNotice(activeTenant) {
  const {store} = useUserSession().profile;
  const {id, name} = activeTenant ?? {};

  useEffect(
    () =>
      store.subscribe(({profile}) => {
        if (id && !profile.memberships.some(({tenantId}) => tenantId === id)) {
          notifyProblem(`You no longer have access to ${name}`);
        }
      }),
    [id, name, store],
  );
}
