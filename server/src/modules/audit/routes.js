import {defineRoute} from '../../http/defineRoute.js';
import {createPageSchema} from '../../http/schemas.js';
import {presentEntries} from './presentEntries.js';
import {listAuditRecords} from './queries.js';
import {auditEntrySchema, auditListQuerySchema} from './schemas.js';

const listAuditEntriesRoute = defineRoute({
  operationId: 'listAuditEntries',
  summary: 'List changes to the records that the caller may view, newest first',
  method: 'get',
  path: '/audit',
  access: 'audit:view',
  query: auditListQuerySchema,
  response: createPageSchema(auditEntrySchema),
  async handler({transaction, query}) {
    const {items, nextCursor} = await listAuditRecords(transaction, query);
    return {items: await presentEntries(transaction, items), nextCursor};
  },
});

export const routes = [listAuditEntriesRoute];
