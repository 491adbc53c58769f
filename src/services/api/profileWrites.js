import {useEffect} from 'react';
import {useTenant} from '../../context/TenantContext';
import {useUserSession} from '../../context/UserSessionContext';
import {useStore} from '../../hooks/useStore';

// The user and their tenants are read from the profile, so these writes have no collection to change.
const PROFILE_PATHS = ['/me', '/tenant'];

function listWaitingUpdates({entries}) {
  return entries.filter(
    ({state, request}) => state === 'waiting' && PROFILE_PATHS.includes(request.path),
  );
}

/** Returns `updateProfile({label, path, body})`, which queues a PATCH of one of PROFILE_PATHS. */
export function useProfileUpdate() {
  const {tenant} = useTenant();
  const {writeQueue} = useUserSession();
  return async function updateProfile({label, path, body}) {
    if (Object.keys(body).length === 0) {
      return {isQueued: false};
    }
    const request = {method: 'patch', path, body};
    return writeQueue.submitWrite({tenantId: tenant.id, label, request, effects: []});
  };
}

/** Lays the queued updates of `path` over `record`. With `tenantId`, only those made in that tenant. */
export function useWaitingUpdates(record, {path, tenantId}) {
  const bodies = listWaitingUpdates(useStore(useUserSession().writeQueue.store))
    .filter(entry => entry.request.path === path && (!tenantId || entry.tenantId === tenantId))
    .map(entry => entry.request.body);
  return Object.assign({...record, isPending: bodies.length > 0}, ...bodies);
}

/** Reloads the profile whenever one of its updates has left the queue. */
export function useProfileRefreshAfterUpdates() {
  const {profile, writeQueue} = useUserSession();
  useEffect(() => {
    let previousCount = listWaitingUpdates(writeQueue.store.getState()).length;
    return writeQueue.store.subscribe(state => {
      const count = listWaitingUpdates(state).length;
      if (count < previousCount) {
        profile.refreshProfile();
      }
      previousCount = count;
    });
  }, [profile, writeQueue]);
}
