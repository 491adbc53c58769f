import DateTimePicker, {DateTimePickerAndroid} from '@react-native-community/datetimepicker';
import {addMonths} from 'date-fns/addMonths';
import {differenceInCalendarMonths} from 'date-fns/differenceInCalendarMonths';
import {format} from 'date-fns/format';
import {isSameDay} from 'date-fns/isSameDay';
import {useEffect, useEffectEvent} from 'react';
import {Platform} from 'react-native';

// A date is local noon, which no clock change moves to another day. A time is shown in UTC, where
// every time of day exists.
function parseValue(mode, value) {
  return new Date(mode === 'date' ? `${value}T12:00:00` : `2000-01-01T${value}:00Z`);
}

function formatValue(mode, date) {
  return mode === 'date' ? format(date, 'yyyy-MM-dd') : date.toISOString().slice(11, 16);
}

function getDefaultValue({mode, minimumDate, maximumDate}) {
  if (mode === 'time') {
    return format(new Date(), 'HH:mm');
  }
  const today = formatValue(mode, new Date());
  if (minimumDate && today < minimumDate) {
    return minimumDate;
  }
  return maximumDate && today > maximumDate ? maximumDate : today;
}

function getPickerOptions({mode, value, minimumDate, maximumDate}) {
  const date = parseValue(mode, value || getDefaultValue({mode, minimumDate, maximumDate}));
  if (mode === 'time') {
    return {mode, value: date, timeZoneName: 'UTC'};
  }
  return {
    mode,
    value: date,
    minimumDate: minimumDate ? parseValue(mode, minimumDate) : undefined,
    maximumDate: maximumDate ? parseValue(mode, maximumDate) : undefined,
  };
}

// The calendar's month and year wheels report a change too, with the day of the month kept.
function isMonthChangeOnly(previousDate, date) {
  return isSameDay(addMonths(previousDate, differenceInCalendarMonths(date, previousDate)), date);
}

function InlineDatePicker({onChange, onClose, isDark, accentColor, ...props}) {
  const {mode} = props;
  const options = getPickerOptions(props);

  // iOS reports no tap on the selected day, so an empty field could not otherwise take that day.
  const reportInitialValue = useEffectEvent(() => {
    onChange(formatValue(mode, options.value));
  });
  useEffect(() => reportInitialValue(), []);

  function handleValueChange(event, date) {
    onChange(formatValue(mode, date));
    // The time wheels report every step, so they stay open until the field closes them.
    if (mode === 'date' && !isMonthChangeOnly(options.value, date)) {
      onClose();
    }
  }

  return (
    <DateTimePicker
      {...options}
      display={mode === 'date' ? 'inline' : 'spinner'}
      themeVariant={isDark ? 'dark' : 'light'}
      accentColor={accentColor}
      onValueChange={handleValueChange}
    />
  );
}

// The dialog takes its colours from the Android theme in styles.xml.
function DialogDatePicker({onChange, onClose, ...props}) {
  const {mode} = props;

  const handleValueChange = useEffectEvent((event, date) => {
    onChange(formatValue(mode, date));
    onClose();
  });
  const handleDismiss = useEffectEvent(() => onClose());
  const getInitialOptions = useEffectEvent(() => getPickerOptions(props));

  // Opening the dialog again on a later render would reset the user's selection.
  useEffect(() => {
    DateTimePickerAndroid.open({
      ...getInitialOptions(),
      onValueChange: (event, date) => handleValueChange(event, date),
      onDismiss: () => handleDismiss(),
      onError: () => handleDismiss(),
    });
    return () => {
      DateTimePickerAndroid.dismiss(mode);
    };
  }, [mode]);

  return null;
}

/** `DatePicker` takes and reports `YYYY-MM-DD` or `HH:mm` strings, and is mounted only while open. */
export const datePicker = {DatePicker: Platform.OS === 'ios' ? InlineDatePicker : DialogDatePicker};
