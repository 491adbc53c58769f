import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {PLANS} from '../../config/plans';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {describeError} from '../../services/api/describeError';
import {notifyError, notifySuccess} from '../../utils/notifications';

const SLOW_STORE_DELAY_MS = 3000;
const SLOW_NOTE = {
  icon: 'timer-sand',
  message: 'This is taking longer than usual. It carries on if you leave this screen.',
};
const CANCELLED_NOTE = {message: "Purchase cancelled. Your plan hasn't changed."};

function describeRestoredStatus({plan, planStatus, pendingOrder}) {
  if (pendingOrder) {
    return {message: "Your order hasn't been confirmed yet."};
  }
  return plan !== 'free' && planStatus === 'active'
    ? {tone: 'success', message: `Your ${PLANS[plan].label} plan is active.`}
    : {message: 'There is no active purchase to restore.'};
}

/** Runs purchases and restores. `note` has the props of the InlineNote that says how the last one went. */
export function usePurchaseFlow(subscription, {purchasePlan, restorePurchases}) {
  const navigation = useNavigation();
  const [note, setNote] = useState(null);
  const [isRestored, setIsRestored] = useState(false);
  const [hasPurchaseFailed, setHasPurchaseFailed] = useState(false);

  // A purchase whose response was lost has not failed once its order shows.
  if (hasPurchaseFailed && subscription?.pendingOrder) {
    setHasPurchaseFailed(false);
    setNote(null);
  }

  function showError(error) {
    setNote({tone: 'danger', message: describeError(error)});
    if (!navigation.isFocused()) {
      notifyError(error);
    }
  }

  function showPurchaseError(error) {
    showError(error);
    setHasPurchaseFailed(true);
  }

  function waitForStore(pendingResult) {
    setHasPurchaseFailed(false);
    setNote(null);
    setIsRestored(false);
    const timer = setTimeout(() => setNote(SLOW_NOTE), SLOW_STORE_DELAY_MS);
    return pendingResult.finally(() => clearTimeout(timer));
  }

  const [startPurchase, isPurchasing] = useAsyncAction(async plan => {
    const outcome = await waitForStore(purchasePlan(plan));
    setNote(outcome === 'cancelled' ? CANCELLED_NOTE : null);
    // On this screen the pending order's note says so, and a toast would cover its buttons.
    if (outcome === 'ordered' && !navigation.isFocused()) {
      notifySuccess('Order placed');
    }
  }, showPurchaseError);

  const [startRestore, isRestoring] = useAsyncAction(async () => {
    await waitForStore(restorePurchases());
    setIsRestored(true);
  }, showError);

  return {
    note: isRestored && subscription ? describeRestoredStatus(subscription) : note,
    startPurchase,
    isPurchasing,
    startRestore,
    isRestoring,
  };
}
