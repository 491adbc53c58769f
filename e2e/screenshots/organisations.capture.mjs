import {captureScreen, captureWithText} from '../support/captureScreen.mjs';
import {
  expect,
  fillField,
  findButton,
  findRow,
  openSetting,
  readBody,
  selectMenuAction,
  tapButton,
  test,
  TEST_LOGINS,
} from '../support/fixtures.mjs';
import {setStandIn} from '../support/standIns.mjs';

const CLIENT_NAMES = [
  'Alder Vets',
  'Beech Law',
  'Café Lumen',
  'Dune Surf',
  'Elm Clinic',
  'Fenn Farms',
  'Gale Marine',
  'Holt Tools',
  'Iris Optics',
  'Jay Print',
  'Kiln Pottery',
  'Larch Homes',
];

test('provider and plans', async ({openApp}) => {
  const page = await openApp(TEST_LOGINS.providerAdmin.email);
  await captureWithText(page, 'tenant-picker', '5 open tickets');
  await tapButton(page, 'New client tenant');
  await captureWithText(page, 'client-form', 'Pound');
  await tapButton(page, 'Back');

  await findRow(page, 'Oak Lane School').click();
  await captureWithText(page, 'plan-grace-banner', 'Read-only in');
  await tapButton(page, 'View plan');
  await captureWithText(page, 'subscription-grace', 'Choose a plan');
  await setStandIn(page, 'purchaseResult', 'failure');
  await tapButton(page, 'Renew Business');
  await captureWithText(page, 'subscription-failed', "The store couldn't");

  await openSetting(page, 'Switch organisation');
  await findRow(page, 'Birch Dental').click();
  await openSetting(page, 'Organisation settings');
  await captureWithText(page, 'organisation-read-only', 'Work week');
  await tapButton(page, 'View plan');
  await captureWithText(page, 'subscription-pending', 'is pending');
});

test('a last admin with a long organisation name', async ({backend, openApp}) => {
  const name = 'Featherstonehaugh, Cholmondeley & Partners International';
  const admin = await backend.createTenant({name, plan: 'free'});
  await backend.createMember(admin, {permissions: {tasks: ['view']}});
  await readBody(admin.patch('/tenant', {managesClients: true}));
  const page = await openApp(admin.email);
  await openSetting(page, 'Organisation settings');
  await captureScreen(page, 'organisation');
  await tapButton(page, 'Clients');
  await captureWithText(page, 'tenant-picker-no-clients', 'No clients yet');

  await openSetting(page, admin.email);
  await tapButton(page, 'Delete account');
  await captureWithText(page, 'delete-account', 'only admin');
  await tapButton(page, 'Hand over to a member');
  await page.getByRole('radio').click();
  await captureScreen(page, 'handover');
  await tapButton(page, 'Choose this member');
  await captureWithText(page, 'delete-account-handover', 'will take over');
  await findRow(page, 'Undo').click();
  await tapButton(page, 'Delete it with my account');
  await fillField(page, 'Type its name to confirm', 'Feather');
  await findButton(page, 'Delete with my account').click();
  await captureWithText(page, 'delete-organisation', "This isn't");
});

test('two providers with a dozen clients', async ({backend, openApp}) => {
  const admin = await backend.createTenant({name: 'Northwind IT'});
  const secondAdmin = await backend.createTenant({name: 'Southwind IT', email: admin.email});
  await Promise.all(
    [admin, secondAdmin].map(client => readBody(client.patch('/tenant', {managesClients: true}))),
  );
  for (const name of CLIENT_NAMES) {
    await readBody(
      admin.post('/tenants', {
        name,
        currency: 'USD',
        timeZone: 'UTC',
        parentTenantId: admin.tenantId,
      }),
    );
  }
  const page = await openApp(admin.email);
  await captureWithText(page, 'tenant-picker-many', 'Nothing waiting');
  await page.getByRole('searchbox').fill('cafe');
  await expect(findRow(page, 'Alder')).toBeHidden();
  await captureWithText(page, 'tenant-picker-search', 'Café Lumen');

  await tapButton(page, 'New client tenant');
  await fillField(page, 'Name', 'Mill Bakery');
  await page.getByRole('combobox', {name: 'Managed by'}).selectOption({label: 'Southwind IT'});
  await captureScreen(page, 'client-form-managed-by');
  await tapButton(page, 'Create client');
  await expect(findRow(page, 'Alder')).toBeVisible();
  await expect(page.getByRole('searchbox')).toHaveValue('');
});

test('a member with an invite, offline and after leaving', async ({backend, openApp}) => {
  const member = await backend.createMember(await backend.createTenant(), {
    roleName: 'Technician',
    permissions: {subscription: ['view']},
  });
  const page = await openApp(member.email);
  const otherAdmin = await backend.createTenant({name: 'Beech Law'});
  const {items: roles} = await readBody(otherAdmin.get('/roles'));
  await readBody(otherAdmin.post('/invites', {email: member.email, roleId: roles[0].id}));
  await openSetting(page, 'Switch organisation');
  await captureWithText(page, 'tenant-picker-invite', 'Invited you');
  await tapButton(page, 'Decline');
  await tapButton(page, 'Decline');
  await expect(findButton(page, 'Join')).toBeHidden();

  await page.context().setOffline(true);
  await openSetting(page, 'Subscription');
  await captureWithText(page, 'subscription-offline', 'Not available offline');
  await page.context().setOffline(false);
  await captureWithText(page, 'subscription-member', 'Ask an admin');

  await openSetting(page, member.email);
  await tapButton(page, 'Leave organisation');
  await captureScreen(page, 'account-leave');
  await tapButton(page, 'Leave');
  await captureWithText(page, 'organisation-create', 'The invite will appear here');
  await selectMenuAction(page, 'Delete account');
  await captureWithText(page, 'delete-account-no-organisation', 'Before you go');
  await tapButton(page, 'Delete my account');
  await captureScreen(page, 'delete-account-confirm');
  await tapButton(page, 'Delete');
  await expect(findButton(page, 'Sign in')).toBeVisible();
});
