import {
  expect,
  fillField,
  findButton,
  findRow,
  findSheet,
  findText,
  openModule,
  pickDate,
  readBody,
  tapButton,
  test,
} from './support/fixtures.mjs';

function createEmployee(admin, fields) {
  return readBody(
    admin.post('/employees', {fullName: 'Ben Adler', hireDate: '2025-01-06', ...fields}),
  );
}

async function fillEmployeeForm(page) {
  await tapButton(page, 'New employee');
  await fillField(page, 'Full name', 'Ben Adler');
  await pickDate(page, 'Hire date', '2025-01-06');
}

test('adds an employee offline once the pay is cleared', async ({backend, openApp}) => {
  const admin = await backend.createTenant();
  const page = await openApp(admin.email);
  await openModule(page, 'Employees');
  await page.context().setOffline(true);
  await fillEmployeeForm(page);
  await fillField(page, 'Annual leave days', '12,5');

  await fillField(page, 'Base salary', '3000');
  await expect(findButton(page, 'Add employee')).toBeDisabled();
  await fillField(page, 'Base salary', '');
  await tapButton(page, 'Add employee');
  await expect(findText(page, 'Waiting to sync')).toBeVisible();
  await page.context().setOffline(false);

  await expect
    .poll(() => readBody(admin.get('/employees')))
    .toMatchObject({items: [{fullName: 'Ben Adler', leaveBalance: {annual: 12.5}}]});
});

test('keeps the salary of a new employee when their allowance changes', async ({
  backend,
  openApp,
}) => {
  const admin = await backend.createTenant();
  const page = await openApp(admin.email);
  await openModule(page, 'Employees');
  await fillEmployeeForm(page);
  await fillField(page, 'Base salary', '3000');
  await tapButton(page, 'Add employee');

  await tapButton(page, 'Edit pay');
  await fillField(page, 'Recurring allowance', '2,55');
  await tapButton(page, 'Save pay');

  await expect(findText(page, '$2.55')).toBeVisible();
  await expect(findText(page, '$3,000.00')).toBeVisible();
});

test('goes on to the check-in after "Add me as an employee"', async ({backend, openApp}) => {
  const admin = await backend.createTenant();
  const page = await openApp(admin.email);
  await openModule(page, 'Employees');

  await tapButton(page, 'Add me as an employee');
  await pickDate(page, 'Hire date', '2025-01-06');
  await tapButton(page, 'Add me as an employee');

  await expect(findButton(page, 'Check in')).toBeEnabled();
});

test('keeps the membership when the last day is still ahead', async ({backend, openApp}) => {
  const admin = await backend.createTenant();
  const member = await backend.createMember(admin);
  const employee = await createEmployee(admin, {email: member.email});
  const page = await openApp(admin.email);
  await openModule(page, 'Employees');
  await findRow(page, 'Ben Adler').click();

  await tapButton(page, 'Terminate employment');
  await pickDate(page, 'Last day', '2099-06-30');
  await tapButton(page, 'Terminate');

  await expect(findText(page, 'Employment terminated')).toBeVisible();
  expect(await readBody(admin.get(`/employees/${employee.id}`))).toMatchObject({
    membership: {status: 'active'},
  });
});

test('terminating lists held assets and deactivates the membership', async ({backend, openApp}) => {
  const admin = await backend.createTenant();
  const member = await backend.createMember(admin);
  const employee = await createEmployee(admin, {email: member.email});
  const asset = await readBody(admin.post('/assets', {tag: 'L-1', name: 'Laptop'}));
  await readBody(admin.post(`/assets/${asset.id}/assign`, {employeeId: employee.id}));
  const page = await openApp(admin.email);
  await openModule(page, 'Employees');
  await findRow(page, 'Ben Adler').click();

  await tapButton(page, 'Terminate employment');
  await expect(findSheet(page)).toContainText('Laptop');
  await pickDate(page, 'Last day', '2025-06-30');
  await tapButton(page, 'Terminate');

  await expect(findText(page, 'Employment terminated')).toBeVisible();
  expect(await readBody(admin.get(`/employees/${employee.id}`))).toMatchObject({
    status: 'terminated',
    terminationDate: '2025-06-30',
    membership: {status: 'deactivated'},
  });
});
