import {
  expect,
  fillField,
  findButton,
  findRow,
  findSheet,
  findText,
  openModule,
  openTab,
  pickDate,
  readBody,
  selectMenuAction,
  tapButton,
  test,
} from './support/fixtures.mjs';
import {dropNextResponse} from './support/network.mjs';

function createEmployee(admin, fields) {
  return readBody(
    admin.post('/employees', {fullName: 'Ben Adler', hireDate: '2025-01-06', ...fields}),
  );
}

async function openEmployee(openApp, admin) {
  const page = await openApp(admin.email);
  await openModule(page, 'Employees');
  await findRow(page, 'Ben Adler').click();
  return page;
}

async function deleteOpenEmployee(page) {
  await selectMenuAction(page, 'Delete employee');
  await tapButton(page, 'Delete');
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

test('adds one employee when a lost response is retried with another salary', async ({
  backend,
  openApp,
}) => {
  const admin = await backend.createTenant();
  const page = await openApp(admin.email);
  await openModule(page, 'Employees');
  await fillEmployeeForm(page);
  await fillField(page, 'Base salary', '3000');
  await dropNextResponse(page, `${backend.apiUrl}/employees`);
  await tapButton(page, 'Add employee');
  await expect(findText(page, /^Can't reach Firmstead/)).toBeVisible();

  await fillField(page, 'Base salary', '3100');
  await tapButton(page, 'Add employee');

  await expect(findText(page, 'This has already been saved.')).toBeVisible();
  expect((await readBody(admin.get('/employees'))).items).toHaveLength(1);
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
  const page = await openEmployee(openApp, admin);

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
  const page = await openEmployee(openApp, admin);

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

test('terminating revokes an open invite', async ({backend, openApp}) => {
  const admin = await backend.createTenant();
  const email = backend.generateEmail('ben');
  const {items: roles} = await readBody(admin.get('/roles'));
  await readBody(admin.post('/invites', {email, roleId: roles[0].id}));
  const employee = await createEmployee(admin, {email});
  const page = await openEmployee(openApp, admin);

  await tapButton(page, 'Terminate employment');
  await pickDate(page, 'Last day', '2025-06-30');
  await tapButton(page, 'Terminate');

  await expect(findText(page, 'Employment terminated')).toBeVisible();
  expect(await readBody(admin.get(`/employees/${employee.id}`))).toMatchObject({membership: null});
});

test('offers the invite once an edit gives the employee an address', async ({backend, openApp}) => {
  const admin = await backend.createTenant();
  await createEmployee(admin);
  const page = await openEmployee(openApp, admin);

  await tapButton(page, 'Edit');
  await fillField(page, 'E-mail', 'Ben@Adler.example');
  await tapButton(page, 'Save employee');
  await expect(findText(page, 'ben@adler.example')).toBeVisible();
  await tapButton(page, 'Invite');

  await expect(findSheet(page)).toContainText('Invite someone');
});

test('deletes an employee once nobody reports to them', async ({backend, openApp}) => {
  const admin = await backend.createTenant();
  const manager = await createEmployee(admin);
  const report = await createEmployee(admin, {fullName: 'Cara Diaz', managerId: manager.id});
  const page = await openEmployee(openApp, admin);
  await deleteOpenEmployee(page);
  await expect(findText(page, /^This can't be deleted because it has/)).toBeVisible();

  await readBody(admin.patch(`/employees/${report.id}`, {managerId: null}));
  await findRow(page, 'Ben Adler').click();
  await deleteOpenEmployee(page);

  await expect(findText(page, 'Employee deleted')).toBeVisible();
  await expect(findRow(page, 'Ben Adler')).toBeHidden();
});

test('filters by department and status together', async ({backend, openApp}) => {
  const admin = await backend.createTenant();
  await createEmployee(admin, {department: 'Sales', status: 'onLeave'});
  await createEmployee(admin, {fullName: 'Cara Diaz', department: 'Sales'});
  await createEmployee(admin, {fullName: 'Dan Walsh', department: 'Stores', status: 'onLeave'});
  const page = await openApp(admin.email);
  await openModule(page, 'Employees');

  await tapButton(page, 'Filter');
  await findSheet(page).getByRole('combobox').selectOption({label: 'Sales (2)'});
  await tapButton(page, 'Apply');
  await openTab(page, 'On leave');

  await expect(findText(page, /^(Ben Adler|Cara Diaz|Dan Walsh)$/)).toHaveText(['Ben Adler']);
});

test('opens the own record in place of a list for scope "own"', async ({backend, openApp}) => {
  const admin = await backend.createTenant();
  const member = await backend.createMember(admin, {permissions: {employees: ['view']}});
  await createEmployee(admin, {email: member.email});
  const page = await openApp(member.email);

  await openModule(page, 'Employees');

  await expect(findText(page, '6 Jan 2025')).toBeVisible();
});
