import {captureScreen, captureSheet} from '../support/captureScreen.mjs';
import {
  expect,
  findButton,
  findRow,
  findText,
  openModule,
  openTab,
  pickDate,
  readBody,
  tapButton,
  test,
  TEST_LOGINS,
} from '../support/fixtures.mjs';
import {answerWithOutage, holdRequests} from '../support/network.mjs';

const LONG_NAME = 'Maximiliana Featherstonehaugh-Cholmondeley';
const RUNS_URL = /\/payroll(\?|$)/;

test('runs', async ({openApp}) => {
  const page = await openApp(TEST_LOGINS.admin.email);
  await openModule(page, 'Payroll');
  await captureScreen(page, 'payroll-runs');
  await captureSheet(page, 'payroll-new-run', 'New run');

  await findRow(page, 'Draft').click();
  await captureScreen(page, 'payroll-draft');
  await captureSheet(page, 'payroll-finalise', 'Finalise');
  await findRow(page, 'Anika Verma').click();
  await captureScreen(page, 'payroll-payslip-draft');
  await captureSheet(page, 'payroll-payslip-edit', 'Edit');

  await openModule(page, 'Payroll');
  await findRow(page, 'Finalised').click();
  await openTab(page, 'Part-paid');
  await captureScreen(page, 'payroll-finalised');
});

test('own payslips', async ({openApp}) => {
  const page = await openApp(TEST_LOGINS.employee.email);
  await openModule(page, 'Payroll');
  await captureScreen(page, 'payroll-own');
  await findRow(page, '£').click();
  await captureScreen(page, 'payroll-payslip');
});

test('a first run with large amounts', async ({backend, openApp}) => {
  const admin = await backend.createTenant();
  const createEmployee = fields =>
    readBody(admin.post('/employees', {hireDate: '2025-01-06', ...fields}));
  const employee = await createEmployee({
    fullName: LONG_NAME,
    hireDate: '2026-02-09',
    baseSalary: '98765432.10',
  });
  await createEmployee({fullName: 'Leo Martin'});
  const page = await openApp(admin.email, {time: '2026-02-27T12:00:00Z'});
  await openModule(page, 'Payroll');
  await captureScreen(page, 'payroll-empty');
  await tapButton(page, 'New run');
  await pickDate(page, 'Last day', '2026-02-20');
  await tapButton(page, 'Create draft');
  await captureScreen(page, 'payroll-confirm-length');
  await tapButton(page, 'Continue');
  await expect(findRow(page, LONG_NAME)).toBeVisible();

  await readBody(admin.patch(`/employees/${employee.id}`, {baseSalary: '99765432.10'}));
  await expect(findButton(page, 'Recalculate')).toBeVisible();
  await captureScreen(page, 'payroll-outdated');
  await tapButton(page, 'Finalise');
  await captureScreen(page, 'payroll-finalise-outdated');
  await tapButton(page, 'Recalculate');
  await findRow(page, LONG_NAME).click();
  await captureScreen(page, 'payroll-payslip-long');
  await tapButton(page, 'Back');
  await openTab(page, 'Left out');
  await expect(findRow(page, 'Leo Martin')).toBeVisible();
  await page.context().setOffline(true);
  await captureScreen(page, 'payroll-left-out-offline');

  await page.context().setOffline(false);
  await tapButton(page, 'Finalise');
  await tapButton(page, 'Finalise run');
  await tapButton(page, 'Record as an expense');
  await captureScreen(page, 'payroll-record-expense');
});

test('loading and failing', async ({openApp}) => {
  const page = await openApp(TEST_LOGINS.hrManager.email);
  const failRequests = await holdRequests(page, RUNS_URL, answerWithOutage);
  await openModule(page, 'Payroll');
  await captureScreen(page, 'payroll-loading', {isLoading: true});
  failRequests();
  await expect(findText(page, "Couldn't load this")).toBeVisible();
  await captureScreen(page, 'payroll-failed');
});
