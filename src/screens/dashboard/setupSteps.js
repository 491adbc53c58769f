import {countDaysBetween, getTenantDate} from '../../utils/dates';

const SETUP_PERIOD_DAYS = 30;

const FIRST_RECORD_STEPS = [
  {
    module: 'members',
    title: 'Invite your colleagues',
    subtitle: 'Give each of them a role',
    icon: 'account-plus-outline',
    route: 'Members',
    params: {isInviting: true},
  },
  {
    module: 'employees',
    title: 'Add your employees',
    subtitle: 'For attendance, leave and payroll',
    icon: 'account-group-outline',
    route: 'EmployeeForm',
  },
  {
    module: 'leads',
    title: 'Add your first lead',
    subtitle: 'Follow it through to a customer',
    icon: 'filter-outline',
    route: 'LeadForm',
  },
  {
    module: 'tasks',
    title: 'Add your first task',
    subtitle: 'Keep track of what needs doing',
    icon: 'checkbox-marked-circle-outline',
    route: 'TaskForm',
  },
  {
    module: 'ledger',
    title: 'Record income or an expense',
    subtitle: 'See the money month by month',
    icon: 'book-open-outline',
    route: 'LedgerEntryForm',
  },
];

const CLIENTS_STEP = {
  title: 'Manage client organisations',
  subtitle: 'If you run Firmstead for other companies',
  icon: 'briefcase-outline',
  route: 'OrganisationSettings',
};

/** The first steps that the member may take and that nobody has taken, while the tenant is new or empty. */
export function listSetupSteps(
  {tenant, today, isReadOnly, hasPermission, getScope},
  populatedTables,
) {
  const ageInDays = countDaysBetween(getTenantDate(tenant, tenant.createdAt), today);
  const isEstablished = ageInDays >= SETUP_PERIOD_DAYS && populatedTables.length > 0;
  if (isReadOnly || isEstablished) {
    return [];
  }
  // With a narrower scope, a module looks empty although it may hold other members' records.
  const steps = FIRST_RECORD_STEPS.filter(
    ({module}) =>
      hasPermission(`${module}:create`) &&
      getScope(module) === 'all' &&
      !populatedTables.includes(module),
  );
  // Most tenants never manage clients, so this step does not outlast the others.
  const offersClients =
    steps.length > 0 &&
    hasPermission('tenant:edit') &&
    !tenant.parentTenantId &&
    !tenant.managesClients;
  return offersClients ? [...steps, CLIENTS_STEP] : steps;
}
