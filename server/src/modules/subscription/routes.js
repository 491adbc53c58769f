import {getRecord, insertRecord} from '../../database/records.js';
import {ConflictError} from '../../errors.js';
import {defineRoute} from '../../http/defineRoute.js';
import {getTenant} from '../tenants/queries.js';
import {cancelPendingOrder, findPendingOrder, listPlans, planOrderTable} from './queries.js';
import {
  planOrderCreateSchema,
  planOrderSchema,
  planStateSchema,
  subscriptionSchema,
} from './schemas.js';

/** An order for the current paid plan is a renewal, but Free has nothing to renew. */
function assertPlanIsOrderable(tenant, plan) {
  if (plan === 'free' && tenant.plan === 'free') {
    throw new ConflictError('plan_unchanged', `tenant ${tenant.id} already has plan "free"`);
  }
}

const getSubscriptionRoute = defineRoute({
  operationId: 'getSubscription',
  summary: 'Get the plan, its seats and status, the pending order and the plans to compare',
  method: 'get',
  path: '/subscription',
  access: 'subscription:view',
  response: subscriptionSchema,
  async handler({transaction, member}) {
    // The order is read first, so one that is confirmed meanwhile never shows as gone beside the old plan.
    const [pendingOrder = null, tenant, plans] = await Promise.all([
      findPendingOrder(transaction, member.tenantId),
      getTenant(transaction, member.tenantId),
      listPlans(transaction),
    ]);
    return {...planStateSchema.parse(tenant), pendingOrder, plans};
  },
});

const createPlanOrderRoute = defineRoute({
  operationId: 'createPlanOrder',
  summary: 'Order a plan. It applies once the operator confirms the order.',
  method: 'post',
  path: '/subscription/orders',
  access: 'subscription:edit',
  body: planOrderCreateSchema,
  response: planOrderSchema,
  status: 201,
  changes: ['subscription'],
  allowsExpiredPlan: true,
  async handler({transaction, member, body}) {
    assertPlanIsOrderable(await getTenant(transaction, member.tenantId), body.plan);
    return insertRecord(transaction, planOrderTable, body);
  },
});

const cancelPlanOrderRoute = defineRoute({
  operationId: 'cancelPlanOrder',
  summary: 'Cancel a pending order',
  method: 'post',
  path: '/subscription/orders/{id}/cancel',
  access: 'subscription:edit',
  response: planOrderSchema,
  changes: ['subscription'],
  allowsExpiredPlan: true,
  async handler({transaction, params}) {
    const cancelledOrder = await cancelPendingOrder(transaction, params.id);
    if (!cancelledOrder) {
      const {id, status} = await getRecord(transaction, planOrderTable, params.id);
      throw new ConflictError('order_not_pending', `order ${id} has status "${status}"`);
    }
    return cancelledOrder;
  },
});

export const routes = [getSubscriptionRoute, createPlanOrderRoute, cancelPlanOrderRoute];
