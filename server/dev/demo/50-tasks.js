import {readBody} from '../scriptedServer.js';
import {shiftDate} from './dates.js';

const TASKS = [
  {title: 'Send revised floor plan', assignee: 'admin', dueInDays: -2, priority: 'high'},
  {title: 'Book site survey', assignee: 'admin', dueInDays: 0},
  {
    title: 'Review supplier contract',
    assignee: 'admin',
    dueInDays: 0,
    status: 'doing',
    description: 'Check the notice period and the price review clause before we sign.',
  },
  {title: 'Prepare quarterly review', assignee: 'admin', dueInDays: 4, priority: 'high'},
  {title: 'Update onboarding checklist', assignee: 'hrManager', dueInDays: 8},
  {title: 'Renew insurance', assignee: 'admin', dueInDays: 19},
  {
    title: 'Order name badges',
    assignee: 'employee',
    dueInDays: -1,
    status: 'done',
    priority: 'low',
  },
  {title: 'Photograph the finished reception', assignee: 'employee', dueInDays: 2},
  {title: 'Choose lighting samples', assignee: 'employee', dueInDays: 6, status: 'doing'},
  {title: 'Chase the joinery quote', assignee: 'manager', dueInDays: 1},
  {title: 'Reconcile card statements', assignee: 'accountant', dueInDays: 3},
  {title: 'Archive last year’s drawings', assignee: 'manager', priority: 'low'},
];

export async function seedData({clients, today}) {
  for (const {assignee, dueInDays, ...task} of TASKS) {
    const dueDate = dueInDays === undefined ? null : shiftDate(today, dueInDays);
    await readBody(
      clients.manager.post('/tasks', {...task, dueDate, assigneeId: clients[assignee].userId}),
    );
  }
}
