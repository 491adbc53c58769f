import {captureRowSheet, captureScreen} from '../support/captureScreen.mjs';
import {
  expect,
  findRow,
  findText,
  openModule,
  openTab,
  readBody,
  selectMenuAction,
  tapButton,
  test,
  TEST_LOGINS,
} from '../support/fixtures.mjs';

test('audit log', async ({openApp}) => {
  const page = await openApp(TEST_LOGINS.admin.email);
  await openModule(page, 'Audit log');
  await captureScreen(page, 'audit-log');
  await captureRowSheet(page, 'audit-added', /^Added/);
  await tapButton(page, 'Filter');
  await page.getByRole('combobox', {name: 'Action'}).selectOption('Changed');
  await page.getByRole('combobox', {name: 'Module'}).selectOption('Payroll');
  await captureScreen(page, 'audit-filter');
  await tapButton(page, 'Apply');
  await captureScreen(page, 'audit-changes');
  await findRow(page, /^Changed the payslip/).click();
  await captureScreen(page, 'audit-changed');
});

test("a read-only plan, and one record's history", async ({backend, openApp}) => {
  const admin = await backend.createTenant();
  const {id} = await readBody(
    admin.post('/leads', {name: 'Elena Rossi', followUpDate: '2020-01-06'}),
  );
  await readBody(admin.patch(`/leads/${id}`, {status: 'qualified', value: '12500'}));
  await backend.setPlan(admin.tenantId, 'pro', '2020-01-01');
  const page = await openApp(admin.email);
  await openTab(page, 'Inbox');
  await captureScreen(page, 'inbox-read-only');

  await findRow(page, 'Elena Rossi').click();
  await selectMenuAction(page, 'Change history');
  await expect(findText(page, /^Changed lead/)).toBeVisible();
  await captureScreen(page, 'audit-record');

  await openModule(page, 'Leads');
  await tapButton(page, 'More actions');
  await captureScreen(page, 'transfer-menu-read-only');
});
