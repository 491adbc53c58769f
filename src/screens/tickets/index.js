import {TicketDetailScreen} from './TicketDetailScreen';
import {TicketFormScreen} from './TicketFormScreen';
import {TicketListScreen} from './TicketListScreen';

export const TICKET_SCREENS = [
  {name: 'Tickets', component: TicketListScreen, permission: 'tickets:view'},
  {name: 'TicketDetail', component: TicketDetailScreen, permission: 'tickets:view'},
  {name: 'TicketForm', component: TicketFormScreen, permission: 'tickets:view'},
];
