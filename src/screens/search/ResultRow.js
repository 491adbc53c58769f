import {AssetRow} from '../assets/AssetRow';
import {CustomerRow} from '../customers/CustomerRow';
import {EmployeeRow} from '../employees/EmployeeRow';
import {LeadRow} from '../leads/LeadRow';
import {LedgerEntryRow} from '../ledger/LedgerEntryRow';
import {ProjectListRow} from '../projects/ProjectListRow';
import {TaskListRow} from '../tasks/TaskListRow';
import {TicketRow} from '../tickets/TicketRow';

const ROW_RENDERERS = {
  employees: employee => <EmployeeRow employee={employee} />,
  leads: lead => <LeadRow lead={lead} />,
  accounts: account => <CustomerRow account={account} />,
  projects: project => <ProjectListRow project={project} />,
  tasks: task => <TaskListRow task={task} />,
  tickets: ticket => <TicketRow ticket={ticket} />,
  assets: asset => <AssetRow asset={asset} />,
  ledger: entry => <LedgerEntryRow entry={entry} showsYear />,
};

/** A match, as its module's list shows it. */
export function ResultRow({module, record}) {
  return ROW_RENDERERS[module](record);
}
