import {addDays, format, parseISO} from 'date-fns';

/** Returns the calendar date `dayCount` days after `date`. */
export function shiftDate(date, dayCount) {
  return format(addDays(parseISO(date), dayCount), 'yyyy-MM-dd');
}

export function getTimeHoursAgo(hourCount) {
  return new Date(Date.now() - hourCount * 60 * 60 * 1000);
}
