import {
  expect,
  fillField,
  findButton,
  findRow,
  findSheet,
  findText,
  openModule,
  openTab,
  readBody,
  returnToTabs,
  signIn,
  tapButton,
  test,
} from './support/fixtures.mjs';
import {
  enableLock,
  leaveAndReturn,
  openSetting,
  runSetPlan,
  setStandIn,
} from './support/hosting.mjs';

const findPart = (page, text) => findText(page, text, {exact: false});

async function queueTaskOffline(page, title) {
  await openModule(page, 'Tasks');
  await page.context().setOffline(true);
  await tapButton(page, 'New task');
  await fillField(page, 'Title', title);
  await tapButton(page, 'Add task');
  await expect(findRow(page, title)).toContainText('Waiting to sync');
}

async function listTaskTitles(client) {
  return (await readBody(client.get('/tasks'))).items.map(task => task.title);
}

async function createClient(page, name, adminEmail = '') {
  await tapButton(page, 'New client tenant');
  await fillField(page, 'Name', name);
  await fillField(page, "Client's admin (optional)", adminEmail);
  await tapButton(page, 'Create client');
  await expect(findRow(page, name)).toBeVisible();
}

test('a provider runs three clients', async ({backend, openApp}) => {
  const provider = await backend.createTenant({name: 'Northwind IT'});
  const clientAdminEmail = backend.generateEmail('cleo');
  const page = await openApp(provider.email);
  await openSetting(page, 'Organisation settings');
  await page.getByRole('switch', {name: 'Manage clients'}).click();
  await tapButton(page, 'Clients');
  await createClient(page, 'Alder Vets', clientAdminEmail);
  await createClient(page, 'Beech Law');
  await createClient(page, 'Cedar Cafe');

  const alderAdmin = await backend.signInAs(clientAdminEmail);
  await readBody(alderAdmin.post('/tickets', {subject: 'Printer jam'}));
  const {items} = await readBody(provider.get('/me/overview'));
  const getTenantId = name => items.find(item => item.name === name).tenantId;
  await runSetPlan(backend, getTenantId('Beech Law'), 'pro', -4);
  await runSetPlan(backend, getTenantId('Cedar Cafe'), 'business', -20);
  await openSetting(page, 'Switch organisation');

  await expect(findRow(page, 'Alder Vets')).toContainText('1 open ticket');
  await expect(findRow(page, 'Beech Law')).toContainText('Grace · 4 days left');
  await expect(findRow(page, 'Cedar Cafe')).toContainText('Expired · read-only');

  await page.context().setOffline(true);
  await findRow(page, 'Alder Vets').click();
  await openSetting(page, 'Switch organisation');
  await expect(findRow(page, 'Alder Vets')).toHaveAccessibleName(/1 open ticket.*Current/);
});

test('each purchase result ends in a finished state', async ({backend, openApp}) => {
  const admin = await backend.createTenant({plan: 'free'});
  const page = await openApp(admin.email);
  await openSetting(page, 'Subscription');

  for (const [result, message] of [
    ['cancelled', 'Purchase cancelled'],
    ['failure', "The store couldn't complete this"],
    ['slow', 'taking longer than usual'],
  ]) {
    await setStandIn(page, 'purchaseResult', result);
    await tapButton(page, 'Order Pro');
    await expect(findPart(page, message)).toBeVisible();
  }
  await tapButton(page, 'Cancel order');
  await findButton(findSheet(page), 'Cancel order').click();

  await setStandIn(page, 'purchaseResult', 'success');
  await page.getByRole('radio', {name: 'Business'}).click();
  await tapButton(page, 'Order Business');
  await expect(findPart(page, 'Your order for Business is pending')).toBeVisible();
  await runSetPlan(backend, admin.tenantId, 'business', 30);
  await expect(findPart(page, '1 of 200 seats used')).toBeVisible();
  await tapButton(page, 'Restore purchases');
  await expect(findText(page, 'Your Business plan is active.')).toBeVisible();

  await setStandIn(page, 'canPurchase', 'false');
  await openSetting(page, 'Subscription');
  await expect(findPart(page, "Plans can't be changed on this device")).toBeVisible();
  await expect(findButton(page, 'Restore purchases')).toBeHidden();
});

test('a write queued before expiry is sent after renewal', async ({backend, openApp}) => {
  const admin = await backend.createTenant({plan: 'pro'});
  const page = await openApp(admin.email);
  await runSetPlan(backend, admin.tenantId, 'pro', -5);
  await expect(findText(page, 'The plan has ended. Read-only in 3 days.')).toBeVisible();

  await queueTaskOffline(page, 'Order paper');
  await runSetPlan(backend, admin.tenantId, 'pro', -8);
  await page.context().setOffline(false);
  await expect(findButton(page, 'New task')).toBeDisabled();
  await expect(findText(page, "1 change couldn't be sent.").last()).toBeVisible();

  await tapButton(page, 'View plan');
  await tapButton(page, 'Renew Pro');
  await expect(findPart(page, 'Your order for Pro is pending')).toBeVisible();
  await runSetPlan(backend, admin.tenantId, 'pro', 29);
  await expect(findText(page, 'Active · 30 days left')).toBeVisible();
  await tapButton(page, 'Review');
  await tapButton(page, 'Try all again');

  await expect.poll(() => listTaskTitles(admin)).toEqual(['Order paper']);
});

test('the lock hides an open sheet and keeps its text', async ({backend, openApp}) => {
  const admin = await backend.createTenant();
  const page = await openApp(admin.email);
  await enableLock(page);
  await openSetting(page, admin.email);
  await findRow(page, 'Display name').click();
  await fillField(page, 'Display name', 'Ann Archer');

  await setStandIn(page, 'biometricResult', 'cancelled');
  await leaveAndReturn(page);
  await expect(findSheet(page).getByRole('heading')).toHaveText(['Firmstead is locked']);
  await expect(page.getByRole('textbox')).toHaveCount(0);
  await setStandIn(page, 'biometricResult', 'success');
  await tapButton(page, 'Unlock');
  await tapButton(page, 'Save');

  await expect(page.getByRole('heading', {name: 'Ann Archer'})).toBeVisible();
});

test('signing in again after a lock-out keeps the queue', async ({backend, openApp}) => {
  const admin = await backend.createTenant();
  const page = await openApp(admin.email);
  await enableLock(page);
  await page.route('**/tasks', route =>
    route.request().method() === 'POST' ? route.abort() : route.fallback(),
  );
  await queueTaskOffline(page, 'Order paper');
  await page.context().setOffline(false);

  await setStandIn(page, 'biometricResult', 'lockedOut');
  await page.reload();
  await expect(findPart(page, 'Too many attempts')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
  await tapButton(page, 'Sign in again');
  await expect(findButton(page, 'Sign in')).toBeVisible();
  await page.unroute('**/tasks');
  await signIn(page, admin.email);

  await expect(page.getByRole('tab', {name: 'Home'})).toBeVisible();
  await expect.poll(() => listTaskTitles(admin)).toEqual(['Order paper']);
});

test('a last admin hands one organisation over and deletes another with their account', async ({
  backend,
  openApp,
}) => {
  const admin = await backend.createTenant({name: 'Alder Vets'});
  const member = await backend.createMember(admin, {permissions: {tasks: ['view']}});
  const {id: secondTenantId} = await readBody(
    admin.post('/tenants', {name: 'Beech Law', currency: 'USD', timeZone: 'UTC'}),
  );
  const page = await openApp(admin.email);
  await findRow(page, 'Beech Law').click();
  await openSetting(page, admin.email);
  await tapButton(page, 'Delete account');
  await expect(findButton(page, 'Delete my account')).toBeDisabled();

  await findButton(page, 'Hand over to a member').first().click();
  await page.getByRole('radio', {name: member.email}).click();
  await tapButton(page, 'Choose this member');
  await expect(findButton(page, 'Hand over to a member')).toHaveCount(1);
  await tapButton(page, 'Delete it with my account');
  await fillField(page, 'Type its name to confirm', 'beech law');
  await tapButton(page, 'Delete with my account');
  await tapButton(page, 'Delete my account');
  await tapButton(page, 'Delete');

  await expect(findButton(page, 'Sign in')).toBeVisible();
  expect(await readBody(member.get('/me'))).toMatchObject({
    memberships: [{role: {name: 'Tenant Admin'}}],
  });
  expect(
    (await backend.queryAsOwner('select id from tenants where id = $1', [secondTenantId])).rows,
  ).toEqual([]);
});

test('settings changed offline are shown at once and sent later', async ({backend, openApp}) => {
  const admin = await backend.createTenant();
  const page = await openApp(admin.email);
  await openSetting(page, 'Organisation settings');
  await page.context().setOffline(true);
  await tapButton(page, 'Edit');
  await fillField(page, 'Name', 'Acme Works');
  await page.getByRole('checkbox', {name: 'Saturday'}).click();
  await tapButton(page, 'Save');
  await expect(findText(page, 'Mon to Sat')).toBeVisible();

  await page.context().setOffline(false);
  await returnToTabs(page);
  await openTab(page, 'Settings');

  await expect(findRow(page, 'Switch organisation')).toContainText('Acme Works');
});

test('a user who deleted their only organisation learns of a new invite', async ({
  backend,
  openApp,
}) => {
  const [admin, otherAdmin] = [
    await backend.createTenant(),
    await backend.createTenant({name: 'Beech Law'}),
  ];
  const page = await openApp(admin.email);
  await openSetting(page, 'Organisation settings');
  await tapButton(page, 'Delete organisation');
  await fillField(page, 'Type its name to confirm', 'Acme Test');
  await findButton(findSheet(page), 'Delete organisation').click();
  await expect(findText(page, 'Set up your organisation')).toBeVisible();

  const {items: roles} = await readBody(otherAdmin.get('/roles'));
  await readBody(otherAdmin.post('/invites', {email: admin.email, roleId: roles[0].id}));

  await expect(findText(page, 'Invited you as Tenant Admin')).toBeVisible();
});
