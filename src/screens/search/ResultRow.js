import {useNavigation} from '@react-navigation/native';
import {InitialsAvatar, ListRow, SyncMarker} from '../../components';
import {AssetRow} from '../assets/AssetRow';
import {EmployeeRow} from '../employees/EmployeeRow';
import {LeadRow} from '../leads/LeadRow';
import {ProjectRow} from '../projects/ProjectRow';
import {TaskRow} from '../tasks/TaskRow';
import {TicketRow} from '../tickets/TicketRow';

function CustomerRow({account}) {
  const navigation = useNavigation();
  return (
    <ListRow
      title={account.name}
      subtitle={account.contactName || account.contactEmail}
      leading={<InitialsAvatar name={account.name} isSquare />}
      trailing={account.isPending && <SyncMarker />}
      onPress={() => navigation.navigate('CustomerDetail', {id: account.id})}
    />
  );
}

const ROW_RENDERERS = {
  employees: employee => <EmployeeRow employee={employee} />,
  leads: lead => <LeadRow lead={lead} />,
  accounts: account => <CustomerRow account={account} />,
  projects: project => <ProjectRow project={project} />,
  tasks: task => <TaskRow task={task} />,
  tickets: ticket => <TicketRow ticket={ticket} />,
  assets: asset => <AssetRow asset={asset} />,
};

/** A match, as its module's list shows it. */
export function ResultRow({module, record}) {
  return ROW_RENDERERS[module](record);
}
