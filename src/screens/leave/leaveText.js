import {formatDate} from '../../utils/dates';

export const LEAVE_TYPES = {
  annual: {label: 'Annual', title: 'Annual leave'},
  sick: {label: 'Sick', title: 'Sick leave'},
  unpaid: {label: 'Unpaid', title: 'Unpaid leave'},
};

export const BALANCE_TYPES = ['annual', 'sick'];

export const LEAVE_STATUSES = {
  pending: {label: 'Pending', tone: 'warning'},
  approved: {label: 'Approved', tone: 'success'},
  rejected: {label: 'Rejected', tone: 'danger'},
  cancelled: {label: 'Cancelled', tone: 'neutral'},
};

export function formatNumber(number) {
  return String(number).replace('-', '−');
}

/** Returns "1 day", "0.5 days" or "−2 days". */
export function formatDays(dayCount) {
  return `${formatNumber(dayCount)} ${Math.abs(dayCount) === 1 ? 'day' : 'days'}`;
}

/** Returns "10 → 5 days". */
export function formatBalanceChange(balance, balanceAfter) {
  return `${formatNumber(balance)} → ${formatDays(balanceAfter)}`;
}

/** Returns "18–22 Jan", or "Mon 18 – Fri 22 Jan" with `hasWeekdays`. The year shows unless it is `today`'s. */
export function formatDateRange({start, end}, today, {hasWeekdays = false} = {}) {
  const dayPattern = hasWeekdays ? 'EEE d' : 'd';
  const isSameYear = start.slice(0, 4) === end.slice(0, 4);
  const isThisYear = isSameYear && end.slice(0, 4) === today.slice(0, 4);
  const endText = formatDate(end, `${dayPattern} MMM${isThisYear ? '' : ' yyyy'}`);
  if (start === end) {
    return endText;
  }
  if (start.slice(0, 7) === end.slice(0, 7)) {
    return `${formatDate(start, dayPattern)}${hasWeekdays ? ' – ' : '–'}${endText}`;
  }
  return `${formatDate(start, `${dayPattern} MMM${isSameYear ? '' : ' yyyy'}`)} – ${endText}`;
}
