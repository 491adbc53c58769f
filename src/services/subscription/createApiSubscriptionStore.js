import {repeatUntilAnswered} from '../api/repeatUntilAnswered';

/**
 * @typedef {import('../api/schema').components['schemas']['Subscription']} Subscription
 *
 * @typedef {object} SubscriptionStore One tenant's subscription. A store vendor can implement it too.
 * @property {boolean} canPurchase When false, the app only calls `getStatus`.
 * @property {() => Promise<Subscription>} getStatus
 * @property {(plan: Subscription['plan']) => Promise<'ordered' | 'cancelled'>} purchase Rejects when it fails.
 * @property {() => Promise<Subscription>} restore
 */

/**
 * A purchase places an order, which stays pending until the operator confirms it.
 * `sendRequest` is bound to the tenant.
 * @returns {SubscriptionStore}
 */
export function createApiSubscriptionStore({sendRequest, canPurchase}) {
  const getStatus = () => sendRequest({path: '/subscription'});

  async function purchase(plan) {
    const request = {method: 'post', path: '/subscription/orders', body: {plan}};
    await repeatUntilAnswered(() => sendRequest(request), {deliveredCodes: ['order_pending']});
    return 'ordered';
  }

  return {canPurchase, getStatus, purchase, restore: getStatus};
}
