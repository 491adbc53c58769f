import {useMemo} from 'react';
import {useTenant} from '../../context/TenantContext';
import {compareDescendingBy} from '../../utils/comparators';
import {defineCollection} from './hooks/defineCollection';
import {useListQuery} from './hooks/useListQuery';
import {useQueuedWrites} from './hooks/useQueuedWrites';
import {useRecordQuery} from './hooks/useRecordQuery';

/** @typedef {import('./schema').components['schemas']} Schemas */

export const TICKETS = defineCollection({
  name: 'tickets',
  getSearchText: ticket => `#${ticket.number ?? ''} ${ticket.subject}`,
  filterMatchers: {
    isOpen: (ticket, isOpen) => ['open', 'inProgress'].includes(ticket.status) === isOpen,
  },
  // A ticket has no number until the server has it.
  getComparator: () => compareDescendingBy(ticket => ticket.number ?? Date.parse(ticket.createdAt)),
});

/**
 * @param {import('./schema').operations['listTickets']['parameters']['query']} filters
 * @returns {{data?: Schemas['TicketListItem'][]}}
 */
export function useTicketsQuery(filters) {
  return useListQuery(TICKETS, filters);
}

/** @returns {{data?: Schemas['Ticket']}} */
export function useTicketQuery(id) {
  return useRecordQuery(TICKETS, id);
}

/** `names` holds the `accountName` to show until the server answers. */
export function useTicketWrites() {
  const {userId} = useTenant();
  const writes = useQueuedWrites(TICKETS);
  return useMemo(
    () => ({
      /** @param {Schemas['TicketCreate']} body */
      createTicket: (body, names) =>
        writes.createRecord({
          label: `New ticket: ${body.subject}`,
          body,
          predictedValues: {status: 'open', comments: [], commentCount: 0, ...names},
        }),
      /** @param {Schemas['TicketUpdate']} body */
      updateTicket: (ticket, body, names) =>
        writes.updateRecord({
          label: `Change to ticket: ${ticket.subject}`,
          id: ticket.id,
          body,
          predictedValues: names,
        }),
      deleteTicket: ticket =>
        writes.deleteRecord({label: `Delete ticket: ${ticket.subject}`, id: ticket.id}),
      /** @param {Schemas['TicketCommentCreate']} body */
      addComment: (ticket, body) =>
        writes.appendItem({
          label: `Comment on ticket: ${ticket.subject}`,
          id: ticket.id,
          field: 'comments',
          body,
          predictedValues: {authorId: userId, at: new Date().toISOString()},
        }),
    }),
    [userId, writes],
  );
}
