import {RowGroup, ValueRow} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {useLeaveBalanceQuery} from '../../services/api/leaveBalances';
import {formatDateRange} from '../../utils/dates';
import {formatBalanceChange} from '../../utils/dayCounts';

export function RequestFacts({request}) {
  const {today} = useTenant();
  const isDeductible = request.status === 'pending' && request.type !== 'unpaid';
  // The employee's balance includes decisions that are waiting to sync, and the request's does not.
  const employeeBalance = useLeaveBalanceQuery(isDeductible ? request.employeeId : undefined).data;
  const balance = employeeBalance?.balance[request.type] ?? request.balance;
  return (
    <RowGroup>
      <ValueRow label="Dates" value={formatDateRange(request, today, {hasWeekdays: true})} />
      <ValueRow label="Working days" value={request.isHalfDay ? 'Half day' : request.days} />
      {isDeductible && typeof balance === 'number' && (
        <ValueRow
          label="Balance after"
          value={formatBalanceChange(balance, balance - request.days)}
          tone={request.days > balance ? 'danger' : 'primary'}
        />
      )}
      {Boolean(request.reason) && <ValueRow label="Reason" value={request.reason} />}
    </RowGroup>
  );
}
