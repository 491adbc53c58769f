import {
  expect,
  findButton,
  findRow,
  findText,
  openModule,
  readBody,
  returnToTabs,
  searchRecords,
  tapButton,
  test,
} from './support/fixtures.mjs';
import {answerWithProblem} from './support/network.mjs';

test('finds a record by search and opens it', async ({backend, openApp}) => {
  const admin = await backend.createTenant();
  await readBody(admin.post('/tasks', {title: 'Call Müller', description: 'About the refit'}));
  const page = await openApp(admin.email);

  await searchRecords(page, 'ulle');
  await findRow(page, /^Call Müller/).click();

  await expect(findText(page, 'About the refit')).toBeVisible();
});

test('searches the saved records offline and says so', async ({backend, openApp}) => {
  const admin = await backend.createTenant();
  await readBody(admin.post('/accounts', {name: 'Müller AG'}));
  const page = await openApp(admin.email);
  await openModule(page, 'Customers');
  await expect(findRow(page, 'Müller AG')).toBeVisible();
  await returnToTabs(page);

  await page.context().setOffline(true);
  await searchRecords(page, 'ulle');

  await expect(findText(page, 'Searching only what is saved on this phone.')).toBeVisible();
  await expect(findRow(page, 'Müller AG')).toBeVisible();
});

test('repeats both requests of a failed search on one tap', async ({backend, openApp}) => {
  const admin = await backend.createTenant();
  const page = await openApp(admin.email);
  const isSearchUrl = url => url.search.includes('=rent');
  await page.route(isSearchUrl, route => answerWithProblem(route, 400, 'invalid_value'));
  await searchRecords(page, 'rent');
  await expect(findButton(page, 'Try again')).toBeVisible();
  await page.unroute(isSearchUrl);

  await tapButton(page, 'Try again');

  await expect(findText(page, 'No matches')).toBeVisible();
});
