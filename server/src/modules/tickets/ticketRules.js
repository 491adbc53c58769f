import {ConflictError} from '../../errors.js';

const NEXT_STATUSES = {
  open: ['inProgress', 'resolved', 'closed'],
  inProgress: ['resolved', 'closed'],
  resolved: ['inProgress', 'closed'],
  closed: [],
};

export function assertTicketIsNotClosed(ticket) {
  if (ticket.status === 'closed') {
    throw new ConflictError('ticket_closed', `ticket ${ticket.id} has status "closed"`);
  }
}

export function assertStatusChangeIsAllowed(ticket, status) {
  if (status !== ticket.status && !NEXT_STATUSES[ticket.status].includes(status)) {
    throw new ConflictError(
      'ticket_status_not_allowed',
      `ticket ${ticket.id} cannot move from status "${ticket.status}" to "${status}"`,
    );
  }
}
