import {expect, findRow, findSheet, openModule, readBody, test} from './support/fixtures.mjs';

test('reads a change in the audit log', async ({backend, openApp}) => {
  const admin = await backend.createTenant();
  const task = await readBody(admin.post('/tasks', {title: 'Order paper'}));
  await readBody(admin.patch(`/tasks/${task.id}`, {priority: 'high'}));
  const page = await openApp(admin.email);

  await openModule(page, 'Audit log');
  await findRow(page, 'Changed task “Order paper”').click();

  await expect(findSheet(page)).toContainText(/Priority\s*High\s*Was: Medium/);
});
