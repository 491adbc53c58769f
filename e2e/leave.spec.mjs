import {createTenantWithEmployee} from './support/employeeData.mjs';
import {
  expect,
  fillField,
  findRow,
  findSheet,
  findText,
  openModule,
  pickDate,
  readBody,
  tapButton,
  test,
} from './support/fixtures.mjs';

const TIME = '2026-01-26T10:00:00Z';

async function fillRequest(page, start, end) {
  await tapButton(page, 'Request leave');
  await pickDate(page, 'First day', start);
  await pickDate(page, 'Last day', end);
}

function findAnnualBalance(page) {
  return findText(page, 'Annual left').locator('..');
}

test('6. Leave approval', async ({backend, openApp}) => {
  const {admin, member} = await createTenantWithEmployee(backend);
  await readBody(
    admin.post('/employees', {fullName: 'Ann Cole', email: admin.email, hireDate: '2025-01-06'}),
  );
  const [phone, approverPhone] = [
    await openApp(member.email, {time: TIME}),
    await openApp(admin.email, {time: TIME}),
  ];
  await openModule(phone, 'Leave');
  await fillRequest(phone, '2026-02-02', '2026-02-06');
  await expect(findText(phone, '10 → 5 days')).toBeVisible();
  await tapButton(phone, 'Send request');

  await expect(findRow(approverPhone, 'Pending leave')).toHaveText('1Pending leave');
  await openModule(approverPhone, 'Leave');
  await findRow(approverPhone, 'Ben Lee').click();
  await tapButton(approverPhone, 'Approve');
  await expect(findRow(phone, 'Annual leave')).toContainText(/5 days.*Approved/);
  await expect(findAnnualBalance(phone)).toHaveText('5Annual left');

  await findRow(phone, 'Annual leave').click();
  await tapButton(phone, 'Cancel leave');
  await findSheet(phone).getByRole('button', {name: 'Cancel leave'}).click();
  await expect(findText(phone, 'Leave cancelled')).toBeVisible();
  await tapButton(phone, 'Back');
  await expect(findAnnualBalance(phone)).toHaveText('10Annual left');
});

test('7. Overlapping leave', async ({backend, openApp}) => {
  const {admin, member} = await createTenantWithEmployee(backend);
  const page = await openApp(member.email, {time: TIME});
  const request = await readBody(
    member.post('/leave', {type: 'annual', start: '2026-02-03', end: '2026-02-05'}),
  );
  await readBody(admin.post(`/leave/${request.id}/approve`, {}));
  await openModule(page, 'Leave');

  await fillRequest(page, '2026-02-04', '2026-02-06');
  await tapButton(page, 'Send request');

  await expect(findText(page, /These dates overlap/)).toBeVisible();
  expect((await readBody(admin.get('/leave'))).items).toHaveLength(1);
});

test('counts working days offline from the cached holidays', async ({backend, openApp}) => {
  const {admin, member} = await createTenantWithEmployee(backend);
  await readBody(admin.post('/holidays', {name: 'Founding Day', date: '2026-02-04'}));
  const page = await openApp(member.email, {time: TIME});
  await openModule(page, 'Leave');
  await expect(findAnnualBalance(page)).toHaveText('10Annual left');
  await page.context().setOffline(true);

  await fillRequest(page, '2026-02-02', '2026-02-06');
  await expect(findText(page, '10 → 6 days')).toBeVisible();
  await tapButton(page, 'Send request');
  await expect(findRow(page, 'Annual leave')).toContainText('4 days');
  await page.context().setOffline(false);

  await expect
    .poll(async () => (await readBody(admin.get('/leave'))).items)
    .toMatchObject([{days: 4, status: 'pending'}]);
});

test('starts a leave year after its preview', async ({backend, openApp}) => {
  const {admin, employee} = await createTenantWithEmployee(backend);
  const page = await openApp(admin.email, {time: TIME});
  await openModule(page, 'Leave');
  await tapButton(page, 'More actions');
  await tapButton(page, 'New leave year');
  await tapButton(page, 'Set allowances');
  await fillField(page, 'Annual allowance', '25');
  await fillField(page, 'Carry-over cap', '2,5');
  await tapButton(page, 'Preview');
  await expect(findText(page, '10 → 27.5 days')).toBeVisible();

  await tapButton(page, 'Start 2026');
  await findSheet(page).getByRole('button', {name: 'Start year'}).click();

  await expect(findText(page, 'Leave year 2026 started')).toBeVisible();
  expect((await readBody(admin.get(`/leave/balances/${employee.id}`))).balance.annual).toBe(27.5);
});

test("lists the requests that the Dashboard's pending figure counts", async ({
  backend,
  openApp,
}) => {
  const {admin, member} = await createTenantWithEmployee(backend);
  const page = await openApp(admin.email, {time: TIME});
  for (const date of ['2026-02-02', '2026-02-03']) {
    await readBody(member.post('/leave', {type: 'annual', start: date, end: date}));
  }

  await tapButton(page, /^2\s*Pending leave/);
  await expect(page.getByRole('button', {name: 'Ben Lee'})).toHaveCount(2);
  await findRow(page, 'Ben Lee').click();
  await tapButton(page, 'Reject');
  await expect(findText(page, 'Leave rejected')).toBeVisible();
  await expect(page.getByRole('button', {name: 'Ben Lee'})).toHaveCount(1);
  await tapButton(page, 'Back');

  await expect(findRow(page, 'Pending leave')).toHaveText('1Pending leave');
});
