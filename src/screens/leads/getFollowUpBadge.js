import {isLeadOpen} from '../../services/api/leadRules';
import {countDaysBetween, formatRelativeDate} from '../../utils/dates';
import {formatCount} from '../../utils/text';

/** The props of a ToneBadge for the lead's follow-up, or null when none is ahead or due. */
export function getFollowUpBadge(lead, today, todayLabel = 'Follow up today') {
  if (!lead.followUpDate || !isLeadOpen(lead)) {
    return null;
  }
  const overdueDayCount = countDaysBetween(lead.followUpDate, today);
  if (overdueDayCount > 0) {
    return {label: `${formatCount(overdueDayCount, 'day')} overdue`, tone: 'danger'};
  }
  return overdueDayCount === 0
    ? {label: todayLabel, tone: 'warning'}
    : {label: formatRelativeDate(lead.followUpDate, today), tone: 'neutral'};
}
