import {captureScreen, captureSheet} from '../support/captureScreen.mjs';
import {expect, findRow, openModule, tapButton, test, TEST_LOGINS} from '../support/fixtures.mjs';

test('customers and projects', async ({openApp}) => {
  const page = await openApp(TEST_LOGINS.manager.email);
  await openModule(page, 'Customers');
  await captureScreen(page, 'customers-list');
  await findRow(page, 'Atlas Print').click();
  await expect(findRow(page, 'Atlas showroom')).toBeVisible();
  await captureScreen(page, 'customers-detail');
  await tapButton(page, 'Edit');
  await captureScreen(page, 'customers-form');

  await openModule(page, 'Projects');
  await captureScreen(page, 'projects-list');
  await findRow(page, 'Marlow refit').click();
  await captureScreen(page, 'projects-detail');
  await captureSheet(page, 'projects-members', /^Members/);
  await tapButton(page, 'Edit');
  await captureScreen(page, 'projects-form');
  await tapButton(page, /^Customer: /);
  await captureScreen(page, 'projects-customer-picker');
});
