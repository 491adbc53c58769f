import {useEffect, useState} from 'react';
import {useWatch} from 'react-hook-form';
import {ConfirmSheet, DateField, FallbackSheet, FormSheet} from '../../components';
import {useApiForm} from '../../hooks/useApiForm';
import {usePayrollWrites} from '../../services/api/payroll';
import {countDaysBetween} from '../../utils/dates';
import {formatPayPeriod, getMonthPeriodEnd, isOneMonthLong} from '../../utils/payPeriods';
import {formatCount} from '../../utils/text';

const TITLE = 'New payroll run';

function NewRunForm({proposal: {periodStart, periodEnd}, onCreated, onClose}) {
  const {createRun} = usePayrollWrites();
  const [isConfirmingLength, setIsConfirmingLength] = useState(false);
  const form = useApiForm({
    schemaName: 'PayrollRunCreate',
    defaultValues: {periodStart, periodEnd},
    saveValues: createRun,
    successMessage: 'Draft created',
    onSaved: onCreated,
  });
  const period = useWatch({control: form.control});
  const dayCount = countDaysBetween(period.periodStart, period.periodEnd) + 1;
  const isOrdered = dayCount > 0;
  const needsConfirmation = isOrdered && !isOneMonthLong(period);
  const submitForm = needsConfirmation ? () => setIsConfirmingLength(true) : form.submitForm;

  const {setValue} = form;
  useEffect(() => {
    setValue('periodEnd', getMonthPeriodEnd(period.periodStart));
  }, [period.periodStart, setValue]);

  return (
    <FormSheet
      form={{...form, submitForm}}
      title={TITLE}
      subtitle={isOrdered ? formatPayPeriod(period) : 'Choose the period to pay'}
      submit={{label: 'Create draft', isOnlineOnly: true}}
      onClose={onClose}>
      <DateField form={form} name="periodStart" label="First day" />
      <DateField
        form={form}
        name="periodEnd"
        label="Last day"
        hint="Nobody sees their payslip until you finalise the run."
        minimumDate={period.periodStart}
      />
      {isConfirmingLength && (
        <ConfirmSheet
          title={`Pay a full salary for ${formatCount(dayCount, 'day')}?`}
          message="This period isn't one month long. A run pays each employee's whole base salary, however short or long it is."
          confirmLabel="Continue"
          cancelLabel="Change dates"
          isDestructive={false}
          onConfirm={form.submitForm}
          onClose={() => setIsConfirmingLength(false)}
        />
      )}
    </FormSheet>
  );
}

export function NewRunSheet({nextPeriodQuery, onCreated, onClose}) {
  if (!nextPeriodQuery.data) {
    return <FallbackSheet title={TITLE} query={nextPeriodQuery} onClose={onClose} />;
  }
  return <NewRunForm proposal={nextPeriodQuery.data} onCreated={onCreated} onClose={onClose} />;
}
