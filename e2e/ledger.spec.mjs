import {
  expect,
  fillField,
  findButton,
  findRow,
  findText,
  listItems,
  openModule,
  openTab,
  pickDate,
  readBody,
  returnToTabs,
  tapButton,
  test,
} from './support/fixtures.mjs';

const NOW = '2026-05-12T14:00:00Z';
const AFTER_ACCESS_TOKEN_EXPIRY = '2026-05-12T15:00:00Z';

function createEntry(admin, fields) {
  return readBody(
    admin.post('/ledger', {
      kind: 'income',
      account: 'Bank',
      category: 'Sales',
      date: '2026-05-04',
      ...fields,
    }),
  );
}

async function fillExpense(page, amountText) {
  await tapButton(page, 'New expense');
  await fillField(page, 'Amount', amountText);
  await fillField(page, 'Category', 'Postage');
  await fillField(page, 'Account', 'Cash');
}

test('saves an amount typed as 2,55 as 2.55', async ({backend, openApp}) => {
  const admin = await backend.createTenant();
  const page = await openApp(admin.email);
  await openModule(page, 'Accounting');

  await fillExpense(page, '2,55');
  await tapButton(page, 'Add expense');

  await expect(findRow(page, /^Postage/)).toContainText('−$2.55');
  expect(await listItems(admin, '/ledger')).toMatchObject([{amount: '2.55'}]);
});

test("shows a New York entry of 1 May as 1 May, in May's bar, on a phone in Honolulu", async ({
  backend,
  openApp,
}) => {
  const admin = await backend.createTenant({timeZone: 'America/New_York'});
  const page = await openApp(admin.email, {time: NOW, timezoneId: 'Pacific/Honolulu'});
  await openModule(page, 'Accounting');
  await fillExpense(page, '50');
  await pickDate(page, 'Date', '2026-05-01');
  await tapButton(page, 'Add expense');
  await expect(findText(page, 'Entry added')).toBeVisible();

  await returnToTabs(page);
  await openTab(page, 'Home');
  await tapButton(page, 'May 2026: $0.00 in, $50.00 out');

  await expect(findRow(page, /^Postage/)).toContainText('1 May');
});

test("shows a member of two tenants only the active tenant's income", async ({
  backend,
  openApp,
}) => {
  const adminOfA = await backend.createTenant({name: 'Alder'});
  const adminOfB = await backend.createTenant({name: 'Birch', email: adminOfA.email});
  await createEntry(adminOfA, {amount: '100'});
  await createEntry(adminOfB, {amount: '40'});
  const page = await openApp(adminOfA.email, {time: NOW});
  await findRow(page, 'Alder').click();
  await expect(findButton(page, 'May 2026: $100.00 in, $0.00 out')).toBeVisible();

  await tapButton(page, 'Alder, switch organisation');
  await findRow(page, 'Birch').click();

  await expect(findButton(page, 'May 2026: $40.00 in, $0.00 out')).toBeVisible();
});

test('saves two offline expenses once each after the access token expires', async ({
  backend,
  openApp,
}) => {
  const {email} = await backend.createTenant();
  const page = await openApp(email, {time: NOW});
  await openModule(page, 'Accounting');
  await page.context().setOffline(true);
  await fillExpense(page, '10');
  await tapButton(page, 'Add expense');
  await tapButton(page, 'New expense');
  await fillField(page, 'Amount', '20');
  await tapButton(page, 'Use category Postage');
  await tapButton(page, 'Add expense');
  await expect(findButton(page, /Waiting to sync/)).toHaveCount(2);

  backend.clock.setTime(AFTER_ACCESS_TOKEN_EXPIRY);
  const refusal = page.waitForResponse(response => response.status() === 401);
  await page.context().setOffline(false);
  await refusal;

  await expect(findButton(page, /Waiting to sync/)).toHaveCount(0);
  const entries = await listItems(await backend.signInAs(email), '/ledger');
  expect(entries.map(entry => entry.amount).sort()).toEqual(['10.00', '20.00']);
});

test('opens the entries behind a balance', async ({backend, openApp}) => {
  const admin = await backend.createTenant();
  await createEntry(admin, {amount: '0.30'});
  await createEntry(admin, {amount: '0.10', kind: 'expense', category: 'Fees'});
  await createEntry(admin, {amount: '7', account: 'Cash', category: 'Tips'});
  const page = await openApp(admin.email);
  await openModule(page, 'Accounting');
  await openTab(page, 'Balances');

  await tapButton(page, 'Bank $0.20');

  await expect(findButton(page, '$0.20 Net')).toBeVisible();
  await expect(findButton(page, /4 May/)).toHaveText([/^Fees/, /^Sales/]);
});

test('shows the balances at the end of the month that is listed', async ({backend, openApp}) => {
  const admin = await backend.createTenant();
  await createEntry(admin, {amount: '100', date: '2026-03-15'});
  await createEntry(admin, {amount: '20', date: '2026-04-30'});
  await createEntry(admin, {amount: '3', date: '2026-05-01'});
  const page = await openApp(admin.email);
  await openModule(page, 'Accounting');
  await openTab(page, 'Monthly');
  await findRow(page, /^April/).click();

  await openTab(page, 'Balances');

  await expect(findButton(page, 'Bank $120.00')).toBeVisible();
});

test('starts a new entry in the account whose entries are listed', async ({backend, openApp}) => {
  const admin = await backend.createTenant();
  await createEntry(admin, {amount: '1'});
  await createEntry(admin, {amount: '7', account: 'Cash'});
  const page = await openApp(admin.email);
  await openModule(page, 'Accounting');
  await openTab(page, 'Balances');
  await tapButton(page, 'Cash $7.00');

  await tapButton(page, 'New expense');

  await expect(page.getByRole('textbox', {name: 'Account', exact: true})).toHaveValue('Cash');
});

test("changes an account's balance when an entry is edited", async ({backend, openApp}) => {
  const admin = await backend.createTenant();
  await createEntry(admin, {amount: '10'});
  const page = await openApp(admin.email);
  await openModule(page, 'Accounting');
  await findRow(page, /^Sales/).click();

  await tapButton(page, 'Edit');
  await fillField(page, 'Amount', '99');
  await tapButton(page, 'Save income');

  await expect(findText(page, 'Entry saved')).toBeVisible();
  await tapButton(page, 'Back');
  await openTab(page, 'Balances');
  await expect(findButton(page, 'Bank $99.00')).toBeVisible();
});
