import {
  expect,
  fillField,
  findButton,
  findPartialText,
  findRow,
  findSheet,
  openSetting,
  signIn,
  tapButton,
  test,
} from './support/fixtures.mjs';
import {cycleAppState, enableLock, setStandIn} from './support/standIns.mjs';
import {listTaskTitles, queueTaskOffline} from './support/taskActions.mjs';

test('the lock hides an open sheet and keeps its text', async ({backend, openApp}) => {
  const admin = await backend.createTenant();
  const page = await openApp(admin.email);
  await enableLock(page);
  await openSetting(page, admin.email);
  await findRow(page, 'Display name').click();
  await fillField(page, 'Display name', 'Ann Archer');

  await setStandIn(page, 'biometricResult', 'cancelled');
  await cycleAppState(page);
  await expect(findSheet(page).getByRole('heading')).toHaveText(['Firmstead is locked']);
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await setStandIn(page, 'biometricResult', 'success');
  await tapButton(page, 'Unlock');
  await tapButton(page, 'Save');

  await expect(page.getByRole('heading', {name: 'Ann Archer'})).toBeVisible();
});

test('signing in again after a lock-out keeps the queue', async ({backend, openApp}) => {
  const admin = await backend.createTenant();
  const page = await openApp(admin.email);
  await enableLock(page);
  await page.route('**/tasks', route =>
    route.request().method() === 'POST' ? route.abort() : route.fallback(),
  );
  await queueTaskOffline(page, 'Order paper');
  await page.context().setOffline(false);

  await setStandIn(page, 'biometricResult', 'lockedOut');
  await page.reload();
  await expect(findPartialText(page, 'Too many attempts')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
  await tapButton(page, 'Sign in again');
  await expect(findButton(page, 'Sign in')).toBeVisible();
  await page.unroute('**/tasks');
  await signIn(page, admin.email);

  await expect(page.getByRole('tab', {name: 'Home'})).toBeVisible();
  await expect.poll(() => listTaskTitles(admin)).toEqual(['Order paper']);
});
