import {useForm, useWatch} from 'react-hook-form';
import {
  ActionButton,
  ActionRow,
  BottomSheet,
  DateField,
  RowGroup,
  ValueRow,
} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {formatCalendarDate, shiftDate} from '../../utils/dates';

const DAY_OFFSETS = {Today: 0, Tomorrow: 1, 'In a week': 7};

/** Changes a due or follow-up `date`, then closes. `onChange` receives another date, or null. */
export function RescheduleSheet({title, subtitle, date, removeLabel, onChange, onClose}) {
  const {today} = useTenant();
  const form = useForm({defaultValues: {otherDate: null}});
  const otherDate = useWatch({control: form.control, name: 'otherDate'});

  function selectDate(newDate) {
    onClose();
    if (newDate !== date) {
      onChange(newDate);
    }
  }

  function renderShortcut([label, dayOffset]) {
    const newDate = shiftDate(today, dayOffset);
    return (
      <ValueRow
        key={label}
        label={label}
        value={formatCalendarDate(newDate, 'EEE d MMM')}
        onPress={() => selectDate(newDate)}
      />
    );
  }

  // The iOS calendar reports a date as it opens and as its months turn, so that date waits for Save.
  const saveButton = otherDate && (
    <ActionButton label="Save date" onPress={() => selectDate(otherDate)} />
  );

  return (
    <BottomSheet title={title} subtitle={subtitle} footer={saveButton} onClose={onClose}>
      <RowGroup>
        {Object.entries(DAY_OFFSETS).map(renderShortcut)}
        {Boolean(date) && (
          <ActionRow label={removeLabel} icon="close" onPress={() => selectDate(null)} />
        )}
      </RowGroup>
      <DateField form={form} name="otherDate" label="Another date" placeholder="Choose a date" />
    </BottomSheet>
  );
}
