import {captureRowSheet, captureScreen, captureWithText} from '../support/captureScreen.mjs';
import {findRow, openSetting, openTab, tapButton, test, TEST_LOGINS} from '../support/fixtures.mjs';
import {answerWithOutage, holdRequests} from '../support/network.mjs';
import {cycleAppState, enableLock, setStandIn} from '../support/standIns.mjs';

test('settings, account and lock', async ({openApp}) => {
  const page = await openApp(TEST_LOGINS.admin.email);
  await setStandIn(page, 'canPurchase', 'false');
  await openSetting(page, 'Subscription');
  await captureWithText(page, 'subscription-view-only', 'on this phone');
  await openSetting(page, 'Organisation settings');
  await tapButton(page, 'Edit');
  await captureWithText(page, 'organisation-form', 'Fixed, because');
  await openSetting(page, TEST_LOGINS.admin.email);
  await captureScreen(page, 'account');
  await captureRowSheet(page, 'account-name', 'Display name');
  await tapButton(page, 'Back');

  await enableLock(page);
  await captureScreen(page, 'settings');
  await setStandIn(page, 'biometricResult', 'lockedOut');
  await cycleAppState(page);
  await captureWithText(page, 'lock', 'Too many attempts');
});

test('loading and failed reads', async ({backend, openApp}) => {
  const admin = await backend.createTenant();
  await backend.createMember(admin);
  const page = await openApp(admin.email);
  const failRequests = await holdRequests(
    page,
    /\/(subscription|solely-administered-tenants)$/,
    answerWithOutage,
  );
  await openSetting(page, 'Subscription');
  await captureScreen(page, 'subscription-loading', {isLoading: true});
  failRequests();
  await captureWithText(page, 'subscription-load-failed', 'Try again');
  await openSetting(page, admin.email);
  await tapButton(page, 'Leave organisation');
  await captureWithText(page, 'account-leave-failed', 'Try again');

  await page.unrouteAll();
  await tapButton(page, 'Try again');
  await captureWithText(page, 'account-leave-handover', 'choose who takes over');
});

test('no sensor, and signing out everywhere', async ({backend, openApp}) => {
  const admin = await backend.createTenant();
  const [page, secondDevice] = [await openApp(admin.email), await openApp(admin.email)];
  await setStandIn(page, 'biometricAvailability', 'noSensor');
  await openTab(page, 'Settings');
  await captureWithText(page, 'settings-no-sensor', 'Not available on this phone');
  await findRow(page, admin.email).click();
  await tapButton(page, 'Sign out everywhere');
  await captureScreen(page, 'account-sign-out-everywhere');
  await tapButton(page, 'Sign out');
  await captureWithText(secondDevice, 'sign-in-revoked', "You've been signed out");
});
