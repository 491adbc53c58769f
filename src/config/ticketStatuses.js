export const TICKET_STATUSES = {
  open: {label: 'Open', tone: 'warning', nextStatuses: ['inProgress', 'resolved', 'closed']},
  inProgress: {label: 'In progress', tone: 'info', nextStatuses: ['resolved', 'closed']},
  resolved: {label: 'Resolved', tone: 'success', nextStatuses: ['inProgress', 'closed']},
  closed: {label: 'Closed', tone: 'neutral', nextStatuses: []},
};
