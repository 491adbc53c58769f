import {captureScreen} from '../support/captureScreen.mjs';
import {PASS_IMAGE, pickFile} from '../support/documentActions.mjs';
import {
  expect,
  fillField,
  findButton,
  findRow,
  findText,
  openModule,
  openTab,
  pickOption,
  tapButton,
  test,
  TEST_LOGINS,
} from '../support/fixtures.mjs';

function padImage(byteCount) {
  return {...PASS_IMAGE, buffer: Buffer.concat([PASS_IMAGE.buffer], byteCount)};
}

async function limitUploadSpeed(page, uploadThroughput) {
  const session = await page.context().newCDPSession(page);
  await session.send('Network.enable');
  await session.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 0,
    downloadThroughput: -1,
    uploadThroughput,
  });
}

test('list and detail', async ({openApp}) => {
  const page = await openApp(TEST_LOGINS.hrManager.email);
  await openModule(page, 'Documents');
  await captureScreen(page, 'documents-list');
  await openTab(page, 'Needs renewing');
  await captureScreen(page, 'documents-flagged');
  await findButton(page, /^Details of/)
    .first()
    .click();
  await captureScreen(page, 'documents-detail');
  await tapButton(page, 'Edit');
  await captureScreen(page, 'documents-edit');
});

test("an employee's own documents and the viewer", async ({openApp}) => {
  const page = await openApp(TEST_LOGINS.employee.email);
  await openModule(page, 'Documents');
  await captureScreen(page, 'documents-own');

  await page.route('**/content', route => route.fulfill({status: 500}), {times: 1});
  await findRow(page, 'Site pass.png').click();
  await expect(findButton(page, 'Try again')).toBeVisible();
  await captureScreen(page, 'documents-viewer-failed');
  await tapButton(page, 'Try again');
  await expect(findButton(page, 'Save or share')).toBeVisible();
  await captureScreen(page, 'documents-viewer');

  await tapButton(page, 'Back');
  await page.context().setOffline(true);
  await findRow(page, 'Site pass.png').click();
  await expect(findText(page, 'Not available offline')).toBeVisible();
  await captureScreen(page, 'documents-viewer-offline');
});

test('upload', async ({openApp}) => {
  const page = await openApp(TEST_LOGINS.hrManager.email);
  await openModule(page, 'Documents');
  await tapButton(page, 'New document');
  await captureScreen(page, 'documents-form');
  await pickFile(page, padImage(21 * 1024 ** 2));
  await expect(findText(page, /^This file is 21 MB/)).toBeVisible();
  await captureScreen(page, 'documents-form-refused');

  await pickFile(page, padImage(3 * 1024 ** 2));
  await pickOption(page, 'Employee', 'Dan Walsh');
  await fillField(page, 'Category', 'Identification');
  await limitUploadSpeed(page, 100_000);
  await tapButton(page, 'Upload');
  await expect(page.getByRole('progressbar', {name: 'Uploading'})).toBeVisible();
  await expect(findButton(page, 'New document')).toBeVisible();
  await captureScreen(page, 'documents-uploading');
});

test('empty', async ({backend, openApp}) => {
  const admin = await backend.createTenant();
  const page = await openApp(admin.email);
  await openModule(page, 'Documents');
  await captureScreen(page, 'documents-empty');
});
