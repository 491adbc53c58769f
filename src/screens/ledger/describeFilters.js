import {formatCalendarDate, shiftDate} from '../../utils/dates';
import {joinDetails} from '../../utils/text';
import {ENTRY_KINDS} from './entryKinds';

function isWholeMonth(from, to) {
  return from === `${to.slice(0, 7)}-01` && shiftDate(to, 1).endsWith('-01');
}

function describePeriod(from, to) {
  if (from && to) {
    return isWholeMonth(from, to)
      ? formatCalendarDate(from, 'MMMM yyyy')
      : `${formatCalendarDate(from)} to ${formatCalendarDate(to)}`;
  }
  if (from) {
    return `From ${formatCalendarDate(from)}`;
  }
  return to && `Until ${formatCalendarDate(to)}`;
}

/** Returns "Expenses · Rent · May 2026", or an empty string without filters. */
export function describeFilters({kind, account, category, from, to}) {
  return joinDetails(ENTRY_KINDS[kind]?.pluralLabel, account, category, describePeriod(from, to));
}

export function describeBalanceDate(to) {
  return to && `At the end of ${formatCalendarDate(to)}`;
}
