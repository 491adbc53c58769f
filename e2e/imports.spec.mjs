import {readFile} from 'node:fs/promises';
import {
  expect,
  findRow,
  findText,
  openModule,
  readBody,
  tapButton,
  test,
} from './support/fixtures.mjs';
import {chooseSpreadsheet, openImport} from './support/importActions.mjs';

test('lists problems, then imports the corrected file without its duplicate', async ({
  backend,
  openApp,
}) => {
  const admin = await backend.createTenant();
  await readBody(admin.post('/accounts', {name: 'Birch Dental'}));
  const page = await openApp(admin.email);
  await openImport(page, 'Customers');

  await chooseSpreadsheet(page, 'customers.csv', ['Name,Email', 'Birch Dental,', 'Oak Legal,oak']);
  await tapButton(page, 'Continue');
  await expect(findText(page, 'Row 3 · Email')).toBeVisible();
  await chooseSpreadsheet(page, 'customers.csv', ['Name,Email', 'Birch Dental,', 'Oak Legal,']);
  await tapButton(page, 'Continue');
  await tapButton(page, 'Import 1 customer');

  await expect(findText(page, /Skipped 1 row/)).toBeVisible();
  expect((await readBody(admin.get('/accounts'))).items).toHaveLength(2);
});

test('exports a list as filtered, on an expired plan', async ({backend, openApp}) => {
  const admin = await backend.createTenant();
  await readBody(admin.post('/assets', {tag: '007', name: 'Laptop'}));
  await readBody(admin.post('/assets', {tag: '008', name: 'Van'}));
  await backend.setPlan(admin.tenantId, 'pro', '2020-01-01');
  const page = await openApp(admin.email);
  await openModule(page, 'Assets');
  await expect(findRow(page, 'Van')).toBeVisible();
  await page.getByRole('searchbox').fill('laptop');
  await expect(findRow(page, 'Van')).toBeHidden();

  await tapButton(page, 'More actions');
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tapButton(page, 'Export this list'),
  ]);

  expect(await readFile(await download.path(), 'utf8')).toBe(
    '\uFEFFTag,Name,Category,Serial number,Condition,Assigned to,Notes\r\n"=""007""",Laptop,,,Good,,\r\n',
  );
});
