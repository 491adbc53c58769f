import {hasRolePermission} from '../../utils/permissions';

/**
 * Splits the user's tenants, and adds the role's name and the counts of `overviews` to each.
 * A tenant is a client only for a member of its parent: to its own staff it is their organisation.
 */
export function groupTenants(memberships, overviews = []) {
  const overviewsById = new Map(overviews.map(overview => [overview.tenantId, overview]));
  const tenantIds = new Set(memberships.map(membership => membership.tenantId));
  const tenants = memberships.map(({tenant, role}) => ({
    ...tenant,
    roleName: role.name,
    openTicketCount: overviewsById.get(tenant.id)?.openTicketCount ?? null,
    waitingApprovalCount: overviewsById.get(tenant.id)?.waitingApprovalCount ?? null,
  }));
  return {
    ownTenants: tenants.filter(tenant => !tenantIds.has(tenant.parentTenantId)),
    clients: tenants.filter(tenant => tenantIds.has(tenant.parentTenantId)),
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
