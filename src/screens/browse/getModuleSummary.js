import {isLeadOpen} from '../../services/api/leadRules';
import {groupDigits} from '../../utils/amounts';

function buildBadge(count, text, tone) {
  return count > 0 ? {badge: {label: `${groupDigits(count)} ${text}`, tone}} : {};
}

const SUMMARY_BUILDERS = {
  employees: ({totalCount}) => ({count: totalCount}),
  attendance: ({rosterCounts}) => buildBadge(rosterCounts?.late, 'late', 'warning'),
  leave: ({awaitingDecisionCount}) => buildBadge(awaitingDecisionCount, 'to approve', 'accent'),
  leads: ({items}) => ({
    count: items.filter(isLeadOpen).reduce((sum, item) => sum + item.count, 0),
    countSuffix: 'open',
  }),
  tickets: ({openCount}) => ({count: openCount, countSuffix: 'open'}),
  // The task list opens on the member's own tasks.
  tasks: ({ownOpenCount}) => ({count: ownOpenCount, countSuffix: 'for you'}),
};

/** Returns `{count, countSuffix?}`, `{badge}` or neither for a module's row, from its section of the Dashboard. */
export function getModuleSummary(moduleName, dashboard) {
  const section = dashboard?.[moduleName];
  return (section && SUMMARY_BUILDERS[moduleName]?.(section)) ?? {};
}
