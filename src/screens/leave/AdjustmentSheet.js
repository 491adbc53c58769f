import {useWatch} from 'react-hook-form';
import {DayCountField, FormSheet, SegmentField, TextInputField} from '../../components';
import {BALANCE_TYPES, LEAVE_TYPES} from '../../config/leave';
import {useApiForm} from '../../hooks/useApiForm';
import {useLeaveBalanceWrites} from '../../services/api/leaveBalances';
import {formatBalanceChange, formatDayCount, parseDayCount} from '../../utils/dayCounts';
import {listOptions} from '../../utils/options';

const SIGN_OPTIONS = [
  {value: 1, label: 'Add days'},
  {value: -1, label: 'Deduct days'},
];

export function AdjustmentSheet({employeeBalance, onClose}) {
  const {adjustBalance} = useLeaveBalanceWrites();
  const form = useApiForm({
    schemaName: 'LeaveAdjustment',
    defaultValues: {type: 'annual', sign: 1, days: '', reason: ''},
    saveValues: ({type, sign, days, reason}) =>
      adjustBalance(employeeBalance, {type, days: sign * parseDayCount(days), reason}),
    errorFields: {insufficient_leave_balance: 'days'},
    successMessage: 'Balance adjusted',
    onSaved: onClose,
  });
  const values = useWatch({control: form.control});
  const balance = employeeBalance.balance[values.type];
  const dayCount = parseDayCount(values.days);

  return (
    <FormSheet
      form={form}
      title="Adjust balance"
      subtitle={employeeBalance.employeeName}
      submit={{label: 'Save adjustment'}}
      onClose={onClose}>
      <SegmentField
        form={form}
        name="type"
        label="Type"
        options={listOptions(LEAVE_TYPES, BALANCE_TYPES)}
      />
      <SegmentField form={form} name="sign" label="Change" options={SIGN_OPTIONS} />
      <DayCountField
        form={form}
        name="days"
        label="Days"
        isZeroAllowed={false}
        hint={`Balance: ${dayCount ? formatBalanceChange(balance, balance + values.sign * dayCount) : formatDayCount(balance)}`}
      />
      <TextInputField
        form={form}
        name="reason"
        label="Reason"
        placeholder="The employee will see this"
      />
    </FormSheet>
  );
}
