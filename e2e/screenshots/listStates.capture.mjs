import {captureScreen} from '../support/captureScreen.mjs';
import {
  expect,
  findButton,
  findRow,
  findText,
  openModule,
  openTab,
  readBody,
  searchRecords,
  signIn,
  tapButton,
  test,
} from '../support/fixtures.mjs';
import {answerWithOutage, answerWithProblem, holdRequests} from '../support/network.mjs';

for (const [name, title, path] of [
  ['employees', 'Employees', '/employees'],
  ['attendance-roster', 'Attendance', '/attendance/roster'],
  ['leave', 'Leave', '/leave'],
  ['documents', 'Documents', '/documents'],
  ['leads', 'Leads', '/leads'],
  ['customers', 'Customers', '/accounts'],
  ['projects', 'Projects', '/projects'],
  ['tasks', 'Tasks', '/tasks'],
  ['tickets', 'Tickets', '/tickets'],
  ['assets', 'Assets', '/assets'],
  ['ledger', 'Accounting', '/ledger'],
  ['members', 'Users & invites', '/members'],
  ['roles', 'Roles', '/roles'],
]) {
  test(`${name}: loading, failed and no access`, async ({backend, openApp}) => {
    const admin = await backend.createTenant();
    // The route is set before sign-in, because the app prefetches some lists.
    const page = await openApp(null);
    const isListUrl = url => url.origin === backend.apiUrl && url.pathname === path;
    const releaseRequests = await holdRequests(page, isListUrl, answerWithOutage);
    await signIn(page, admin.email);

    await openModule(page, title);
    await captureScreen(page, `${name}-loading`, {isLoading: true});
    releaseRequests();
    await expect(findButton(page, 'Try again')).toBeVisible();
    await captureScreen(page, `${name}-failed`);

    await page.route(isListUrl, route => answerWithProblem(route, 403, 'permission_denied'));
    await tapButton(page, 'Try again');
    await expect(findText(page, /have access/)).toBeVisible();
    await captureScreen(page, `${name}-no-access`);
  });
}

test('states of a list', async ({backend, openApp}) => {
  const admin = await backend.createTenant();
  await readBody(admin.post('/tasks', {title: 'Order paper'}));
  const page = await openApp(null);
  const isTaskList = url => url.pathname === '/tasks';

  // Before signing in, so that neither list is prefetched.
  await page.route(isTaskList, () => {});
  await page.route(url => url.pathname === '/tickets', answerWithOutage);
  await signIn(page, admin.email);
  await openModule(page, 'Tasks');

  await page.route(isTaskList, answerWithOutage);
  await openTab(page, 'Done');
  await expect(findText(page, "Couldn't load this")).toBeVisible();
  await captureScreen(page, 'list-failed');

  await page.unroute(isTaskList);
  await openTab(page, 'All tasks');
  await expect(findRow(page, 'Order paper')).toBeVisible();
  await page.context().setOffline(true);
  await page.getByRole('searchbox', {name: 'Search tasks'}).fill('paper');
  await expect(findText(page, 'Showing what is saved on this phone.')).toBeVisible();
  await captureScreen(page, 'list-offline-search');

  await openModule(page, 'Tickets');
  await expect(findText(page, 'Not available offline')).toBeVisible();
  await captureScreen(page, 'list-offline');
});

for (const [name, openScreen] of [
  ['inbox', page => openTab(page, 'Inbox')],
  ['search', page => searchRecords(page, 'oak')],
  ['audit', page => openModule(page, 'Audit log')],
]) {
  test(`${name}: loading and failed`, async ({backend, openApp}) => {
    const admin = await backend.createTenant();
    const page = await openApp(null);
    const releaseRequests = await holdRequests(
      page,
      url => url.origin === backend.apiUrl && url.pathname === `/${name}`,
      answerWithOutage,
    );
    await signIn(page, admin.email);

    await openScreen(page);
    await expect(
      page.getByRole('progressbar', {name: 'Loading', exact: true}).last(),
    ).toBeVisible();
    await captureScreen(page, `${name}-loading`, {isLoading: true});
    releaseRequests();
    await expect(findButton(page, 'Try again')).toBeVisible();
    await captureScreen(page, `${name}-failed`);
  });
}
