import {readBody} from '../scriptedServer.js';
import {TEST_LOGINS} from '../testLogins.js';
import {shiftDate, shiftOptionalDate} from './dates.js';

const LOCALE = {currency: 'GBP', timeZone: 'Europe/London'};

const CLIENTS = [
  {
    name: 'Birch Dental',
    adminEmail: 'helen@birchdental.example',
    plan: 'pro',
    expiresInDays: -20,
    orderedPlan: 'pro',
    ticketSubjects: [
      'X-ray viewer will not start in surgery 2',
      'Appointment reminders arrive twice',
    ],
  },
  {
    name: 'Oak Lane School',
    adminEmail: 'bursar@oaklane.example',
    plan: 'business',
    expiresInDays: -4,
    ticketSubjects: [
      'Library tablets do not charge',
      'Reset the supply teacher account',
      'Hall projector flickers',
    ],
  },
  {
    name: 'Kestrel Freight',
    adminEmail: 'tomasz@kestrelfreight.example',
    plan: 'pro',
    expiresInDays: 140,
    ticketSubjects: [
      'Label printer skips every third label',
      'No Wi-Fi in loading bay 4',
      'Laptop for the new dispatcher',
      'Scanner batteries last half a shift',
      'Customs portal rejects our certificate',
    ],
  },
  {name: 'Tidewater Books', plan: 'free', ticketSubjects: []},
];

async function seedClient(
  demo,
  provider,
  {name, adminEmail, orderedPlan, ticketSubjects, plan, expiresInDays},
) {
  const tenant = await readBody(
    provider.post('/tenants', {name, ...LOCALE, parentTenantId: provider.tenantId, adminEmail}),
  );
  const admin = provider.selectTenant(tenant.id);
  for (const subject of ticketSubjects) {
    await readBody(admin.post('/tickets', {subject, assigneeId: admin.userId}));
  }
  await demo.server.setPlan(tenant.id, plan, shiftOptionalDate(demo.today, expiresInDays));
  if (orderedPlan) {
    await readBody(admin.post('/subscription/orders', {plan: orderedPlan}));
  }
}

/** Harbour Studio exists before its provider, and the API sets the parent link only at creation. */
async function linkHarbourStudio({server, tenant, clients: {admin}}, provider) {
  const {items: roles} = await readBody(admin.get('/roles'));
  const roleId = roles.find(role => role.system).id;
  const invite = await readBody(admin.post('/invites', {email: provider.email, roleId}));
  await readBody(provider.post(`/invites/${invite.id}/accept`));
  await server.dependencies.pool.query('update tenants set parent_tenant_id = $2 where id = $1', [
    tenant.id,
    provider.tenantId,
  ]);
}

/** Adds Northgate IT with a client in each plan state, and its admin as `demo.clients.providerAdmin`. */
export async function seedData(demo) {
  const founder = await demo.server.signInAs(TEST_LOGINS.providerAdmin);
  const tenant = await readBody(founder.post('/tenants', {name: 'Northgate IT', ...LOCALE}));
  const provider = founder.selectTenant(tenant.id);
  await demo.server.setPlan(tenant.id, 'pro', shiftDate(demo.today, 210));
  await readBody(provider.patch('/tenant', {managesClients: true}));

  for (const client of CLIENTS) {
    await seedClient(demo, provider, client);
  }
  await linkHarbourStudio(demo, provider);
  await readBody(provider.patch('/me', {lastTenantId: tenant.id}));
  demo.clients.providerAdmin = provider;
}
