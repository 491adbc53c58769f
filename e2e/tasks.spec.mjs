import {
  expect,
  fillField,
  findRow,
  findText,
  openModule,
  readBody,
  tapButton,
  test,
} from './support/fixtures.mjs';

async function addTask(page, title) {
  await tapButton(page, 'New task');
  await fillField(page, 'Title', title);
  await tapButton(page, 'Add task');
}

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
