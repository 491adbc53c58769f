import {useQuery} from '@tanstack/react-query';
import {useProfile, useUserSession} from '../../context/UserSessionContext';
import {DELETION_TIMEOUT_MS} from './createHttpClient';
import {buildCacheOptions, buildQueryState} from './hooks/queryState';
import {useResourceQuery} from './hooks/useResourceQuery';
import {useProfileUpdate, useWaitingUpdates} from './profileWrites';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** The API's largest page, which is also the largest plan's seat limit. */
const MAX_MEMBER_COUNT = 200;

/** @returns {Schemas['Profile']['user'] & {isPending: boolean}} The user with their queued updates. */
export function useOwnUser() {
  return useWaitingUpdates(useProfile().user, {path: '/me'});
}

/** @returns {(body: Schemas['ProfileUpdate']) => Promise<{isQueued: boolean}>} */
export function useOwnUserUpdate() {
  const updateProfile = useProfileUpdate();
  return body => updateProfile({label: 'Change your name', path: '/me', body});
}

/** @returns {{data?: Schemas['SolelyAdministeredTenants']}} */
export function useSolelyAdministeredTenantsQuery() {
  return useResourceQuery({
    path: '/me/solely-administered-tenants',
    isUserLevel: true,
    isPersisted: false,
  });
}

/** @returns {{data?: Schemas['Member'][]}} The other active members of `tenantId`, which need not be the active tenant. */
export function useOtherMembersQuery(tenantId) {
  const {api, readCache, userId} = useUserSession();
  const query = useQuery(
    {
      queryKey: ['/members', 'handover', tenantId],
      queryFn: () =>
        api.sendRequest({
          path: '/members',
          tenantId,
          query: {status: 'active', limit: MAX_MEMBER_COUNT},
        }),
      ...buildCacheOptions({isPersisted: false}),
    },
    readCache.getQueryClient(null),
  );
  return buildQueryState(
    query,
    query.data?.items.filter(member => member.userId !== userId),
  );
}

export function useOwnUserWrites() {
  const {api, signOut} = useUserSession();
  return {
    signOutEverywhere: () =>
      api.sendRequest({method: 'delete', path: '/me/sessions'}).then(signOut),
    deleteAccount: () =>
      api
        .sendRequest({method: 'delete', path: '/me', timeoutMs: DELETION_TIMEOUT_MS})
        .then(signOut),
  };
}
