import {
  expect,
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
import {blockApi} from './support/network.mjs';
import {addTask, listTaskTitles, queueTaskOffline} from './support/taskActions.mjs';

async function signOut(page) {
  await returnToTabs(page);
  await openTab(page, 'Settings');
  await tapButton(page, 'Sign out');
}

test('starts without a network, with its cached rows and queued writes', async ({
  backend,
  openApp,
}) => {
  const admin = await backend.createTenant();
  await readBody(admin.post('/tasks', {title: 'Order paper', assigneeId: admin.userId}));
  const page = await openApp(admin.email);
  await openModule(page, 'Tasks');
  await expect(findRow(page, 'Order paper')).toBeVisible();
  const unblockApi = await blockApi(page, backend);
  await addTask(page, 'Order ink');
  await expect(findRow(page, 'Order ink')).toContainText('Waiting to sync');

  await page.reload();
  await openModule(page, 'Tasks');

  await expect(findText(page, "You're offline. 1 change will sync later.")).toBeVisible();
  await expect(findRow(page, 'Order paper')).toBeVisible();
  await expect(findRow(page, 'Order ink')).toContainText('Waiting to sync');
  await unblockApi();
  await expect.poll(() => listTaskTitles(admin)).toEqual(['Order ink', 'Order paper']);
});

test('keeps a refused write among the unsent changes until it is retried', async ({
  backend,
  openApp,
}) => {
  const admin = await backend.createTenant();
  const member = await backend.createMember(admin, {permissions: {tasks: ['view', 'create']}});
  const setActions = tasks =>
    readBody(admin.patch(`/roles/${member.roleId}`, {permissions: {tasks}}));
  const page = await openApp(member.email);
  await queueTaskOffline(page, 'Order paper');

  await setActions(['view']);
  await page.context().setOffline(false);

  await expect(
    findText(page, "Not sent: New task: Order paper. You don't have access to this action"),
  ).toBeVisible();
  await tapButton(page, 'Review');
  await findRow(page, 'New task: Order paper').click();
  await setActions(['view', 'create']);
  await tapButton(page, 'Try again');
  await expect(findText(page, 'Everything is sent')).toBeVisible();
  expect(await listTaskTitles(admin)).toEqual(['Order paper']);
});

test("sends a signed-out user's queued task only when that user returns", async ({
  backend,
  openApp,
}) => {
  const admin = await backend.createTenant();
  const member = await backend.createMember(admin, {permissions: {tasks: ['view', 'create']}});
  const page = await openApp(member.email);
  await queueTaskOffline(page, 'Order paper');
  await backend.queryAsOwner('delete from sessions where user_id = $1', [member.userId]);
  await page.context().setOffline(false);
  await expect(findText(page, /You've been signed out/)).toBeVisible();

  await signIn(page, admin.email);
  await openModule(page, 'Tasks');
  await addTask(page, 'Order ink');
  await expect.poll(() => listTaskTitles(admin)).toEqual(['Order ink']);

  await signOut(page);
  await findButton(findSheet(page), 'Sign out').click();
  await expect(findButton(page, 'Sign in')).toBeVisible();
  await signIn(page, member.email);
  await expect
    .poll(async () => (await readBody(admin.get('/tasks'))).items[0])
    .toMatchObject({title: 'Order paper', createdBy: member.userId});
});

test('asks before signing out while a write waits', async ({backend, openApp}) => {
  const admin = await backend.createTenant();
  const page = await openApp(admin.email);
  await queueTaskOffline(page, 'Order paper');

  await signOut(page);

  await expect(findSheet(page)).toContainText('1 change has not been sent yet');
  await tapButton(page, 'Cancel');
  await page.context().setOffline(false);
  await expect.poll(() => listTaskTitles(admin)).toEqual(['Order paper']);
});
