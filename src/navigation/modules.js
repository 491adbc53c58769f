/** Every module: its name in permissions, its title and icon, its section in Browse, and its first screen. */
export const MODULES = [
  {
    name: 'employees',
    title: 'Employees',
    icon: 'account-group-outline',
    section: 'People',
    route: 'Employees',
  },
  {
    name: 'attendance',
    title: 'Attendance',
    icon: 'clock-outline',
    section: 'People',
    route: 'Attendance',
  },
  {name: 'leave', title: 'Leave', icon: 'beach', section: 'People', route: 'Leave'},
  {name: 'payroll', title: 'Payroll', icon: 'cash-multiple', section: 'People', route: 'Payroll'},
  {
    name: 'documents',
    title: 'Documents',
    icon: 'file-document-outline',
    section: 'People',
    route: 'Documents',
  },
  {name: 'leads', title: 'Leads', icon: 'filter-outline', section: 'Customers', route: 'Leads'},
  {name: 'accounts', title: 'Customers', icon: 'domain', section: 'Customers', route: 'Customers'},
  {name: 'tickets', title: 'Tickets', icon: 'lifebuoy', section: 'Customers', route: 'Tickets'},
  {name: 'projects', title: 'Projects', icon: 'folder-outline', section: 'Work', route: 'Projects'},
  {
    name: 'tasks',
    title: 'Tasks',
    icon: 'checkbox-marked-circle-outline',
    section: 'Work',
    route: 'Tasks',
  },
  {name: 'assets', title: 'Assets', icon: 'laptop', section: 'Work', route: 'Assets'},
  {
    name: 'ledger',
    title: 'Accounting',
    icon: 'book-open-outline',
    section: 'Money',
    route: 'Ledger',
  },
  {
    name: 'members',
    title: 'Users & invites',
    icon: 'account-plus-outline',
    section: 'Administration',
    route: 'Members',
  },
  {
    name: 'roles',
    title: 'Roles',
    icon: 'shield-account-outline',
    section: 'Administration',
    route: 'Roles',
  },
  {
    name: 'tenant',
    title: 'Organisation settings',
    icon: 'office-building-cog-outline',
    section: 'Administration',
    route: 'OrganisationSettings',
  },
  {
    name: 'subscription',
    title: 'Subscription',
    icon: 'credit-card-outline',
    section: 'Administration',
    route: 'Subscription',
  },
  {
    name: 'clients',
    title: 'Clients',
    icon: 'briefcase-outline',
    section: 'Administration',
    route: 'TenantPicker',
    isAvailable: tenant => tenant.managesClients,
  },
  {
    name: 'audit',
    title: 'Audit log',
    icon: 'history',
    section: 'Administration',
    route: 'AuditLog',
  },
];

export function getModule(name) {
  return MODULES.find(module => module.name === name);
}

export function listPermittedModules({hasPermission, tenant}) {
  return MODULES.filter(
    module => hasPermission(`${module.name}:view`) && (module.isAvailable?.(tenant) ?? true),
  );
}
