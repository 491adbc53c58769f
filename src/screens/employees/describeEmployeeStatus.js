import {EMPLOYEE_STATUSES} from '../../config/employeeStatuses';
import {formatDate} from '../../utils/dates';

/** Returns `{label, tone}`. The dates come first, because attendance and payroll follow them. */
export function describeEmployeeStatus({status, hireDate, terminationDate}, today) {
  const formatShortDate = date =>
    formatDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'd MMM' : undefined);
  if (terminationDate && terminationDate >= today) {
    return {label: `Leaves ${formatShortDate(terminationDate)}`, tone: 'warning'};
  }
  if (status === 'terminated') {
    return EMPLOYEE_STATUSES.terminated;
  }
  if (terminationDate) {
    return {label: `Left ${formatShortDate(terminationDate)}`, tone: 'neutral'};
  }
  if (hireDate > today) {
    return {label: `Starts ${formatShortDate(hireDate)}`, tone: 'info'};
  }
  return EMPLOYEE_STATUSES[status];
}
