import {TicketDetailScreen} from './TicketDetailScreen';
import {TicketFormScreen} from './TicketFormScreen';
import {TicketListScreen} from './TicketListScreen';

export const TICKET_SCREENS = [
  {name: 'Tickets', getComponent: () => TicketListScreen, permission: 'tickets:view'},
  {name: 'TicketDetail', getComponent: () => TicketDetailScreen, permission: 'tickets:view'},
  {name: 'TicketForm', getComponent: () => TicketFormScreen, permission: 'tickets:view'},
];
