import {deleteRecord, getRecord, insertRecord} from '../../database/records.js';
import {NotFoundError} from '../../errors.js';
import {defineRoute} from '../../http/defineRoute.js';
import {listOwnMemberships} from '../me/queries.js';
import {ownMembershipSchema} from '../me/schemas.js';
import {assertEmailIsNotMember, assertHoldsRoleId, assertIsInvite} from './memberRules.js';
import {MEMBERSHIP_COLLECTIONS, membershipTable} from './queries.js';
import {acceptReceivedInvite, deleteReceivedInvite} from './receivedInviteQueries.js';
import {inviteCreateSchema, memberSchema} from './schemas.js';

function assertInviteFound(invite, inviteId) {
  if (!invite) {
    throw new NotFoundError(`no invite with id ${inviteId} names the caller's verified email`);
  }
}

const createInviteRoute = defineRoute({
  operationId: 'createInvite',
  summary: 'Invite an e-mail address, which takes a seat',
  method: 'post',
  path: '/invites',
  access: 'members:create',
  body: inviteCreateSchema,
  response: memberSchema,
  status: 201,
  changes: MEMBERSHIP_COLLECTIONS,
  async handler({transaction, body: {id, email, roleId}}) {
    await assertHoldsRoleId(transaction, roleId);
    await assertEmailIsNotMember(transaction, email);
    return insertRecord(transaction, membershipTable, {
      id,
      roleId,
      invitedEmail: email,
      status: 'invited',
    });
  },
});

const revokeInviteRoute = defineRoute({
  operationId: 'revokeInvite',
  summary: 'Revoke an invite, which frees its seat',
  method: 'delete',
  path: '/invites/{id}',
  access: 'members:delete',
  changes: MEMBERSHIP_COLLECTIONS,
  async handler({transaction, params}) {
    const invite = await getRecord(transaction, membershipTable, params.id);
    assertIsInvite(invite);
    await assertHoldsRoleId(transaction, invite.roleId);
    await deleteRecord(transaction, membershipTable, invite.id);
  },
});

const acceptInviteRoute = defineRoute({
  operationId: 'acceptInvite',
  summary: "Accept an invite to the caller's verified e-mail address",
  method: 'post',
  path: '/invites/{id}/accept',
  access: 'user',
  response: ownMembershipSchema,
  async handler({transaction, session, params, dependencies}) {
    const invite = await acceptReceivedInvite(transaction, session.userId, params.id);
    if (invite) {
      transaction.afterCommit(() =>
        dependencies.liveUpdates.publishChanges(invite.tenantId, MEMBERSHIP_COLLECTIONS),
      );
    }
    // The membership keeps the invite's id, so an invite that sign-in has accepted is found too.
    const memberships = await listOwnMemberships(transaction, session.userId);
    const membership = memberships.find(({id, tenantId}) =>
      invite ? tenantId === invite.tenantId : id === params.id,
    );
    assertInviteFound(membership, params.id);
    return membership;
  },
});

const declineInviteRoute = defineRoute({
  operationId: 'declineInvite',
  summary: "Decline an invite to the caller's verified e-mail address",
  method: 'post',
  path: '/invites/{id}/decline',
  access: 'user',
  async handler({transaction, session, params, dependencies}) {
    const invite = await deleteReceivedInvite(transaction, session.userId, params.id);
    assertInviteFound(invite, params.id);
    transaction.afterCommit(() =>
      dependencies.liveUpdates.publishChanges(invite.tenantId, MEMBERSHIP_COLLECTIONS),
    );
  },
});

export const inviteRoutes = [
  createInviteRoute,
  revokeInviteRoute,
  acceptInviteRoute,
  declineInviteRoute,
];
