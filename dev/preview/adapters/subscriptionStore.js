import {createApiSubscriptionStore} from '../../../src/services/subscription/createApiSubscriptionStore';
import {createFakeSubscriptionStore} from '../../createFakeSubscriptionStore';

/** Follows what `localStorage` holds under these keys, so that both platforms and every result can be tried. */
export function createSubscriptionStore({sendRequest}) {
  const canPurchase = localStorage.getItem('standIn/canPurchase') !== 'false';
  return createFakeSubscriptionStore(
    createApiSubscriptionStore({sendRequest, canPurchase}),
    () => localStorage.getItem('standIn/purchaseResult') ?? 'success',
  );
}
