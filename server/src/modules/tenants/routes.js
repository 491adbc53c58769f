import {defineRoute} from '../../http/defineRoute.js';
import {assertCanCreateClient} from '../clients/clientRules.js';
import {listOwnMemberships} from '../me/queries.js';
import {CURRENCY_CODES, getCurrency} from './currencies.js';
import {assertNameMatches, deleteDocumentFiles} from './deletion.js';
import {deleteTenant, getCurrencyLock, getTenant, updateTenant} from './queries.js';
import {
  currencyLockSchema,
  localeOptionsSchema,
  tenantCreateSchema,
  tenantDeleteSchema,
  tenantSchema,
  tenantUpdateSchema,
} from './schemas.js';
import {listTimeZones, resolveTimeZone} from './timeZones.js';
import {createTenant} from './writeTenant.js';

const getLocaleOptionsRoute = defineRoute({
  operationId: 'getLocaleOptions',
  summary: 'List the currencies and time zones that a tenant can use',
  method: 'get',
  path: '/locale-options',
  access: 'user',
  response: localeOptionsSchema,
  async handler({transaction}) {
    return {
      currencies: CURRENCY_CODES.map(getCurrency),
      timeZones: await listTimeZones(transaction),
    };
  },
});

const createTenantRoute = defineRoute({
  operationId: 'createTenant',
  summary: 'Create a tenant, or a client of the active tenant, with the caller as its Tenant Admin',
  method: 'post',
  path: '/tenants',
  access: 'user',
  body: tenantCreateSchema,
  response: tenantSchema,
  status: 201,
  async handler({transaction, session, tenantId, body}) {
    if (body.parentTenantId) {
      const memberships = await listOwnMemberships(transaction, session.userId);
      const activeMembership = memberships.find(membership => membership.tenantId === tenantId);
      assertCanCreateClient(activeMembership, body.parentTenantId);
    }
    const timeZone = await resolveTimeZone(transaction, body.timeZone);
    const createdTenantId = await createTenant(transaction, session.userId, {...body, timeZone});
    return getTenant(transaction, createdTenantId);
  },
});

const getTenantRoute = defineRoute({
  operationId: 'getTenant',
  summary: 'Get the active tenant and its settings',
  method: 'get',
  path: '/tenant',
  access: 'member',
  response: tenantSchema,
  handler: ({transaction, member}) => getTenant(transaction, member.tenantId),
});

const getCurrencyLockRoute = defineRoute({
  operationId: 'getCurrencyLock',
  summary: 'Get whether the active tenant holds an amount, which fixes its currency',
  method: 'get',
  path: '/tenant/currency-lock',
  access: 'tenant:view',
  response: currencyLockSchema,
  handler: ({transaction}) => getCurrencyLock(transaction),
});

const updateTenantRoute = defineRoute({
  operationId: 'updateTenant',
  summary: "Change the active tenant's settings",
  method: 'patch',
  path: '/tenant',
  access: 'tenant:edit',
  body: tenantUpdateSchema,
  response: tenantSchema,
  changes: ['tenant'],
  async handler({transaction, body}) {
    const timeZone = body.timeZone && (await resolveTimeZone(transaction, body.timeZone));
    return updateTenant(transaction, {...body, timeZone});
  },
});

const deleteTenantRoute = defineRoute({
  operationId: 'deleteTenant',
  summary: 'Delete the active tenant with all of its records and files',
  method: 'delete',
  path: '/tenant',
  access: 'tenant:delete',
  body: tenantDeleteSchema,
  changes: [],
  allowsExpiredPlan: true,
  async handler({transaction, member: {tenantId}, body, dependencies}) {
    assertNameMatches(await getTenant(transaction, tenantId), body.name);
    await transaction.extendStatementTimeout();
    await deleteTenant(transaction);
    transaction.afterCommit(() => dependencies.liveUpdates.disconnectTenant(tenantId));
    transaction.afterCommit(() => deleteDocumentFiles(dependencies, tenantId));
  },
});

export const routes = [
  getLocaleOptionsRoute,
  createTenantRoute,
  getTenantRoute,
  getCurrencyLockRoute,
  updateTenantRoute,
  deleteTenantRoute,
];
