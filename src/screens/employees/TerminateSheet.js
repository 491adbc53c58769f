import {useState} from 'react';
import {DateField, FormSheet, InlineNote, RowGroup, SwitchRow} from '../../components';
import {useIsOnline} from '../../context/ServicesContext';
import {useTenant} from '../../context/TenantContext';
import {useApiForm} from '../../hooks/useApiForm';
import {describeError} from '../../services/api/describeError';
import {useEmployeeWrites} from '../../services/api/employees';
import {notifyProblem, notifyWriteOutcome} from '../../utils/notifications';
import {HeldAssets} from '../assets/HeldAssets';
import {findLastDayProblem} from './employeeStatuses';
import {useAccessRemoval} from './useAccessRemoval';

export function TerminateSheet({employee, onClose}) {
  const {employeeId} = useTenant();
  const isOnline = useIsOnline();
  const {terminateEmployee} = useEmployeeWrites();
  const accessRemoval = useAccessRemoval(employee);
  const [isRemovalChosen, setIsRemovalChosen] = useState(true);
  const shouldRemoveAccess = Boolean(accessRemoval) && isRemovalChosen && isOnline;
  const keepsAccess =
    !accessRemoval && employee.membership?.status === 'active' && employee.id !== employeeId;

  // The termination stands when the second write fails, and the detail screen offers that one again.
  async function saveTermination({terminationDate}) {
    const outcome = await terminateEmployee(employee, terminationDate);
    try {
      if (shouldRemoveAccess) {
        await accessRemoval.removeAccess();
      }
      notifyWriteOutcome(outcome, 'Employment terminated');
    } catch (error) {
      notifyProblem(`Terminated, but they still have access. ${describeError(error)}`);
    }
  }

  const form = useApiForm({
    defaultValues: {terminationDate: employee.terminationDate ?? null},
    saveValues: saveTermination,
    onSaved: onClose,
  });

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
            isOn={shouldRemoveAccess}
            isDisabled={!isOnline}
            onChange={setIsRemovalChosen}
          />
        </RowGroup>
      )}
      {keepsAccess && (
        <InlineNote message="They can still sign in. Ask an admin to deactivate their membership." />
      )}
    </FormSheet>
  );
}
