import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {
  FigureStrip,
  IconAction,
  InitialsAvatar,
  InlineNote,
  ListRow,
  Page,
  RecordList,
  SearchInput,
  TransferMenu,
} from '../../components';
import {DAY_STATUSES} from '../../config/attendanceStatuses';
import {useTenant} from '../../context/TenantContext';
import {useRosterQuery} from '../../services/api/attendance';
import {formatCount, joinDetails} from '../../utils/text';
import {DaySheet} from './DaySheet';
import {DayStatus} from './DayStatus';
import {DayStepper} from './DayStepper';
import {describeDayMarkers, describeDayTimes, listStatusFigures} from './describeAttendance';

const getSectionTitle = day => DAY_STATUSES[day.status].section;

function RosterSummary({roster, status, onChangeStatus}) {
  const figures = listStatusFigures(roster?.counts).map(figure => ({
    ...figure,
    onPress: () => onChangeStatus(figure.status === status ? null : figure.status),
  }));
  return (
    <>
      <FigureStrip figures={figures} />
      {roster?.isWorkingDay === false && (
        <InlineNote
          icon="calendar-blank-outline"
          message={joinDetails(roster.holidayName, 'Not a working day')}
        />
      )}
      {!status && roster?.counts.incomplete > 0 && (
        <InlineNote
          tone="warning"
          message={`${formatCount(roster.counts.incomplete, 'person', 'people')} didn't check out.`}
          action={{label: 'Show', onPress: () => onChangeStatus('incomplete')}}
        />
      )}
      {Boolean(status) && (
        <InlineNote
          icon="filter-variant"
          message={`${DAY_STATUSES[status].label} only`}
          action={{label: 'Show everyone', onPress: () => onChangeStatus(null)}}
        />
      )}
    </>
  );
}

/** Everybody in the member's scope on one day. */
export function RosterPage({tabs, initialStatus = null}) {
  const navigation = useNavigation();
  const {tenant, today} = useTenant();
  const [pastDate, setPastDate] = useState(null);
  const [status, setStatus] = useState(initialStatus);
  const [search, setSearch] = useState(null);
  const [openDayId, setOpenDayId] = useState(null);
  const date = pastDate ?? today;
  const isSearching = search !== null;
  const list = useRosterQuery({date, status, search});
  // The counts come from the unfiltered roster, so that they stay on screen while a filter loads.
  const roster = useRosterQuery({date}).firstPage;
  const openDay = list.data?.find(day => day.id === openDayId);

  function openHistory({employeeId, employeeName}) {
    setOpenDayId(null);
    navigation.navigate('EmployeeAttendance', {employeeId, employeeName});
  }

  const renderRow = day => (
    <ListRow
      leading={<InitialsAvatar name={day.employeeName} />}
      title={day.employeeName}
      subtitle={joinDetails(describeDayTimes(day, tenant), describeDayMarkers(day))}
      trailing={<DayStatus day={day} />}
      onPress={() => setOpenDayId(day.id)}
    />
  );

  return (
    <Page
      title="Attendance"
      actions={
        <>
          <IconAction
            icon={isSearching ? 'close' : 'magnify'}
            label={isSearching ? 'Close search' : 'Search'}
            onPress={() => setSearch(isSearching ? null : '')}
          />
          <TransferMenu
            collection="attendance"
            filters={{date, search}}
            exportLabel="Export this day's check-ins"
          />
        </>
      }
      toolbar={
        <>
          {isSearching ? (
            <SearchInput label="Search employees" onSearch={setSearch} autoFocus />
          ) : (
            tabs
          )}
          <DayStepper
            date={date}
            onChange={newDate => setPastDate(newDate < today ? newDate : null)}
          />
        </>
      }>
      <RecordList
        key={date}
        list={list}
        renderRow={renderRow}
        getSectionTitle={getSectionTitle}
        header={
          !isSearching && (
            <RosterSummary roster={roster} status={status} onChangeStatus={setStatus} />
          )
        }
        isFiltered={Boolean(status || search)}
        emptyState={{
          icon: 'account-group-outline',
          title: 'Nobody on the roster',
          message: 'Employees appear here from their hire date.',
        }}
      />
      {openDay && (
        <DaySheet
          day={openDay}
          onOpenHistory={() => openHistory(openDay)}
          onClose={() => setOpenDayId(null)}
        />
      )}
    </Page>
  );
}
