import {useForm, useWatch} from 'react-hook-form';
import {useTenant} from '../../context/TenantContext';
import {formatCalendarDate, shiftDate} from '../../utils/dates';
import {ActionButton} from '../ActionButton';
import {AppText} from '../AppText';
import {BottomSheet} from './BottomSheet';
import {DateField} from '../forms/DateField';
import {ListRow} from '../ListRow';
import {RowGroup} from '../RowGroup';

const DAY_OFFSETS = {Today: 0, Tomorrow: 1, 'In a week': 7};

/** Changes a due or follow-up `date`, then closes. `onChange` receives another date, or null. */
export function RescheduleSheet({title, subtitle, date, removeLabel, onChange, onClose}) {
  const {today} = useTenant();
  const form = useForm({defaultValues: {date}});
  const pickedDate = useWatch({control: form.control, name: 'date'});

  function selectDate(newDate) {
    onClose();
    if (newDate !== date) {
      onChange(newDate);
    }
  }

  function renderShortcut([label, dayOffset]) {
    const newDate = shiftDate(today, dayOffset);
    return (
      <ListRow
        key={label}
        title={label}
        trailing={<AppText tone="secondary">{formatCalendarDate(newDate, 'EEE d MMM')}</AppText>}
        hasChevron={false}
        onPress={() => selectDate(newDate)}
      />
    );
  }

  // The iOS calendar reports a date as it opens and as its months turn, so that date waits for Save.
  const saveButton = pickedDate !== date && (
    <ActionButton label="Save date" onPress={() => selectDate(pickedDate)} />
  );

  return (
    <BottomSheet title={title} subtitle={subtitle} footer={saveButton} onClose={onClose}>
      <DateField form={form} name="date" label="Date" placeholder="Choose a date" />
      <RowGroup>
        {Object.entries(DAY_OFFSETS).map(renderShortcut)}
        {Boolean(date) && (
          <ListRow title={removeLabel} hasChevron={false} onPress={() => selectDate(null)} />
        )}
      </RowGroup>
    </BottomSheet>
  );
}
