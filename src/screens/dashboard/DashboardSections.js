import {useNavigation} from '@react-navigation/native';
import {useMemo} from 'react';
import {MessageState, PendingTotalsNote, QueryFallback} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {useDashboardQuery, useNextTasks} from '../../services/api/dashboard';
import {useListPrefetch} from '../../services/api/prefetch';
import {LeadFunnel} from './LeadFunnel';
import {MoneyChart} from './MoneyChart';
import {NextTasks} from './NextTasks';
import {findTeamCounts, listShortcuts} from './peopleSections';
import {SetupPrompts} from './SetupPrompts';
import {Shortcuts} from './Shortcuts';
import {TeamAttendance} from './TeamAttendance';
import {useSetupSteps} from './useSetupSteps';
import {WorkFigures} from './WorkFigures';

/** The sections that show the Dashboard's response. Their renders leave the rest of the screen alone. */
export function DashboardSections() {
  const navigation = useNavigation();
  const tenantContext = useTenant();
  const query = useDashboardQuery();
  const dashboard = query.data;
  const nextTasks = useNextTasks(query);
  const {steps, hideSteps} = useSetupSteps(dashboard);
  useListPrefetch({isEnabled: Boolean(dashboard)});
  const hasLeads = dashboard?.populatedTables.includes('leads');
  const hasEntries = dashboard?.populatedTables.includes('ledger');
  const teamCounts = findTeamCounts(dashboard, tenantContext.today);
  const shortcuts = useMemo(() => listShortcuts(tenantContext), [tenantContext]);
  const hasFigures = hasLeads || hasEntries || Boolean(teamCounts);
  const hasNoSections =
    steps?.length === 0 && !hasFigures && nextTasks.length === 0 && shortcuts.length === 0;

  return (
    <>
      <WorkFigures dashboard={dashboard} />
      {!dashboard && <QueryFallback query={query} />}
      {steps && <SetupPrompts steps={steps} onHide={hideSteps} />}
      {teamCounts && <TeamAttendance counts={teamCounts} />}
      {hasLeads && <LeadFunnel items={dashboard.leads.items} />}
      {hasEntries && <MoneyChart months={dashboard.ledger.months} />}
      <PendingTotalsNote />
      <NextTasks tasks={nextTasks} />
      <Shortcuts shortcuts={shortcuts} />
      {hasNoSections && (
        <MessageState
          icon="view-grid-outline"
          title="Find your work in Browse"
          message="It lists what your role can open."
          action={{label: 'Go to Browse', onPress: () => navigation.navigate('Browse')}}
        />
      )}
    </>
  );
}
