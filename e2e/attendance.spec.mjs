import {createTenantWithEmployee} from './support/employeeData.mjs';
import {
  expect,
  fillField,
  findButton,
  findRow,
  findSheet,
  findText,
  listItems,
  openModule,
  pickDate,
  readBody,
  tapButton,
  test,
} from './support/fixtures.mjs';
import {blockApi} from './support/network.mjs';

const LOCATION_OPTIONS = {
  permissions: ['geolocation'],
  geolocation: {latitude: 51.5072, longitude: -0.1276},
};

test('4. Check-in with location', async ({backend, openApp}) => {
  const {admin, member} = await createTenantWithEmployee(backend);
  const options = {time: '2026-02-02T09:30:00Z', ...LOCATION_OPTIONS};
  const [phone, secondDevice] = [
    await openApp(member.email, options),
    await openApp(member.email, options),
  ];
  await openModule(phone, 'Attendance');
  await openModule(secondDevice, 'Attendance');
  await expect(findButton(secondDevice, 'Check in')).toBeVisible();
  await secondDevice.context().setOffline(true);

  await tapButton(phone, 'Check in');
  await expect(findButton(phone, 'Check out')).toBeVisible();
  await findRow(phone, 'In 09:30').click();
  await expect(findSheet(phone)).toContainText('Late');
  await expect(findSheet(phone)).toContainText('51.50720, -0.12760');

  await tapButton(secondDevice, 'Check in');
  await expect(findButton(secondDevice, 'Check out')).toBeVisible();
  await secondDevice.context().setOffline(false);
  await expect(findText(secondDevice, /There is already a check-in/)).toBeVisible();
  expect(await listItems(admin, '/attendance')).toMatchObject([
    {status: 'late', checkInLat: 51.5072},
  ]);
});

test('5. Check-in without location', async ({backend, openApp}) => {
  const {admin, member} = await createTenantWithEmployee(backend);
  const page = await openApp(member.email, {time: '2026-02-02T08:50:00Z', permissions: []});
  await openModule(page, 'Attendance');

  await tapButton(page, 'Check in');

  await expect(findText(page, 'Check-in saved')).toBeVisible();
  await expect(findRow(page, 'In 08:50')).toContainText('No location');
  expect(await listItems(admin, '/attendance')).toMatchObject([
    {checkInLat: null, checkInLng: null},
  ]);
});

test('keeps offline taps across a restart and midnight', async ({backend, openApp}) => {
  const {admin, member} = await createTenantWithEmployee(backend);
  const page = await openApp(member.email, {time: '2026-02-02T08:50:00Z', ...LOCATION_OPTIONS});
  await openModule(page, 'Attendance');
  await expect(findButton(page, 'Check in')).toBeVisible();

  const unblockApi = await blockApi(page, backend);
  await tapButton(page, 'Check in');
  await expect(findButton(page, 'Check out')).toBeVisible();

  backend.clock.setTime('2026-02-03T08:40:00Z');
  await page.context().clock.setSystemTime('2026-02-03T08:40:00Z');
  await page.reload();
  await openModule(page, 'Attendance');
  await tapButton(page, 'Check in');
  await expect(findText(page, 'Checked in at 08:40')).toBeVisible();
  await unblockApi();
  await page.reload();
  await openModule(page, 'Attendance');

  await expect(findRow(page, 'In 08:50')).toContainText('Recorded offline');
  await findRow(page, 'In 08:50').click();
  await expect(findSheet(page)).toContainText('Tapped 08:50 · received 3 Feb, 08:40');
  await expect
    .poll(() => listItems(admin, '/attendance'))
    .toMatchObject([
      {date: '2026-02-03', status: 'present'},
      {date: '2026-02-02', status: 'incomplete'},
    ]);
});

test("uses the tenant's time zone, whatever the phone's, server's and database's", async ({
  backend,
  openApp,
}) => {
  const {admin, member} = await createTenantWithEmployee(backend, {timeZone: 'Australia/Brisbane'});
  const options = {time: '2026-02-02T23:30:00Z', timezoneId: 'America/Los_Angeles'};
  const phone = await openApp(member.email, {...options, ...LOCATION_OPTIONS});
  await openModule(phone, 'Attendance');
  await tapButton(phone, 'Check in');
  await expect(findText(phone, 'Checked in at 09:30')).toBeVisible();

  const adminPhone = await openApp(admin.email, options);
  await openModule(adminPhone, 'Attendance');
  await expect(findText(adminPhone, 'Tuesday, 3 February')).toBeVisible();
  await findRow(adminPhone, 'Ben Lee').click();
  await tapButton(adminPhone, 'Correct times');
  await pickDate(adminPhone, 'Check-in', '07:30');
  await fillField(adminPhone, 'Reason', 'Started at a customer');
  await tapButton(adminPhone, 'Save correction');

  await expect(findText(phone, 'Checked in at 07:30')).toBeVisible();
  expect(await listItems(admin, '/attendance')).toMatchObject([
    {date: '2026-02-03', status: 'present', checkIn: '2026-02-02T21:30:00.000Z'},
  ]);
});

test('the Dashboard names a holiday in place of the time to be in by', async ({
  backend,
  openApp,
}) => {
  const {admin, member} = await createTenantWithEmployee(backend);
  await readBody(admin.post('/holidays', {name: 'Founding Day', date: '2026-02-02'}));

  const page = await openApp(member.email, {time: '2026-02-02T08:00:00Z'});

  await expect(findText(page, 'Founding Day')).toBeVisible();
  await expect(findText(page, /On time until/)).toBeHidden();
});
