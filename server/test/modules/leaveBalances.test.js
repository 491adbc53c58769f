import {beforeEach, describe, expect, test} from 'vitest';
import {
  createEmployee,
  createEmployeeMember,
  createTenantWithEmployee,
} from '../support/employeeFactories.js';
import {createMember, listFieldValues, listOutcomes, readBody} from '../support/factories.js';
import {createApprovedLeave, getBalance} from '../support/leaveFactories.js';
import {server} from '../support/server.js';

const NEW_YEAR = {annualAllowance: 25, carryOverCap: 4};

beforeEach(() => server.clock.setTime('2026-01-15T12:00:00Z'));

function sendAdjustment(client, {employeeId}, fields) {
  return client.post('/leave/adjustments', {
    employeeId,
    type: 'annual',
    days: 1.5,
    reason: 'Worked a Saturday',
    ...fields,
  });
}

describe('balances', () => {
  test('explains a balance in its history', async () => {
    const {admin, employee} = await createTenantWithEmployee();
    const {id} = await createApprovedLeave(admin, employee);
    await readBody(sendAdjustment(admin, employee));
    await readBody(employee.post(`/leave/${id}/cancel`));

    const {items} = await readBody(employee.get('/leave/history'));

    expect(items).toMatchObject([
      {kind: 'refund', days: 5, balanceAfter: 11.5, requestStart: '2026-02-02'},
      {kind: 'adjustment', days: 1.5, balanceAfter: 6.5, reason: 'Worked a Saturday'},
      {kind: 'approval', days: -5, balanceAfter: 5, requestId: id},
      {kind: 'opening', days: 10, balanceAfter: 10},
    ]);
  });

  test.each([
    ['without a reason', {reason: ' '}, 422],
    ['of 0 days', {days: 0}, 422],
    ['that takes annual leave below zero', {days: -10.5}, 409],
  ])('refuses an adjustment %s', async (_, fields, status) => {
    const {admin, employee} = await createTenantWithEmployee();

    expect(await sendAdjustment(admin, employee, fields)).toMatchObject({status});
  });

  test('refuses an adjustment by the employee', async () => {
    const {employee} = await createTenantWithEmployee();

    expect(await sendAdjustment(employee, employee)).toMatchObject({status: 403});
  });

  test("refuses a team approver's adjustment of their own balance", async () => {
    const {admin} = await createTenantWithEmployee();
    const manager = await createEmployeeMember(admin, {
      permissions: {leave: ['approve']},
      scopes: {leave: 'team'},
    });

    expect(await sendAdjustment(manager, manager)).toMatchObject({status: 403});
  });

  test("lists only the balances in the caller's scope", async () => {
    const {admin, employee} = await createTenantWithEmployee();
    await createEmployee(admin);

    expect(await listFieldValues(employee, '/leave/balances', 'employeeId')).toEqual([
      employee.employeeId,
    ]);
  });

  test("identifies a balance by its employee's id", async () => {
    const {employee} = await createTenantWithEmployee();

    expect(await listFieldValues(employee, '/leave/balances', 'id')).toEqual([employee.employeeId]);
  });

  test('searches balances by name', async () => {
    const {admin} = await createTenantWithEmployee();
    await createEmployee(admin, {fullName: 'Dan Walsh'});

    expect(
      await listFieldValues(admin, '/leave/balances', 'employeeName', {search: 'wal'}),
    ).toEqual(['Dan Walsh']);
  });

  test("hides an employee's balance from a reader without leave:view", async () => {
    const {admin, employee} = await createTenantWithEmployee();
    const reader = await createMember(admin, {
      permissions: {employees: ['view']},
      scopes: {employees: 'all'},
    });

    const record = await readBody(reader.get(`/employees/${employee.employeeId}`));

    expect(record.leaveBalance).toBeFalsy();
  });
});

describe('a new leave year', () => {
  test('previews the change without making it', async () => {
    const {admin, employee} = await createTenantWithEmployee();

    const preview = await readBody(admin.post('/leave/years/preview', NEW_YEAR));

    expect(preview).toMatchObject({
      year: 2026,
      expiredDays: 6,
      items: [{balanceAfter: {annual: 29, sick: 0}}],
    });
    expect(await getBalance(admin, employee)).toEqual({annual: 10, sick: 0});
  });

  test('caps the carry-over and adds the allowances', async () => {
    const {admin, employee} = await createTenantWithEmployee({leaveBalance: {annual: 10, sick: 3}});

    await readBody(admin.post('/leave/years', {...NEW_YEAR, sickAllowance: 8}));

    expect(await getBalance(admin, employee)).toEqual({annual: 29, sick: 8});
  });

  test('skips employees who have left', async () => {
    const {admin} = await createTenantWithEmployee();
    const leaver = await createEmployee(admin, {
      status: 'terminated',
      terminationDate: '2025-11-28',
    });

    await readBody(admin.post('/leave/years', NEW_YEAR));

    expect(await getBalance(admin, {employeeId: leaver.id})).toEqual({annual: 0, sick: 0});
  });

  test('starts once when asked twice at the same time', async () => {
    const {admin, employee} = await createTenantWithEmployee({leaveBalance: {}});

    const outcomes = await listOutcomes([1, 2].map(() => admin.post('/leave/years', NEW_YEAR)));

    expect(outcomes).toEqual(['leave_year_started', 'ok']);
    expect(await getBalance(admin, employee)).toMatchObject({annual: 25});
  });

  test('starts again in the following year', async () => {
    const {admin} = await createTenantWithEmployee();
    await readBody(admin.post('/leave/years', NEW_YEAR));
    server.clock.setTime('2027-01-01T00:00:00Z');

    await readBody(admin.post('/leave/years', NEW_YEAR));

    expect(await listFieldValues(admin, '/leave/years', 'year')).toEqual([2027, 2026]);
  });

  test('needs scope all', async () => {
    const {admin} = await createTenantWithEmployee();
    const manager = await createEmployeeMember(admin, {
      permissions: {leave: ['approve']},
      scopes: {leave: 'team'},
    });

    expect(await manager.post('/leave/years', NEW_YEAR)).toMatchObject({status: 403});
  });
});
