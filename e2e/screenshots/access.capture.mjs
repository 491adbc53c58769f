import {
  captureNoMatches,
  captureRowSheet,
  captureScreen,
  captureSheet,
} from '../support/captureScreen.mjs';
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
  tapButton,
  test,
  TEST_LOGINS,
} from '../support/fixtures.mjs';

const LONG_ROLE_NAME = 'Regional customer success and onboarding coordinator';
const LONG_EMAIL = 'maximiliana.featherstonehaugh@international-holdings.example';

test('members', async ({openApp}) => {
  const page = await openApp(TEST_LOGINS.admin.email);
  await openModule(page, 'Users & invites');
  await captureScreen(page, 'members-list');
  await findRow(page, 'Rita Silva').click();
  await captureScreen(page, 'members-member');
  await captureSheet(page, 'members-change-role', /Change role/);
  await tapButton(page, /Deactivate/);
  await captureScreen(page, 'members-deactivate');
  await tapButton(page, 'Cancel');
  await tapButton(page, 'Close');

  await captureNoMatches(page, 'members');
  await tapButton(page, 'Clear search');
  await page.context().setOffline(true);
  await findRow(page, 'dan@harbour.example').click();
  await captureScreen(page, 'members-invite-offline');
});

test('a new organisation up to its seat limit', async ({backend, openApp}) => {
  const admin = await backend.createTenant({plan: 'free'});
  const page = await openApp(admin.email);
  await openModule(page, 'Users & invites');
  await openTab(page, 'Invited');
  await captureScreen(page, 'members-empty');
  await openTab(page, 'Everyone');
  await tapButton(page, 'Invite someone');
  await captureScreen(page, 'members-invite-first');
  await fillField(page, 'E-mail', admin.email);
  await findSheet(page).getByRole('combobox').selectOption({label: 'Tenant Admin'});
  await tapButton(page, 'Create invite');
  await expect(findText(page, 'This person is already a member.')).toBeVisible();
  await captureScreen(page, 'members-invite-refused');
  await tapButton(page, 'Close');
  await tapButton(page, 'Discard');

  const member = await backend.createMember(admin, {roleName: LONG_ROLE_NAME});
  await readBody(admin.patch(`/members/${member.membershipId}`, {status: 'deactivated'}));
  for (const email of [LONG_EMAIL, 'cara@acme.example', 'dev@acme.example', 'eve@acme.example']) {
    await readBody(admin.post('/invites', {email, roleId: member.roleId}));
  }
  await expect(findButton(page, 'View plans')).toBeVisible();
  await captureScreen(page, 'members-seat-limit');
  await captureRowSheet(page, 'members-invite-long', LONG_EMAIL);
  await captureRowSheet(page, 'members-deactivated', 'Ben');
  await tapButton(page, 'Invite someone');
  await captureScreen(page, 'members-invite-seat-limit');
});

test('roles', async ({openApp}) => {
  const page = await openApp(TEST_LOGINS.admin.email);
  await openModule(page, 'Roles');
  await captureScreen(page, 'roles-list');
  await findRow(page, /^Tenant Admin/).click();
  await captureScreen(page, 'roles-system');
  await tapButton(page, 'Back');
  await findRow(page, /^Manager/).click();
  await captureScreen(page, 'roles-editor');
  await captureSheet(page, 'roles-scope', 'Leave: Their team');
  await captureSheet(page, 'roles-delete-held', 'More actions');
  await page.getByRole('checkbox', {name: 'Audit log: View'}).click();
  await captureScreen(page, 'roles-editor-end');
  await tapButton(page, 'Back');
  await tapButton(page, 'Discard');

  await tapButton(page, 'New role');
  await captureScreen(page, 'roles-templates');
  await findRow(page, 'Start from scratch').click();
  await page.getByRole('checkbox', {name: 'Leave: Approve'}).click();
  await expect(findButton(page, 'Leave: Everyone')).toBeVisible();
  await captureScreen(page, 'roles-approve');
});

test('an editor with few rights, then an expired plan', async ({backend, openApp}) => {
  const admin = await backend.createTenant();
  const editor = await backend.createMember(admin, {
    roleName: LONG_ROLE_NAME,
    permissions: {roles: ['create', 'edit'], members: ['edit'], leave: ['create', 'approve']},
    scopes: {leave: 'team'},
  });
  const page = await openApp(editor.email);
  await openModule(page, 'Roles');
  await findRow(page, LONG_ROLE_NAME).click();
  await captureScreen(page, 'roles-limited');

  await backend.setPlan(admin.tenantId, 'pro', '2020-01-01');
  await page.reload();
  await openModule(page, 'Users & invites');
  await findRow(page, /^Ben/).click();
  await expect(findSheet(page)).toContainText('Read-only until the plan is renewed.');
  await captureScreen(page, 'members-read-only');
});
