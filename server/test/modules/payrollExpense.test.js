import {expect, test} from 'vitest';
import {createTenantWithEmployee} from '../support/employeeFactories.js';
import {createMember, createTenant, listFieldValues, readBody} from '../support/factories.js';
import {createLedgerEntry} from '../support/ledgerFactories.js';
import {createFinalisedRun, createRun} from '../support/payrollFactories.js';

async function createTenantWithRun({isDraft = false, baseSalary = '2700'} = {}) {
  const {admin} = await createTenantWithEmployee({baseSalary});
  const {run} = await (isDraft ? createRun(admin) : createFinalisedRun(admin));
  return {admin, runId: run.id};
}

function recordExpense(client, runId) {
  return client.post(`/payroll/${runId}/record-expense`, {account: 'Bank'});
}

test("records a finalised run's total on the last day of its period", async () => {
  const {admin, runId} = await createTenantWithRun();

  expect(await recordExpense(admin, runId)).toMatchObject({
    status: 201,
    body: {kind: 'expense', amount: '2700.00', category: 'Payroll', date: '2026-02-28'},
  });
});

test('finds the entry by its run', async () => {
  const {admin, runId} = await createTenantWithRun();
  await createLedgerEntry(admin);
  const entry = await readBody(recordExpense(admin, runId));

  expect(await listFieldValues(admin, '/ledger', 'id', {payrollRunId: runId})).toEqual([entry.id]);
});

test('accepts one of two simultaneous requests', async () => {
  const {admin, runId} = await createTenantWithRun();

  const responses = await Promise.all([recordExpense(admin, runId), recordExpense(admin, runId)]);

  expect(responses.map(({body}) => body.code ?? 'created').sort()).toEqual([
    'created',
    'payroll_already_recorded',
  ]);
});

test.each([
  [{isDraft: true}, 'payroll_not_finalised'],
  [{baseSalary: '0'}, 'payroll_total_zero'],
])('refuses a run with %j', async (run, code) => {
  const {admin, runId} = await createTenantWithRun(run);

  expect(await recordExpense(admin, runId)).toMatchObject({status: 409, body: {code}});
});

test.each([
  [403, {ledger: ['create'], payroll: ['view']}, 'own'],
  [403, {ledger: ['view'], payroll: ['view']}, 'all'],
  [201, {ledger: ['create'], payroll: ['view']}, 'all'],
])('answers %i to a role with %j and payroll scope %s', async (status, permissions, scope) => {
  const {admin, runId} = await createTenantWithRun();
  const member = await createMember(admin, {permissions, scopes: {payroll: scope}});

  expect(await recordExpense(member, runId)).toMatchObject({status});
});

test("refuses another tenant's run", async () => {
  const {runId} = await createTenantWithRun();
  const {admin: outsider} = await createTenant();

  expect(await recordExpense(outsider, runId)).toMatchObject({status: 404});
});

test("refuses to change the entry's amount", async () => {
  const {admin, runId} = await createTenantWithRun();
  const entry = await readBody(recordExpense(admin, runId));

  const response = await admin.patch(`/ledger/${entry.id}`, {amount: '1'});

  expect(response).toMatchObject({status: 409, body: {code: 'payroll_entry_locked'}});
});

test('moves the entry to another account when the form resends the same amount', async () => {
  const {admin, runId} = await createTenantWithRun();
  const entry = await readBody(recordExpense(admin, runId));

  const response = await admin.patch(`/ledger/${entry.id}`, {amount: '2700', account: 'Cash'});

  expect(response).toMatchObject({status: 200, body: {account: 'Cash'}});
});
