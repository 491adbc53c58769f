import {randomUUID} from 'node:crypto';
import {readBody} from '../../dev/scriptedServer.js';
import {server} from './server.js';

export {readBody};

export function generateEmail() {
  return `${randomUUID()}@example.com`;
}

/** Signs a new user in and returns their client, which has no tenant yet. */
export function createUser(identity = {}) {
  return server.signInAs({
    subject: randomUUID(),
    email: generateEmail(),
    name: 'Ann Example',
    ...identity,
  });
}

export function setPlan(tenantId, plan, expiresOn = '2199-01-01') {
  return server.setPlan(tenantId, plan, expiresOn);
}

/** Returns the tenant and its admin's client. The default plan has seats for any test. */
export async function createTenant({plan = 'business', founder, ...fields} = {}) {
  const user = founder ?? (await createUser());
  const tenant = await readBody(
    user.post('/tenants', {name: 'Acme Test', currency: 'USD', timeZone: 'UTC', ...fields}),
  );
  await setPlan(tenant.id, plan);
  return {tenant, admin: user.selectTenant(tenant.id)};
}

export function createRole(admin, permissions = {}, scopes = {}) {
  return readBody(admin.post('/roles', {name: `Role ${randomUUID()}`, permissions, scopes}));
}

export async function getAdminRoleId(admin) {
  const {items} = await readBody(admin.get('/roles'));
  return items.find(role => role.system).id;
}

/**
 * Invites and signs in a new member with `roleId`, or with a new role of `permissions` and `scopes`.
 * Returns their client, with `membershipId` and `roleId`.
 */
export async function createMember(
  admin,
  {permissions, scopes, roleId, email = generateEmail(), name = 'Ben Example'} = {},
) {
  const memberRoleId = roleId ?? (await createRole(admin, permissions, scopes)).id;
  const invite = await readBody(admin.post('/invites', {email, roleId: memberRoleId}));
  const user = await createUser({email, name});
  return {...user.selectTenant(admin.tenantId), membershipId: invite.id, roleId: memberRoleId};
}

export function createTask(client, fields = {}) {
  return readBody(client.post('/tasks', {title: 'Order paper', ...fields}));
}

export function createTicket(client, fields = {}) {
  return readBody(client.post('/tickets', {subject: 'Printer jams', ...fields}));
}

/** Returns the value of `field` for each item of the list at `path`. */
export async function listFieldValues(client, path, field, query) {
  const {items} = await readBody(client.get(path, query));
  return items.map(item => item[field]);
}

/** Awaits simultaneous requests, and returns the sorted error code or "ok" of each. */
export async function listOutcomes(pendingResponses) {
  const responses = await Promise.all(pendingResponses);
  return responses.map(response => (response.ok ? 'ok' : response.body.code)).sort();
}
