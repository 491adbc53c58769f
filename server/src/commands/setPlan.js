import {createServer} from 'node:http';
import {parseArgs} from 'node:util';
import {z} from 'zod';
import {runTransaction} from '../database/transaction.js';
import {dateSchema, idSchema} from '../http/schemas.js';
import {createLiveUpdates} from '../live/createLiveUpdates.js';
import {confirmPendingOrder, updatePlan} from '../modules/subscription/operatorQueries.js';
import {findPendingOrder} from '../modules/subscription/queries.js';
import {planSchema} from '../modules/tenants/schemas.js';
import {readSettings} from '../settings.js';
import {runDatabaseCommand} from './runDatabaseCommand.js';

const argumentsSchema = z.object({
  '--tenant': idSchema,
  '--plan': planSchema,
  '--expires': dateSchema.optional(),
});

function readArguments() {
  const {values} = parseArgs({
    options: {tenant: {type: 'string'}, plan: {type: 'string'}, expires: {type: 'string'}},
  });
  const {
    '--tenant': tenantId,
    '--plan': plan,
    '--expires': expiresOn = null,
  } = readSettings(
    argumentsSchema,
    Object.fromEntries(Object.entries(values).map(([name, value]) => [`--${name}`, value])),
  );
  if (plan === 'free' && expiresOn) {
    throw new Error('--expires is invalid: plan "free" never expires');
  }
  if (plan !== 'free' && !expiresOn) {
    throw new Error(`--expires is missing: plan "${plan}" needs a date in the form YYYY-MM-DD`);
  }
  return {tenantId, plan, expiresOn};
}

async function setPlan(transaction, {tenantId, plan, expiresOn}) {
  const tenant = await updatePlan(transaction, tenantId, plan, expiresOn);
  if (!tenant) {
    throw new Error(`--tenant is invalid: no tenant has id ${tenantId}`);
  }
  const confirmedOrder = await confirmPendingOrder(transaction, tenantId, plan);
  const pendingOrder = await findPendingOrder(transaction, tenantId);
  return {tenant, confirmedOrder, pendingOrder};
}

function printResult({tenant, confirmedOrder, pendingOrder}) {
  const expiry = tenant.planExpiresOn ? ` until ${tenant.planExpiresOn}` : '';
  console.log(
    `${JSON.stringify(tenant.name)} has plan ${tenant.plan}${expiry}: ${tenant.planStatus}, ${tenant.seatsUsed} of ${tenant.seatLimit} seats used`,
  );
  if (confirmedOrder) {
    console.log(`Confirmed order ${confirmedOrder.id}`);
  }
  if (pendingOrder) {
    console.log(`Order ${pendingOrder.id} is for plan ${pendingOrder.plan} and stays pending`);
  }
}

/** Reaches the devices of the running instances through the database. */
async function publishPlanChange(dependencies, tenantId) {
  const liveUpdates = createLiveUpdates(dependencies);
  // Socket.IO closes only once it is attached. This server never listens.
  await liveUpdates.attachToServer(createServer());
  liveUpdates.publishChanges(tenantId, ['tenant', 'subscription']);
  await liveUpdates.closeConnections();
}

await runDatabaseCommand(async dependencies => {
  const planChange = readArguments();
  printResult(
    await runTransaction(dependencies.pool, transaction => setPlan(transaction, planChange)),
  );
  await publishPlanChange(dependencies, planChange.tenantId);
});
