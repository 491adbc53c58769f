import {useTenant} from '../context/TenantContext';
import {formatRelativeDate} from '../utils/dates';
import {isOverdue} from '../utils/dueDates';
import {AppText} from './AppText';

/** The subtitle of a task's or a project's row: `details`, then the due date, in red when overdue. */
export function DueDetails({record, details}) {
  const {today} = useTenant();
  if (!details && !record.dueDate) {
    return null;
  }
  return (
    <AppText variant="detail" tone="secondary" numberOfLines={2}>
      {details}
      {details && record.dueDate ? ' · ' : ''}
      {Boolean(record.dueDate) && (
        <AppText variant="detail" tone={isOverdue(record, today) ? 'danger' : 'secondary'}>
          {formatRelativeDate(record.dueDate, today)}
        </AppText>
      )}
    </AppText>
  );
}
