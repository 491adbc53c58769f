import {useState} from 'react';
import {v4 as generateUuid} from 'uuid';
import {useTenant} from '../../context/TenantContext';
import {useUserSession} from '../../context/UserSessionContext';
import {DELETION_TIMEOUT_MS} from './createHttpClient';
import {useOnlineWrite} from './hooks/useOnlineWrite';
import {useResourceQuery} from './hooks/useResourceQuery';
import {useProfileUpdate, useWaitingUpdates} from './profileWrites';
import {repeatUntilAnswered} from './repeatUntilAnswered';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {{data?: Schemas['LocaleOptions']}} */
export function useLocaleOptionsQuery() {
  return useResourceQuery({path: '/locale-options', isUserLevel: true});
}

/** @returns {{data?: Schemas['TenantOverviewList']}} */
export function useTenantOverviewQuery({isEnabled} = {}) {
  return useResourceQuery({path: '/me/overview', isUserLevel: true, isEnabled});
}

/** @returns {{data?: Schemas['CurrencyLock']}} */
export function useCurrencyLockQuery() {
  return useResourceQuery({path: '/tenant/currency-lock'});
}

/** @returns {Schemas['Tenant'] & {isPending: boolean}} The active tenant with its queued updates. */
export function useTenantSettings() {
  const {tenant} = useTenant();
  return useWaitingUpdates(tenant, {path: '/tenant', tenantId: tenant.id});
}

/** @returns {(body: Schemas['TenantUpdate']) => Promise<{isQueued: boolean}>} */
export function useTenantUpdate() {
  const updateProfile = useProfileUpdate();
  return body => updateProfile({label: 'Change organisation settings', path: '/tenant', body});
}

export function useTenantWrites() {
  const {api, profile} = useUserSession();
  const sendWrite = useOnlineWrite();
  const options = {changes: ['tenant']};
  // One id for each form, so that a retry with edited values cannot create a second tenant.
  const [newTenantId] = useState(() => generateUuid());

  async function endMembership(request) {
    await repeatUntilAnswered(() => api.sendRequest({...request, method: 'delete'}), {
      deliveredCodes: ['not_a_member', 'not_found'],
    });
    await profile.requireFreshProfile();
  }

  return {
    /**
     * @param {Schemas['TenantCreate']} body
     * @returns {Promise<Schemas['Tenant']>}
     */
    createTenant: body =>
      sendWrite(
        {
          method: 'post',
          path: '/tenants',
          tenantId: body.parentTenantId,
          body: {...body, id: newTenantId},
        },
        options,
      ),
    /** @param {Schemas['TenantDelete']} body */
    deleteTenant: (tenantId, body) =>
      endMembership({path: '/tenant', tenantId, body, timeoutMs: DELETION_TIMEOUT_MS}),
    /** @param {import('./schema').operations['leaveTenant']['parameters']['query']} [query] */
    leaveTenant: (tenantId, query) => endMembership({path: `/me/memberships/${tenantId}`, query}),
    /** @returns {Promise<Schemas['OwnMembership']>} */
    acceptInvite: invite =>
      sendWrite({method: 'post', path: `/invites/${invite.id}/accept`}, options),
    declineInvite: invite =>
      sendWrite({method: 'post', path: `/invites/${invite.id}/decline`}, options),
  };
}
