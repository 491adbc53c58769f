import {RequestError} from '../src/services/api/RequestError';

export const PURCHASE_RESULTS = ['success', 'cancelled', 'failure', 'slow'];
const SLOW_RESULT_DELAY_MS = 8000;

/**
 * Answers `purchase` and `restore` with the one of PURCHASE_RESULTS that `getScriptedResult` returns.
 * "success" and "slow" go on to `apiStore`, because only the server can hold an order.
 * @returns {import('../src/services/subscription/createApiSubscriptionStore').SubscriptionStore}
 */
export function createFakeSubscriptionStore(apiStore, getScriptedResult) {
  async function runScript() {
    const result = getScriptedResult();
    if (result === 'failure') {
      throw new RequestError({code: 'store_failed', detail: 'the scripted result is "failure"'});
    }
    if (result === 'slow') {
      await new Promise(resolve => setTimeout(resolve, SLOW_RESULT_DELAY_MS));
    }
    return result;
  }

  return {
    ...apiStore,
    purchase: async plan =>
      (await runScript()) === 'cancelled' ? 'cancelled' : apiStore.purchase(plan),
    restore: () => runScript().then(apiStore.restore),
  };
}
