import {useWatch} from 'react-hook-form';
import {DateField, FormSheet, SwitchField, TextInputField} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {useApiForm} from '../../hooks/useApiForm';
import {useAttendanceWrites} from '../../services/api/attendance';
import {formatCalendarDate, getTenantDate, getTenantTime, shiftDate} from '../../utils/dates';
import {joinDetails} from '../../utils/text';
import {findTenantInstant} from './findTenantInstant';

const SKIPPED_TIME_MESSAGE = "The clocks went forward that day, so this time didn't exist.";

/** Corrects `record`, or adds a missing record to `day` without one. */
export function CorrectionSheet({day, record, onClose}) {
  const {tenant} = useTenant();
  const {addMissingRecord, correctRecord} = useAttendanceWrites();

  function findInstants({checkIn, checkOut, endsNextDay}) {
    const checkOutDate = shiftDate(day.date, endsNextDay ? 1 : 0);
    return {
      checkIn: checkIn && findTenantInstant(tenant, day.date, checkIn),
      checkOut: checkOut && findTenantInstant(tenant, checkOutDate, checkOut),
    };
  }

  function findCheckOutProblem(_, values) {
    const {checkIn, checkOut} = findInstants(values);
    if (!checkOut) {
      return SKIPPED_TIME_MESSAGE;
    }
    return checkIn && checkOut < checkIn
      ? "The check-out can't be before the check-in."
      : undefined;
  }

  // A time that was not edited is not sent, so that it keeps its seconds.
  function saveValues(values, changedValues) {
    const {checkIn, checkOut} = findInstants(values);
    const {reason} = values;
    if (!record) {
      return addMissingRecord(day, {checkIn, checkOut, reason});
    }
    return correctRecord(day, record, {
      ...('checkIn' in changedValues && {checkIn}),
      ...(('checkOut' in changedValues || 'endsNextDay' in changedValues) && {checkOut}),
      reason,
    });
  }

  const form = useApiForm({
    schemaName: 'MissingAttendanceRecord',
    defaultValues: {
      checkIn: record ? getTenantTime(tenant, record.checkIn) : null,
      checkOut: record?.checkOut ? getTenantTime(tenant, record.checkOut) : null,
      endsNextDay: Boolean(record?.checkOut) && getTenantDate(tenant, record.checkOut) > day.date,
      reason: '',
    },
    saveValues,
    errorFields: {already_checked_in: 'checkIn'},
    successMessage: record ? 'Record corrected' : 'Record added',
    onSaved: onClose,
  });
  const {checkIn, checkOut, endsNextDay} = useWatch({control: form.control});
  const mayEndNextDay = endsNextDay || Boolean(checkIn && checkOut && checkOut < checkIn);

  return (
    <FormSheet
      form={form}
      title={record ? 'Correct times' : 'Add a missing record'}
      subtitle={joinDetails(day.employeeName, formatCalendarDate(day.date, 'EEE d MMM'))}
      submit={{label: record ? 'Save correction' : 'Add record'}}
      onClose={onClose}>
      <DateField
        form={form}
        name="checkIn"
        label="Check-in"
        mode="time"
        validate={(_, values) => (findInstants(values).checkIn ? undefined : SKIPPED_TIME_MESSAGE)}
      />
      <DateField
        form={form}
        name="checkOut"
        label="Check-out"
        mode="time"
        placeholder="Not checked out"
        hint={`Times are in ${tenant.timeZone.split('/').pop().replace(/_/g, ' ')} time.`}
        isClearable
        validate={findCheckOutProblem}
      />
      {mayEndNextDay && (
        <SwitchField form={form} name="endsNextDay" label="Checked out the next day" />
      )}
      <TextInputField
        form={form}
        name="reason"
        label="Reason"
        placeholder="Such as Forgot to check out"
      />
    </FormSheet>
  );
}
