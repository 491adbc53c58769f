import {ConflictError, ForbiddenError} from '../../errors.js';
import {assertPermission, assertPlanAllowsWrites} from '../../permissions.js';

/** `membership` is the caller's active membership in X-Tenant-Id, if there is one. */
export function assertCanCreateClient(membership, parentTenantId) {
  if (membership?.tenantId !== parentTenantId) {
    throw new ForbiddenError(
      'not_a_member',
      `X-Tenant-Id must name parentTenantId ${parentTenantId}, with an active membership in it`,
    );
  }
  assertPermission(membership, 'clients:create');
  assertPlanAllowsWrites(membership);
  // The constraint client_cannot_manage_clients makes such a tenant top-level.
  if (!membership.tenant.managesClients) {
    throw new ConflictError(
      'clients_not_managed',
      `tenant ${parentTenantId} has managesClients false`,
    );
  }
}
