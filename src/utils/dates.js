// A calendar date is a "YYYY-MM-DD" string, and an instant an ISO 8601 string or a Date.
import {addDays} from 'date-fns/addDays';
import {addMonths} from 'date-fns/addMonths';
import {differenceInCalendarDays} from 'date-fns/differenceInCalendarDays';
import {endOfMonth} from 'date-fns/endOfMonth';
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';

export const MINUTE_MS = 60 * 1000;

/** The tenant's wall clock at `instant` as "YYYY-MM-DDTHH:mm", whatever the phone's time zone. */
function toWallClock(tenant, instant) {
  const time = new Date(instant).getTime();
  const offsets = tenant.utcOffsets.filter(offset => Date.parse(offset.from) <= time);
  const {minutes} = offsets[offsets.length - 1] ?? tenant.utcOffsets[0];
  return new Date(time + minutes * MINUTE_MS).toISOString().slice(0, 16);
}

export function getTenantDate(tenant, instant) {
  return toWallClock(tenant, instant).slice(0, 10);
}

/** Returns "HH:mm". */
export function getTenantTime(tenant, instant) {
  return toWallClock(tenant, instant).slice(11);
}

/** `pattern` is a date-fns format. */
export function formatCalendarDate(date, pattern = 'd MMM yyyy') {
  return format(parseISO(date), pattern);
}

export function shiftDate(date, dayCount) {
  return format(addDays(parseISO(date), dayCount), 'yyyy-MM-dd');
}

/** The first and last date of the month that is `monthOffset` months after that of `date`. */
export function getMonthRange(date, monthOffset = 0) {
  const month = addMonths(parseISO(date), monthOffset);
  return {from: format(month, 'yyyy-MM-01'), to: format(endOfMonth(month), 'yyyy-MM-dd')};
}

export function countDaysBetween(startDate, endDate) {
  return differenceInCalendarDays(parseISO(endDate), parseISO(startDate));
}

const RELATIVE_DAY_NAMES = {'-1': 'Yesterday', 0: 'Today', 1: 'Tomorrow'};

/** Returns "Today", "Thu 14 Jan" or, in another year, "14 Jan 2025". */
export function formatRelativeDate(date, today) {
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);
  return (
    RELATIVE_DAY_NAMES[countDaysBetween(today, date)] ??
    formatCalendarDate(date, isThisYear ? 'EEE d MMM' : undefined)
  );
}

/** Returns "Today, 08:14" or "Thu 14 Jan, 08:14". */
export function formatInstant(tenant, instant, today) {
  const date = getTenantDate(tenant, instant);
  const time = getTenantTime(tenant, instant);
  return `${formatRelativeDate(date, today)}, ${time}`;
}

/** Returns "18–22 Jan", or "Mon 18 – Fri 22 Jan" with `hasWeekdays`. The year shows unless it is `today`'s. */
export function formatDateRange({start, end}, today, {hasWeekdays = false} = {}) {
  const dayPattern = hasWeekdays ? 'EEE d' : 'd';
  const isSameYear = start.slice(0, 4) === end.slice(0, 4);
  const isThisYear = isSameYear && end.slice(0, 4) === today.slice(0, 4);
  const endText = formatCalendarDate(end, `${dayPattern} MMM${isThisYear ? '' : ' yyyy'}`);
  if (start === end) {
    return endText;
  }
  if (start.slice(0, 7) === end.slice(0, 7)) {
    return `${formatCalendarDate(start, dayPattern)}${hasWeekdays ? ' – ' : '–'}${endText}`;
  }
  return `${formatCalendarDate(start, `${dayPattern} MMM${isSameYear ? '' : ' yyyy'}`)} – ${endText}`;
}

export function formatTimeZone(timeZone) {
  return timeZone.replace(/_/g, ' ');
}
