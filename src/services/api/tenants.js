import {useOnlineWrite} from './hooks/useOnlineWrite';
import {useResourceQuery} from './hooks/useResourceQuery';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {{data?: Schemas['LocaleOptions']}} */
export function useLocaleOptionsQuery() {
  return useResourceQuery({path: '/locale-options', isUserLevel: true});
}

export function useTenantWrites() {
  const sendWrite = useOnlineWrite();
  const options = {changes: ['tenant']};
  return {
    /**
     * @param {Schemas['TenantCreate']} body
     * @returns {Promise<Schemas['Tenant']>}
     */
    createTenant: body => sendWrite({method: 'post', path: '/tenants', body}, options),
    /** @returns {Promise<Schemas['OwnMembership']>} */
    acceptInvite: invite =>
      sendWrite({method: 'post', path: `/invites/${invite.id}/accept`}, options),
    declineInvite: invite =>
      sendWrite({method: 'post', path: `/invites/${invite.id}/decline`}, options),
  };
}
