import {useTenant} from '../context/TenantContext';
import {formatRelativeDate} from '../utils/dates';
import {isOverdue} from '../utils/dueDates';
import {ValueRow} from './ValueRow';

export function DueValueRow({record, onPress}) {
  const {today} = useTenant();
  return (
    <ValueRow
      label="Due"
      value={record.dueDate && formatRelativeDate(record.dueDate, today)}
      tone={isOverdue(record, today) ? 'danger' : 'primary'}
      onPress={onPress}
    />
  );
}
