import {useQueryClient} from '@tanstack/react-query';
import {Page, ScrollBody, TenantHeader} from '../../components';
import {TodayCard} from '../attendance/TodayCard';
import {DashboardSections} from './DashboardSections';
import {Greeting} from './Greeting';

export function DashboardScreen() {
  const queryClient = useQueryClient();
  return (
    <Page isTab header={<TenantHeader />}>
      <ScrollBody onRefresh={() => queryClient.refetchQueries({type: 'active'})}>
        <Greeting />
        <TodayCard />
        <DashboardSections />
      </ScrollBody>
    </Page>
  );
}
