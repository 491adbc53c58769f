import sql from 'sql-template-tag';
import {selectFields} from '../../database/records.js';
import {buildAccessCondition, buildUserScopeCondition} from '../../database/scope.js';
import {selectDirectoryName} from '../directory/nameDirectories.js';

const commentsOfTicket = sql`
  from ticket_comments
  where (ticket_comments.tenant_id, ticket_comments.ticket_id) = (tickets.tenant_id, tickets.id)`;

export const ticketTable = {
  name: 'tickets',
  module: 'tickets',
  columns: sql`
    ${selectFields('tickets', [
      'id',
      'tenantId',
      'number',
      'subject',
      'description',
      'accountId',
      'assigneeId',
      'priority',
      'status',
      'createdBy',
      'customFields',
      'createdAt',
      'updatedAt',
    ])},
    ${selectDirectoryName('account_directory', 'tickets.account_id')} as "accountName",
    (select count(*) ${commentsOfTicket}) as "commentCount"`,
  buildScopeCondition: member =>
    buildUserScopeCondition(member, 'tickets', ['tickets.assignee_id', 'tickets.created_by']),
};

export const ticketWithCommentsTable = {
  ...ticketTable,
  columns: sql`
    ${ticketTable.columns},
    (
      select coalesce(json_agg(
        json_build_object('id', id, 'authorId', author_id, 'text', text, 'at', app.format_instant(created_at))
        order by sequence_number
      ), '[]')
      ${commentsOfTicket}
    ) as comments`,
};

export const commentTable = {
  name: 'ticket_comments',
  module: 'tickets',
  columns: sql`${selectFields('ticket_comments', ['id', 'authorId', 'text'])}, created_at as at`,
};

export const TICKETS_BY_NUMBER = {
  columns: ['number'],
  direction: 'desc',
  getCursorValues: ticket => [ticket.number],
};

export function summarizeTickets(transaction) {
  return transaction.queryRow(sql`
    select count(*) as "openCount"
    from tickets
    where ${buildAccessCondition(transaction.member, ticketTable)} and is_open`);
}
