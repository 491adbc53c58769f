import {readBody} from '../scriptedServer.js';
import {shiftOptionalDate} from './dates.js';

const TASKS = [
  {
    title: 'Send revised floor plan',
    project: 'refit',
    assignee: 'admin',
    dueInDays: -2,
    priority: 'high',
  },
  {title: 'Book site survey', project: 'showroom', assignee: 'admin', dueInDays: 0},
  {
    title: 'Review supplier contract',
    project: 'officeMove',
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
    project: 'officeMove',
    assignee: 'employee',
    dueInDays: -1,
    status: 'done',
    priority: 'low',
  },
  {
    title: 'Photograph the finished reception',
    project: 'refit',
    assignee: 'employee',
    dueInDays: 2,
  },
  {
    title: 'Choose lighting samples',
    project: 'refit',
    assignee: 'employee',
    dueInDays: 6,
    status: 'doing',
  },
  {title: 'Chase the joinery quote', project: 'showroom', assignee: 'manager', dueInDays: 1},
  {title: 'Reconcile card statements', assignee: 'accountant', dueInDays: 3},
  {
    title: 'Measure the ground floor',
    project: 'refit',
    assignee: 'manager',
    dueInDays: -12,
    status: 'done',
  },
  {
    title: 'Agree the colour scheme',
    project: 'refit',
    assignee: 'employee',
    dueInDays: -7,
    status: 'done',
  },
  {
    title: 'Hand over the keys',
    project: 'lobby',
    assignee: 'manager',
    dueInDays: -20,
    status: 'done',
  },
  {title: 'Archive last year’s drawings', assignee: 'manager', priority: 'low'},
];

export async function seedData({clients, projects, today}) {
  for (const {assignee, project, dueInDays, ...task} of TASKS) {
    const dueDate = shiftOptionalDate(today, dueInDays);
    await readBody(
      clients.manager.post('/tasks', {
        ...task,
        dueDate,
        projectId: projects[project]?.id,
        assigneeId: clients[assignee].userId,
      }),
    );
  }
}
