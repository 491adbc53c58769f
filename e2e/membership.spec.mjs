import {
  expect,
  findButton,
  findRow,
  findSheet,
  findText,
  openModule,
  readBody,
  tapButton,
  test,
} from './support/fixtures.mjs';
import {openSetting} from './support/hosting.mjs';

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

test('an order whose response is lost shows as pending, not as failed', async ({
  backend,
  openApp,
}) => {
  const admin = await backend.createTenant({plan: 'free'});
  const page = await openApp(admin.email);
  await openSetting(page, 'Subscription');
  await page.route('**/subscription/orders', route => route.fetch().then(() => route.abort()));

  await Promise.all([page.waitForEvent('requestfailed'), tapButton(page, 'Order Pro')]);

  await expect(findButton(page, 'Cancel order')).toBeVisible();
  await expect(findButton(page, 'Restore purchases')).toBeEnabled();
  await expect(findText(page, /Can't reach/)).toBeHidden();
});
