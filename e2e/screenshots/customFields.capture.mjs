import {captureScreen} from '../support/captureScreen.mjs';
import {
  expect,
  findButton,
  findRow,
  findText,
  openModule,
  readBody,
  signIn,
  tapButton,
  test,
} from '../support/fixtures.mjs';
import {answerWithProblem} from '../support/network.mjs';

const FIELDS = [
  {label: 'Tier', type: 'choice', isRequired: true, choices: [{label: 'Gold'}, {label: 'Silver'}]},
  {label: 'Purchase order reference for the annual maintenance contract', type: 'text'},
  {label: 'Seats', type: 'number'},
  {label: 'Renews on', type: 'date'},
  {label: 'Signed an NDA', type: 'boolean', isRequired: true},
  {label: 'Fax', type: 'text'},
];

async function openCustomFields(page) {
  await openModule(page, 'Organisation');
  await findRow(page, 'Custom fields').click();
}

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

  await openCustomFields(page);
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

test('loading and failed', async ({backend, openApp}) => {
  const admin = await backend.createTenant();
  const page = await openApp(null);
  let releaseRequests;
  const release = new Promise(resolve => (releaseRequests = resolve));
  await page.route(`${backend.apiUrl}/custom-fields*`, async route => {
    await release;
    await answerWithProblem(route, 503, 'database_unavailable');
  });
  await signIn(page, admin.email);

  await openCustomFields(page);
  await captureScreen(page, 'fields-loading', {isLoading: true});
  releaseRequests();
  await expect(findButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'fields-failed');
});

test('a read-only plan', async ({backend, openApp}) => {
  const admin = await backend.createTenant();
  await readBody(admin.post('/custom-fields', {collection: 'accounts', ...FIELDS[0]}));
  await backend.setPlan(admin.tenantId, 'pro', '2020-01-01');
  const page = await openApp(admin.email);

  await openCustomFields(page);
  await findRow(page, 'Customers').click();
  await expect(findButton(page, 'New field')).toBeDisabled();
  await captureScreen(page, 'fields-read-only');
});
