import {useQuery} from '@tanstack/react-query';
import {useMemo} from 'react';
import {usePlatformAdapters} from '../../context/ServicesContext';
import {useUserSession} from '../../context/UserSessionContext';
import {buildCacheOptions, buildQueryState, isRefused} from './hooks/queryState';
import {useOnlineWrite} from './hooks/useOnlineWrite';
import {useTenantApi} from './hooks/useTenantApi';

/** @typedef {import('./schema').components['schemas']} Schemas */

/** @returns {import('../subscription/createApiSubscriptionStore').SubscriptionStore} */
function useSubscriptionStore() {
  const {createSubscriptionStore} = usePlatformAdapters();
  const {sendRequest} = useTenantApi();
  return useMemo(
    () => createSubscriptionStore({sendRequest}),
    [createSubscriptionStore, sendRequest],
  );
}

/** @returns {{data?: Schemas['Subscription']}} */
export function useSubscriptionQuery() {
  const store = useSubscriptionStore();
  const query = useQuery({
    queryKey: ['subscription', 'status'],
    queryFn: () => store.getStatus(),
    ...buildCacheOptions({dependsOn: ['tenant', 'members']}),
  });
  return buildQueryState(query, isRefused(query) ? undefined : query.data);
}

/** Each write resolves once `subscriptionQuery` and the profile show its result. */
export function useSubscriptionWrites(subscriptionQuery) {
  const store = useSubscriptionStore();
  const {profile} = useUserSession();
  const sendWrite = useOnlineWrite();

  async function reloadPlan(result) {
    await Promise.all([subscriptionQuery.refetch(), profile.refreshProfile()]);
    return result;
  }

  return {
    canPurchase: store.canPurchase,
    /** @returns {Promise<'ordered' | 'cancelled'>} */
    purchasePlan: plan => store.purchase(plan).then(reloadPlan),
    /** @returns {Promise<Schemas['Subscription']>} */
    restorePurchases: () => store.restore().then(reloadPlan),
    /** @returns {Promise<Schemas['PlanOrder']>} */
    cancelOrder: order =>
      sendWrite({method: 'post', path: `/subscription/orders/${order.id}/cancel`}).then(reloadPlan),
  };
}
