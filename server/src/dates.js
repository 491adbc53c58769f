// Each `date` is a calendar date in the form "YYYY-MM-DD".
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';

/** Counts both ends. The result is below 1 when `endDate` precedes `startDate`. */
export function countDays(startDate, endDate) {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate)) + 1;
}

/** `pattern` is a format string of date-fns. */
export function formatCalendarDate(date, pattern) {
  return format(parseISO(date), pattern);
}

export function getYear(date) {
  return Number(date.slice(0, 4));
}
