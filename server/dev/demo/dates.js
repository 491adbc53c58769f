import {addDays, format, parseISO} from 'date-fns';

/** Returns the calendar date `dayCount` days after `date`. */
export function shiftDate(date, dayCount) {
  return format(addDays(parseISO(date), dayCount), 'yyyy-MM-dd');
}

/** Returns null without `dayCount`. */
export function shiftOptionalDate(date, dayCount) {
  return dayCount === undefined ? null : shiftDate(date, dayCount);
}

export function getTimeHoursAgo(hourCount) {
  return new Date(Date.now() - hourCount * 60 * 60 * 1000);
}
