import {countDaysBetween, formatCalendarDate, shiftDate} from './dates';

/** `workWeek` holds ISO weekdays, where 1 is Monday. */
export function isInWorkWeek(date, workWeek) {
  return workWeek.includes(Number(formatCalendarDate(date, 'i')));
}

/** The dates from `start` to `end` inclusive that are in `workWeek` and not among `holidays`. */
export function listWorkingDates({start, end}, {workWeek, holidays}) {
  const holidayDates = new Set(holidays.map(holiday => holiday.date));
  const dayCount = Math.max(countDaysBetween(start, end) + 1, 0);
  return Array.from({length: dayCount}, (_, index) => shiftDate(start, index)).filter(
    date => isInWorkWeek(date, workWeek) && !holidayDates.has(date),
  );
}
