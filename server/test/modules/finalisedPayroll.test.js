import {describe, expect, test} from 'vitest';
import {createEmployee, createTenantWithEmployee} from '../support/employeeFactories.js';
import {listOutcomes, readBody} from '../support/factories.js';
import {
  createApprovedLeave,
  createLeaveRequest,
  createUnpaidLeave,
} from '../support/leaveFactories.js';
import {createFinalisedRun, listPayslips} from '../support/payrollFactories.js';
import {queryAsMember, queryAsOwner} from '../support/server.js';

describe('a finalised run', () => {
  test('cannot be recalculated or deleted', async () => {
    const {admin} = await createTenantWithEmployee();
    const {run} = await createFinalisedRun(admin);

    const outcomes = await listOutcomes([
      admin.post(`/payroll/${run.id}/recalculate`),
      admin.delete(`/payroll/${run.id}`),
    ]);

    expect(outcomes).toEqual(['payroll_finalised', 'payroll_finalised']);
  });

  test("keeps the payslip's own name and salary", async () => {
    const {admin, employee} = await createTenantWithEmployee();
    await createFinalisedRun(admin);

    await readBody(
      admin.patch(`/employees/${employee.employeeId}`, {
        fullName: 'Cara Married',
        baseSalary: '9000',
      }),
    );

    expect(await listPayslips(employee)).toMatchObject([
      {employeeName: 'Cara Example', base: '3000.00'},
    ]);
  });

  test.each([
    `update payroll_runs set status = 'draft' where id = $1`,
    `update payroll_runs set finalised_by = null where id = $1`,
    `delete from payroll_runs where id = $1`,
    `update payslips set base = base + 1, net = net + 1 where run_id = $1`,
    `delete from payslips where run_id = $1`,
    `insert into payroll_omissions select tenant_id, id, id, 'X', 'noSalary' from payroll_runs where id = $1`,
  ])('makes the database refuse even its owner: %s', async statement => {
    const {admin} = await createTenantWithEmployee();
    const {run} = await createFinalisedRun(admin);

    await expect(queryAsOwner(statement, [run.id])).rejects.toMatchObject({
      constraint: 'payroll_finalised',
    });
  });

  test('is deleted with its tenant', async () => {
    const {admin, employee} = await createTenantWithEmployee();
    await createEmployee(admin);
    await createApprovedLeave(admin, employee);
    const {run} = await createFinalisedRun(admin);

    await queryAsMember(admin, 'delete from tenants');

    expect(await queryAsOwner('select id from payslips where run_id = $1', [run.id])).toEqual([]);
  });

  test('follows an anonymised user id', async () => {
    const {admin, employee} = await createTenantWithEmployee();
    await createApprovedLeave(admin, employee);
    const {run} = await createFinalisedRun(admin);

    await queryAsOwner('delete from sessions where user_id = $1', [admin.userId]);
    await queryAsOwner('update users set id = $2 where id = $1', [admin.userId, run.id]);

    expect(
      await queryAsOwner('select finalised_by from payroll_runs where id = $1', [run.id]),
    ).toEqual([{finalised_by: run.id}]);
  });
});

describe('leave in a finalised period', () => {
  test('refuses to cancel approved unpaid leave', async () => {
    const {admin, employee} = await createTenantWithEmployee();
    const {id} = await createUnpaidLeave(admin, employee, '2026-02-26', '2026-03-03');
    await createFinalisedRun(admin);

    expect(await admin.post(`/leave/${id}/cancel`)).toMatchObject({
      status: 409,
      body: {code: 'leave_locked_by_payroll'},
    });
  });

  test.each([
    ['unpaid leave', {type: 'unpaid'}, 'leave_locked_by_payroll'],
    ['annual leave', {type: 'annual'}, 'ok'],
    [
      'unpaid leave with only a weekend day in it',
      {type: 'unpaid', start: '2026-02-28', end: '2026-03-02'},
      'ok',
    ],
  ])('answers the approval of %s', async (_, fields, outcome) => {
    const {admin, employee} = await createTenantWithEmployee();
    const {id} = await createLeaveRequest(employee, fields);
    await createFinalisedRun(admin);

    expect(await listOutcomes([admin.post(`/leave/${id}/approve`)])).toEqual([outcome]);
  });
});
