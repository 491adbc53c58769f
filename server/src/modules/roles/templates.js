import {normalizeGrants} from './normalizeGrants.js';

const MANAGE = ['view', 'create', 'edit', 'delete'];
const MANAGE_AND_APPROVE = [...MANAGE, 'approve'];
const CONTRIBUTE = ['view', 'create', 'edit'];

const SELF_SERVICE = {
  employees: ['view'],
  attendance: ['view', 'create'],
  leave: ['view', 'create'],
  payroll: ['view'],
  documents: ['view'],
  tasks: CONTRIBUTE,
  tickets: CONTRIBUTE,
  assets: ['view'],
};
const OWN_WORK = {tasks: 'own', tickets: 'own', assets: 'own'};

export const ROLE_TEMPLATES = [
  {
    name: 'HR manager',
    description: 'Employee records, attendance, leave, payroll and documents',
    ...normalizeGrants(
      {
        ...SELF_SERVICE,
        employees: MANAGE,
        attendance: MANAGE_AND_APPROVE,
        leave: MANAGE_AND_APPROVE,
        payroll: MANAGE_AND_APPROVE,
        documents: MANAGE,
      },
      {...OWN_WORK, employees: 'all', documents: 'all', assets: 'all'},
    ),
  },
  {
    name: 'Manager',
    description: "Leads, projects, tickets and assets, and their team's time off",
    ...normalizeGrants(
      {
        ...SELF_SERVICE,
        attendance: ['view', 'create', 'approve'],
        leave: ['view', 'create', 'approve'],
        leads: MANAGE,
        accounts: MANAGE,
        projects: MANAGE,
        tasks: MANAGE,
        tickets: MANAGE,
        assets: CONTRIBUTE,
      },
      {employees: 'team', attendance: 'team', leave: 'team'},
    ),
  },
  {
    name: 'Employee',
    description: 'Their own attendance, leave, payslips, tasks and tickets',
    ...normalizeGrants({...SELF_SERVICE, projects: ['view']}, {...OWN_WORK, projects: 'own'}),
  },
  {
    name: 'Accountant',
    description: 'Income, expenses and balances',
    ...normalizeGrants({...SELF_SERVICE, ledger: MANAGE, accounts: ['view']}, OWN_WORK),
  },
];
