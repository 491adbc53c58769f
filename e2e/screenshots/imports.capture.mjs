import {captureScreen} from '../support/captureScreen.mjs';
import {
  expect,
  fillField,
  findRow,
  findText,
  openModule,
  readBody,
  tapButton,
  test,
} from '../support/fixtures.mjs';
import {chooseSpreadsheet, openImport} from '../support/importActions.mjs';

const LINES = [
  'Trade fair contacts',
  'Contact name;Organisation;Email address;Stand;Deal value;Next follow-up',
  'Elena Rossi;Rossi Interiors;elena@rossi.example;B12;1.250;03/04/2027',
  'Maximiliana Featherstonehaugh-Cholmondeley;Cholmondeley and Daughters;max@cholmondeley.example;C4;950.000;05/04/2027',
  'Tom Baker;;;A1;;',
];

test('an import from the menu to the result', async ({backend, openApp}) => {
  test.slow();
  const admin = await backend.createTenant();
  await readBody(admin.post('/leads', {name: 'Tom Baker'}));
  const page = await openApp(admin.email);
  await openModule(page, 'Leads');
  await tapButton(page, 'More actions');
  await captureScreen(page, 'transfer-menu');
  await tapButton(page, 'Import from a spreadsheet');
  await captureScreen(page, 'import-file');
  await chooseSpreadsheet(page, 'Trade fair contacts.csv', LINES);
  await expect(findText(page, 'Match the columns')).toBeVisible();
  await captureScreen(page, 'import-columns');
  await findRow(page, 'Stand').click();
  await captureScreen(page, 'import-column-sheet');
  await page.getByRole('radio', {name: "Don't import"}).click();
  await tapButton(page, 'Continue');
  await page.getByRole('radio', {name: /^1250/}).click();
  await page.getByRole('radio', {name: '3 April 2027'}).click();
  await captureScreen(page, 'import-questions');
  await tapButton(page, 'Continue');
  await expect(findText(page, 'Ready to import')).toBeVisible();
  await captureScreen(page, 'import-review');

  // Two rows save at once, so the request is held back and its progress is scripted.
  const heldRoute = new Promise(resolve => page.route('**/imports/leads', resolve, {times: 1}));
  await page.route('**/imports/progress', async route =>
    route.fulfill({
      response: await route.fetch(),
      json: {isRunning: true, savedRowCount: 1, rowCount: 2},
    }),
  );
  await tapButton(page, 'Import 2 leads');
  await expect(findText(page, '1 of 2')).toBeVisible();
  await captureScreen(page, 'import-saving');
  await (await heldRoute).continue();
  await expect(findText(page, '2 leads imported')).toBeVisible();
  await captureScreen(page, 'import-done');
  await page.unrouteAll({behavior: 'ignoreErrors'});
});

test('a refused file, problems and offline', async ({backend, openApp}) => {
  const admin = await backend.createTenant();
  const page = await openApp(admin.email);
  await openImport(page, 'Employees');
  await chooseSpreadsheet(page, 'staff.csv', Buffer.from('Name\nZoë', 'latin1'));
  await expect(findText(page, /CSV UTF-8/)).toBeVisible();
  await captureScreen(page, 'import-refused');
  await chooseSpreadsheet(page, 'staff.csv', [
    'Name,Email,Start date,Status,Manager',
    'Ann Lee,ann.lee,2024-01-08,Active,',
    'Ben Okafor,,31/02/2024,Retired,Ann Li',
  ]);
  await tapButton(page, 'Continue');
  await expect(findText(page, '4 problems to fix')).toBeVisible();
  await captureScreen(page, 'import-problems');
  await page.context().setOffline(true);
  await expect(findText(page, 'You need to be online for this.')).toBeVisible();
  await captureScreen(page, 'import-offline');
});

test('a bank statement', async ({backend, openApp}) => {
  const admin = await backend.createTenant();
  const page = await openApp(admin.email);
  await openImport(page, 'Accounting');
  await chooseSpreadsheet(page, 'statement.csv', [
    'Date,Description,Amount,Balance',
    '13/03/2026,CARD 2231,-18.40,81.60',
    '16/03/2026,INVOICE 15,2400.00,2481.60',
  ]);
  await findRow(page, /^Account/).click();
  await fillField(page, 'Account', 'Bank');
  await captureScreen(page, 'import-default-sheet');
  await tapButton(page, 'Use for every row');
  await captureScreen(page, 'import-statement');
  await findRow(page, /^Category/).click();
  await fillField(page, 'Category', 'To sort');
  await tapButton(page, 'Use for every row');
  await tapButton(page, 'Continue');
  await tapButton(page, 'Import 2 entries');
  await expect(findText(page, '2 entries imported')).toBeVisible();
});
