import {createTenantWithEmployee} from './support/employeeData.mjs';
import {
  expect,
  findButton,
  findRow,
  findText,
  openTab,
  readBody,
  tapButton,
  test,
} from './support/fixtures.mjs';

function findInboxTab(page) {
  return page.getByRole('tab', {name: 'Inbox'});
}

test('approves leave from the Inbox, whose badge changes live', async ({backend, openApp}) => {
  const {admin, member} = await createTenantWithEmployee(backend);
  const page = await openApp(admin.email);
  await openTab(page, 'Inbox');
  await expect(findText(page, "You're all caught up")).toBeVisible();

  const request = await readBody(
    member.post('/leave', {type: 'annual', start: '2026-02-02', end: '2026-02-06'}),
  );
  await expect(findInboxTab(page)).toHaveAccessibleName('Inbox, 1 unread');
  await findRow(page, 'Ben Lee').click();
  await tapButton(page, 'Approve');

  await expect(findText(page, 'Leave approved')).toBeVisible();
  await expect(findText(page, "You're all caught up")).toBeVisible();
  await expect(findInboxTab(page)).not.toHaveAccessibleName(/unread/);
  expect(await readBody(admin.get(`/leave/${request.id}`))).toMatchObject({status: 'approved'});
});

test('opens only the due leads from their summary in the Inbox', async ({backend, openApp}) => {
  const admin = await backend.createTenant();
  for (let index = 0; index < 11; index += 1) {
    await readBody(admin.post('/leads', {name: `Due ${index}`, followUpDate: '2020-01-06'}));
  }
  await readBody(admin.post('/leads', {name: 'Not due'}));
  const page = await openApp(admin.email);
  await openTab(page, 'Inbox');

  await findRow(page, 'Follow-ups are due').click();

  await expect(findRow(page, 'Due 10')).toBeVisible();
  await expect(findText(page, 'Not due')).toBeHidden();
});

test('marks the Inbox as read offline', async ({backend, openApp}) => {
  const admin = await backend.createTenant();
  const member = await backend.createMember(admin, {permissions: {tasks: ['view']}});
  await readBody(admin.post('/tasks', {title: 'Order paper', assigneeId: member.userId}));
  const page = await openApp(member.email);
  await openTab(page, 'Inbox, 1 unread');

  await page.context().setOffline(true);
  await tapButton(page, 'Mark all read');
  await expect(findButton(page, 'Mark all read')).toBeHidden();
  await page.context().setOffline(false);

  await expect.poll(() => readBody(member.get('/inbox'))).toMatchObject({unreadCount: 0});
});
