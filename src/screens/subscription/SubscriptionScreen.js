import {useState} from 'react';
import {
  ActionButton,
  ConfirmSheet,
  FallbackPage,
  InlineNote,
  Page,
  ScrollBody,
  WriteButton,
} from '../../components';
import {PLANS} from '../../config/plans';
import {useIsOnline} from '../../context/ServicesContext';
import {useTenant} from '../../context/TenantContext';
import {useSubscriptionQuery, useSubscriptionWrites} from '../../services/api/subscription';
import {formatCount} from '../../utils/text';
import {PlanComparison} from './PlanComparison';
import {PlanSummary} from './PlanSummary';
import {usePurchaseFlow} from './usePurchaseFlow';

const ONLINE_WRITE = {isOnlineOnly: true, allowsExpiredPlan: true};

function StatusNote({subscription: {planStatus, planDaysLeft, seatsUsed, seatLimit}}) {
  if (planStatus === 'expired') {
    return (
      <InlineNote
        tone="danger"
        icon="lock-outline"
        message="Everyone can still read and export. Unsent changes are kept, and can be sent after renewal."
      />
    );
  }
  if (planStatus === 'grace') {
    return (
      <InlineNote
        tone="warning"
        message={`Everything still works. Renew within ${formatCount(planDaysLeft, 'day')} to keep making changes.`}
      />
    );
  }
  return (
    seatsUsed >= seatLimit && (
      <InlineNote
        tone="warning"
        message="Every seat is taken. Inviting more people needs a larger plan."
      />
    )
  );
}

function PurchaseButton({subscription, plan, ...buttonProps}) {
  const isCurrent = plan === subscription.plan;
  const {seatLimit} = subscription.plans.find(option => option.plan === plan);
  return (
    <>
      {subscription.seatsUsed > seatLimit && (
        <InlineNote
          tone="warning"
          message={`You use ${subscription.seatsUsed} seats and this plan has ${seatLimit}. Everyone stays, but you can't invite more.`}
        />
      )}
      <WriteButton
        {...ONLINE_WRITE}
        {...buttonProps}
        label={`${isCurrent && plan !== 'free' ? 'Renew' : 'Order'} ${PLANS[plan].label}`}
        disabledReason={isCurrent && plan === 'free' ? 'You are already on this plan.' : undefined}
      />
    </>
  );
}

export function SubscriptionScreen() {
  const {hasPermission} = useTenant();
  const isOnline = useIsOnline();
  const query = useSubscriptionQuery();
  const writes = useSubscriptionWrites(query);
  const {note, startPurchase, isPurchasing, startRestore, isRestoring} = usePurchaseFlow(
    query.data,
    writes,
  );
  const [chosenPlan, setChosenPlan] = useState(null);
  const [orderToCancel, setOrderToCancel] = useState(null);
  if (query.status !== 'ready') {
    return <FallbackPage title="Subscription" query={query} />;
  }

  const subscription = query.data;
  const {pendingOrder} = subscription;
  const selectedPlan = chosenPlan ?? (subscription.plan === 'free' ? 'pro' : subscription.plan);
  const canManage = writes.canPurchase && hasPermission('subscription:edit');

  const footer = canManage && (
    <>
      {note && <InlineNote {...note} />}
      {pendingOrder ? (
        <WriteButton
          {...ONLINE_WRITE}
          label="Cancel order"
          variant="secondary"
          onPress={() => setOrderToCancel(pendingOrder)}
        />
      ) : (
        <PurchaseButton
          subscription={subscription}
          plan={selectedPlan}
          isLoading={isPurchasing}
          isDisabled={isRestoring}
          onPress={() => startPurchase(selectedPlan)}
        />
      )}
      <ActionButton
        label="Restore purchases"
        variant="link"
        isCompact
        isDisabled={!isOnline || isPurchasing}
        isLoading={isRestoring}
        onPress={startRestore}
      />
    </>
  );

  return (
    <Page title="Subscription" footer={footer}>
      <ScrollBody onRefresh={query.refetch}>
        <PlanSummary subscription={subscription} />
        {pendingOrder && (
          <InlineNote
            icon="clock-outline"
            message={`Your order for ${PLANS[pendingOrder.plan].label} is pending. The plan changes as soon as it is confirmed.`}
          />
        )}
        <StatusNote subscription={subscription} />
        <PlanComparison
          subscription={subscription}
          selectedPlan={selectedPlan}
          onSelect={canManage && !pendingOrder ? setChosenPlan : undefined}
        />
        {!canManage && (
          <InlineNote
            message={
              writes.canPurchase
                ? 'Ask an admin to change or renew the plan.'
                : "Plans can't be changed on this phone. Ask whoever runs Firmstead for you to change or renew it."
            }
          />
        )}
      </ScrollBody>
      {orderToCancel && (
        <ConfirmSheet
          title="Cancel this order?"
          message={`You stay on ${PLANS[subscription.plan].label}, and can order again at any time.`}
          confirmLabel="Cancel order"
          cancelLabel="Keep order"
          onConfirm={() => writes.cancelOrder(orderToCancel)}
          onClose={() => setOrderToCancel(null)}
        />
      )}
    </Page>
  );
}
