import {expect, findButton, findText, readBody, tapButton, test} from './support/fixtures.mjs';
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
