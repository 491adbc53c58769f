import {formatCount} from '../../utils/text';

const MAX_NAMED_EMPLOYEE_COUNT = 3;

/** Takes the run's checks or the problem of a 409 `payroll_outdated`, which share these fields. */
export function describeOutdatedRun({outdatedCount, outdatedEmployees}) {
  const names = outdatedEmployees
    .slice(0, MAX_NAMED_EMPLOYEE_COUNT)
    .map(employee => employee.employeeName);
  const otherCount = outdatedCount - names.length;
  const others = otherCount > 0 ? ` and ${formatCount(otherCount, 'other')}` : '';
  return `Pay, leave or working days have changed for ${names.join(', ')}${others} since this draft was calculated.`;
}

export function describePendingLeave({pendingUnpaidLeaveCount}) {
  return `Decide ${formatCount(pendingUnpaidLeaveCount, 'pending request')} for unpaid leave first. It can't be approved after finalising.`;
}

export function describeMissingSalaries({noSalaryCount}) {
  return `${formatCount(noSalaryCount, 'employee')} won't be paid in this run, as no base salary is set.`;
}
