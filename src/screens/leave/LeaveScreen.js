import {useState} from 'react';
import {
  FilterAction,
  NoEmployeeRecordCard,
  Page,
  ScrollBody,
  SearchInput,
  SegmentedTabs,
  SegmentField,
  StatusFilterField,
  WriteButton,
} from '../../components';
import {LEAVE_STATUSES, LEAVE_TYPES} from '../../config/leave';
import {useTenant} from '../../context/TenantContext';
import {useListFilters} from '../../hooks/useListFilters';
import {useDashboardFigures} from '../../services/api/dashboard';
import {useLeaveRequestsQuery, useLeaveSummaryQuery} from '../../services/api/leave';
import {isUpcoming} from '../../services/api/leaveOrder';
import {formatCalendarDate} from '../../utils/dates';
import {listOptions} from '../../utils/options';
import {joinDetails} from '../../utils/text';
import {LeaveMenu} from './LeaveMenu';
import {OwnLeaveList} from './OwnLeaveList';
import {RequestList} from './RequestList';

const renderFilterFields = form => (
  <>
    <SegmentField
      form={form}
      name="type"
      label="Type"
      noneLabel="Any"
      options={listOptions(LEAVE_TYPES)}
    />
    <StatusFilterField form={form} statuses={LEAVE_STATUSES} />
  </>
);

function RequestButton({navigation}) {
  return (
    <WriteButton
      label="Request leave"
      icon="plus"
      onPress={() => navigation.navigate('LeaveForm')}
    />
  );
}

function AllRequestsPage({tabs, footer}) {
  const {filters, setFilters, setSearch, criteria, isFiltered} = useListFilters();
  const {today} = useTenant();
  const list = useLeaveRequestsQuery(criteria);
  const getSectionTitle = request =>
    isUpcoming(request, today) ? 'Upcoming' : formatCalendarDate(request.start, 'MMMM yyyy');
  return (
    <Page
      title="Leave"
      actions={
        <>
          <FilterAction filters={filters} onChange={setFilters} renderFields={renderFilterFields} />
          <LeaveMenu filters={list.filters} />
        </>
      }
      toolbar={
        <>
          {tabs}
          <SearchInput label="Search employees" onSearch={setSearch} />
        </>
      }
      footer={footer}>
      <RequestList
        list={list}
        getSectionTitle={getSectionTitle}
        isFiltered={isFiltered}
        emptyState={{icon: 'beach', title: 'No leave requests yet'}}
      />
    </Page>
  );
}

/** Every pending request in the member's scope, which is what the Dashboard counts. */
function PendingLeavePage() {
  const list = useLeaveRequestsQuery({status: 'pending'});
  return (
    <Page title="Pending leave" actions={<LeaveMenu filters={list.filters} />}>
      <RequestList
        isQueue
        list={list}
        emptyState={{icon: 'check-all', title: 'No pending requests'}}
      />
    </Page>
  );
}

function LeaveTabs({navigation, initialView}) {
  const {employeeId, getScope, hasPermission} = useTenant();
  const canApprove = hasPermission('leave:approve');
  const hasTeam = getScope('leave') !== 'own';
  const queue = useLeaveRequestsQuery({awaitsMyDecision: true}, {isEnabled: canApprove});
  const summary = useLeaveSummaryQuery({isEnabled: queue.hasNextPage}).data;
  const queueLength = queue.hasNextPage ? summary?.awaitingDecisionCount : queue.data?.length;

  const options = [
    {value: 'own', label: 'My leave'},
    canApprove && {value: 'approvals', label: joinDetails('Approvals', queueLength)},
    hasTeam && {value: 'all', label: getScope('leave') === 'all' ? 'Everyone' : 'Team'},
  ].filter(Boolean);
  // The count that Browse shows as "to approve", which is known before the queue has loaded.
  const hasWaitingRequests = useDashboardFigures().data?.leave?.awaitingDecisionCount > 0;
  const [chosenView, setChosenView] = useState(
    initialView ?? (employeeId && !hasWaitingRequests ? 'own' : options[1]?.value),
  );
  const view = options.some(option => option.value === chosenView) ? chosenView : 'own';
  const tabs = options.length > 1 && (
    <SegmentedTabs options={options} value={view} onChange={setChosenView} />
  );
  const footer = hasPermission('leave:create') && <RequestButton navigation={navigation} />;

  if (view === 'all') {
    return <AllRequestsPage tabs={tabs} footer={footer} />;
  }
  if (view === 'approvals') {
    return (
      <Page title="Leave" actions={<LeaveMenu filters={queue.filters} />} toolbar={tabs}>
        <RequestList
          isQueue
          list={queue}
          getSectionTitle={() => 'Waiting for you'}
          emptyState={{
            icon: 'check-all',
            title: 'Nothing to approve',
            message: 'New requests will appear here.',
          }}
        />
      </Page>
    );
  }
  return (
    <Page
      title="Leave"
      actions={<LeaveMenu filters={{employeeId}} />}
      toolbar={tabs}
      footer={employeeId && footer}>
      {employeeId ? (
        <OwnLeaveList />
      ) : (
        <ScrollBody>
          <NoEmployeeRecordCard purpose="request leave" />
        </ScrollBody>
      )}
    </Page>
  );
}

/** `route.params.view` is "own", "approvals", "all" or "pending". */
export function LeaveScreen({navigation, route}) {
  const view = route.params?.view;
  return view === 'pending' ? (
    <PendingLeavePage />
  ) : (
    <LeaveTabs key={view} navigation={navigation} initialView={view} />
  );
}
