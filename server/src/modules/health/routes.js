import sql from 'sql-template-tag';
import {z} from 'zod';
import {runTransaction} from '../../database/transaction.js';
import {defineRoute} from '../../http/defineRoute.js';

const getHealthRoute = defineRoute({
  operationId: 'getHealth',
  summary: 'Answer 200 when the database is reachable and migrated, and 503 when it is unreachable',
  method: 'get',
  path: '/health',
  access: 'public',
  response: z.object({status: z.literal('ok')}),
  async handler({dependencies}) {
    await runTransaction(dependencies.pool, transaction =>
      transaction.execute(sql`select from tenants limit 0`),
    );
    return {status: 'ok'};
  },
});

export const routes = [getHealthRoute];
