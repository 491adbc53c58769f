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

function buildLines(count, buildLine) {
  return Array.from({length: count}, (value, index) => buildLine(index + 1));
}

test('a new organisation imports 60 employees and 500 leads from untidy files', async ({
  backend,
  openApp,
}) => {
  const admin = await backend.createTenant();
  const page = await openApp(admin.email);

  await openImport(page, 'Employees');
  await chooseSpreadsheet(page, 'staff.csv', [
    '\uFEFFStaff list;;',
    '',
    ' FULL NAME ;Eintritt;salary',
    ...buildLines(60, number => `Person ${number};03/04/2024;2.500,50`),
  ]);
  await findRow(page, 'Eintritt').click();
  await page.getByRole('radio', {name: 'Hire date'}).click();
  await tapButton(page, 'Continue');
  await page.getByRole('radio', {name: '3 April 2024'}).click();
  await tapButton(page, 'Continue');
  await tapButton(page, 'Import 60 employees');
  await tapButton(page, 'Done');
  await expect(findRow(page, 'Person 1')).toBeVisible();

  await openImport(page, 'Leads');
  await chooseSpreadsheet(page, 'leads.tsv', [
    'lead name\tDeal value',
    ...buildLines(500, number => `Lead ${number}\t$1,000.00`),
    '\t',
  ]);
  await tapButton(page, 'Continue');
  await tapButton(page, 'Import 500 leads');
  await expect(findText(page, '500 leads imported')).toBeVisible();

  const {items: employees} = await readBody(admin.get('/employees', {limit: 200}));
  expect(employees).toHaveLength(60);
  expect(employees[0]).toMatchObject({hireDate: '2024-04-03', baseSalary: '2500.50'});
  const {items: totals} = await readBody(admin.get('/leads/summary'));
  expect(totals[0]).toEqual({status: 'new', count: 500, totalValue: '500000.00'});
});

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
