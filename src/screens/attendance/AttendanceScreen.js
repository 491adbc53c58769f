import {useState} from 'react';
import {NoEmployeeRecordCard, Page, ScrollBody, SegmentedTabs} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {HistoryPage} from './HistoryPage';
import {RosterPage} from './RosterPage';
import {TodayCard} from './TodayCard';

const VIEW_OPTIONS = [
  {value: 'own', label: 'Me'},
  {value: 'team', label: 'Team'},
];

/** `route.params.view` chooses the first view, and `route.params.status` the roster's first filter. */
export function AttendanceScreen({route}) {
  const {employeeId, getScope} = useTenant();
  const [view, setView] = useState(route.params?.view ?? (employeeId ? 'own' : 'team'));
  const hasTeam = getScope('attendance') !== 'own';
  const tabs = hasTeam && <SegmentedTabs options={VIEW_OPTIONS} value={view} onChange={setView} />;

  if (hasTeam && view === 'team') {
    return <RosterPage tabs={tabs} initialStatus={route.params?.status} />;
  }
  if (!employeeId) {
    return (
      <Page title="Attendance" toolbar={tabs}>
        <ScrollBody>
          <NoEmployeeRecordCard purpose="check in" />
        </ScrollBody>
      </Page>
    );
  }
  return (
    <HistoryPage employeeId={employeeId} tabs={tabs}>
      <TodayCard />
    </HistoryPage>
  );
}
