import {useState} from 'react';
import {ActionRow, ConfirmSheet, RowGroup} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {useEmployeeWrites} from '../../services/api/employees';
import {notifySuccess, notifyWriteOutcome} from '../../utils/notifications';
import {TerminateSheet} from './TerminateSheet';
import {useAccessRemoval} from './useAccessRemoval';

/** Terminating, reinstating, and removing the access that a terminated employee still has. */
export function EmploymentActions({employee}) {
  const canEdit = useTenant().hasPermission('employees:edit');
  const {reinstateEmployee} = useEmployeeWrites();
  const accessRemoval = useAccessRemoval(employee);
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);
  const isTerminated = employee.status === 'terminated';

  async function confirmReinstatement() {
    notifyWriteOutcome(await reinstateEmployee(employee), 'Employee reinstated');
  }

  async function confirmAccessRemoval() {
    await accessRemoval.removeAccess();
    notifySuccess('Access removed');
  }

  return (
    <>
      <RowGroup>
        {canEdit && !isTerminated && (
          <ActionRow
            label="Terminate employment"
            icon="account-off-outline"
            isDestructive
            onPress={() => setOpenSheet('terminate')}
          />
        )}
        {canEdit && isTerminated && (
          <ActionRow
            label="Reinstate"
            icon="account-reactivate-outline"
            onPress={() => setOpenSheet('reinstate')}
          />
        )}
        {isTerminated && accessRemoval && (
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
          title={`Reinstate ${employee.fullName}?`}
          message="Their last day is cleared, so attendance and pay continue as if they had not left. A deactivated membership stays deactivated."
          confirmLabel="Reinstate"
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
