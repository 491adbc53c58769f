import {
  expect,
  findRow,
  findText,
  openModule,
  readBody,
  tapButton,
  test,
} from './support/fixtures.mjs';

test('a member with scope own hands a ticket over', async ({backend, openApp}) => {
  const admin = await backend.createTenant();
  const member = await backend.createMember(admin, {
    permissions: {tickets: ['view', 'edit']},
    scopes: {tickets: 'own'},
  });
  await readBody(admin.post('/tickets', {subject: 'Printer jams', assigneeId: member.userId}));
  const page = await openApp(member.email);
  await openModule(page, 'Tickets');
  await findRow(page, 'Printer jams').click();

  await tapButton(page, /^Assignee/);
  await page.getByRole('radio', {name: 'Ann'}).click();
  await tapButton(page, 'Hand over');

  await expect(findText(page, 'Ticket handed to Ann')).toBeVisible();
  await expect(findText(page, 'No open tickets')).toBeVisible();
});
