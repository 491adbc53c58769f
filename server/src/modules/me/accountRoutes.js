import {ConflictError, ForbiddenError, InvalidReferenceError, NotFoundError} from '../../errors.js';
import {defineRoute} from '../../http/defineRoute.js';
import {COLLECTION_MODULES} from '../../live/collections.js';
import {MEMBERSHIP_COLLECTIONS} from '../members/queries.js';
import {
  anonymizeUser,
  deactivateOwnMembership,
  deleteUserSessions,
  listSolelyAdministeredTenants,
  lockOwnRole,
  promoteSuccessor,
} from './accountQueries.js';
import {leaveTenantQuerySchema, solelyAdministeredTenantsSchema} from './schemas.js';

async function assertIsNotLastAdmin(transaction, userId) {
  const tenants = await listSolelyAdministeredTenants(transaction, userId);
  if (tenants.length > 0) {
    throw new ConflictError(
      'last_admin',
      `the caller is the last active admin of tenants ${tenants.map(tenant => tenant.id).join(', ')}`,
      {tenants},
    );
  }
}

async function transferAdminRole(transaction, {userId, tenantId, successorId, role}) {
  if (!role.system) {
    throw new ForbiddenError('permission_denied', 'successorId needs the Tenant Admin role');
  }
  if (!(await promoteSuccessor(transaction, {userId, tenantId, successorId, roleId: role.id}))) {
    throw new InvalidReferenceError(
      'successorId',
      successorId,
      `other active member of tenant ${tenantId}`,
    );
  }
}

const leaveTenantRoute = defineRoute({
  operationId: 'leaveTenant',
  summary: "Leave a tenant, which deactivates the caller's membership",
  method: 'delete',
  path: '/me/memberships/{tenantId}',
  access: 'user',
  query: leaveTenantQuerySchema,
  // The database's trigger refuses the last admin.
  async handler({
    transaction,
    session: {userId},
    params: {tenantId},
    query: {successorId},
    dependencies: {liveUpdates},
  }) {
    const role = await lockOwnRole(transaction, userId, tenantId);
    if (!role) {
      throw new NotFoundError(`the caller has no active membership in tenantId ${tenantId}`);
    }
    if (successorId) {
      await transferAdminRole(transaction, {userId, tenantId, successorId, role});
      transaction.afterCommit(() => liveUpdates.disconnectMembership(tenantId, successorId));
    }
    const membership = await deactivateOwnMembership(transaction, userId, tenantId);
    transaction.afterCommit(() => {
      liveUpdates.disconnectMembership(tenantId, membership.id);
      liveUpdates.publishChanges(tenantId, MEMBERSHIP_COLLECTIONS);
    });
  },
});

const endAllSessionsRoute = defineRoute({
  operationId: 'endAllSessions',
  summary: 'Sign out everywhere, on this device too',
  method: 'delete',
  path: '/me/sessions',
  access: 'user',
  async handler({transaction, session, dependencies: {liveUpdates}}) {
    await deleteUserSessions(transaction, session.userId);
    transaction.afterCommit(() => liveUpdates.disconnectUser(session.userId));
  },
});

const listSolelyAdministeredTenantsRoute = defineRoute({
  operationId: 'listSolelyAdministeredTenants',
  summary:
    'List the tenants that the caller must hand over or delete before deleting their account',
  method: 'get',
  path: '/me/solely-administered-tenants',
  access: 'user',
  response: solelyAdministeredTenantsSchema,
  async handler({transaction, session}) {
    return {items: await listSolelyAdministeredTenants(transaction, session.userId)};
  },
});

const deleteOwnAccountRoute = defineRoute({
  operationId: 'deleteOwnAccount',
  summary: "Delete the caller's account. A last admin gets 409 with `tenants: [{id, name}]`.",
  method: 'delete',
  path: '/me',
  access: 'user',
  async handler({transaction, session, dependencies: {liveUpdates}}) {
    await assertIsNotLastAdmin(transaction, session.userId);
    await transaction.extendStatementTimeout();
    const tenantIds = await anonymizeUser(transaction, session.userId);
    transaction.afterCommit(() => {
      liveUpdates.disconnectUser(session.userId);
      // A record of any collection may have held the user's id.
      for (const tenantId of tenantIds) {
        liveUpdates.publishChanges(tenantId, Object.keys(COLLECTION_MODULES));
      }
    });
  },
});

export const accountRoutes = [
  leaveTenantRoute,
  endAllSessionsRoute,
  listSolelyAdministeredTenantsRoute,
  deleteOwnAccountRoute,
];
