import {captureNoMatches, captureRowSheet, captureScreen} from '../support/captureScreen.mjs';
import {createDocument} from '../support/documentActions.mjs';
import {
  expect,
  findButton,
  findRow,
  findSheet,
  openModule,
  openTab,
  readBody,
  tapButton,
  test,
} from '../support/fixtures.mjs';

const TIME = '2026-02-03T10:00:00Z';
const LONG_NAME = 'Maximiliana Wolfeschlegelsteinhausen-Bergerdorff';
const LONG_TEXT = 'Recertification of the high-voltage switching authorisation, northern region';

async function createTenantWithLongTexts(backend) {
  backend.clock.setTime(TIME);
  const admin = await backend.createTenant();
  const {id: employeeId} = await readBody(
    admin.post('/employees', {
      fullName: LONG_NAME,
      hireDate: '2020-01-06',
      leaveBalance: {annual: 125.75},
    }),
  );
  const dates = {start: '2026-12-21', end: '2027-01-29'};
  await readBody(admin.post('/leave', {employeeId, type: 'annual', ...dates, reason: LONG_TEXT}));
  const checkIn = '2026-02-03T09:45:00Z';
  await readBody(admin.post('/attendance/corrections', {employeeId, checkIn, reason: LONG_TEXT}));
  await createDocument(admin, {
    employeeId,
    fileName: `${LONG_TEXT}.jpg`,
    category: 'Health, safety and environment certificates',
    expiresOn: '2026-02-20',
  });
  return admin;
}

test('long texts and no matches', async ({backend, openApp}) => {
  const admin = await createTenantWithLongTexts(backend);
  const page = await openApp(admin.email, {time: TIME});

  await openModule(page, 'Attendance');
  await captureScreen(page, 'attendance-roster-long');
  await captureRowSheet(page, 'attendance-day-long', LONG_NAME);
  await tapButton(page, 'Search');
  await captureNoMatches(page, 'attendance');

  await openModule(page, 'Leave');
  await findRow(page, LONG_NAME).click();
  await expect(findSheet(page)).toContainText(LONG_TEXT);
  await captureScreen(page, 'leave-decision-long');
  await tapButton(page, 'Close');
  await openTab(page, 'Everyone');
  await captureScreen(page, 'leave-all-long');
  await captureNoMatches(page, 'leave');

  await openModule(page, 'Documents');
  await captureScreen(page, 'documents-list-long');
  await findButton(page, /^Details of/).click();
  await captureScreen(page, 'documents-detail-long');
  await tapButton(page, 'Back');
  await captureNoMatches(page, 'documents');
});
