import {useNavigation} from '@react-navigation/native';
import {View} from 'react-native';
import {RecordList, SectionTitle} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {useLeaveRequestsQuery} from '../../services/api/leave';
import {useLeaveBalanceQuery} from '../../services/api/leaveBalances';
import {isUpcoming} from '../../services/api/leaveOrder';
import {BalanceFigures} from './BalanceFigures';
import {LeaveRow} from './LeaveRow';

/** The balance and requests of a member who is linked to an employee. */
export function OwnLeaveList() {
  const navigation = useNavigation();
  const {employeeId, hasPermission, today} = useTenant();
  const list = useLeaveRequestsQuery({employeeId});
  const balanceQuery = useLeaveBalanceQuery(employeeId);
  const openBalance = () => navigation.navigate('LeaveBalance', {employeeId});

  return (
    <RecordList
      list={{...list, refetch: () => Promise.all([list.refetch(), balanceQuery.refetch()])}}
      header={
        <View>
          <SectionTitle title="Balance" action={{label: 'History', onPress: openBalance}} />
          <BalanceFigures employeeBalance={balanceQuery.data} />
        </View>
      }
      getSectionTitle={request => (isUpcoming(request, today) ? 'Upcoming' : 'Current and past')}
      renderRow={request => (
        <LeaveRow
          request={request}
          variant="own"
          onPress={() => navigation.navigate('LeaveDetail', {id: request.id})}
        />
      )}
      emptyState={{
        icon: 'beach',
        title: 'No leave yet',
        message: hasPermission('leave:create') ? 'Your requests will appear here.' : undefined,
      }}
    />
  );
}
