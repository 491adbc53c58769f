import {z} from 'zod';
import {buildFilterConditions, listRecords, listRecordsAsJson} from '../../database/listRecords.js';
import {HIGHEST_SEQUENCE_FIRST, NEWEST_FIRST} from '../../database/orders.js';
import {deleteRecord, getRecord, insertRecord, lockRecord} from '../../database/records.js';
import {defineRoute} from '../../http/defineRoute.js';
import {createPageSchema} from '../../http/schemas.js';
import {insertWithCustomValues, mergeCustomValues} from '../customFields/values.js';
import {convertLead} from './convertLead.js';
import {
  activityTable,
  buildLeadConditions,
  leadTable,
  listDuplicateLeads,
  summarizeLeads,
} from './queries.js';
import {
  activityListQuerySchema,
  activitySchema,
  duplicateLeadSchema,
  duplicateQuerySchema,
  leadConversionSchema,
  leadCreateSchema,
  leadListQuerySchema,
  leadSchema,
  leadSummaryQuerySchema,
  leadSummarySchema,
  leadUpdateSchema,
  noteCreateSchema,
} from './schemas.js';
import {createLead, updateLead} from './writeLead.js';

const listLeadsRoute = defineRoute({
  operationId: 'listLeads',
  summary: 'List leads, newest first',
  method: 'get',
  path: '/leads',
  access: 'leads:view',
  query: leadListQuerySchema,
  response: createPageSchema(leadSchema),
  handler({transaction, member, query: {limit, cursor, search, ...filters}}) {
    const conditions = buildLeadConditions(member, filters);
    return listRecordsAsJson(transaction, leadTable, {
      limit,
      cursor,
      search,
      order: NEWEST_FIRST,
      conditions,
    });
  },
});

const getLeadSummaryRoute = defineRoute({
  operationId: 'getLeadSummary',
  summary: 'Get the count and total value of leads for each status',
  method: 'get',
  path: '/leads/summary',
  access: 'leads:view',
  query: leadSummaryQuerySchema,
  response: leadSummarySchema,
  handler: ({transaction, query}) => summarizeLeads(transaction, query),
});

const listLeadDuplicatesRoute = defineRoute({
  operationId: 'listLeadDuplicates',
  summary: 'List the newest leads in scope that have this e-mail address or phone number',
  method: 'get',
  path: '/leads/duplicates',
  access: 'leads:view',
  query: duplicateQuerySchema,
  response: z.object({items: z.array(duplicateLeadSchema)}),
  handler: async ({transaction, query}) => ({items: await listDuplicateLeads(transaction, query)}),
});

const getLeadRoute = defineRoute({
  operationId: 'getLead',
  summary: 'Get a lead',
  method: 'get',
  path: '/leads/{id}',
  access: 'leads:view',
  response: leadSchema,
  handler: ({transaction, params}) => getRecord(transaction, leadTable, params.id),
});

const createLeadRoute = defineRoute({
  operationId: 'createLead',
  summary: 'Create a lead, owned by the caller by default',
  method: 'post',
  path: '/leads',
  access: 'leads:create',
  body: leadCreateSchema,
  response: leadSchema,
  status: 201,
  changes: ['leads'],
  handler: ({transaction, body}) =>
    insertWithCustomValues(transaction, 'leads', body.customFields, () =>
      createLead(transaction, body),
    ),
});

const updateLeadRoute = defineRoute({
  operationId: 'updateLead',
  summary: 'Change a lead',
  method: 'patch',
  path: '/leads/{id}',
  access: 'leads:edit',
  body: leadUpdateSchema,
  response: leadSchema,
  changes: ['leads'],
  async handler({transaction, params, body}) {
    const values = await mergeCustomValues(transaction, 'leads', body);
    return updateLead(transaction, params.id, values);
  },
});

const deleteLeadRoute = defineRoute({
  operationId: 'deleteLead',
  summary: 'Delete a lead with its activity',
  method: 'delete',
  path: '/leads/{id}',
  access: 'leads:delete',
  changes: ['leads', 'accounts'],
  handler: ({transaction, params}) => deleteRecord(transaction, leadTable, params.id),
});

const convertLeadRoute = defineRoute({
  operationId: 'convertLead',
  summary:
    'Convert a lead to a new or existing account; also needs accounts:create, and projects:create for a project',
  method: 'post',
  path: '/leads/{id}/convert',
  access: 'leads:edit',
  body: leadConversionSchema,
  response: leadSchema,
  changes: ['leads', 'accounts', 'projects', 'directory'],
  handler: ({transaction, params, body}) => convertLead(transaction, params.id, body),
});

const listLeadActivityRoute = defineRoute({
  operationId: 'listLeadActivity',
  summary: "List a lead's notes and status changes, latest first",
  method: 'get',
  path: '/leads/{id}/activity',
  access: 'leads:view',
  query: activityListQuerySchema,
  response: createPageSchema(activitySchema),
  async handler({transaction, params, query}) {
    const lead = await getRecord(transaction, leadTable, params.id);
    const conditions = buildFilterConditions(activityTable, {leadId: lead.id});
    return listRecords(transaction, activityTable, {
      ...query,
      order: HIGHEST_SEQUENCE_FIRST,
      conditions,
    });
  },
});

const createLeadNoteRoute = defineRoute({
  operationId: 'createLeadNote',
  summary: "Add a note to a lead's activity",
  method: 'post',
  path: '/leads/{id}/notes',
  access: 'leads:edit',
  body: noteCreateSchema,
  response: activitySchema,
  status: 201,
  changes: ['leads'],
  async handler({transaction, params, body}) {
    const lead = await lockRecord(transaction, leadTable, params.id);
    return insertRecord(transaction, activityTable, {...body, leadId: lead.id, kind: 'note'});
  },
});

export const routes = [
  listLeadsRoute,
  getLeadSummaryRoute,
  listLeadDuplicatesRoute,
  getLeadRoute,
  createLeadRoute,
  updateLeadRoute,
  deleteLeadRoute,
  convertLeadRoute,
  listLeadActivityRoute,
  createLeadNoteRoute,
];
