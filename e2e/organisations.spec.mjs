import {
  expect,
  fillField,
  findButton,
  findRow,
  findSheet,
  findText,
  openSetting,
  openTab,
  readBody,
  returnToTabs,
  tapButton,
  test,
} from './support/fixtures.mjs';
import {runSetPlan} from './support/runSetPlan.mjs';

async function createClient(page, name, adminEmail = '') {
  await tapButton(page, 'New client tenant');
  await fillField(page, 'Name', name);
  await fillField(page, "Client admin's e-mail", adminEmail);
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
