import {captureNoMatches, captureScreen, captureSheet} from '../support/captureScreen.mjs';
import {
  expect,
  fillField,
  findButton,
  openModule,
  openTab,
  readBody,
  tapButton,
  test,
  TEST_LOGINS,
} from '../support/fixtures.mjs';

test('accounting of the demo organisation', async ({openApp}) => {
  const page = await openApp(TEST_LOGINS.accountant.email);
  await openModule(page, 'Accounting');
  await captureScreen(page, 'ledger');
  await tapButton(page, 'Filter');
  await captureScreen(page, 'ledger-filter');
  await tapButton(page, 'Clear');
  await tapButton(page, 'New expense');
  await captureScreen(page, 'ledger-form');
  await tapButton(page, 'Back');
  for (const view of ['Balances', 'Monthly', 'Category']) {
    await openTab(page, view);
    await captureScreen(page, `ledger-${view.toLowerCase()}`);
  }
  await findButton(page, /£/).first().click();
  await captureScreen(page, 'ledger-filtered');
  await findButton(page, / · /).first().click();
  await captureScreen(page, 'ledger-entry');

  await openModule(page, 'Accounting');
  await openTab(page, 'Monthly');
  await findButton(page, /£/).nth(1).click();
  await openTab(page, 'Balances');
  await captureScreen(page, 'ledger-balances-month-end');
  await captureSheet(page, 'ledger-balances-filter', 'Filter, active');
});

test('empty, large, invalid, offline and no matches', async ({backend, openApp}) => {
  const admin = await backend.createTenant();
  const page = await openApp(admin.email);
  await openModule(page, 'Accounting');
  await captureScreen(page, 'ledger-empty');
  await readBody(
    admin.post('/ledger', {
      kind: 'income',
      amount: '987654321.12',
      account: 'Client money account at the northern branch',
      category: 'Licences and long-term support agreements',
    }),
  );
  await expect(findButton(page, /^Licences/)).toBeVisible();
  await page.context().setOffline(true);
  await tapButton(page, 'New expense');
  await fillField(page, 'Amount', '1,250');
  await tapButton(page, 'Add expense');
  await captureScreen(page, 'ledger-form-invalid');
  await fillField(page, 'Amount', '1250');
  await fillField(page, 'Category', 'Rent');
  await fillField(page, 'Account', 'Bank');
  await tapButton(page, 'Add expense');
  await expect(findButton(page, /^Rent/)).toBeVisible();
  await captureScreen(page, 'ledger-waiting');
  await captureNoMatches(page, 'ledger');
  await openTab(page, 'Balances');
  await captureScreen(page, 'ledger-balances-large');
});
