import {expect, findButton, readBody, returnToTabs, tapButton, test} from './support/fixtures.mjs';

test('each figure opens the records that it counts', async ({backend, openApp}) => {
  const admin = await backend.createTenant();
  const {id: employeeId} = await readBody(
    admin.post('/employees', {fullName: 'Sample Cole', hireDate: '2026-01-05'}),
  );
  for (const [path, body] of [
    ['/tasks', {title: 'Sample open task', assigneeId: null}],
    ['/tasks', {title: 'Sample done task', status: 'done'}],
    ['/tickets', {subject: 'Sample ticket'}],
    ['/leave', {employeeId, type: 'unpaid', start: '2026-02-09', end: '2026-02-10'}],
    ['/leads', {name: 'Sample new lead'}],
    ['/leads', {name: 'Sample qualified lead', status: 'qualified'}],
  ]) {
    await readBody(admin.post(path, body));
  }
  const page = await openApp(admin.email);

  for (const [figureLabel, expectedRow] of [
    ['1 Open tasks', /Sample open task/],
    ['1 Open tickets', /Sample ticket/],
    ['1 Pending leave', /Sample Cole/],
    ['Qualified: 1 lead', /Sample qualified lead/],
  ]) {
    await tapButton(page, figureLabel);
    await expect(findButton(page, /Sample/)).toHaveText([expectedRow]);
    await returnToTabs(page);
  }
});
