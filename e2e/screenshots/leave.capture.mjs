import {captureScreen, captureSheet} from '../support/captureScreen.mjs';
import {createTenantWithEmployee} from '../support/employeeData.mjs';
import {
  expect,
  fillField,
  findRow,
  findText,
  openModule,
  openTab,
  pickDate,
  readBody,
  selectMenuAction,
  tapButton,
  test,
  TEST_LOGINS,
} from '../support/fixtures.mjs';

test('an employee', async ({openApp}) => {
  const page = await openApp(TEST_LOGINS.employee.email);
  await openModule(page, 'Leave');
  await captureScreen(page, 'leave-own');
  await findRow(page, 'Annual leave').click();
  await captureScreen(page, 'leave-detail');
  await captureSheet(page, 'leave-cancellation', 'Cancel leave');
  await tapButton(page, 'Leave balance');
  await captureScreen(page, 'leave-balance');
});

test('an approver', async ({openApp}) => {
  const page = await openApp(TEST_LOGINS.hrManager.email);
  await tapButton(page, /Pending leave/);
  await captureScreen(page, 'leave-pending');
  await openModule(page, 'Leave');
  await openTab(page, 'Approvals');
  await captureScreen(page, 'leave-approvals');
  await findRow(page, 'Jon Kim').click();
  await expect(findText(page, /is also away/)).toBeVisible();
  await captureScreen(page, 'leave-decision');
  await tapButton(page, 'Close');
  await openTab(page, 'Everyone');
  await captureScreen(page, 'leave-all');
  await tapButton(page, 'Request leave');
  await captureSheet(page, 'leave-employee-sheet', /^Employee: /);
  await tapButton(page, 'Back');

  await selectMenuAction(page, 'Balances');
  await captureScreen(page, 'leave-balances');
  await findRow(page, 'Amir Bashir').click();
  await tapButton(page, 'Adjust balance');
  await fillField(page, 'Days', '1.5');
  await captureScreen(page, 'leave-adjustment');
});

test('a new leave year and the holidays', async ({openApp}) => {
  const page = await openApp(TEST_LOGINS.admin.email);
  await openModule(page, 'Leave');
  await selectMenuAction(page, 'New leave year');
  await captureScreen(page, 'leave-year');
  await tapButton(page, 'Set allowances');
  await fillField(page, 'Annual allowance', '25');
  await fillField(page, 'Carry-over cap', '5');
  await captureScreen(page, 'leave-year-form');
  await tapButton(page, 'Preview');
  await expect(findText(page, /This is a preview/)).toBeVisible();
  await captureScreen(page, 'leave-year-preview');

  await tapButton(page, 'Back');
  await selectMenuAction(page, 'Holidays');
  await captureScreen(page, 'holidays');
  await findRow(page, 'New Year').click();
  await captureScreen(page, 'holidays-form');
});

test('a request, refused and offline', async ({backend, openApp}) => {
  const {admin, member} = await createTenantWithEmployee(backend);
  await readBody(admin.post('/holidays', {name: 'Founding Day', date: '2026-02-04'}));
  const page = await openApp(member.email, {time: '2026-01-26T10:00:00Z'});
  await openModule(page, 'Leave');
  await captureScreen(page, 'leave-empty');

  await tapButton(page, 'Request leave');
  await pickDate(page, 'First day', '2026-02-02');
  await captureScreen(page, 'leave-form');
  await pickDate(page, 'Last day', '2026-02-20');
  await captureScreen(page, 'leave-form-refused');
  await page.context().setOffline(true);
  await pickDate(page, 'Last day', '2026-02-06');
  await tapButton(page, 'Send request');
  await expect(findRow(page, 'Annual leave')).toBeVisible();
  await captureScreen(page, 'leave-waiting');
});
