import {useState} from 'react';
import {
  ActionButton,
  AppText,
  BottomSheet,
  ButtonRow,
  InlineNote,
  RowGroup,
  ValueRow,
  WriteButton,
} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {describeError} from '../../services/api/describeError';
import {usePayrollWrites} from '../../services/api/payroll';
import {formatAmount, groupDigits} from '../../utils/amounts';
import {notifySuccess} from '../../utils/notifications';
import {formatPayPeriod} from '../../utils/payPeriods';
import {
  describeMissingSalaries,
  describeOutdatedRun,
  describePendingLeave,
} from './describeRunChecks';

function OutdatedRunSheet({outdated, onRecalculate, onClose}) {
  const {hasPermission} = useTenant();
  const [runRecalculation, isRecalculating] = useAsyncAction(async () => {
    await onRecalculate();
    onClose();
  });
  return (
    <BottomSheet
      title="This draft is out of date"
      footer={
        <WriteButton
          label="Recalculate"
          isOnlineOnly
          isLoading={isRecalculating}
          disabledReason={
            !hasPermission('payroll:edit') && 'Ask someone who can edit payroll to do this.'
          }
          onPress={runRecalculation}
        />
      }
      onClose={onClose}>
      <InlineNote tone="warning" message={describeOutdatedRun(outdated)} />
      <AppText tone="secondary">
        Nothing has been finalised. Recalculate, check the new figures, then finalise. Allowances
        and deductions that were edited by hand are kept.
      </AppText>
    </BottomSheet>
  );
}

/** `checks` can lag behind the server, whose 409 then leads to the same explanation. */
export function FinaliseSheet({run, checks, onRecalculate, onClose}) {
  const {tenant} = useTenant();
  const {finaliseRun} = usePayrollWrites();
  const [error, setError] = useState(null);
  const [confirmFinalisation, isFinalising] = useAsyncAction(async () => {
    await finaliseRun(run);
    notifySuccess('Payroll finalised');
    onClose();
  }, setError);

  const outdated = error?.code === 'payroll_outdated' ? error.problem : checks;
  if (outdated?.outdatedCount > 0) {
    return <OutdatedRunSheet outdated={outdated} onRecalculate={onRecalculate} onClose={onClose} />;
  }

  return (
    <BottomSheet
      title={`Finalise ${formatPayPeriod(run)}?`}
      footer={
        <>
          {error && <InlineNote tone="danger" message={describeError(error)} />}
          <ButtonRow>
            <ActionButton label="Cancel" variant="secondary" onPress={onClose} />
            <WriteButton
              label="Finalise run"
              isOnlineOnly
              isLoading={isFinalising}
              onPress={confirmFinalisation}
            />
          </ButtonRow>
        </>
      }
      onClose={onClose}>
      <AppText tone="secondary">
        Employees will see their payslips at once. A finalised run can't be changed or deleted.
      </AppText>
      <RowGroup>
        <ValueRow label="Payslips" value={groupDigits(run.payslipCount)} />
        {run.leftOutCount > 0 && (
          <ValueRow label="Left out" value={groupDigits(run.leftOutCount)} />
        )}
        <ValueRow label="Total net pay" value={formatAmount(run.totalNet, tenant)} isTotal />
      </RowGroup>
      {checks?.noSalaryCount > 0 && (
        <InlineNote tone="warning" message={describeMissingSalaries(checks)} />
      )}
      {checks?.pendingUnpaidLeaveCount > 0 && (
        <InlineNote tone="warning" message={describePendingLeave(checks)} />
      )}
    </BottomSheet>
  );
}
