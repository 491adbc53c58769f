import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  AppText,
  DateTile,
  ListRow,
  Page,
  RecordList,
  SyncMarker,
  WriteButton,
} from '../../components';
import {LEAVE_TYPES} from '../../config/leave';
import {useTenant} from '../../context/TenantContext';
import {useBalanceEntriesQuery, useLeaveBalanceQuery} from '../../services/api/leaveBalances';
import {formatDateRange, getTenantDate} from '../../utils/dates';
import {formatSignedNumber} from '../../utils/dayCounts';
import {joinDetails} from '../../utils/text';
import {AdjustmentSheet} from './AdjustmentSheet';
import {BalanceFigures} from './BalanceFigures';

const ENTRY_TITLES = {
  opening: 'Opening balance',
  adjustment: 'Adjustment',
  approval: 'Leave approved',
  refund: 'Leave cancelled',
  expiry: 'Not carried over',
  allowance: 'Yearly allowance',
};

function BalanceEntryRow({entry, onOpenRequest}) {
  const {tenant, today} = useTenant();
  const {days, requestId, requestStart: start, requestEnd: end} = entry;
  return (
    <ListRow
      leading={<DateTile date={getTenantDate(tenant, entry.createdAt)} />}
      title={ENTRY_TITLES[entry.kind]}
      subtitle={
        <AppText variant="detail" tone="secondary">
          {joinDetails(
            LEAVE_TYPES[entry.type].label,
            start && formatDateRange({start, end}, today),
            entry.leaveYear,
            entry.reason,
          )}
        </AppText>
      }
      trailing={
        <View style={styles.amounts}>
          <AppText variant="emphasis" tone={days > 0 ? 'success' : 'primary'}>
            {`${days > 0 ? '+' : ''}${formatSignedNumber(days)}`}
          </AppText>
          {entry.isPending && <SyncMarker />}
          {entry.balanceAfter !== undefined && (
            <AppText variant="caption" tone="secondary">
              {formatSignedNumber(entry.balanceAfter)} left
            </AppText>
          )}
        </View>
      }
      hasChevron={false}
      onPress={requestId ? () => onOpenRequest(requestId) : undefined}
    />
  );
}

/** The balance of `route.params.employeeId` and the entries that it is the sum of. */
export function LeaveBalanceScreen({navigation, route}) {
  const {employeeId} = route.params;
  const {employeeId: ownEmployeeId, getScope, hasPermission, tenant} = useTenant();
  const [isAdjusting, setIsAdjusting] = useState(false);
  const balanceQuery = useLeaveBalanceQuery(employeeId);
  const list = useBalanceEntriesQuery({employeeId});
  const employeeBalance = balanceQuery.data;
  const canAdjust =
    hasPermission('leave:approve') &&
    (employeeId !== ownEmployeeId || getScope('leave') === 'all') &&
    Boolean(employeeBalance);

  return (
    <Page
      title="Leave balance"
      footer={
        canAdjust && <WriteButton label="Adjust balance" onPress={() => setIsAdjusting(true)} />
      }>
      <RecordList
        list={{...list, refetch: () => Promise.all([list.refetch(), balanceQuery.refetch()])}}
        header={
          <>
            <AppText role="heading" variant="subheading">
              {employeeBalance?.employeeName ?? route.params.employeeName ?? 'My balance'}
            </AppText>
            <BalanceFigures employeeBalance={employeeBalance} />
          </>
        }
        getSectionTitle={entry => getTenantDate(tenant, entry.createdAt).slice(0, 4)}
        renderRow={entry => (
          <BalanceEntryRow
            entry={entry}
            onOpenRequest={id => navigation.push('LeaveDetail', {id})}
          />
        )}
        emptyState={{
          icon: 'scale-balance',
          title: 'No history yet',
          message: canAdjust ? 'Adjust the balance to give days of leave.' : undefined,
        }}
      />
      {isAdjusting && employeeBalance && (
        <AdjustmentSheet employeeBalance={employeeBalance} onClose={() => setIsAdjusting(false)} />
      )}
    </Page>
  );
}

const styles = StyleSheet.create({amounts: {alignItems: 'flex-end'}});
