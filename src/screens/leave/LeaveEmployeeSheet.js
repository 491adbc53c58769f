import {useState} from 'react';
import {InitialsAvatar, SearchSheet} from '../../components';
import {useLeaveBalancesQuery} from '../../services/api/leaveBalances';
import {formatDayCount} from '../../utils/dayCounts';

/** Picks an employee within the member's leave scope. Takes the props of SearchSheet. */
export function LeaveEmployeeSheet(props) {
  const [search, setSearch] = useState('');
  const balances = useLeaveBalancesQuery({search});
  const options = balances.data?.map(({employeeId, employeeName, balance}) => ({
    value: employeeId,
    label: employeeName,
    description: `${formatDayCount(balance.annual)} of annual leave`,
    leading: <InitialsAvatar name={employeeName} />,
  }));
  return (
    <SearchSheet
      {...props}
      optionsQuery={{...balances, data: options}}
      search={search}
      onSearch={setSearch}
    />
  );
}
