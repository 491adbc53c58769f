import {compareBy} from '../../utils/comparators';
import {defineCollection} from './hooks/defineCollection';
import {useListQuery} from './hooks/useListQuery';
import {useOnlineWrite} from './hooks/useOnlineWrite';
import {useRecordQuery} from './hooks/useRecordQuery';
import {useResourceQuery} from './hooks/useResourceQuery';

/** @typedef {import('./schema').components['schemas']} Schemas */

export const ROLES = defineCollection({
  name: 'roles',
  getSearchText: role => role.name,
  getComparator: () => compareBy(role => role.name.toLowerCase()),
});

/** @returns {{data?: Schemas['Role'][]}} */
export function useRolesQuery() {
  return useListQuery(ROLES);
}

/** @returns {{data?: Schemas['Role']}} */
export function useRoleQuery(id) {
  return useRecordQuery(ROLES, id);
}

/** @returns {{data?: Schemas['RoleOptions']}} */
export function useRoleOptionsQuery() {
  return useResourceQuery({path: '/roles/options'});
}

export function useRoleWrites() {
  const sendWrite = useOnlineWrite();
  const changes = ['roles', 'members'];
  return {
    /**
     * @param {Schemas['RoleCreate']} body
     * @returns {Promise<Schemas['Role']>}
     */
    createRole: body => sendWrite({method: 'post', path: '/roles', body}, {changes}),
    /**
     * Also reloads the profile, because `role` may be the user's own.
     * @param {Schemas['RoleUpdate']} body
     */
    updateRole: (role, body) =>
      sendWrite(
        {method: 'patch', path: `/roles/${role.id}`, body},
        {changes: [...changes, 'tenant']},
      ),
    deleteRole: role => sendWrite({method: 'delete', path: `/roles/${role.id}`}, {changes}),
  };
}
