import {useState} from 'react';
import {useTheme} from 'react-native-paper';
import {PeriodStepper} from '../../components';
import {usePlatformAdapters} from '../../context/ServicesContext';
import {useTenant} from '../../context/TenantContext';
import {
  countDaysBetween,
  formatCalendarDate,
  formatRelativeDate,
  shiftDate,
} from '../../utils/dates';

/** Steps through the days up to today. Its title opens the date picker. */
export function DayStepper({date, onChange}) {
  const {DatePicker} = usePlatformAdapters().datePicker;
  const {dark, palette} = useTheme();
  const {today} = useTenant();
  const [isPicking, setIsPicking] = useState(false);
  const isRecent = countDaysBetween(date, today) <= 1;

  return (
    <>
      <PeriodStepper
        unit="day"
        title={isRecent ? formatRelativeDate(date, today) : formatCalendarDate(date, 'EEEE')}
        subtitle={formatCalendarDate(date, isRecent ? 'EEEE, d MMMM' : 'd MMMM yyyy')}
        hasNext={date < today}
        onStep={step => onChange(shiftDate(date, step))}
        onPressTitle={() => setIsPicking(!isPicking)}
      />
      {isPicking && (
        <DatePicker
          mode="date"
          value={date}
          maximumDate={today}
          onChange={onChange}
          onClose={() => setIsPicking(false)}
          isDark={dark}
          accentColor={palette.tones.accent.marker}
        />
      )}
    </>
  );
}
