import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {DateField, FormSheet, InlineNote, RowGroup, SwitchRow} from '../../components';
import {useIsOnline} from '../../context/ServicesContext';
import {useTenant} from '../../context/TenantContext';
import {useApiForm} from '../../hooks/useApiForm';
import {describeError} from '../../services/api/describeError';
import {useEmployeeWrites} from '../../services/api/employees';
import {notifyProblem, notifyWriteOutcome} from '../../utils/notifications';
import {HeldAssets} from '../assets/HeldAssets';
import {findLastDayProblem} from './findLastDayProblem';
import {useAccessRemoval} from './useAccessRemoval';

export function TerminateSheet({employee, onClose}) {
  const {employeeId, today} = useTenant();
  const isOnline = useIsOnline();
  const {terminateEmployee} = useEmployeeWrites();
  const accessRemoval = useAccessRemoval(employee);
  const [removalChoice, setRemovalChoice] = useState(null);
  const keepsAccess =
    !accessRemoval && employee.membership?.status === 'active' && employee.id !== employeeId;

  // By default, somebody who is still to work their notice keeps their access.
  function shouldRemoveAccess(terminationDate) {
    const hasLeft = !terminationDate || terminationDate <= today;
    return Boolean(accessRemoval) && isOnline && (removalChoice ?? hasLeft);
  }

  // The termination stands when the second write fails, and the detail screen offers that one again.
  async function saveTermination({terminationDate}) {
    const outcome = await terminateEmployee(employee, terminationDate);
    try {
      if (shouldRemoveAccess(terminationDate)) {
        await accessRemoval.removeAccess();
      }
      return {outcome};
    } catch (removalError) {
      return {outcome, removalError};
    }
  }

  function closeAndNotify({outcome, removalError}) {
    onClose();
    if (removalError) {
      notifyProblem(`Terminated, but they still have access. ${describeError(removalError)}`);
    } else {
      notifyWriteOutcome(outcome, 'Employment terminated');
    }
  }

  const form = useApiForm({
    defaultValues: {terminationDate: null},
    saveValues: saveTermination,
    onSaved: closeAndNotify,
  });
  const pickedDate = useWatch({control: form.control, name: 'terminationDate'});

  return (
    <FormSheet
      form={form}
      title="Terminate employment"
      subtitle={employee.fullName}
      submit={{label: 'Terminate', variant: 'destructive'}}
      onClose={onClose}>
      <DateField
        form={form}
        name="terminationDate"
        label="Last day"
        hint="They are paid up to and including this day."
        isRequired
        validate={date => findLastDayProblem(date, employee.hireDate)}
      />
      <HeldAssets employeeId={employee.id} title="Assets to collect" isPressable={false} />
      {accessRemoval && (
        <RowGroup>
          <SwitchRow
            title={accessRemoval.label}
            subtitle={
              isOnline
                ? 'They lose access straight away, and a seat is freed.'
                : 'You need to be online for this.'
            }
            isOn={shouldRemoveAccess(pickedDate)}
            isDisabled={!isOnline}
            onChange={setRemovalChoice}
          />
        </RowGroup>
      )}
      {keepsAccess && (
        <InlineNote message="They can still sign in. Ask an admin to deactivate their membership." />
      )}
    </FormSheet>
  );
}
