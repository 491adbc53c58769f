import {captureScreen} from '../support/captureScreen.mjs';
import {expect, findText, openTab, tapButton, test, TEST_LOGINS} from '../support/fixtures.mjs';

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
