import {useNavigation} from '@react-navigation/native';
import {ListRow, RowGroup} from '../../components';
import {useTenant} from '../../context/TenantContext';

const PROMPTS = [
  {
    title: 'Add your first task',
    subtitle: 'Keep track of what needs doing',
    icon: 'checkbox-marked-circle-plus-outline',
    permission: 'tasks:create',
    route: 'TaskForm',
    isDone: ({populatedTables}) => populatedTables.includes('tasks'),
  },
  {
    title: 'Log a support ticket',
    subtitle: 'Follow a request until it is resolved',
    icon: 'lifebuoy',
    permission: 'tickets:create',
    route: 'TicketForm',
    isDone: ({populatedTables}) => populatedTables.includes('tickets'),
  },
];

/** The first steps that the user may take and has not taken yet. */
export function SetupPrompts({populatedTables}) {
  const navigation = useNavigation();
  const {tenant, hasPermission, isReadOnly} = useTenant();
  const prompts = PROMPTS.filter(
    prompt =>
      !isReadOnly && hasPermission(prompt.permission) && !prompt.isDone({tenant, populatedTables}),
  );
  return (
    <RowGroup title="Get started">
      {prompts.map(({title, subtitle, icon, route}) => (
        <ListRow
          key={title}
          title={title}
          subtitle={subtitle}
          icon={icon}
          onPress={() => navigation.navigate(route)}
        />
      ))}
    </RowGroup>
  );
}
