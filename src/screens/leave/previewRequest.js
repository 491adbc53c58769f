import {countDaysBetween} from '../../utils/dates';
import {listWorkingDates} from '../../utils/workingDates';

const MAX_RANGE_DAY_COUNT = 366;

function findRangeProblem({start, end}) {
  if (end < start) {
    return {code: 'end_before_start'};
  }
  return countDaysBetween(start, end) >= MAX_RANGE_DAY_COUNT ? {code: 'range_too_long'} : undefined;
}

function countDays(values, calendar, request) {
  const hasSameDates =
    request && ['start', 'end', 'isHalfDay'].every(field => values[field] === request[field]);
  if (hasSameDates) {
    return request.days;
  }
  return listWorkingDates(values, calendar).length * (values.isHalfDay ? 0.5 : 1);
}

/**
 * Works out on the phone what the server will make of the form's `values`. `request` is the pending
 * request being edited, if any. `problem` is the refusal to expect, in the form that `describeError` takes.
 * @returns {{days?: number, holidays?: object[], availableDays?: number, otherPendingDays?: number, problem?: object}}
 */
export function previewRequest(values, {workWeek, holidays, employeeBalance, request}) {
  const {type, start, end} = values;
  if (!start || !end) {
    return {};
  }
  const rangeProblem = findRangeProblem(values);
  if (rangeProblem) {
    return {problem: rangeProblem};
  }
  const days = countDays(values, {workWeek, holidays}, request);
  if (days === 0) {
    return {problem: {code: 'no_working_days'}};
  }

  const preview = {days, holidays: holidays.filter(({date}) => date >= start && date <= end)};
  if (type === 'unpaid' || !employeeBalance) {
    return preview;
  }
  const ownPendingDays = request?.type === type ? request.days : 0;
  const otherPendingDays = employeeBalance.pendingDays[type] - ownPendingDays;
  const availableDays = employeeBalance.balance[type] - otherPendingDays;
  const isOverdrawn = type === 'annual' && days > availableDays;
  return {
    ...preview,
    availableDays,
    otherPendingDays,
    problem: isOverdrawn ? {code: 'insufficient_leave_balance', availableDays} : undefined,
  };
}
