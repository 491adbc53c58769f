import {describe, expect, inject, test} from 'vitest';
import {createTenant, readBody} from '../support/factories.js';
import {runProgram} from '../support/processes.js';
import {queryAsOwner, server} from '../support/server.js';
import {connectSocket, waitForChange} from '../support/sockets.js';

const UNKNOWN_TENANT_ID = '11111111-1111-1111-1111-111111111111';

function runScript(scriptName, argumentText = '') {
  return runProgram('npm', ['run', '--silent', scriptName, '--', ...argumentText.split(' ')], {
    DATABASE_URL: inject('databaseUrl'),
  });
}

function setProPlan(tenant) {
  return runScript('set-plan', `--tenant ${tenant.id} --plan pro --expires 2199-06-30`);
}

function findLine(text, searchText) {
  return text.split('\n').find(line => line.includes(searchText));
}

describe('set-plan', () => {
  test('applies the plan and confirms its order', async () => {
    const {tenant, admin} = await createTenant({plan: 'free'});
    const order = await readBody(admin.post('/subscription/orders', {plan: 'pro'}));

    const result = await setProPlan(tenant);

    expect(result).toMatchObject({
      exitCode: 0,
      stdout: `"Acme Test" has plan pro until 2199-06-30: active, 1 of 25 seats used\nConfirmed order ${order.id}\n`,
    });
    expect(await readBody(admin.get('/subscription'))).toMatchObject({
      plan: 'pro',
      pendingOrder: null,
    });
  });

  test('leaves an order for another plan pending', async () => {
    const {tenant, admin} = await createTenant();
    await readBody(admin.post('/subscription/orders', {plan: 'pro'}));

    await runScript('set-plan', `--tenant ${tenant.id} --plan free`);

    expect(await readBody(admin.get('/subscription'))).toMatchObject({
      plan: 'free',
      pendingOrder: {plan: 'pro'},
    });
  });

  test('writes an audit record', async () => {
    const {tenant} = await createTenant({plan: 'free'});

    await setProPlan(tenant);

    const auditRecords = await queryAsOwner(
      `select actor_id, new_values from audit_records where tenant_id = $1 and table_name = 'tenants' and action = 'update'`,
      [tenant.id],
    );
    expect(auditRecords).toEqual([
      {actor_id: null, new_values: {plan: 'pro', plan_expires_on: '2199-06-30'}},
    ]);
  });

  test('tells connected devices', async () => {
    const {tenant, admin} = await createTenant();
    const socket = await connectSocket(server, admin);

    await setProPlan(tenant);

    await waitForChange(socket, 'tenant');
    await waitForChange(socket, 'subscription');
  });

  test.each([
    ['--plan free', '--tenant is missing'],
    [`--tenant ${UNKNOWN_TENANT_ID} --plan free`, `no tenant has id ${UNKNOWN_TENANT_ID}`],
    [`--tenant ${UNKNOWN_TENANT_ID} --plan pro`, '--expires is missing'],
    [`--tenant ${UNKNOWN_TENANT_ID} --plan pro --expires 2026-02-30`, '--expires is invalid'],
  ])('refuses %s', async (argumentText, message) => {
    const result = await runScript('set-plan', argumentText);

    expect(result).toMatchObject({exitCode: 1, stderr: expect.stringContaining(message)});
  });
});

test('list-tenants shows the plan and its status', async () => {
  const {tenant} = await createTenant();

  const {stdout} = await runScript('list-tenants');

  expect(findLine(stdout, tenant.id)).toMatch(/Acme Test.*business.*active.*2199-01-01/);
});

test('list-orders shows who ordered which plan', async () => {
  const {tenant, admin} = await createTenant({plan: 'free'});
  await readBody(admin.post('/subscription/orders', {plan: 'pro'}));

  const {stdout} = await runScript('list-orders');

  expect(findLine(stdout, tenant.id)).toMatch(new RegExp(`free.*pro.*${admin.email}`));
});
