import {useNavigation} from '@react-navigation/native';
import {InlineNote} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useWriteBlockReason} from '../../hooks/useWriteBlockReason';
import {formatCalendarDate} from '../../utils/dates';
import {formatPayPeriod} from '../../utils/payPeriods';
import {formatCount} from '../../utils/text';
import {describeMissingSalaries, describePendingLeave} from './describeRunChecks';
import {PayHeadline} from './PayHeadline';

/** The run's total, what needs attention in a draft, and the `expense` of a recorded run. */
export function RunSummary({run, checks, expense, onRecalculate, onShowLeftOut}) {
  const navigation = useNavigation();
  const {hasPermission} = useTenant();
  const [runRecalculation, isRecalculating] = useAsyncAction(onRecalculate);
  const isBlocked = Boolean(useWriteBlockReason({isOnlineOnly: true}));

  return (
    <>
      <PayHeadline
        caption={`Total net pay for ${formatPayPeriod(run)}`}
        amount={run.totalNet}
        status={run.status}
      />
      {checks?.outdatedCount > 0 && (
        <InlineNote
          tone="warning"
          message={`The figures are out of date for ${formatCount(checks.outdatedCount, 'employee')}.`}
          action={
            hasPermission('payroll:edit') && {
              label: 'Recalculate',
              isDisabled: isBlocked || isRecalculating,
              onPress: runRecalculation,
            }
          }
        />
      )}
      {checks?.noSalaryCount > 0 && checks.outdatedCount === 0 && (
        <InlineNote
          tone="warning"
          message={describeMissingSalaries(checks)}
          action={onShowLeftOut && {label: 'Show', onPress: onShowLeftOut}}
        />
      )}
      {checks?.pendingUnpaidLeaveCount > 0 && (
        <InlineNote
          icon="beach"
          message={describePendingLeave(checks)}
          action={
            hasPermission('leave:approve') && {
              label: 'Review',
              onPress: () => navigation.navigate('Leave', {view: 'approvals'}),
            }
          }
        />
      )}
      {expense && (
        <InlineNote
          tone="success"
          message={`Recorded as an expense in ${expense.account} on ${formatCalendarDate(expense.date)}.`}
          action={{
            label: 'View',
            onPress: () => navigation.navigate('LedgerEntryDetail', {id: expense.id}),
          }}
        />
      )}
    </>
  );
}
