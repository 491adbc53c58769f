import {defineRoute} from '../../http/defineRoute.js';
import {listTenantOverviews} from './queries.js';
import {tenantOverviewListSchema} from './schemas.js';

const listTenantOverviewsRoute = defineRoute({
  operationId: 'listTenantOverviews',
  summary: "List the plan and the waiting work of each of the caller's tenants",
  method: 'get',
  path: '/me/overview',
  access: 'user',
  response: tenantOverviewListSchema,
  async handler({transaction, session}) {
    return {items: await listTenantOverviews(transaction, session)};
  },
});

export const routes = [listTenantOverviewsRoute];
