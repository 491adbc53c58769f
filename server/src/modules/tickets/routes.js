import {buildFilterConditions, listRecords} from '../../database/listRecords.js';
import {deleteRecord, getRecord, insertRecord, lockRecord} from '../../database/records.js';
import {updateAssignedRecord} from '../../database/updateAssignedRecord.js';
import {defineRoute} from '../../http/defineRoute.js';
import {createPageSchema} from '../../http/schemas.js';
import {insertWithCustomValues, mergeCustomValues} from '../customFields/values.js';
import {assertActiveMembers} from '../directory/queries.js';
import {insertTicket} from './insertTicket.js';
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
import {assertStatusChangeIsAllowed, assertTicketIsNotClosed} from './ticketRules.js';

const listTickets = defineRoute({
  operationId: 'listTickets',
  summary: 'List tickets, newest first',
  method: 'get',
  path: '/tickets',
  access: 'tickets:view',
  query: ticketListQuerySchema,
  response: createPageSchema(ticketListItemSchema),
  handler({transaction, query: {limit, cursor, search, ...filters}}) {
    const conditions = buildFilterConditions(ticketTable, filters);
    return listRecords(transaction, ticketTable, {
      limit,
      cursor,
      search,
      order: TICKETS_BY_NUMBER,
      conditions,
    });
  },
});

const getTicket = defineRoute({
  operationId: 'getTicket',
  summary: 'Get a ticket with its comments',
  method: 'get',
  path: '/tickets/{id}',
  access: 'tickets:view',
  response: ticketSchema,
  handler: ({transaction, params}) => getRecord(transaction, ticketWithCommentsTable, params.id),
});

const createTicket = defineRoute({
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
      insertTicket(transaction, body),
    ),
});

const updateTicket = defineRoute({
  operationId: 'updateTicket',
  summary: 'Change a ticket that is not closed',
  method: 'patch',
  path: '/tickets/{id}',
  access: 'tickets:edit',
  body: ticketUpdateSchema,
  response: ticketSchema,
  changes: ['tickets'],
  async handler({transaction, params, body}) {
    const ticket = await lockRecord(transaction, ticketTable, params.id);
    assertTicketIsNotClosed(ticket);
    assertStatusChangeIsAllowed(ticket, body.status ?? ticket.status);
    await assertActiveMembers(transaction, 'assigneeId', [body.assigneeId]);
    const values = await mergeCustomValues(transaction, 'tickets', body);
    return updateAssignedRecord(
      transaction,
      ticketWithCommentsTable,
      ticket.id,
      values,
      'assigneeId',
    );
  },
});

const deleteTicket = defineRoute({
  operationId: 'deleteTicket',
  summary: 'Delete a ticket with its comments',
  method: 'delete',
  path: '/tickets/{id}',
  access: 'tickets:delete',
  changes: ['tickets'],
  handler: ({transaction, params}) => deleteRecord(transaction, ticketTable, params.id),
});

const createTicketComment = defineRoute({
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
  listTickets,
  getTicket,
  createTicket,
  updateTicket,
  deleteTicket,
  createTicketComment,
];
