import {createTenantWithEmployee} from './support/employeeData.mjs';
import {
  expect,
  findRow,
  findSheet,
  findText,
  openModule,
  openSetting,
  openTab,
  readBody,
  tapButton,
  test,
} from './support/fixtures.mjs';
import {queueTaskOffline} from './support/taskActions.mjs';

const SMALL_SCREEN = {viewport: {width: 320, height: 640}};
const LONG_ROLE_NAME = 'Regional customer success and onboarding coordinator';

function isTruncated(locator) {
  return locator.evaluate(
    element =>
      element.scrollHeight > element.clientHeight || element.scrollWidth > element.clientWidth,
  );
}

/** The text of each line that the browser lays out in the element's only text node. */
function listLines(locator) {
  return locator.evaluate(({firstChild: textNode}) => {
    const linesByTop = new Map();
    const range = document.createRange();
    [...textNode.data].forEach((character, index) => {
      range.setStart(textNode, index);
      range.setEnd(textNode, index + 1);
      const {top} = range.getBoundingClientRect();
      linesByTop.set(top, (linesByTop.get(top) ?? '') + character);
    });
    return [...linesByTop.values()].map(line =>
      line
        .replace(/\u2060/g, '')
        .replace(/\s/g, ' ')
        .trim(),
    );
  });
}

test('a banner breaks between its sentences', async ({backend, openApp}) => {
  const admin = await backend.createTenant();
  const page = await openApp(admin.email, SMALL_SCREEN);

  await queueTaskOffline(page, 'Order paper');

  expect(await listLines(findText(page, /You're offline/))).toEqual([
    "You're offline.",
    '1 change will sync later.',
  ]);
});

test('the days of the work week fill two rows', async ({backend, openApp}) => {
  const admin = await backend.createTenant();
  const page = await openApp(admin.email, SMALL_SCREEN);
  await openSetting(page, 'Organisation settings');

  await tapButton(page, 'Edit');

  const getDayBox = name => page.getByRole('checkbox', {name}).boundingBox();
  const [thursday, sunday] = [await getDayBox('Thursday'), await getDayBox('Sunday')];
  expect([thursday, sunday].map(({x, width}) => Math.round(x + width))).toEqual([304, 304]);
});

for (const title of ['Users & invites', 'Roles']) {
  test(`${title} shows a long role name in full`, async ({backend, openApp}) => {
    const admin = await backend.createTenant();
    await backend.createMember(admin, {roleName: LONG_ROLE_NAME});
    const page = await openApp(admin.email, SMALL_SCREEN);

    await openModule(page, title);

    expect(await isTruncated(findText(page, LONG_ROLE_NAME))).toBe(false);
  });
}

test('the dates of a colleague who is also away stay on one line', async ({backend, openApp}) => {
  const time = '2026-01-26T10:00:00Z';
  backend.clock.setTime(time);
  const {admin, member, employee} = await createTenantWithEmployee(backend);
  const colleague = await readBody(
    admin.post('/employees', {fullName: 'Caroline Dean', hireDate: '2025-01-06'}),
  );
  const leave = {type: 'unpaid', start: '2026-02-23', end: '2026-03-03'};
  await readBody(member.post('/leave', {employeeId: employee.id, ...leave}));
  await readBody(admin.post('/leave', {employeeId: colleague.id, ...leave}));
  const page = await openApp(admin.email, {time, ...SMALL_SCREEN});
  await openModule(page, 'Leave');
  await openTab(page, 'Approvals');

  await findRow(page, 'Ben Lee').click();

  expect(await listLines(findSheet(page).getByText(/^Caroline Dean/))).toEqual([
    'Caroline Dean has also asked for',
    '23 Feb – 3 Mar.',
  ]);
});

test('the tab of terminated employees shows their status in full', async ({backend, openApp}) => {
  const admin = await backend.createTenant();
  const page = await openApp(admin.email, SMALL_SCREEN);

  await openModule(page, 'Employees');

  expect(await isTruncated(page.getByRole('tab').getByText('Terminated'))).toBe(false);
});
