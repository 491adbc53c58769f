import {captureScreen} from '../support/captureScreen.mjs';
import {
  expect,
  findButton,
  findText,
  openModule,
  signIn,
  tapButton,
  test,
} from '../support/fixtures.mjs';
import {answerWithProblem} from '../support/problems.mjs';

for (const [name, title, path] of [
  ['leads', 'Leads', '/leads'],
  ['customers', 'Customers', '/accounts'],
  ['projects', 'Projects', '/projects'],
  ['tasks', 'Tasks', '/tasks'],
  ['tickets', 'Tickets', '/tickets'],
  ['assets', 'Assets', '/assets'],
  ['ledger', 'Accounting', '/ledger'],
]) {
  test(`${name}: loading, failed and no access`, async ({backend, openApp}) => {
    const admin = await backend.createTenant();
    const page = await openApp(null);
    const isListUrl = url => url.origin === backend.apiUrl && url.pathname === path;
    let releaseRequests;
    const release = new Promise(resolve => (releaseRequests = resolve));
    await page.route(isListUrl, async route => {
      await release;
      await answerWithProblem(route, 503, 'database_unavailable');
    });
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
