import {captureScreen} from '../support/captureScreen.mjs';
import {
  expect,
  fillField,
  findButton,
  findRow,
  findText,
  readBody,
  tapButton,
  test,
  TEST_LOGINS,
} from '../support/fixtures.mjs';
import {enableLock, leaveAndReturn, openSetting, setStandIn} from '../support/hosting.mjs';

async function captureWithText(page, name, text) {
  await expect(findText(page, text, {exact: false}).first()).toBeVisible();
  await captureScreen(page, name);
}

test('provider and plans', async ({openApp}) => {
  const page = await openApp(TEST_LOGINS.providerAdmin.email);
  await captureWithText(page, 'tenant-picker', '5 open tickets');
  await tapButton(page, 'New client tenant');
  await captureWithText(page, 'client-form', 'Pound');
  await tapButton(page, 'Back');

  await findRow(page, 'Oak Lane School').click();
  await captureWithText(page, 'plan-grace-banner', 'Read-only in');
  await tapButton(page, 'View plan');
  await captureWithText(page, 'subscription-grace', 'Choose a plan');
  await setStandIn(page, 'purchaseResult', 'failure');
  await tapButton(page, 'Renew Business');
  await captureWithText(page, 'subscription-failed', "The store couldn't");

  await openSetting(page, 'Switch organisation');
  await findRow(page, 'Birch Dental').click();
  await openSetting(page, 'Organisation settings');
  await captureWithText(page, 'organisation-read-only', 'Work week');
  await tapButton(page, 'View plan');
  await captureWithText(page, 'subscription-pending', 'is pending');
});

test('settings, account and lock', async ({openApp}) => {
  const page = await openApp(TEST_LOGINS.admin.email);
  await setStandIn(page, 'canPurchase', 'false');
  await openSetting(page, 'Subscription');
  await captureWithText(page, 'subscription-view-only', 'on this device');
  await openSetting(page, 'Organisation settings');
  await tapButton(page, 'Edit');
  await captureWithText(page, 'organisation-form', 'Fixed, because');
  await openSetting(page, TEST_LOGINS.admin.email);
  await captureScreen(page, 'account');
  await findRow(page, 'Display name').click();
  await captureScreen(page, 'account-name');
  await tapButton(page, 'Close');
  await tapButton(page, 'Sign out everywhere');
  await captureScreen(page, 'account-sign-out-everywhere');
  await tapButton(page, 'Close');
  await tapButton(page, 'Back');

  await enableLock(page);
  await captureScreen(page, 'settings');
  await setStandIn(page, 'biometricResult', 'lockedOut');
  await leaveAndReturn(page);
  await captureWithText(page, 'lock', 'Too many attempts');
});

test('a last admin with a long organisation name', async ({backend, openApp}) => {
  const name = 'Featherstonehaugh, Cholmondeley & Partners International';
  const admin = await backend.createTenant({name, plan: 'free'});
  await backend.createMember(admin, {permissions: {tasks: ['view']}});
  await readBody(admin.patch('/tenant', {managesClients: true}));
  const page = await openApp(admin.email);
  await openSetting(page, 'Organisation settings');
  await captureScreen(page, 'organisation');
  await tapButton(page, 'Clients');
  await captureWithText(page, 'tenant-picker-no-clients', 'No clients yet');

  await openSetting(page, admin.email);
  await tapButton(page, 'Delete account');
  await captureWithText(page, 'delete-account', 'only admin');
  await tapButton(page, 'Hand over to a member');
  await page.getByRole('radio').click();
  await captureScreen(page, 'handover');
  await tapButton(page, 'Close');
  await tapButton(page, 'Delete it with my account');
  await fillField(page, 'Type its name to confirm', 'Feather');
  await findButton(page, 'Delete with my account').click();
  await captureWithText(page, 'delete-organisation', "This isn't");
});
