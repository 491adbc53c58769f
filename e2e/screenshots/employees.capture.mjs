import {captureNoMatches, captureScreen, captureSheet} from '../support/captureScreen.mjs';
import {
  expect,
  fillField,
  findButton,
  findRow,
  findSheet,
  findText,
  openModule,
  readBody,
  tapButton,
  test,
  TEST_LOGINS,
} from '../support/fixtures.mjs';

async function openEmployee(page, fullName) {
  await openModule(page, 'Employees');
  await page.getByRole('searchbox').fill(fullName);
  await findRow(page, new RegExp(`^${fullName}`)).click();
  await expect(findText(page, 'Hire date')).toBeVisible();
}

function scrollToText(page, text) {
  return findText(page, text).evaluate(element => element.scrollIntoView());
}

test('list and forms', async ({openApp}) => {
  const page = await openApp(TEST_LOGINS.hrManager.email);
  await openModule(page, 'Employees');
  await captureScreen(page, 'employees-list');
  await captureSheet(page, 'employees-filter', 'Filter');
  await captureNoMatches(page, 'employees');

  await tapButton(page, 'New employee');
  await captureScreen(page, 'employees-form');
  await fillField(page, 'Base salary', '3000');
  await fillField(page, 'Annual leave days', '2.1');
  await tapButton(page, 'Add employee');
  await page.context().setOffline(true);
  await scrollToText(page, 'Hire date');
  await captureScreen(page, 'employees-form-offline');
});

test('detail', async ({openApp}) => {
  const page = await openApp(TEST_LOGINS.admin.email);
  await openEmployee(page, 'Rita Silva');
  await captureScreen(page, 'employees-detail');
  await scrollToText(page, 'Leave balance');
  await captureScreen(page, 'employees-detail-end');
  await captureSheet(page, 'employees-pay', 'Edit pay');
  await tapButton(page, 'Terminate employment');
  await expect(findSheet(page)).toContainText('Assets to collect');
  await captureScreen(page, 'employees-terminate');
  await tapButton(page, 'Close');
  await tapButton(page, 'Edit');
  await captureScreen(page, 'employees-edit');
});

test('a line manager', async ({openApp}) => {
  const page = await openApp(TEST_LOGINS.manager.email);
  await openEmployee(page, 'Rita Silva');
  await expect(findText(page, 'Base salary')).toBeHidden();
  await captureScreen(page, 'employees-detail-manager');
});

test('somebody who works their notice', async ({backend, openApp}) => {
  const admin = await backend.createTenant();
  const dates = {hireDate: '2025-01-06', terminationDate: '2026-02-27'};
  await readBody(admin.post('/employees', {fullName: 'Dan Walsh', ...dates}));
  const page = await openApp(admin.email, {time: '2026-02-03T10:00:00Z'});
  await openEmployee(page, 'Dan Walsh');
  await tapButton(page, 'Withdraw termination');
  await captureScreen(page, 'employees-withdrawal');
});

test('empty, long text, waiting and read-only', async ({backend, openApp}) => {
  const admin = await backend.createTenant();
  const page = await openApp(admin.email);
  await openModule(page, 'Employees');
  await captureScreen(page, 'employees-empty');

  const fullName = 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff';
  await readBody(
    admin.post('/employees', {
      fullName,
      email: 'maximiliana.wolfeschlegelsteinhausen@procurement.example',
      title: 'Senior international procurement and logistics coordinator',
      department: 'Procurement, logistics and facilities',
      hireDate: '2020-01-06',
      status: 'terminated',
      terminationDate: '2025-06-30',
      baseSalary: '123456789.50',
    }),
  );
  await expect(findRow(page, fullName)).toBeVisible();
  await captureScreen(page, 'employees-list-long');
  await page.context().setOffline(true);
  await findRow(page, fullName).click();
  await tapButton(page, 'Reinstate');
  await captureScreen(page, 'employees-reinstate');
  await findSheet(page).getByRole('button', {name: 'Reinstate'}).click();
  await scrollToText(page, 'Waiting to sync');
  await captureScreen(page, 'employees-detail-waiting');

  await backend.setPlan(admin.tenantId, 'pro', '2020-01-01');
  const readOnlyPage = await openApp(admin.email);
  await openModule(readOnlyPage, 'Employees');
  await expect(findButton(readOnlyPage, 'New employee')).toBeDisabled();
  await captureScreen(readOnlyPage, 'employees-read-only');
});
