import sql from 'sql-template-tag';
import {selectFields} from '../../database/records.js';
import {planSchema} from '../tenants/schemas.js';

export const planOrderTable = {
  name: 'plan_orders',
  module: 'subscription',
  columns: selectFields('plan_orders', [
    'id',
    'tenantId',
    'plan',
    'status',
    'createdBy',
    'createdAt',
    'updatedAt',
  ]),
};

export function findPendingOrder(transaction, tenantId) {
  return transaction.queryRow(sql`
    select ${planOrderTable.columns} from plan_orders where tenant_id = ${tenantId} and status = 'pending'`);
}

/** Returns the order, or undefined when the tenant has no pending order with this id. */
export function cancelPendingOrder(transaction, orderId) {
  return transaction.queryRow(sql`
    update plan_orders set status = 'cancelled', updated_at = app.get_current_time()
    where tenant_id = ${transaction.member.tenantId} and id = ${orderId} and status = 'pending'
    returning ${planOrderTable.columns}`);
}

export function listPlans(transaction) {
  return transaction.queryRows(sql`
    select plan, app.get_seat_limit(plan) as "seatLimit"
    from unnest(${planSchema.options}::text[]) as plan
    order by "seatLimit"`);
}
