import {readBody} from '../scriptedServer.js';
import {getTimeHoursAgo} from './dates.js';

const TICKETS = [
  {
    subject: 'Replace the meeting room display',
    status: 'closed',
    assignee: 'manager',
    hoursAgo: 400,
  },
  {
    subject: 'Invoice shows the old address',
    account: 'marlow',
    status: 'resolved',
    assignee: 'accountant',
    hoursAgo: 170,
  },
  {subject: 'Guest Wi-Fi asks for a password twice', priority: 'low', hoursAgo: 75},
  {
    subject: 'Shelving arrived in the wrong finish',
    account: 'marlow',
    assignee: 'admin',
    hoursAgo: 50,
    description: 'We ordered smoked oak and received natural oak. Six bays in total.',
  },
  {
    subject: 'Door sign is missing its fixings',
    account: 'kingsway',
    assignee: 'employee',
    hoursAgo: 26,
  },
  {
    subject: 'Card reader drops its connection at the front desk',
    account: 'atlas',
    status: 'inProgress',
    priority: 'high',
    assignee: 'manager',
    hoursAgo: 3,
    comments: [
      {author: 'employee', text: 'It happened three times this morning, always during a refund.'},
      {author: 'manager', text: 'The firmware is two versions behind. I will update it at lunch.'},
    ],
  },
];

export async function seedData({accounts, clients, server}) {
  for (const {account, assignee, hoursAgo, comments = [], ...fields} of TICKETS) {
    server.clock.setTime(getTimeHoursAgo(hoursAgo));
    const ticket = await readBody(
      clients.employee.post('/tickets', {
        ...fields,
        accountId: accounts[account]?.id,
        assigneeId: clients[assignee]?.userId,
      }),
    );
    for (const [index, {author, text}] of comments.entries()) {
      server.clock.setTime(getTimeHoursAgo(hoursAgo - index - 0.2));
      await readBody(clients[author].post(`/tickets/${ticket.id}/comments`, {text}));
    }
  }
}
