import {findRecord} from '../../database/records.js';
import {ConflictError, InvalidReferenceError} from '../../errors.js';
import {roleTable} from '../roles/queries.js';
import {assertHoldsRole} from '../roles/roleRules.js';
import {findMemberByEmail} from './queries.js';

/** Nobody grants a role, or changes a member with a role, that holds more than their own. */
export async function assertHoldsRoleId(transaction, roleId) {
  const role = await findRecord(transaction, roleTable, roleId);
  if (!role) {
    throw new InvalidReferenceError('roleId', roleId, 'role in this tenant');
  }
  assertHoldsRole(transaction.member, role);
}

export async function assertEmailIsNotMember(transaction, email) {
  const member = await findMemberByEmail(transaction, email);
  if (member) {
    throw new ConflictError(
      member.status === 'deactivated' ? 'member_deactivated' : 'member_exists',
      `email "${email}" belongs to member ${member.id} with status "${member.status}"`,
    );
  }
}

export function assertHasJoined(membership) {
  if (membership.status === 'invited') {
    throw new ConflictError(
      'invite_not_accepted',
      `membership ${membership.id} has status "invited"`,
    );
  }
}

export function assertIsInvite(membership) {
  if (membership.status !== 'invited') {
    throw new ConflictError(
      'invite_already_accepted',
      `membership ${membership.id} has status "${membership.status}"`,
    );
  }
}
