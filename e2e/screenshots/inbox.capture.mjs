import {captureScreen} from '../support/captureScreen.mjs';
import {
  expect,
  findRow,
  findText,
  openModule,
  openTab,
  tapButton,
  test,
  TEST_LOGINS,
} from '../support/fixtures.mjs';

test('inbox and search', async ({openApp}) => {
  const page = await openApp(TEST_LOGINS.admin.email);
  await openTab(page, 'Inbox');
  await captureScreen(page, 'inbox');

  await tapButton(page, 'Search');
  await captureScreen(page, 'search-prompt');
  await page.getByRole('searchbox').fill('re');
  await expect(page.getByRole('heading', {name: 'Tasks'})).toBeVisible();
  await captureScreen(page, 'search-results');
  await tapButton(page, /^See all matching/);
  await captureScreen(page, 'search-module');
  await tapButton(page, 'Back');
  await page.context().setOffline(true);
  await page.getByRole('searchbox').fill('zzz');
  await expect(findText(page, 'No matches')).toBeVisible();
  await captureScreen(page, 'search-offline');
});

test("an employee's inbox", async ({openApp}) => {
  const page = await openApp(TEST_LOGINS.employee.email);
  await openTab(page, 'Inbox');
  await captureScreen(page, 'inbox-employee');
  await page.context().setOffline(true);
  await tapButton(page, 'Mark all read');
  await captureScreen(page, 'inbox-read-offline');
});

test('an empty inbox', async ({backend, openApp}) => {
  const admin = await backend.createTenant();
  const page = await openApp(admin.email);
  await openTab(page, 'Inbox');
  await captureScreen(page, 'inbox-empty');
});

test('audit log', async ({openApp}) => {
  const page = await openApp(TEST_LOGINS.admin.email);
  await openModule(page, 'Audit log');
  await captureScreen(page, 'audit-log');
  await findRow(page, /^Added/).click();
  await captureScreen(page, 'audit-added');
  await tapButton(page, 'Close');
  await tapButton(page, 'Filter');
  await page.getByRole('combobox', {name: 'Action'}).selectOption('Changed');
  await captureScreen(page, 'audit-filter');
  await tapButton(page, 'Apply');
  await captureScreen(page, 'audit-changes');
  await findRow(page, /^Changed the payslip/).click();
  await captureScreen(page, 'audit-changed');
});
