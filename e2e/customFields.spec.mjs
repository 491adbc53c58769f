import {
  expect,
  fillField,
  findRow,
  findText,
  openModule,
  readBody,
  tapButton,
  test,
} from './support/fixtures.mjs';

function createField(admin, fields) {
  return readBody(admin.post('/custom-fields', {collection: 'leads', type: 'text', ...fields}));
}

test('an admin adds a required choice, which a new customer then needs', async ({
  backend,
  openApp,
}) => {
  const admin = await backend.createTenant();
  const page = await openApp(admin.email);
  await openModule(page, 'Organisation');
  await findRow(page, 'Custom fields').click();
  await findRow(page, 'Customers').click();
  await tapButton(page, 'New field');
  await fillField(page, 'Name', 'Tier');
  await page.getByRole('combobox', {name: 'Type'}).selectOption('Choice');
  await fillField(page, 'Choice 1', 'Gold');
  await page.getByRole('switch', {name: 'Required'}).click();
  await tapButton(page, 'Add field');
  await expect(findRow(page, 'Tier')).toContainText('1 choice · Required');

  await openModule(page, 'Customers');
  await tapButton(page, 'New customer');
  await fillField(page, 'Name', 'Birch Dental');
  await tapButton(page, 'Add customer');
  await expect(findText(page, 'This is required.')).toBeVisible();
  await page.getByRole('combobox', {name: 'Tier'}).selectOption('Gold');
  await tapButton(page, 'Add customer');
  await findRow(page, 'Birch Dental').click();

  await expect(findText(page, 'Gold')).toBeVisible();
});

test("an offline edit of one custom field keeps another device's edit of a second", async ({
  backend,
  openApp,
}) => {
  const admin = await backend.createTenant();
  const lead = await readBody(admin.post('/leads', {name: 'Elena Rossi'}));
  const region = await createField(admin, {label: 'Region', isRequired: true});
  const rating = await createField(admin, {label: 'Rating', type: 'number'});
  const page = await openApp(admin.email);
  await openModule(page, 'Leads');
  await expect(findRow(page, 'Elena Rossi')).toBeVisible();

  await page.context().setOffline(true);
  await findRow(page, 'Elena Rossi').click();
  await tapButton(page, 'Edit');
  await fillField(page, 'Rating', '4,5');
  await tapButton(page, 'Save lead');
  await expect(findText(page, '4.5')).toBeVisible();
  await readBody(admin.patch(`/leads/${lead.id}`, {customFields: {[region.id]: 'North'}}));
  await page.context().setOffline(false);

  await expect
    .poll(async () => (await readBody(admin.get(`/leads/${lead.id}`))).customFields)
    .toEqual({[region.id]: 'North', [rating.id]: 4.5});
});
