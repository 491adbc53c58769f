import {addMonths} from 'date-fns/addMonths';
import {format} from 'date-fns/format';
import {parseISO} from 'date-fns/parseISO';
import {formatCalendarDate, shiftDate} from './dates';

/** Returns the last day of the month-long period that begins on `periodStart`. */
export function getMonthPeriodEnd(periodStart) {
  return shiftDate(format(addMonths(parseISO(periodStart), 1), 'yyyy-MM-dd'), -1);
}

export function isOneMonthLong({periodStart, periodEnd}) {
  return periodEnd === getMonthPeriodEnd(periodStart);
}

/** Returns "February 2026" for a calendar month, and "15 Feb – 14 Mar 2026" for any other period. */
export function formatPayPeriod(period) {
  const {periodStart, periodEnd} = period;
  if (periodStart.endsWith('-01') && isOneMonthLong(period)) {
    return formatCalendarDate(periodStart, 'MMMM yyyy');
  }
  const isWithinOneYear = getPeriodYear(period) === periodEnd.slice(0, 4);
  return `${formatCalendarDate(periodStart, isWithinOneYear ? 'd MMM' : undefined)} – ${formatCalendarDate(periodEnd)}`;
}

export function getPeriodYear({periodStart}) {
  return periodStart.slice(0, 4);
}
