import {defineRoute} from '../../http/defineRoute.js';
import {hasPermission} from '../../permissions.js';
import {summarizeAttendance} from '../attendance/queries.js';
import {summarizeEmployees} from '../employees/queries.js';
import {summarizeLeads} from '../leads/queries.js';
import {summarizeLeave} from '../leave/queries.js';
import {summarizeLedger} from '../ledger/totals.js';
import {summarizeTasks} from '../tasks/queries.js';
import {summarizeTickets} from '../tickets/queries.js';
import {listPopulatedModules} from './queries.js';
import {dashboardSchema} from './schemas.js';

/** Each section is named after the module whose view permission it needs. */
const SECTION_LOADERS = {
  attendance: summarizeAttendance,
  employees: summarizeEmployees,
  leads: summarizeLeads,
  leave: summarizeLeave,
  ledger: summarizeLedger,
  tasks: summarizeTasks,
  tickets: summarizeTickets,
};

const getDashboardRoute = defineRoute({
  operationId: 'getDashboard',
  summary: "Get the figures of the modules that the caller's role permits",
  method: 'get',
  path: '/dashboard',
  access: 'member',
  response: dashboardSchema,
  async handler({transaction, member}) {
    const sections = await Promise.all(
      Object.entries(SECTION_LOADERS)
        .filter(([module]) => hasPermission(member, `${module}:view`))
        .map(async ([module, loadSection]) => [module, await loadSection(transaction)]),
    );
    return {
      today: member.tenant.today,
      ...Object.fromEntries(sections),
      populatedTables: await listPopulatedModules(transaction),
    };
  },
});

export const routes = [getDashboardRoute];
