import {captureScreen, captureSheet} from '../support/captureScreen.mjs';
import {dragCard} from '../support/dragCard.mjs';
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

test('leads', async ({openApp}) => {
  const page = await openApp(TEST_LOGINS.manager.email, {hasTouch: true});
  await openModule(page, 'Leads');
  await captureScreen(page, 'leads-list');
  await captureSheet(page, 'leads-filter', 'Filter');
  await openTab(page, 'Board');
  await openTab(page, 'Qualified');
  await captureScreen(page, 'leads-board');
  await captureSheet(page, 'leads-move', 'Move Elena Rossi');

  const releaseCard = await dragCard(page, 'Tom Becker');
  await expect(findText(page, 'Convert')).toBeVisible();
  await page.screenshot({path: 'screenshots/leads-swipe.390-light.png'});
  await releaseCard();
  await page.getByRole('switch', {name: 'Start a project'}).click();
  await captureScreen(page, 'leads-convert');
});

test('a lead and its forms', async ({openApp}) => {
  const page = await openApp(TEST_LOGINS.admin.email);
  await openModule(page, 'Leads');
  await page.getByRole('searchbox').fill('Elena');
  await findRow(page, 'Elena Rossi').click();
  await captureScreen(page, 'leads-detail');
  await captureSheet(page, 'leads-note', 'Note');
  await tapButton(page, 'Back');
  await tapButton(page, 'New lead');
  await fillField(page, 'E-mail', 'elena@marlow.example');
  await expect(findText(page, /Possible duplicate/)).toBeVisible();
  await captureScreen(page, 'leads-form');
});

test('empty, long text, waiting and read-only', async ({backend, openApp}) => {
  const admin = await backend.createTenant();
  const page = await openApp(admin.email);
  for (const title of ['Customers', 'Projects', 'Leads']) {
    await openModule(page, title);
    await captureScreen(page, `${title.toLowerCase()}-empty`);
  }

  const name = 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff';
  const company = 'International Procurement and Logistics Partnership';
  const source = 'Northern Manufacturing and Logistics Exhibition';
  await readBody(admin.post('/leads', {name, company, source, value: '123456789.50'}));
  await readBody(admin.post('/accounts', {name: company}));
  await expect(findRow(page, name)).toBeVisible();
  await captureScreen(page, 'leads-list-long');
  await openTab(page, 'Board');
  await captureScreen(page, 'leads-board-long');
  await findRow(page, name).click();
  await tapButton(page, 'Convert to customer');
  await expect(findText(page, /is already a customer/)).toBeVisible();
  await captureScreen(page, 'leads-convert-existing');
  await page.context().setOffline(true);
  await tapButton(page, 'Link it');
  await tapButton(page, 'Convert');
  await expect(findText(page, 'Converted')).toBeVisible();
  await captureScreen(page, 'leads-detail-waiting');
  await openModule(page, 'Customers');
  await tapButton(page, 'New customer');
  await fillField(page, 'Name', name);
  await tapButton(page, 'Add customer');
  await findRow(page, name).click();
  await tapButton(page, 'New project');
  await fillField(page, 'Name', 'Distribution centre fit-out, phases one and two');
  await tapButton(page, 'Add project');
  await expect(findRow(page, 'Distribution centre')).toBeVisible();
  await captureScreen(page, 'customers-detail-waiting');
  await findRow(page, 'Distribution centre').click();
  await tapButton(page, 'New task');
  await fillField(page, 'Title', 'Book survey');
  await tapButton(page, 'Add task');
  await expect(findText(page, '0 of 1 task done')).toBeVisible();
  await captureScreen(page, 'projects-detail-waiting');

  await backend.setPlan(admin.tenantId, 'pro', '2020-01-01');
  const readOnlyPage = await openApp(admin.email);
  await openModule(readOnlyPage, 'Leads');
  await openTab(readOnlyPage, 'Board');
  await captureScreen(readOnlyPage, 'leads-read-only');
});
