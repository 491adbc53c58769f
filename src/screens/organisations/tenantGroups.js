import {hasRolePermission} from '../../utils/permissions';

const STATUSES_BY_URGENCY = ['expired', 'grace', 'active'];

/**
 * Splits the user's tenants, and adds what the role says and the counts of `overviews` to each.
 * A tenant is a client only for a member of its parent: to its own staff it is their organisation.
 * Clients that need renewal come first.
 */
export function groupTenants(memberships, overviews = []) {
  const overviewsById = new Map(overviews.map(overview => [overview.tenantId, overview]));
  const tenantIds = new Set(memberships.map(membership => membership.tenantId));
  const tenants = memberships.map(({tenant, role}) => ({
    ...tenant,
    roleName: role.name,
    canViewSubscription: hasRolePermission(role, 'subscription:view'),
    openTicketCount: overviewsById.get(tenant.id)?.openTicketCount ?? null,
    waitingApprovalCount: overviewsById.get(tenant.id)?.waitingApprovalCount ?? null,
  }));
  return {
    ownTenants: tenants.filter(tenant => !tenantIds.has(tenant.parentTenantId)),
    clients: STATUSES_BY_URGENCY.flatMap(status =>
      tenants.filter(
        tenant => tenant.planStatus === status && tenantIds.has(tenant.parentTenantId),
      ),
    ),
  };
}

/** The tenants in which the user may create a client. */
export function listProviderTenants(memberships) {
  return memberships
    .filter(({tenant, role}) => tenant.managesClients && hasRolePermission(role, 'clients:create'))
    .map(membership => membership.tenant);
}

/** Returns null when no client's count is known or permitted. */
export function sumOpenTickets(clients) {
  const counts = clients.map(client => client.openTicketCount).filter(count => count !== null);
  return counts.length > 0 ? counts.reduce((sum, count) => sum + count) : null;
}
