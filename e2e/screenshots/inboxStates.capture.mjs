import {captureScreen} from '../support/captureScreen.mjs';
import {
  expect,
  findButton,
  findRow,
  findText,
  openModule,
  openTab,
  readBody,
  signIn,
  tapButton,
  test,
} from '../support/fixtures.mjs';
import {answerWithProblem} from '../support/problems.mjs';

async function searchRecords(page) {
  await tapButton(page, 'Search');
  await page.getByRole('searchbox').fill('oak');
}

for (const [name, openScreen] of [
  ['inbox', page => openTab(page, 'Inbox')],
  ['search', searchRecords],
  ['audit', page => openModule(page, 'Audit log')],
]) {
  test(`${name}: loading and failed`, async ({backend, openApp}) => {
    const admin = await backend.createTenant();
    const page = await openApp(null);
    let releaseRequests;
    const release = new Promise(resolve => (releaseRequests = resolve));
    await page.route(
      url => url.origin === backend.apiUrl && url.pathname === `/${name}`,
      async route => {
        await release;
        await answerWithProblem(route, 503, 'database_unavailable');
      },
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

test("a read-only plan, and one record's history", async ({backend, openApp}) => {
  const admin = await backend.createTenant();
  const {id} = await readBody(
    admin.post('/leads', {name: 'Elena Rossi', followUpDate: '2020-01-06'}),
  );
  await readBody(admin.patch(`/leads/${id}`, {status: 'qualified', value: '12500'}));
  await backend.setPlan(admin.tenantId, 'pro', '2020-01-01');
  const page = await openApp(admin.email);
  await openTab(page, 'Inbox');
  await captureScreen(page, 'inbox-read-only');

  await findRow(page, 'Elena Rossi').click();
  await tapButton(page, 'More actions');
  await tapButton(page, 'Change history');
  await expect(findText(page, /^Changed lead/)).toBeVisible();
  await captureScreen(page, 'audit-record');

  await openModule(page, 'Leads');
  await tapButton(page, 'More actions');
  await captureScreen(page, 'transfer-menu-read-only');
});
