// Runs outside any tenant, with the database owner's rights.
import sql from 'sql-template-tag';
import {tenantColumns} from '../tenants/queries.js';
import {tenantOverviewSchema} from './schemas.js';

export async function listTenantOverviews(transaction, {userId, sessionId}) {
  // Materialised so that the function runs for the user's active memberships alone.
  const rows = await transaction.queryRows(sql`
    with own_memberships as materialized (
      select tenant_id from memberships where user_id = ${userId} and status = 'active'
    )
    select tenants.id as "tenantId", ${tenantColumns},
      counts.open_ticket_count as "openTicketCount", counts.waiting_approval_count as "waitingApprovalCount"
    from own_memberships
    cross join app.count_pending_work(${sessionId}, own_memberships.tenant_id) as counts
    join tenants on tenants.id = own_memberships.tenant_id
    order by tenants.name, tenants.id`);
  // Parsing drops the tenant's settings.
  return rows.map(row => tenantOverviewSchema.parse(row));
}
