import {useState} from 'react';
import {
  DateTile,
  ListRow,
  Page,
  PeriodStepper,
  RecordList,
  SyncMarker,
  WriteButton,
} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {useHolidaysQuery} from '../../services/api/holidays';
import {formatCalendarDate} from '../../utils/dates';
import {formatCount, joinDetails} from '../../utils/text';
import {isInWorkWeek} from '../../utils/workingDates';
import {HolidaySheet} from './HolidaySheet';
import {listYearHolidays} from './listYearHolidays';

const getYear = date => Number(date.slice(0, 4));

export function HolidaysScreen() {
  const {hasPermission, tenant, today} = useTenant();
  const [year, setYear] = useState(getYear(today));
  const [editing, setEditing] = useState(null);
  const list = useHolidaysQuery();
  const holidays = list.data && listYearHolidays(list.data, year, today);
  const canEdit = hasPermission('tenant:edit');

  function showSavedHoliday(date) {
    setEditing(null);
    setYear(getYear(date));
  }

  const renderRow = holiday => (
    <ListRow
      leading={<DateTile date={holiday.date} />}
      title={holiday.name}
      subtitle={joinDetails(
        formatCalendarDate(holiday.date, 'EEEE'),
        !isInWorkWeek(holiday.date, tenant.workWeek) && 'Not a working day',
      )}
      trailing={holiday.isPending && <SyncMarker />}
      onPress={canEdit ? () => setEditing({holiday}) : undefined}
    />
  );

  return (
    <Page
      title="Holidays"
      toolbar={
        <PeriodStepper
          unit="year"
          title={String(year)}
          subtitle={holidays && formatCount(holidays.length, 'holiday')}
          onStep={step => setYear(year + step)}
        />
      }
      footer={
        canEdit && <WriteButton label="New holiday" icon="plus" onPress={() => setEditing({})} />
      }>
      <RecordList
        key={year}
        list={{...list, data: holidays}}
        renderRow={renderRow}
        getSectionTitle={holiday => (holiday.date < today ? 'Past' : 'Upcoming')}
        emptyState={{
          icon: 'calendar-star',
          title: `No holidays in ${year}`,
          message: canEdit
            ? "Add the days you're closed. They don't count as leave or absence."
            : "Ask an admin to add the days you're closed.",
        }}
      />
      {editing && (
        <HolidaySheet
          holiday={editing.holiday}
          onSaved={showSavedHoliday}
          onClose={() => setEditing(null)}
        />
      )}
    </Page>
  );
}
