import {
  expect,
  fillField,
  findButton,
  findRow,
  findSheet,
  findText,
  openModule,
  openTab,
  pickOption,
  readBody,
  returnToTabs,
  tapButton,
  test,
} from './support/fixtures.mjs';

async function createOrganisation(page, name) {
  await fillField(page, 'Name', name);
  await pickOption(page, 'Currency', 'USD');
  await tapButton(page, 'Create organisation');
  await expect(findButton(page, `${name}, switch organisation`)).toBeVisible();
}

async function selectRole(page, roleName) {
  await findSheet(page).getByRole('combobox', {name: 'Role'}).selectOption({label: roleName});
}

test('1. New organisation', async ({backend, openApp}) => {
  const page = await openApp(backend.generateEmail());

  await createOrganisation(page, 'Acme Test');

  await expect(findText(page, 'Get started')).toBeVisible();
  await openModule(page, 'Roles');
  await expect(findButton(page, /\d+ members?|No members/)).toHaveText([/Tenant Admin1 member/]);
  await openModule(page, 'Users & invites');
  await expect(findRow(page, 'Ann')).toContainText('Tenant Admin · YouActive');
});

test('2. Restricted role', async ({backend, openApp}) => {
  const admin = await backend.createTenant();
  const email = backend.generateEmail('ben');
  const adminPage = await openApp(admin.email);
  await openModule(adminPage, 'Roles');
  await tapButton(adminPage, 'New role');
  await findRow(adminPage, 'Start from scratch').click();
  await fillField(adminPage, 'Name', 'Ticket reader');
  await adminPage.getByRole('checkbox', {name: 'Tickets: View'}).click();
  await tapButton(adminPage, 'Create role');
  await expect(findRow(adminPage, 'Ticket reader')).toBeVisible();
  await openModule(adminPage, 'Users & invites');
  await tapButton(adminPage, 'Invite someone');
  await fillField(adminPage, 'E-mail', email);
  await selectRole(adminPage, 'Ticket reader');
  await tapButton(adminPage, 'Create invite');
  await expect(findButton(adminPage, 'Share invite')).toBeVisible();

  const page = await openApp(email);
  await openTab(page, 'Browse');

  await expect(findButton(page, /^(?!Acme Test|Search)/)).toHaveText([/Tickets/]);
  await findRow(page, 'Tickets').click();
  await expect(findText(page, 'No open tickets')).toBeVisible();
  await expect(findButton(page, 'New ticket')).toBeHidden();
});

test('3. Seat limit', async ({backend, openApp}) => {
  const admin = await backend.createTenant({plan: 'free'});
  const role = await readBody(admin.post('/roles', {name: 'Guest'}));
  const createInvite = name =>
    admin.post('/invites', {email: backend.generateEmail(name), roleId: role.id});
  await Promise.all(['ben', 'cara', 'dev', 'eve'].map(name => readBody(createInvite(name))));
  const page = await openApp(admin.email);
  await openModule(page, 'Users & invites');

  await tapButton(page, 'Invite someone');
  await fillField(page, 'E-mail', backend.generateEmail('finn'));
  await selectRole(page, 'Guest');

  await expect(findSheet(page)).toContainText('Seat limit reached; upgrade plan');
  await expect(findButton(page, 'Create invite')).toBeDisabled();
  expect(await createInvite('finn')).toMatchObject({
    status: 409,
    body: {code: 'seat_limit_reached'},
  });
  await tapButton(page, 'View plans');
  await expect(page.getByRole('heading', {name: 'Subscription'})).toBeVisible();
});

test('11. Tenant isolation', async ({backend, openApp}) => {
  const inTenantA = await backend.createTenant({name: 'Tenant A'});
  const inTenantB = await backend.createTenant({name: 'Tenant B', email: inTenantA.email});
  const taskOfA = await readBody(
    inTenantA.post('/tasks', {title: 'Task of A', assigneeId: inTenantA.userId}),
  );
  await readBody(inTenantB.post('/tasks', {title: 'Task of B', assigneeId: inTenantB.userId}));
  const page = await openApp(inTenantA.email);
  await findRow(page, 'Tenant A').click();
  await openModule(page, 'Tasks');
  await expect(findRow(page, 'Task of A')).toBeVisible();

  await returnToTabs(page);
  await tapButton(page, 'Tenant A, switch organisation');
  await findRow(page, 'Tenant B').click();
  await expect(findButton(page, 'Tenant B, switch organisation')).toBeVisible();
  await openModule(page, 'Tasks');

  await expect(findRow(page, 'Task of B')).toBeVisible();
  await expect(page.getByText('Task of A')).toHaveCount(0);
  expect(await inTenantB.get(`/tasks/${taskOfA.id}`)).toMatchObject({status: 404});
});

test('a new user invites a colleague and shares a task and a ticket with them', async ({
  backend,
  openApp,
}) => {
  const email = backend.generateEmail('ben');
  const page = await openApp(backend.generateEmail(), {
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await createOrganisation(page, 'Acme Test');
  await openModule(page, 'Users & invites');
  await tapButton(page, 'Invite someone');
  await fillField(page, 'E-mail', email);
  await tapButton(page, /New role/);
  await findRow(page, /^Employee/).click();
  await tapButton(page, 'Create role');
  await tapButton(page, 'Create invite');
  await tapButton(page, 'Share invite');
  await expect
    .poll(() => page.evaluate(() => navigator.clipboard.readText()))
    .toBe(
      `You're invited to join Acme Test on Firmstead as Employee. Open the Firmstead app and sign in with ${email}.`,
    );
  const colleaguePage = await openApp(email);
  await expect(findButton(colleaguePage, 'Acme Test, switch organisation')).toBeVisible();

  await openModule(page, 'Tasks');
  await tapButton(page, 'New task');
  await fillField(page, 'Title', 'Order paper');
  await pickOption(page, 'Assignee', 'Ben');
  await tapButton(page, 'Add task');
  await expect(findButton(page, 'New task')).toBeVisible();
  await openModule(page, 'Tickets');
  await tapButton(page, 'New ticket');
  await fillField(page, 'Subject', 'Printer is jammed');
  await pickOption(page, 'Assignee', 'Ben');
  await tapButton(page, 'Add ticket');

  await openModule(colleaguePage, 'Tasks');
  await expect(findRow(colleaguePage, 'Order paper')).toBeVisible();
  await openModule(colleaguePage, 'Tickets');
  await expect(findRow(colleaguePage, 'Printer is jammed')).toBeVisible();
});

test("a role change takes effect on the member's open app", async ({backend, openApp}) => {
  const admin = await backend.createTenant();
  const member = await backend.createMember(admin, {
    permissions: {tickets: ['view']},
    roleName: 'Support',
  });
  await readBody(admin.post('/roles', {name: 'Planner', permissions: {tasks: ['view']}}));
  const [adminPage, memberPage] = [await openApp(admin.email), await openApp(member.email)];
  await openModule(memberPage, 'Tickets');

  await openModule(adminPage, 'Roles');
  await findRow(adminPage, 'Support').click();
  await adminPage.getByRole('checkbox', {name: 'Tickets: Create'}).click();
  await tapButton(adminPage, 'Save role');
  await expect(findButton(memberPage, 'New ticket')).toBeVisible();

  await openModule(adminPage, 'Users & invites');
  await findRow(adminPage, 'Ben').click();
  await tapButton(adminPage, /Change role/);
  await selectRole(adminPage, 'Planner');
  await tapButton(adminPage, 'Save role');
  await expect(findText(memberPage, "You don't have access to this")).toBeVisible();
});

test('tells a member with scope own why a list is empty', async ({backend, openApp}) => {
  const admin = await backend.createTenant();
  const member = await backend.createMember(admin, {
    permissions: {projects: ['view'], assets: ['view']},
    scopes: {projects: 'own', assets: 'own'},
  });
  const page = await openApp(member.email);

  for (const [title, expectedMessage] of [
    ['Projects', /once you are one of its members/],
    ['Assets', /once it is assigned to you/],
  ]) {
    await openModule(page, title);
    await expect(findText(page, expectedMessage)).toBeVisible();
  }
});
