import {captureScreen} from '../support/captureScreen.mjs';
import {
  expect,
  findRow,
  findText,
  openModule,
  readBody,
  tapButton,
  test,
} from '../support/fixtures.mjs';

const FIELDS = [
  {label: 'Tier', type: 'choice', isRequired: true, choices: [{label: 'Gold'}, {label: 'Silver'}]},
  {label: 'Purchase order reference for the annual maintenance contract', type: 'text'},
  {label: 'Seats', type: 'number'},
  {label: 'Renews on', type: 'date'},
  {label: 'Signed an NDA', type: 'boolean', isRequired: true},
  {label: 'Fax', type: 'text'},
];

test('defining and filling custom fields', async ({backend, openApp}) => {
  const admin = await backend.createTenant();
  const fields = [];
  for (const field of FIELDS) {
    fields.push(await readBody(admin.post('/custom-fields', {collection: 'accounts', ...field})));
  }
  const values = [fields[0].choices[0].id, 'PO-2027-0042', 120, '2027-06-30', true];
  const customFields = Object.fromEntries(values.map((value, index) => [fields[index].id, value]));
  await readBody(admin.post('/accounts', {name: 'Birch Dental', customFields}));
  const page = await openApp(admin.email);

  await openModule(page, 'Organisation');
  await findRow(page, 'Custom fields').click();
  await captureScreen(page, 'fields-modules');
  await findRow(page, 'Leads').click();
  await captureScreen(page, 'fields-empty');
  await tapButton(page, 'New field');
  await captureScreen(page, 'fields-new');
  await tapButton(page, 'Back');
  await tapButton(page, 'Back');
  await findRow(page, 'Customers').click();
  await findRow(page, 'Tier').click();
  await captureScreen(page, 'fields-edit');
  await tapButton(page, 'Back');
  await findRow(page, 'Fax').click();
  await tapButton(page, 'Archive field');
  await captureScreen(page, 'fields-list');
  await page.context().setOffline(true);
  await tapButton(page, 'Reorder');
  await tapButton(page, 'Move Seats up');
  await captureScreen(page, 'fields-reorder-offline');
  await page.context().setOffline(false);

  await openModule(page, 'Customers');
  await findRow(page, 'Birch Dental').click();
  await captureScreen(page, 'fields-detail');
  await tapButton(page, 'Back');
  await tapButton(page, 'New customer');
  await tapButton(page, 'Add customer');
  await expect(findText(page, 'This is required.')).toHaveCount(3);
  await findText(page, 'This is required.').last().scrollIntoViewIfNeeded();
  await captureScreen(page, 'fields-form-refused');
});
