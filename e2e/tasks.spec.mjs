import {
  expect,
  fillField,
  findButton,
  findRow,
  findText,
  openModule,
  readBody,
  tapButton,
  test,
} from './support/fixtures.mjs';
import {addTask} from './support/taskActions.mjs';

test('10. Offline task', async ({backend, openApp}) => {
  const admin = await backend.createTenant();
  const [phone, secondDevice] = [await openApp(admin.email), await openApp(admin.email)];
  await openModule(phone, 'Tasks');
  await openModule(secondDevice, 'Tasks');

  await phone.context().setOffline(true);
  await addTask(phone, 'Order paper');
  await expect(findRow(phone, 'Order paper')).toContainText('Waiting to sync');
  await phone.context().setOffline(false);

  await expect(findRow(secondDevice, 'Order paper')).toBeVisible();
});

test('asks before discarding a half-written task', async ({backend, openApp}) => {
  const admin = await backend.createTenant();
  const page = await openApp(admin.email);
  await openModule(page, 'Tasks');
  await tapButton(page, 'New task');
  await fillField(page, 'Title', 'Order paper');

  await tapButton(page, 'Back');
  await tapButton(page, 'Keep editing');

  await expect(page.getByRole('textbox', {name: 'Title'})).toHaveValue('Order paper');
});

test('completes a task from the list', async ({backend, openApp}) => {
  const admin = await backend.createTenant();
  const task = await readBody(admin.post('/tasks', {title: 'Order paper'}));
  const page = await openApp(admin.email);
  await openModule(page, 'Tasks');

  await page.getByRole('checkbox', {name: 'Done: Order paper'}).click();

  await expect(findText(page, 'Task done')).toBeVisible();
  expect(await readBody(admin.get(`/tasks/${task.id}`))).toMatchObject({status: 'done'});
});

test("sets a task's status to Doing on its screen", async ({backend, openApp}) => {
  const admin = await backend.createTenant();
  const task = await readBody(admin.post('/tasks', {title: 'Order paper'}));
  const page = await openApp(admin.email);
  await findRow(page, 'Order paper').click();

  await tapButton(page, /^Status/);
  await page.getByRole('radio', {name: 'Doing'}).click();

  await expect
    .poll(() => readBody(admin.get(`/tasks/${task.id}`)))
    .toMatchObject({status: 'doing'});
});

test("links a task to its project only within the member's scope", async ({backend, openApp}) => {
  const admin = await backend.createTenant();
  const member = await backend.createMember(admin, {
    permissions: {tasks: ['view'], projects: ['view']},
    scopes: {tasks: 'own', projects: 'own'},
  });
  for (const [title, name, memberIds] of [
    ['Order paper', 'Office move', []],
    ['Book survey', 'Shop refit', [member.userId]],
  ]) {
    const {id: projectId} = await readBody(admin.post('/projects', {name, memberIds}));
    await readBody(admin.post('/tasks', {title, projectId, assigneeId: member.userId}));
  }
  const page = await openApp(member.email);

  await findRow(page, 'Order paper').click();
  await expect(findText(page, 'Office move')).toBeVisible();
  await expect(findButton(page, /^Project/)).toBeHidden();

  await tapButton(page, 'Back');
  await findRow(page, 'Book survey').click();
  await tapButton(page, /^Project/);
  await expect(findText(page, 'Yours: 0 of 1 task done')).toBeVisible();
});
