import {compareBy} from '../../utils/comparators';
import {defineCollection} from './hooks/defineCollection';
import {useListQuery} from './hooks/useListQuery';
import {useOnlineWrite} from './hooks/useOnlineWrite';
import {useResourceQuery} from './hooks/useResourceQuery';

/** @typedef {import('./schema').components['schemas']} Schemas */

const STATUS_ORDER = ['active', 'invited', 'deactivated'];

export const MEMBERS = defineCollection({
  name: 'members',
  getSearchText: member => `${member.displayName ?? ''} ${member.email}`,
  getComparator: () =>
    compareBy(member => `${STATUS_ORDER.indexOf(member.status)} ${member.invitedEmail}`),
});

/**
 * Lists members and invites.
 * @param {import('./schema').operations['listMembers']['parameters']['query']} filters
 * @returns {{data?: Schemas['Member'][]}}
 */
export function useMembersQuery(filters) {
  return useListQuery(MEMBERS, filters);
}

/** @returns {{data?: Schemas['AssignableRoles']}} */
export function useAssignableRolesQuery() {
  return useResourceQuery({path: '/members/assignable-roles', dependsOn: ['members']});
}

export function useMemberWrites() {
  const sendWrite = useOnlineWrite();
  const options = {changes: ['members', 'roles', 'directory', 'tenant']};

  /** @param {Schemas['MemberUpdate']} body */
  const updateMember = (member, body) =>
    sendWrite({method: 'patch', path: `/members/${member.id}`, body}, options);

  return {
    /**
     * @param {Schemas['InviteCreate']} body
     * @returns {Promise<Schemas['Member']>}
     */
    createInvite: body => sendWrite({method: 'post', path: '/invites', body}, options),
    revokeInvite: invite => sendWrite({method: 'delete', path: `/invites/${invite.id}`}, options),
    updateMember,
    deactivateMember: member => updateMember(member, {status: 'deactivated'}),
    reactivateMember: member => updateMember(member, {status: 'active'}),
  };
}
