import {useQuery} from '@tanstack/react-query';
import {useRef} from 'react';
import {useProfile, useUserSession} from '../../context/UserSessionContext';
import {DELETION_TIMEOUT_MS} from './createHttpClient';
import {buildCacheOptions, buildQueryState} from './hooks/queryState';
import {useResourceQuery} from './hooks/useResourceQuery';
import {useProfileUpdate, useWaitingUpdates} from './profileWrites';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** The API's largest page, which is also the largest plan's seat limit. */
const MAX_MEMBER_COUNT = 200;
const UNANSWERED_CODES = ['network_error', 'timeout', 'unexpected_response'];
const SESSION_END_CODES = ['refresh_token_invalid', 'signed_out'];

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
  const isDeletionUnanswered = useRef(false);

  async function requestDeletion() {
    try {
      await api.sendRequest({method: 'delete', path: '/me', timeoutMs: DELETION_TIMEOUT_MS});
    } catch (error) {
      // A deletion ends the session, so an ended session shows that the unanswered one arrived.
      if (isDeletionUnanswered.current && SESSION_END_CODES.includes(error.code)) {
        return;
      }
      isDeletionUnanswered.current ||= UNANSWERED_CODES.includes(error.code);
      throw error;
    }
  }

  async function deleteAccount() {
    // Repeated at once, because the app's next read would end the session with no explanation.
    await requestDeletion().catch(error =>
      UNANSWERED_CODES.includes(error.code) ? requestDeletion() : Promise.reject(error),
    );
    await signOut();
  }

  return {
    signOutEverywhere: () =>
      api.sendRequest({method: 'delete', path: '/me/sessions'}).then(signOut),
    deleteAccount,
  };
}
