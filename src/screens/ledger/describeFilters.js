import {formatDate, shiftDate} from '../../utils/dates';
import {joinDetails} from '../../utils/text';
import {ENTRY_KINDS} from './entryKinds';

function isWholeMonth(from, to) {
  return from === `${to.slice(0, 7)}-01` && shiftDate(to, 1).endsWith('-01');
}

function describePeriod(from, to) {
  if (from && to) {
    return isWholeMonth(from, to)
      ? formatDate(from, 'MMMM yyyy')
      : `${formatDate(from)} to ${formatDate(to)}`;
  }
  if (from) {
    return `From ${formatDate(from)}`;
  }
  return to && `Until ${formatDate(to)}`;
}

/** Returns "Expenses · Rent · May 2026", or an empty string without filters. */
export function describeFilters({kind, account, category, from, to}) {
  return joinDetails(ENTRY_KINDS[kind]?.pluralLabel, account, category, describePeriod(from, to));
}
