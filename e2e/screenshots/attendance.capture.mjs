import {captureScreen, captureSheet} from '../support/captureScreen.mjs';
import {createTenantWithEmployee} from '../support/employeeData.mjs';
import {
  expect,
  findButton,
  findRow,
  findSheet,
  findText,
  openModule,
  openTab,
  pickDate,
  readBody,
  tapButton,
  test,
  TEST_LOGINS,
} from '../support/fixtures.mjs';

const TIME = '2026-02-03T09:31:00Z';

test('a month and a roster of the demo company', async ({backend, openApp}) => {
  const hrManager = await backend.signInAs(TEST_LOGINS.hrManager.email);
  const {items} = await readBody(hrManager.get('/attendance', {status: 'incomplete'}));
  const [{date, employeeName}] = items;
  const page = await openApp(TEST_LOGINS.hrManager.email);
  await openModule(page, 'Attendance');
  await captureScreen(page, 'attendance-own');

  await openTab(page, 'Team');
  await tapButton(page, /^Today/);
  await page.getByLabel('Pick a date').fill(date);
  await page.getByLabel('Pick a date').press('Enter');
  await expect(findText(page, 'Needs attention')).toBeVisible();
  await captureScreen(page, 'attendance-roster');

  await tapButton(page, 'Show');
  await findRow(page, employeeName).click();
  await captureScreen(page, 'attendance-day');
  await tapButton(page, 'Correct times');
  await pickDate(page, 'Check-out', '01:30');
  await captureSheet(page, 'attendance-correction', 'Save correction');
  await tapButton(page, 'Discard');
  await tapButton(page, 'View history');
  await tapButton(page, 'Previous month');
  await captureScreen(page, 'attendance-history');
});

test('offline and read-only', async ({backend, openApp}) => {
  const {admin, member} = await createTenantWithEmployee(backend);
  const page = await openApp(member.email, {time: TIME, permissions: []});
  await readBody(member.post('/attendance', {checkIn: '2026-02-02T08:05:00Z'}));
  await openModule(page, 'Attendance');
  await findRow(page, 'In 08:05').click();
  await expect(findSheet(page)).toContainText('Recorded offline');
  await captureScreen(page, 'attendance-recorded-offline');
  await tapButton(page, 'Close');

  await page.context().setOffline(true);
  await tapButton(page, 'Check in');
  await expect(findButton(page, 'Check out')).toBeVisible();
  await captureScreen(page, 'attendance-waiting');
  await tapButton(page, 'Previous month');
  await captureScreen(page, 'attendance-offline');

  await page.context().setOffline(false);
  await expect.poll(async () => (await readBody(admin.get('/attendance'))).items).toHaveLength(2);
  await backend.setPlan(admin.tenantId, 'pro', '2026-01-01');
  await page.reload();
  await openModule(page, 'Attendance');
  await expect(findButton(page, /^Check (in|out)$/)).toBeDisabled();
  await captureScreen(page, 'attendance-read-only');
});

test('a new organisation', async ({backend, openApp}) => {
  const admin = await backend.createTenant();
  const page = await openApp(admin.email, {time: TIME});
  await openModule(page, 'Attendance');
  await captureScreen(page, 'attendance-empty');
  await openTab(page, /^Me$/);
  await captureScreen(page, 'attendance-unlinked');

  await page.route('**/attendance/roster*', route => route.fulfill({status: 500}));
  await openTab(page, 'Team');
  await tapButton(page, 'Previous day');
  await expect(findButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'attendance-failed');
});
