import {useNavigation} from '@react-navigation/native';
import {InlineNote} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useWriteBlockReason} from '../../hooks/useWriteBlockReason';
import {formatDate} from '../../utils/dates';
import {formatCount, joinDetails} from '../../utils/text';
import {PayHeadline} from './PayHeadline';
import {describeOutdatedRun, describePendingLeave} from './runChecks';

/** The run's total, what needs attention in a draft, and the `expense` of a recorded run. */
export function RunSummary({run, checks, expense, onRecalculate}) {
  const navigation = useNavigation();
  const {hasPermission} = useTenant();
  const [recalculate, isRecalculating] = useAsyncAction(onRecalculate);
  const isBlocked = Boolean(useWriteBlockReason({isOnlineOnly: true}));

  return (
    <>
      <PayHeadline
        caption={joinDetails('Total net pay', formatCount(run.workingDays, 'working day'))}
        amount={run.totalNet}
        status={run.status}
      />
      {checks?.outdatedCount > 0 && (
        <InlineNote
          tone="warning"
          message={describeOutdatedRun(checks)}
          action={
            hasPermission('payroll:edit') && {
              label: 'Recalculate',
              isDisabled: isBlocked || isRecalculating,
              onPress: recalculate,
            }
          }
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
          message={`Recorded as an expense in ${expense.account} on ${formatDate(expense.date)}.`}
          action={{
            label: 'View',
            onPress: () => navigation.navigate('LedgerEntryDetail', {id: expense.id}),
          }}
        />
      )}
    </>
  );
}
