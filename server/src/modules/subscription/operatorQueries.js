// The operator's queries run outside any tenant, with the database owner's rights.
import sql from 'sql-template-tag';
import {tenantColumns} from '../tenants/queries.js';

export function listAllTenants(transaction) {
  return transaction.queryRows(sql`select ${tenantColumns} from tenants order by name, id`);
}

export function listPendingOrders(transaction) {
  return transaction.queryRows(sql`
    select plan_orders.tenant_id as "tenantId", tenants.name as "tenantName", tenants.plan as "currentPlan",
      plan_orders.plan as "orderedPlan", users.email as "orderedBy",
      app.format_instant(plan_orders.created_at) as "orderedAt"
    from plan_orders
    join tenants on tenants.id = plan_orders.tenant_id
    join users on users.id = plan_orders.created_by
    where plan_orders.status = 'pending'
    order by plan_orders.created_at`);
}

/** Returns the tenant, or undefined for an unknown `tenantId`. Its audit record has no actor. */
export function updatePlan(transaction, tenantId, plan, expiresOn) {
  return transaction.queryRow(sql`
    update tenants set plan = ${plan}, plan_expires_on = ${expiresOn}, updated_at = app.get_current_time()
    where id = ${tenantId}
    returning ${tenantColumns}`);
}

/** Returns the order, or undefined when no order for `plan` is pending. */
export function confirmPendingOrder(transaction, tenantId, plan) {
  return transaction.queryRow(sql`
    update plan_orders set status = 'confirmed', updated_at = app.get_current_time()
    where tenant_id = ${tenantId} and status = 'pending' and plan = ${plan}
    returning id`);
}
