/**
 * The collections that change events name, each with the permission module whose viewers are told.
 * null means every member. A collection's name is the first segment of its API path.
 */
export const COLLECTION_MODULES = {
  accounts: 'accounts',
  assets: 'assets',
  attendance: 'attendance',
  'custom-fields': null,
  directory: null,
  documents: 'documents',
  employees: 'employees',
  holidays: null,
  leads: 'leads',
  leave: 'leave',
  ledger: 'ledger',
  members: 'members',
  payroll: 'payroll',
  payslips: 'payroll',
  projects: 'projects',
  roles: 'roles',
  subscription: 'subscription',
  tasks: 'tasks',
  tenant: null,
  tickets: 'tickets',
};
