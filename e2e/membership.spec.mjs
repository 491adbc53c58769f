import {
  expect,
  fillField,
  findButton,
  findRow,
  findSheet,
  findText,
  openModule,
  openSetting,
  readBody,
  tapButton,
  test,
} from './support/fixtures.mjs';
import {dropNextResponse} from './support/network.mjs';

test('the last admin of an expired organisation hands it over and leaves', async ({
  backend,
  openApp,
}) => {
  const admin = await backend.createTenant();
  const member = await backend.createMember(admin);
  await backend.setPlan(admin.tenantId, 'pro', '2020-01-01');
  const page = await openApp(admin.email);
  await openSetting(page, admin.email);

  await tapButton(page, 'Leave organisation');
  await page.getByRole('radio', {name: member.email}).click();
  await tapButton(page, 'Hand over and leave');

  await expect(findText(page, 'You left Acme Test')).toBeVisible();
  expect(await readBody(member.get('/me'))).toMatchObject({
    memberships: [{role: {name: 'Tenant Admin'}}],
  });
});

test('a deactivated member is told that their access ended', async ({backend, openApp}) => {
  const admin = await backend.createTenant();
  const member = await backend.createMember(admin);
  const page = await openApp(member.email);
  await expect(findButton(page, 'Acme Test, switch organisation')).toBeVisible();

  await readBody(admin.patch(`/members/${member.membershipId}`, {status: 'deactivated'}));

  await expect(findText(page, 'You no longer have access to Acme Test')).toBeVisible();
});

test("an invite's open sheet shows that it was accepted", async ({backend, openApp}) => {
  const admin = await backend.createTenant();
  const email = backend.generateEmail('ben');
  const role = await readBody(admin.post('/roles', {name: 'Guest'}));
  await readBody(admin.post('/invites', {email, roleId: role.id}));
  const page = await openApp(admin.email);
  await openModule(page, 'Users & invites');
  await findRow(page, email).click();
  await expect(findButton(page, 'Revoke invite')).toBeVisible();

  await backend.signInAs(email);

  await expect(findButton(findSheet(page), 'Deactivate')).toBeVisible();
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

test('confirms the deletion of an account whose response is lost', async ({backend, openApp}) => {
  const member = await backend.createMember(await backend.createTenant());
  const page = await openApp(member.email);
  await openSetting(page, member.email);
  await tapButton(page, 'Delete account');
  await tapButton(page, 'Delete my account');
  await dropNextResponse(page, `${backend.apiUrl}/me`);

  await tapButton(page, 'Delete');

  await expect(findText(page, 'Your account has been deleted')).toBeVisible();
  await expect(findButton(page, 'Sign in')).toBeVisible();
  await expect(findText(page, /You've been signed out/)).toBeHidden();
});
