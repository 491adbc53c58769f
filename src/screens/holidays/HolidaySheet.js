import {useState} from 'react';
import {
  ActionRow,
  ConfirmSheet,
  DateField,
  FormSheet,
  RowGroup,
  TextInputField,
} from '../../components';
import {useApiForm} from '../../hooks/useApiForm';
import {useHolidayWrites} from '../../services/api/holidays';
import {getFormLabels} from '../../utils/formLabels';
import {notifyWriteOutcome} from '../../utils/notifications';

/** Edits `holiday`, or adds one without it. `onSaved` receives the holiday's date. */
export function HolidaySheet({holiday, onSaved, onClose}) {
  const {createHoliday, updateHoliday, deleteHoliday} = useHolidayWrites();
  const [isDeleting, setIsDeleting] = useState(false);
  const {title, submitLabel, successMessage} = getFormLabels('holiday', holiday);
  const form = useApiForm({
    schemaName: 'HolidayCreate',
    defaultValues: {name: holiday?.name ?? '', date: holiday?.date ?? null},
    saveValues: (values, changedValues) =>
      holiday ? updateHoliday(holiday, changedValues) : createHoliday(values),
    errorFields: {holiday_exists: 'date'},
    successMessage,
    onSaved: () => onSaved(form.getValues('date')),
  });

  async function removeHoliday() {
    notifyWriteOutcome(await deleteHoliday(holiday), 'Holiday deleted');
    onClose();
  }

  return (
    <FormSheet form={form} title={title} submit={{label: submitLabel}} onClose={onClose}>
      <TextInputField form={form} name="name" label="Name" placeholder="Such as New Year's Day" />
      <DateField
        form={form}
        name="date"
        label="Date"
        hint="Leave that is already requested keeps its days."
      />
      {holiday && (
        <RowGroup>
          <ActionRow
            label="Delete holiday"
            icon="trash-can-outline"
            isDestructive
            onPress={() => setIsDeleting(true)}
          />
        </RowGroup>
      )}
      {isDeleting && (
        <ConfirmSheet
          title={`Delete ${holiday.name}?`}
          message="It becomes an ordinary day for attendance, payroll and new leave requests."
          confirmLabel="Delete"
          onConfirm={removeHoliday}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </FormSheet>
  );
}
