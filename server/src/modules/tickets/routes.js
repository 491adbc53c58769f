import {buildFilterConditions, listRecordsAsJson} from '../../database/listRecords.js';
import {deleteRecord, getRecord, insertRecord, lockRecord} from '../../database/records.js';
import {defineRoute} from '../../http/defineRoute.js';
import {createPageSchema} from '../../http/schemas.js';
import {insertWithCustomValues} from '../customFields/values.js';
import {commentTable, TICKETS_BY_NUMBER, ticketTable, ticketWithCommentsTable} from './queries.js';
import {
  commentCreateSchema,
  commentSchema,
  ticketCreateSchema,
  ticketListItemSchema,
  ticketListQuerySchema,
  ticketSchema,
  ticketUpdateSchema,
} from './schemas.js';
import {assertTicketIsNotClosed} from './ticketRules.js';
import {createTicket, updateTicket} from './writeTicket.js';

const listTicketsRoute = defineRoute({
  operationId: 'listTickets',
  summary: 'List tickets, newest first',
  method: 'get',
  path: '/tickets',
  access: 'tickets:view',
  query: ticketListQuerySchema,
  response: createPageSchema(ticketListItemSchema),
  handler({transaction, query: {limit, cursor, search, ...filters}}) {
    const conditions = buildFilterConditions(ticketTable, filters);
    return listRecordsAsJson(transaction, ticketTable, {
      limit,
      cursor,
      search,
      order: TICKETS_BY_NUMBER,
      conditions,
    });
  },
});

const getTicketRoute = defineRoute({
  operationId: 'getTicket',
  summary: 'Get a ticket with its comments',
  method: 'get',
  path: '/tickets/{id}',
  access: 'tickets:view',
  response: ticketSchema,
  handler: ({transaction, params}) => getRecord(transaction, ticketWithCommentsTable, params.id),
});

const createTicketRoute = defineRoute({
  operationId: 'createTicket',
  summary: 'Create a ticket with the next number',
  method: 'post',
  path: '/tickets',
  access: 'tickets:create',
  body: ticketCreateSchema,
  response: ticketSchema,
  status: 201,
  changes: ['tickets'],
  handler: ({transaction, body}) =>
    insertWithCustomValues(transaction, 'tickets', body.customFields, () =>
      createTicket(transaction, body),
    ),
});

const updateTicketRoute = defineRoute({
  operationId: 'updateTicket',
  summary: 'Change a ticket that is not closed',
  method: 'patch',
  path: '/tickets/{id}',
  access: 'tickets:edit',
  body: ticketUpdateSchema,
  response: ticketSchema,
  changes: ['tickets'],
  handler: ({transaction, params, body}) => updateTicket(transaction, params.id, body),
});

const deleteTicketRoute = defineRoute({
  operationId: 'deleteTicket',
  summary: 'Delete a ticket with its comments',
  method: 'delete',
  path: '/tickets/{id}',
  access: 'tickets:delete',
  changes: ['tickets'],
  handler: ({transaction, params}) => deleteRecord(transaction, ticketTable, params.id),
});

const createTicketCommentRoute = defineRoute({
  operationId: 'createTicketComment',
  summary: 'Comment on a ticket that is not closed',
  method: 'post',
  path: '/tickets/{id}/comments',
  access: 'tickets:edit',
  body: commentCreateSchema,
  response: commentSchema,
  status: 201,
  changes: ['tickets'],
  async handler({transaction, params, body}) {
    const ticket = await lockRecord(transaction, ticketTable, params.id);
    assertTicketIsNotClosed(ticket);
    return insertRecord(transaction, commentTable, {...body, ticketId: ticket.id});
  },
});

export const routes = [
  listTicketsRoute,
  getTicketRoute,
  createTicketRoute,
  updateTicketRoute,
  deleteTicketRoute,
  createTicketCommentRoute,
];
