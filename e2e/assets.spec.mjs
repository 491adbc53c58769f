import {
  expect,
  findButton,
  findRow,
  findSheet,
  findText,
  openModule,
  readBody,
  tapButton,
  test,
} from './support/fixtures.mjs';

async function createLaptopAndEmployees(backend) {
  const admin = await backend.createTenant();
  const createEmployee = fullName =>
    readBody(admin.post('/employees', {fullName, hireDate: '2026-01-05'}));
  return {
    admin,
    laptop: await readBody(admin.post('/assets', {name: 'Laptop', tag: 'IT-1'})),
    xena: await createEmployee('Xena Cole'),
    yusuf: await createEmployee('Yusuf Demir'),
  };
}

async function openLaptop(page) {
  await openModule(page, 'Assets');
  await findRow(page, 'Laptop').click();
}

async function assignTo(page, employeeName) {
  await tapButton(page, 'Assign');
  await findSheet(page).getByRole('radio', {name: employeeName}).click();
}

test('12. Asset assignment', async ({backend, openApp}) => {
  const {admin, laptop, yusuf} = await createLaptopAndEmployees(backend);
  const page = await openApp(admin.email);
  await openLaptop(page);
  await assignTo(page, 'Xena Cole');

  await expect(findButton(page, 'Assign')).toBeDisabled();
  await expect(findText(page, 'Xena Cole has to return it first.')).toBeVisible();

  await tapButton(page, 'Return');
  await tapButton(page, 'Record return');
  await assignTo(page, 'Yusuf Demir');

  await expect(findText(page, 'Assigned to Yusuf Demir')).toBeVisible();
  await expect
    .poll(() => readBody(admin.get(`/assets/${laptop.id}`)))
    .toMatchObject({assignedEmployeeId: yusuf.id});
});

test('explains an offline assignment that another device overtook', async ({backend, openApp}) => {
  const {admin, laptop, xena} = await createLaptopAndEmployees(backend);
  const page = await openApp(admin.email);
  const namesResponse = page.waitForResponse(/\/directory\/employees/);
  await openLaptop(page);
  await (await namesResponse).finished();
  await page.context().setOffline(true);
  await assignTo(page, 'Yusuf Demir');
  await expect(findText(page, 'Assigned to Yusuf Demir')).toBeVisible();

  await readBody(admin.post(`/assets/${laptop.id}/assign`, {employeeId: xena.id}));
  await page.context().setOffline(false);

  await expect(findText(page, /Somebody holds this asset/)).toBeVisible();
  await expect(findRow(page, 'Held by')).toContainText('Xena Cole');
});
