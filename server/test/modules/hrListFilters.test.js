import {beforeAll, expect, test} from 'vitest';
import {uploadDocument} from '../support/documentFactories.js';
import {createEmployee} from '../support/employeeFactories.js';
import {createTenant, listFieldValues, readBody} from '../support/factories.js';
import {createLeaveRequest, createUnpaidLeave} from '../support/leaveFactories.js';
import {createRun, FEBRUARY, MARCH} from '../support/payrollFactories.js';

let admin;

beforeAll(async () => {
  ({admin} = await createTenant());
  await createEmployee(admin, {fullName: 'Ben Lee'});
  const {id: employeeId} = await createEmployee(admin, {
    fullName: 'Rita Silva',
    email: 'rita@example.com',
    title: 'Fitter',
    hireDate: '2024-05-01',
    baseSalary: '3000',
  });
  await createUnpaidLeave(admin, {employeeId}, '2026-02-02', '2026-02-03');
  await createLeaveRequest(admin, {employeeId, type: 'sick', start: '2026-02-05'});
  await createRun(admin, FEBRUARY);
  await createRun(admin, MARCH);
  await readBody(uploadDocument(admin, {employeeId, fileName: 'Contract.pdf'}));
  await readBody(
    uploadDocument(admin, {employeeId, fileName: 'Visa.pdf', expiresOn: '2030-01-31'}),
  );
});

test.each([
  ['/employees', {email: 'Rita@Example.com'}, 'fullName', 'Rita Silva'],
  ['/employees', {fullName: 'Ben Lee'}, 'fullName', 'Ben Lee'],
  ['/employees', {title: 'Fitter'}, 'fullName', 'Rita Silva'],
  ['/employees', {hireDate: '2024-05-01'}, 'fullName', 'Rita Silva'],
  ['/leave', {start: '2026-02-05'}, 'type', 'sick'],
  ['/leave', {end: '2026-02-03'}, 'type', 'unpaid'],
  ['/payroll', {periodStart: '2026-02-01'}, 'totalNet', '2700.00'],
  ['/payslips', {periodEnd: '2026-03-31'}, 'net', '3000.00'],
  ['/documents', {expiresOn: '2030-01-31'}, 'fileName', 'Visa.pdf'],
  ['/documents', {fileName: 'Contract.pdf'}, 'fileName', 'Contract.pdf'],
])('%s filters by %j', async (path, filter, field, expectedValue) => {
  expect(await listFieldValues(admin, path, field, filter)).toEqual([expectedValue]);
});

test('/leave filters by approverId', async () => {
  const types = await listFieldValues(admin, '/leave', 'type', {approverId: admin.userId});

  expect(types).toEqual(['unpaid']);
});
