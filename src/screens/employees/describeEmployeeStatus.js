import {EMPLOYEE_STATUSES} from '../../config/employeeStatuses';
import {formatCalendarDate} from '../../utils/dates';

/** Returns `{label, tone}`. The dates come first, because attendance and payroll follow them. */
export function describeEmployeeStatus({status, hireDate, terminationDate}, today) {
  const formatStatusDate = date =>
    formatCalendarDate(date, date.slice(0, 4) === today.slice(0, 4) ? 'd MMM' : undefined);
  if (terminationDate) {
    return terminationDate < today
      ? EMPLOYEE_STATUSES.terminated
      : {label: `Leaves ${formatStatusDate(terminationDate)}`, tone: 'warning'};
  }
  if (hireDate > today) {
    return {label: `Starts ${formatStatusDate(hireDate)}`, tone: 'info'};
  }
  return EMPLOYEE_STATUSES[status];
}
