import {captureScreen} from '../support/captureScreen.mjs';
import {
  expect,
  findRow,
  findText,
  openModule,
  openTab,
  readBody,
  tapButton,
  test,
} from '../support/fixtures.mjs';
import {answerWithOutage} from '../support/network.mjs';
import {addTask} from '../support/taskActions.mjs';

const LONG_TITLE = 'Renew the insurance for the Leeds and Manchester warehouses before the audit';

test('unsent changes', async ({backend, openApp}) => {
  const admin = await backend.createTenant({name: 'Northwind Traders'});
  const member = await backend.createMember(admin, {
    permissions: {tasks: ['view', 'create', 'edit']},
  });
  const page = await openApp(member.email);
  await openTab(page, 'Settings');
  await findRow(page, 'Unsent changes').click();
  await captureScreen(page, 'sync-empty');

  await openModule(page, 'Tasks');
  await expect(findText(page, 'Nothing assigned to you')).toBeVisible();
  await page.context().setOffline(true);
  await addTask(page, 'Order paper', 'Ten boxes of A4, recycled, from the usual supplier.');
  await addTask(page, LONG_TITLE);
  await page.getByRole('checkbox', {name: 'Done: Order paper'}).click();
  await tapButton(page, 'Review');
  await expect(findText(page, /It will sync later/)).toBeHidden();
  await captureScreen(page, 'sync-waiting');

  await page.route(`${backend.apiUrl}/tasks`, answerWithOutage);
  await page.context().setOffline(false);
  await expect(findText(page, 'Send now')).toBeVisible();
  await captureScreen(page, 'sync-stalled');
  await findRow(page, 'New task: Order paper').click();
  await captureScreen(page, 'sync-waiting-sheet');

  await readBody(admin.patch(`/roles/${member.roleId}`, {permissions: {tasks: ['view']}}));
  await page.unroute(`${backend.apiUrl}/tasks`);
  await tapButton(page, 'Set aside');
  await tapButton(page, 'Try all again');
  await expect(findRow(page, 'New task: Order paper')).toContainText("You don't have access");
  await captureScreen(page, 'sync-refused-toast');
  await expect(findText(page, /^Not sent: /)).toBeHidden();
  await captureScreen(page, 'sync-refused');
  await findRow(page, 'New task: Order paper').click();
  await captureScreen(page, 'sync-refused-sheet');
  await tapButton(page, 'Discard');
  await captureScreen(page, 'sync-discard');
});
