import {readBody} from '../scriptedServer.js';
import {shiftOptionalDate} from './dates.js';

const ACCOUNTS = {
  marlow: {
    name: 'Marlow Wines',
    contactName: 'Peter Marlow',
    contactEmail: 'peter@marlowwines.example',
    contactPhone: '020 7946 0412',
  },
  kingsway: {
    name: 'Kingsway Apartments',
    contactName: 'Joy Mensah',
    contactEmail: 'joy@kingsway.example',
    contactPhone: '020 7946 0577',
  },
};

const PROJECTS = {
  lobby: {
    name: 'Kingsway lobby',
    account: 'kingsway',
    status: 'done',
    dueInDays: -20,
    members: ['manager'],
  },
  terrace: {
    name: 'Bakery terrace',
    account: 'pineLane',
    status: 'onHold',
    members: ['manager', 'employee'],
    description: 'Waiting for the pavement licence.',
  },
  officeMove: {
    name: 'Office move',
    status: 'active',
    dueInDays: 45,
    members: ['admin', 'hrManager', 'employee'],
  },
  showroom: {
    name: 'Atlas showroom',
    account: 'atlas',
    status: 'planned',
    dueInDays: 70,
    members: ['admin', 'manager'],
  },
  refit: {
    name: 'Marlow refit',
    account: 'marlow',
    status: 'active',
    dueInDays: 18,
    members: ['admin', 'manager', 'employee'],
    description: 'New reception, shelving and lighting on the ground floor.',
  },
};

/** Adds `demo.accounts` and `demo.projects`, by the keys above. */
export async function seedData(demo) {
  const {clients, leads, today} = demo;
  const accounts = {
    atlas: {id: leads['Ben Carter'].convertedAccountId},
    pineLane: {id: leads['Lia Novak'].convertedAccountId},
  };
  for (const [key, account] of Object.entries(ACCOUNTS)) {
    accounts[key] = await readBody(clients.manager.post('/accounts', account));
  }

  const projects = {};
  for (const [key, {account, dueInDays, members, ...fields}] of Object.entries(PROJECTS)) {
    projects[key] = await readBody(
      clients.manager.post('/projects', {
        ...fields,
        accountId: accounts[account]?.id,
        dueDate: shiftOptionalDate(today, dueInDays),
        memberIds: members.map(loginName => clients[loginName].userId),
      }),
    );
  }
  Object.assign(demo, {accounts, projects});
}
