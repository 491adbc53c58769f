import {useState} from 'react';
import {useTheme} from 'react-native-paper';
import {usePlatformAdapters} from '../../context/ServicesContext';
import {useTenant} from '../../context/TenantContext';
import {formatCalendarDate, getTenantTime} from '../../utils/dates';
import {FieldFrame} from './FieldFrame';
import {PickerBox} from './PickerBox';
import {useField} from './useField';

/** Holds "YYYY-MM-DD", or "HH:mm" with `mode="time"`. `isClearable` lets the value return to null. */
export function DateField({
  form,
  name,
  label,
  hint,
  placeholder,
  mode = 'date',
  minimumDate,
  isClearable = false,
  isDisabled,
  isRequired,
  validate,
}) {
  const {DatePicker} = usePlatformAdapters().datePicker;
  const {dark, palette} = useTheme();
  const {tenant, today} = useTenant();
  const {value, onChange, errorMessage} = useField({form, name, isRequired, validate});
  const [isOpen, setIsOpen] = useState(false);
  const isDate = mode === 'date';
  const initialDate = minimumDate > today ? minimumDate : today;

  return (
    <FieldFrame label={label} hint={hint} errorMessage={errorMessage}>
      <PickerBox
        label={label}
        text={value && isDate ? formatCalendarDate(value, 'EEE d MMM yyyy') : value}
        placeholder={placeholder}
        icon={isDate ? 'calendar-blank-outline' : 'clock-outline'}
        isInvalid={Boolean(errorMessage)}
        isDisabled={isDisabled}
        onPress={() => setIsOpen(!isOpen)}
        onClear={isClearable ? () => onChange(null) : undefined}
      />
      {isOpen && (
        <DatePicker
          mode={mode}
          value={value ?? (isDate ? initialDate : getTenantTime(tenant, new Date()))}
          minimumDate={minimumDate}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
          isDark={dark}
          accentColor={palette.tones.accent.marker}
        />
      )}
    </FieldFrame>
  );
}
