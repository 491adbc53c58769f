import {useState} from 'react';
import {ActionRow, ConfirmSheet, RowGroup} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {useEmployeeWrites} from '../../services/api/employees';
import {notifySuccess, notifyWriteOutcome} from '../../utils/notifications';
import {TerminateSheet} from './TerminateSheet';
import {useAccessRemoval} from './useAccessRemoval';

/** Terminating, reinstating, and removing the access that a leaver still has. */
export function EmploymentActions({employee}) {
  const canEdit = useTenant().hasPermission('employees:edit');
  const {reinstateEmployee} = useEmployeeWrites();
  const accessRemoval = useAccessRemoval(employee);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const isTerminated = employee.status === 'terminated';
  const isLeaving = !isTerminated && Boolean(employee.terminationDate);

  async function confirmReinstatement() {
    notifyWriteOutcome(
      await reinstateEmployee(employee),
      isLeaving ? 'Termination withdrawn' : 'Employee reinstated',
    );
  }

  async function confirmAccessRemoval() {
    await accessRemoval.removeAccess();
    notifySuccess('Access removed');
  }

  return (
    <>
      <RowGroup>
        {canEdit && !employee.terminationDate && (
          <ActionRow
            label="Terminate employment"
            icon="account-off-outline"
            isDestructive
            onPress={() => setOpenSheet('terminate')}
          />
        )}
        {canEdit && Boolean(employee.terminationDate) && (
          <ActionRow
            label={isLeaving ? 'Withdraw termination' : 'Reinstate'}
            icon="account-reactivate-outline"
            onPress={() => setOpenSheet('reinstate')}
          />
        )}
        {Boolean(employee.terminationDate) && accessRemoval && (
          <ActionRow
            label={accessRemoval.label}
            icon="account-lock-outline"
            isDestructive
            isOnlineOnly
            onPress={() => setOpenSheet('removeAccess')}
          />
        )}
      </RowGroup>
      {openSheet === 'terminate' && <TerminateSheet employee={employee} onClose={closeSheet} />}
      {openSheet === 'reinstate' && (
        <ConfirmSheet
          title={isLeaving ? 'Withdraw the termination?' : `Reinstate ${employee.fullName}?`}
          message="Their last day is cleared, so attendance and pay continue without a break. A deactivated membership stays deactivated."
          confirmLabel={isLeaving ? 'Withdraw' : 'Reinstate'}
          isDestructive={false}
          onConfirm={confirmReinstatement}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'removeAccess' && (
        <ConfirmSheet
          title="Remove their access?"
          message={`${employee.fullName} loses access straight away, and a seat is freed.`}
          confirmLabel="Remove access"
          onConfirm={confirmAccessRemoval}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
