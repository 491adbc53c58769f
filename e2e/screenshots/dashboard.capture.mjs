import {nextMonday} from 'date-fns/nextMonday';
import {captureScreen} from '../support/captureScreen.mjs';
import {
  expect,
  findText,
  openTab,
  readBody,
  signIn,
  tapButton,
  test,
  TEST_LOGINS,
} from '../support/fixtures.mjs';

const WORKING_TIME = new Date(nextMonday(new Date()).setUTCHours(8, 52)).toISOString();

for (const login of ['admin', 'hrManager', 'employee', 'accountant']) {
  test(`dashboard and browse of the ${login}`, async ({openApp}) => {
    const page = await openApp(TEST_LOGINS[login].email, {time: WORKING_TIME});
    await expect(findText(page, /^Good /)).toBeVisible();
    await captureScreen(page, `dashboard-${login}`);
    await openTab(page, 'Browse');
    await captureScreen(page, `browse-${login}`);
  });
}

test('new organisation', async ({backend, openApp}) => {
  const page = await openApp((await backend.createTenant()).email);
  await expect(findText(page, 'Get started')).toBeVisible();
  await captureScreen(page, 'dashboard-empty');
  await tapButton(page, 'Hide the first steps');
  await captureScreen(page, 'dashboard-steps-hidden');
});

test('large amounts', async ({backend, openApp}) => {
  const admin = await backend.createTenant({currency: 'KWD'});
  for (const [kind, amount] of [
    ['income', '987654321.125'],
    ['expense', '123456789.5'],
  ]) {
    await readBody(admin.post('/ledger', {kind, amount, account: 'Bank', category: 'Trade'}));
  }
  const member = await backend.createMember(admin, {permissions: {ledger: ['view']}});
  const page = await openApp(member.email);
  await expect(findText(page, 'Income and expenses')).toBeVisible();
  await captureScreen(page, 'dashboard-large-amounts');
});

test('loading and failed', async ({backend, openApp}) => {
  const admin = await backend.createTenant();
  const page = await openApp(null);
  await page.route('**/dashboard', () => {});
  await signIn(page, admin.email);
  await expect(findText(page, /^Good /)).toBeVisible();
  await captureScreen(page, 'dashboard-loading', {isLoading: true});
  await page.route('**/dashboard', route => route.fulfill({status: 500}));
  await page.reload();
  await expect(findText(page, "Couldn't load this")).toBeVisible({timeout: 30_000});
  await captureScreen(page, 'dashboard-failed');
});
