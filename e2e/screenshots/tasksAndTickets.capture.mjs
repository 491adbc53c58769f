import {captureNoMatches, captureScreen, captureSheet} from '../support/captureScreen.mjs';
import {
  expect,
  fillField,
  findRow,
  findText,
  openModule,
  openTab,
  readBody,
  tapButton,
  test,
  TEST_LOGINS,
} from '../support/fixtures.mjs';

test('tasks', async ({openApp}) => {
  const page = await openApp(TEST_LOGINS.admin.email);
  await openModule(page, 'Tasks');
  await captureScreen(page, 'tasks-list');
  await openTab(page, 'All tasks');
  await captureSheet(page, 'tasks-filter', 'Filter');
  await findRow(page, 'Send revised floor plan').click();
  await captureScreen(page, 'tasks-detail');
  await captureSheet(page, 'tasks-status', /^Status/);
  await captureSheet(page, 'tasks-due-date', /^Due/);
  await tapButton(page, 'Back');

  await tapButton(page, 'New task');
  await tapButton(page, 'Add task');
  await captureScreen(page, 'tasks-form');
  await page.context().setOffline(true);
  await fillField(
    page,
    'Title',
    'Confirm the delivery window with the lighting supplier and the landlord',
  );
  await tapButton(page, 'Add task');
  await page.getByRole('checkbox', {name: 'Done: Book site survey'}).click();
  await captureScreen(page, 'tasks-offline');
  await captureNoMatches(page, 'tasks');
});

test('tickets', async ({openApp}) => {
  const page = await openApp(TEST_LOGINS.manager.email);
  await openModule(page, 'Tickets');
  await captureScreen(page, 'tickets-list');
  await captureSheet(page, 'tickets-filter', 'Filter');
  await findRow(page, 'Card reader').click();
  await expect(findText(page, 'Loading comments…')).toBeHidden();
  await captureScreen(page, 'tickets-detail');
  await captureSheet(page, 'tickets-status', /^Status/);
  await tapButton(page, 'Edit');
  await captureScreen(page, 'tickets-form');
});

test('empty', async ({backend, openApp}) => {
  const admin = await backend.createTenant();
  const page = await openApp(admin.email);
  await openModule(page, 'Tasks');
  await captureScreen(page, 'tasks-empty');
  await openModule(page, 'Tickets');
  await openTab(page, 'All');
  await captureScreen(page, 'tickets-empty');
});

test('handover, refused, view only and read-only', async ({backend, openApp}) => {
  const admin = await backend.createTenant();
  const member = await backend.createMember(admin, {
    permissions: {tickets: ['view', 'edit'], tasks: ['view']},
    scopes: {tickets: 'own'},
  });
  const ticket = await readBody(
    admin.post('/tickets', {subject: 'Printer jams', assigneeId: member.userId}),
  );
  await readBody(admin.post('/tasks', {title: 'Order paper', assigneeId: member.userId}));
  const page = await openApp(member.email);
  await openModule(page, 'Tasks');
  await captureScreen(page, 'tasks-view-only');
  await openModule(page, 'Tickets');
  await findRow(page, 'Printer jams').click();
  await tapButton(page, /^Assignee/);
  await page.getByRole('radio', {name: 'Ann'}).click();
  await captureScreen(page, 'tickets-handover');
  await tapButton(page, 'Cancel');

  await page.context().setOffline(true);
  await fillField(page, 'Write a comment', 'It jammed again.');
  await tapButton(page, 'Send comment');
  await captureScreen(page, 'tickets-waiting');
  await readBody(admin.patch(`/tickets/${ticket.id}`, {status: 'closed'}));
  await page.context().setOffline(false);
  await expect(findText(page, /takes no more changes/)).toBeVisible();
  await captureScreen(page, 'tickets-refused');

  await backend.setPlan(admin.tenantId, 'pro', '2020-01-01');
  const readOnlyPage = await openApp(admin.email);
  await openModule(readOnlyPage, 'Tasks');
  await openTab(readOnlyPage, 'All tasks');
  await captureScreen(readOnlyPage, 'tasks-read-only');
});
