import {
  expect,
  findButton,
  findPartialText,
  findSheet,
  findText,
  openSetting,
  tapButton,
  test,
} from './support/fixtures.mjs';
import {dropNextResponse} from './support/network.mjs';
import {runSetPlan} from './support/runSetPlan.mjs';
import {setStandIn} from './support/standIns.mjs';
import {listTaskTitles, queueTaskOffline} from './support/taskActions.mjs';

test('each purchase result ends in a finished state', async ({backend, openApp}) => {
  const admin = await backend.createTenant({plan: 'free'});
  const page = await openApp(admin.email);
  await openSetting(page, 'Subscription');

  for (const [result, message] of [
    ['cancelled', 'Purchase cancelled'],
    ['failure', "The store couldn't complete this"],
    ['slow', 'taking longer than usual'],
  ]) {
    await setStandIn(page, 'purchaseResult', result);
    await tapButton(page, 'Order Pro');
    await expect(findPartialText(page, message)).toBeVisible();
  }
  await tapButton(page, 'Cancel order');
  await findButton(findSheet(page), 'Cancel order').click();

  await setStandIn(page, 'purchaseResult', 'success');
  await page.getByRole('radio', {name: 'Business'}).click();
  await tapButton(page, 'Order Business');
  await expect(findPartialText(page, 'Your order for Business is pending')).toBeVisible();
  await runSetPlan(backend, admin.tenantId, 'business', 30);
  await expect(findPartialText(page, '1 of 200 seats used')).toBeVisible();
  await tapButton(page, 'Restore purchases');
  await expect(findText(page, 'Your Business plan is active.')).toBeVisible();

  await setStandIn(page, 'canPurchase', 'false');
  await openSetting(page, 'Subscription');
  await expect(findPartialText(page, "Plans can't be changed on this phone")).toBeVisible();
  await expect(findButton(page, 'Restore purchases')).toBeHidden();
});

test('a write queued before expiry is sent after renewal', async ({backend, openApp}) => {
  const admin = await backend.createTenant({plan: 'pro'});
  const page = await openApp(admin.email);
  await runSetPlan(backend, admin.tenantId, 'pro', -5);
  await expect(findText(page, 'The plan has ended. Read-only in 3 days.')).toBeVisible();

  await queueTaskOffline(page, 'Order paper');
  await runSetPlan(backend, admin.tenantId, 'pro', -8);
  await page.context().setOffline(false);
  await expect(findButton(page, 'New task')).toBeDisabled();
  await expect(findText(page, "1 change couldn't be sent.").last()).toBeVisible();

  await tapButton(page, 'View plan');
  await tapButton(page, 'Renew Pro');
  await expect(findPartialText(page, 'Your order for Pro is pending')).toBeVisible();
  await runSetPlan(backend, admin.tenantId, 'pro', 29);
  await expect(findText(page, 'Active · 30 days left')).toBeVisible();
  await tapButton(page, 'Review');
  await tapButton(page, 'Try all again');

  await expect.poll(() => listTaskTitles(admin)).toEqual(['Order paper']);
});

test('an order whose response is lost shows as pending, not as failed', async ({
  backend,
  openApp,
}) => {
  const admin = await backend.createTenant({plan: 'free'});
  const page = await openApp(admin.email);
  await openSetting(page, 'Subscription');
  await dropNextResponse(page, '**/subscription/orders');

  await Promise.all([page.waitForEvent('requestfailed'), tapButton(page, 'Order Pro')]);

  await expect(findButton(page, 'Cancel order')).toBeVisible();
  await expect(findButton(page, 'Restore purchases')).toBeEnabled();
  await expect(findText(page, /Can't reach/)).toBeHidden();
});
