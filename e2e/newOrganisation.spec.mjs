import {
  expect,
  fillField,
  findButton,
  findRow,
  findSheet,
  findText,
  openModule,
  openTab,
  readBody,
  returnToTabs,
  searchRecords,
  selectMenuAction,
  tapButton,
  test,
} from './support/fixtures.mjs';
import {chooseSpreadsheet, openImport} from './support/importActions.mjs';

function buildLines(count, buildLine) {
  return Array.from({length: count}, (value, index) => buildLine(index + 1));
}

async function importEmployees(page, memberEmail) {
  await openImport(page, 'Employees');
  await chooseSpreadsheet(page, 'staff.csv', [
    '\uFEFFStaff list;;;;',
    '',
    ' FULL NAME ;Work email;Eintritt;salary;annual leave',
    `Ben Lee; ${memberEmail.toUpperCase()} ;03/04/2024;2.500,50;12,5`,
    ...buildLines(59, number => `Person ${number};;03/04/2024;2.500,50;20`),
  ]);
  await findRow(page, 'Eintritt').click();
  await page.getByRole('radio', {name: 'Hire date'}).click();
  await tapButton(page, 'Continue');
  await page.getByRole('radio', {name: '3 April 2024'}).click();
  await tapButton(page, 'Continue');
  await tapButton(page, 'Import 60 employees');
  await tapButton(page, 'Done');
}

async function importLeads(page) {
  await openImport(page, 'Leads');
  await chooseSpreadsheet(page, 'leads.tsv', [
    'lead name\tDeal value',
    'Zoë Müller\t$1,000.00',
    ...buildLines(499, number => `Lead ${number}\t$1,000.00`),
    '\t',
  ]);
  await tapButton(page, 'Continue');
  await tapButton(page, 'Import 500 leads');
  await tapButton(page, 'Done');
}

async function addLeadField(page, label, choice) {
  await openModule(page, 'Organisation settings');
  await findRow(page, 'Custom fields').click();
  await findRow(page, 'Leads').click();
  await tapButton(page, 'New field');
  await fillField(page, 'Name', label);
  await page.getByRole('combobox', {name: 'Type'}).selectOption('Choice');
  await fillField(page, 'Choice 1', choice);
  await tapButton(page, 'Add field');
  await expect(findRow(page, label)).toBeVisible();
}

async function openSearchResult(page, text, title) {
  await returnToTabs(page);
  await searchRecords(page, text);
  await findRow(page, title).click();
}

async function filterAuditLog(page, moduleTitle) {
  await tapButton(page, /^Filter/);
  await findSheet(page).getByRole('combobox', {name: 'Module'}).selectOption(moduleTitle);
  await tapButton(page, 'Apply');
}

test('a new organisation imports its records, adds a field, searches, approves leave and audits it', async ({
  backend,
  openApp,
}) => {
  test.slow();
  const admin = await backend.createTenant();
  const member = await backend.createMember(admin, {permissions: {leave: ['view', 'create']}});
  const page = await openApp(admin.email);

  await test.step('import 60 employees and 500 leads', async () => {
    await importEmployees(page, member.email);
    await importLeads(page);

    const {items: employees} = await readBody(admin.get('/employees', {limit: 200}));
    expect(employees).toHaveLength(60);
    expect(employees[0]).toMatchObject({hireDate: '2024-04-03', baseSalary: '2500.50'});
    const {items: totals} = await readBody(admin.get('/leads/summary'));
    expect(totals[0]).toEqual({status: 'new', count: 500, totalValue: '500000.00'});
  });

  await test.step('add a custom field and fill it on a lead found by search', async () => {
    await addLeadField(page, 'Region', 'North');
    await openSearchResult(page, 'zoe mul', /Zoë Müller/);
    await tapButton(page, 'Edit');
    await page.getByRole('combobox', {name: 'Region'}).selectOption('North');
    await tapButton(page, 'Save lead');
    await selectMenuAction(page, 'Change history');

    await expect(findRow(page, /Changed lead .*Zoë Müller/)).toContainText('Region: None → North');
    await expect(findRow(page, /Added lead .*Zoë Müller/)).toBeVisible();
  });

  await test.step("approve an imported employee's leave from the Inbox", async () => {
    await readBody(member.post('/leave', {type: 'annual', start: '2026-02-02', end: '2026-02-06'}));
    await returnToTabs(page);
    await openTab(page, 'Inbox');
    await findRow(page, 'Ben Lee').click();
    await tapButton(page, 'Approve');

    await expect(findText(page, 'Leave approved')).toBeVisible();
  });

  await test.step('see all of it in the audit log', async () => {
    await openModule(page, 'Audit log');
    await expect(findRow(page, /Changed .*leave request.*Ben Lee/)).toContainText(
      'Pending → Approved',
    );
    await expect(findRow(page, /Changed lead .*Zoë Müller/)).toBeVisible();
    await expect(findRow(page, /Added custom field .*Region/)).toBeVisible();
    await expect(findRow(page, /Added lead .*Lead \d+/)).toBeVisible();
    await filterAuditLog(page, 'Employees');
    await expect(findButton(page, /Added .*Person \d+/).first()).toBeVisible();
  });
});
