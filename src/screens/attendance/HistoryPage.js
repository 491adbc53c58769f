import {useState} from 'react';
import {
  DateTile,
  FigureStrip,
  ListRow,
  Page,
  PeriodStepper,
  RecordList,
  TransferMenu,
} from '../../components';
import {DAY_STATUSES} from '../../config/attendanceStatuses';
import {useTenant} from '../../context/TenantContext';
import {useAttendanceHistoryQuery} from '../../services/api/attendance';
import {formatCalendarDate, getMonthRange} from '../../utils/dates';
import {joinDetails} from '../../utils/text';
import {DaySheet} from './DaySheet';
import {DayStatus} from './DayStatus';
import {
  describeDayMarkers,
  describeDayTimes,
  formatMinuteCount,
  listStatusFigures,
} from './describeAttendance';

function countStatuses(days) {
  return Object.fromEntries(
    Object.keys(DAY_STATUSES).map(status => [
      status,
      days.filter(day => day.status === status).length,
    ]),
  );
}

/** An employee's days, a month at a time. `tabs` go above the stepper, and `children` above the figures. */
export function HistoryPage({employeeId, employeeName, tabs, children}) {
  const {tenant, today} = useTenant();
  const [monthOffset, setMonthOffset] = useState(0);
  const [openDayId, setOpenDayId] = useState(null);
  const {from, to} = getMonthRange(today, monthOffset);
  const history = useAttendanceHistoryQuery({employeeId, from, to});

  const days = history.data?.filter(day => day.status !== 'dayOff' || day.holidayName);
  const openDay = history.data?.find(day => day.id === openDayId);
  const workedMinutes = days?.reduce((total, day) => total + day.workedMinutes, 0);
  const figures = listStatusFigures(days && countStatuses(days));

  const renderRow = day => (
    <ListRow
      leading={<DateTile date={day.date} captionPattern="EEE" />}
      title={describeDayTimes(day, tenant)}
      subtitle={joinDetails(
        day.workedMinutes > 0 && formatMinuteCount(day.workedMinutes),
        describeDayMarkers(day),
      )}
      trailing={<DayStatus day={day} />}
      hasChevron={false}
      onPress={() => setOpenDayId(day.id)}
    />
  );

  return (
    <Page
      title="Attendance"
      actions={
        <TransferMenu
          collection="attendance"
          filters={{employeeId, from, to}}
          exportLabel="Export this month's check-ins"
        />
      }
      toolbar={
        <>
          {tabs}
          <PeriodStepper
            unit="month"
            title={formatCalendarDate(from, 'MMMM yyyy')}
            subtitle={joinDetails(
              employeeName,
              workedMinutes > 0 && `${formatMinuteCount(workedMinutes)} worked`,
            )}
            hasNext={monthOffset < 0}
            onStep={step => setMonthOffset(monthOffset + step)}
          />
        </>
      }>
      <RecordList
        key={from}
        list={{...history, data: days}}
        renderRow={renderRow}
        header={
          <>
            {monthOffset === 0 && children}
            <FigureStrip figures={figures} />
          </>
        }
        emptyState={{icon: 'calendar-blank-outline', title: 'No working days in this month'}}
      />
      {openDay && <DaySheet day={openDay} onClose={() => setOpenDayId(null)} />}
    </Page>
  );
}
