import {captureScreen, captureSheet} from '../support/captureScreen.mjs';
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
  tapButton,
  test,
  TEST_LOGINS,
} from '../support/fixtures.mjs';

const LONG_NAME = 'Height-adjustable standing desk with a walnut top and a cable tray';

test('assets of the demo organisation', async ({openApp}) => {
  const page = await openApp(TEST_LOGINS.admin.email);
  await openModule(page, 'Assets');
  await captureScreen(page, 'assets');
  await tapButton(page, 'Filter');
  await captureScreen(page, 'assets-filter');
  await tapButton(page, 'Clear');
  await openTab(page, /^Assigned/);
  await findButton(page, / · (?!Unassigned)/)
    .first()
    .click();
  await captureScreen(page, 'asset-held');
  await captureSheet(page, 'asset-condition', /^Condition/);
  await tapButton(page, 'Edit');
  await captureScreen(page, 'asset-form');
  await tapButton(page, 'Back');
  await tapButton(page, 'Return');
  await captureScreen(page, 'asset-return');
});

test('empty, refused, offline and read-only', async ({backend, openApp}) => {
  const admin = await backend.createTenant();
  await readBody(
    admin.post('/employees', {
      fullName: 'Maximiliana Featherstonehaugh-Cholmondeley',
      hireDate: '2026-01-05',
    }),
  );
  const page = await openApp(admin.email);
  await openModule(page, 'Assets');
  await captureScreen(page, 'assets-empty');
  await readBody(admin.post('/assets', {name: LONG_NAME, tag: 'DESK-1', category: 'Furniture'}));
  await tapButton(page, 'New asset');
  await fillField(page, 'Name', 'Desk');
  await fillField(page, 'Tag', 'desk-1');
  await tapButton(page, 'Add asset');
  await expect(findText(page, 'Another asset already has this tag.')).toBeVisible();
  await captureScreen(page, 'asset-form-refused');
  await tapButton(page, 'Back');
  await tapButton(page, 'Discard');
  await findRow(page, LONG_NAME).click();
  await tapButton(page, 'Assign');
  await captureScreen(page, 'asset-assign');
  await page.context().setOffline(true);
  await findSheet(page).getByRole('radio').click();
  await captureScreen(page, 'asset-waiting');
  await page.context().setOffline(false);
  await expect(findText(page, 'Waiting to sync')).toHaveCount(0);
  await backend.setPlan(admin.tenantId, 'pro', '2020-01-01');
  await page.reload();
  await openModule(page, 'Assets');
  await findRow(page, LONG_NAME).click();
  await captureScreen(page, 'asset-read-only');
});
