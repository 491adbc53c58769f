import {useState} from 'react';
import {InitialsAvatar, ListRow, Page, RecordList, SearchInput} from '../../components';
import {useLeaveBalancesQuery} from '../../services/api/leaveBalances';
import {formatDayCount} from '../../utils/dayCounts';
import {joinDetails} from '../../utils/text';

export function LeaveBalanceListScreen({navigation}) {
  const [search, setSearch] = useState('');
  const list = useLeaveBalancesQuery({search});

  const renderRow = ({employeeId, employeeName, balance, pendingDays}) => (
    <ListRow
      leading={<InitialsAvatar name={employeeName} />}
      title={employeeName}
      subtitle={joinDetails(
        `Sick: ${formatDayCount(balance.sick)}`,
        pendingDays.annual > 0 && `${pendingDays.annual} annual pending`,
      )}
      trailing={formatDayCount(balance.annual)}
      onPress={() => navigation.navigate('LeaveBalance', {employeeId, employeeName})}
    />
  );

  return (
    <Page
      title="Leave balances"
      toolbar={<SearchInput label="Search employees" onSearch={setSearch} />}>
      <RecordList
        list={list}
        renderRow={renderRow}
        getSectionTitle={() => 'Annual leave left'}
        isFiltered={Boolean(search)}
        emptyState={{icon: 'account-group-outline', title: 'No employees yet'}}
      />
    </Page>
  );
}
