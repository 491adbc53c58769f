import {getExpiryStatus} from '../../services/api/documents';
import {countDaysBetween, formatCalendarDate} from '../../utils/dates';
import {formatCount} from '../../utils/text';

/** Returns the `{label, tone}` of an expired or expiring document, and null for any other. */
export function describeExpiry(document, today) {
  const status = getExpiryStatus(document, today);
  if (status === 'valid') {
    return null;
  }
  if (status === 'expired') {
    return {label: `Expired ${formatCalendarDate(document.expiresOn)}`, tone: 'danger'};
  }
  const dayCount = countDaysBetween(today, document.expiresOn);
  const label = dayCount === 0 ? 'Expires today' : `Expires in ${formatCount(dayCount, 'day')}`;
  return {label, tone: 'warning'};
}
