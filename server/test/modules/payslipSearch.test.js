import {beforeAll, describe, expect, test} from 'vitest';
import {createEmployee, createEmployeeMember} from '../support/employeeFactories.js';
import {createTenant} from '../support/factories.js';
import {createFinalisedRun, createRun, listPayslips, MARCH} from '../support/payrollFactories.js';

describe('a search of payslips', () => {
  let admin, member, run;

  beforeAll(async () => {
    ({admin} = await createTenant());
    member = await createEmployeeMember(admin, {
      permissions: {payroll: ['view']},
      fullName: 'Zoë Martin',
      baseSalary: '3000',
    });
    await createEmployee(admin, {fullName: 'Abe Martin', baseSalary: '5000'});
    ({run} = await createFinalisedRun(admin));
    await createRun(admin, MARCH);
  });

  test('finds a name in every run', async () => {
    expect(await listPayslips(admin, {search: 'zoe'})).toMatchObject([
      {employeeName: 'Zoë Martin', status: 'draft'},
      {employeeName: 'Zoë Martin', status: 'finalised'},
    ]);
  });

  test('finds a name within one run', async () => {
    expect(await listPayslips(admin, {search: 'zoe', runId: run.id})).toMatchObject([
      {employeeName: 'Zoë Martin', status: 'finalised'},
    ]);
  });

  test('finds only the finalised payslips of a member with scope "own"', async () => {
    expect(await listPayslips(member, {search: 'martin'})).toMatchObject([
      {employeeName: 'Zoë Martin', status: 'finalised'},
    ]);
  });
});
