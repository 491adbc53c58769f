import {defineRoute} from '../../http/defineRoute.js';
import {CURRENCY_CODES, getCurrency} from './currencies.js';
import {insertTenant} from './insertTenant.js';
import {getTenant, updateTenant} from './queries.js';
import {
  localeOptionsSchema,
  tenantCreateSchema,
  tenantSchema,
  tenantUpdateSchema,
} from './schemas.js';
import {assertKnownTimeZone, listTimeZones} from './timeZones.js';

const getLocaleOptions = defineRoute({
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

const createTenant = defineRoute({
  operationId: 'createTenant',
  summary: 'Create a tenant with the caller as its Tenant Admin',
  method: 'post',
  path: '/tenants',
  access: 'user',
  body: tenantCreateSchema,
  response: tenantSchema,
  status: 201,
  async handler({transaction, session, body}) {
    await assertKnownTimeZone(transaction, body.timeZone);
    const tenantId = await insertTenant(transaction, session.userId, body);
    return getTenant(transaction, tenantId);
  },
});

const getActiveTenant = defineRoute({
  operationId: 'getTenant',
  summary: 'Get the active tenant and its settings',
  method: 'get',
  path: '/tenant',
  access: 'member',
  response: tenantSchema,
  handler: ({transaction, member}) => getTenant(transaction, member.tenantId),
});

const updateActiveTenant = defineRoute({
  operationId: 'updateTenant',
  summary: "Change the active tenant's settings",
  method: 'patch',
  path: '/tenant',
  access: 'tenant:edit',
  body: tenantUpdateSchema,
  response: tenantSchema,
  changes: ['tenant'],
  async handler({transaction, body}) {
    if (body.timeZone) {
      await assertKnownTimeZone(transaction, body.timeZone);
    }
    return updateTenant(transaction, body);
  },
});

export const routes = [getLocaleOptions, createTenant, getActiveTenant, updateActiveTenant];
