import {buffer} from 'node:stream/consumers';
import {createDocument, PASS_IMAGE, pickFile} from './support/documentActions.mjs';
import {
  expect,
  fillField,
  findRow,
  findText,
  openModule,
  pickDate,
  pickOption,
  readBody,
  selectMenuAction,
  tapButton,
  test,
} from './support/fixtures.mjs';

async function createAdminAndEmployee(backend) {
  const admin = await backend.createTenant();
  const employee = await readBody(
    admin.post('/employees', {fullName: 'Zoë Adler', hireDate: '2025-01-06'}),
  );
  return {admin, employee};
}

async function fillUploadForm(page, file) {
  await openModule(page, 'Documents');
  await tapButton(page, 'New document');
  await pickFile(page, file);
  await pickOption(page, 'Employee', 'Zoë Adler');
  await fillField(page, 'Category', 'Identification');
}

test('uploads a document offline, and downloads the same bytes later', async ({
  backend,
  openApp,
}) => {
  const {admin} = await createAdminAndEmployee(backend);
  const page = await openApp(admin.email);
  await fillUploadForm(page, PASS_IMAGE);

  await page.context().setOffline(true);
  await tapButton(page, 'Upload');
  await expect(findRow(page, PASS_IMAGE.name)).toContainText('Waiting to sync');
  await page.context().setOffline(false);
  await expect(findRow(page, PASS_IMAGE.name)).not.toContainText(/Waiting to sync|%/);
  await findRow(page, PASS_IMAGE.name).click();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tapButton(page, 'Save or share'),
  ]);

  expect(await buffer(await download.createReadStream())).toEqual(PASS_IMAGE.buffer);
});

test('explains the refusal of a text file that is named like a PDF', async ({backend, openApp}) => {
  const {admin} = await createAdminAndEmployee(backend);
  const page = await openApp(admin.email);
  const file = {name: 'notes.pdf', mimeType: 'application/pdf', buffer: Buffer.from('Notes')};
  await fillUploadForm(page, file);

  await tapButton(page, 'Upload');

  await expect(findText(page, /^This isn't a PDF or a supported image/)).toBeVisible();
});

test("flags a document on the employee's page once it expires within 30 days", async ({
  backend,
  openApp,
}) => {
  const {admin, employee} = await createAdminAndEmployee(backend);
  await createDocument(admin, {employeeId: employee.id});
  const page = await openApp(admin.email, {time: '2026-02-02T10:00:00Z'});
  await openModule(page, 'Employees');
  await findRow(page, 'Zoë Adler').click();

  await tapButton(page, `Details of ${PASS_IMAGE.name}`);
  await tapButton(page, 'Edit');
  await pickDate(page, 'Expiry date', '2026-03-04');
  await tapButton(page, 'Save document');
  await expect(findText(page, 'Document saved')).toBeVisible();
  await tapButton(page, 'Back');

  await expect(findRow(page, PASS_IMAGE.name)).toContainText('Expires in 30 days');
});

test('filters by employee', async ({backend, openApp}) => {
  const {admin, employee} = await createAdminAndEmployee(backend);
  const colleague = await readBody(
    admin.post('/employees', {fullName: 'Ben Lee', hireDate: '2025-01-06'}),
  );
  await createDocument(admin, {employeeId: employee.id, fileName: 'Visa.jpg'});
  await createDocument(admin, {employeeId: colleague.id, fileName: 'Licence.jpg'});
  const page = await openApp(admin.email);
  await openModule(page, 'Documents');

  await tapButton(page, 'Filter');
  await pickOption(page, 'Employee', 'Ben Lee');
  await tapButton(page, 'Apply');

  await expect(findText(page, /\.jpg$/)).toHaveText(['Licence.jpg']);
});

test('deletes a document', async ({backend, openApp}) => {
  const {admin, employee} = await createAdminAndEmployee(backend);
  await createDocument(admin, {employeeId: employee.id});
  const page = await openApp(admin.email);
  await openModule(page, 'Documents');

  await tapButton(page, `Details of ${PASS_IMAGE.name}`);
  await selectMenuAction(page, 'Delete document');
  await tapButton(page, 'Delete');

  await expect(findText(page, 'Document deleted')).toBeVisible();
  expect(await readBody(admin.get('/documents'))).toMatchObject({items: []});
});
