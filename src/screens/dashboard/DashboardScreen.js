import {useQueryClient} from '@tanstack/react-query';
import {Page, QueryFallback, ScrollBody, TenantHeader} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {useDashboardQuery} from '../../services/api/dashboard';
import {Greeting} from './Greeting';
import {NextTasks} from './NextTasks';
import {SetupPrompts} from './SetupPrompts';
import {WorkFigures} from './WorkFigures';

export function DashboardScreen() {
  const queryClient = useQueryClient();
  const {hasPermission} = useTenant();
  const query = useDashboardQuery();
  const dashboard = query.data;

  return (
    <Page isTab header={<TenantHeader />}>
      <ScrollBody onRefresh={() => queryClient.refetchQueries({type: 'active'})}>
        <Greeting />
        <WorkFigures dashboard={dashboard} />
        {dashboard ? (
          <SetupPrompts populatedTables={dashboard.populatedTables} />
        ) : (
          <QueryFallback query={query} />
        )}
        {hasPermission('tasks:view') && <NextTasks />}
      </ScrollBody>
    </Page>
  );
}
