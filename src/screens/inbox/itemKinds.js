import {LEAVE_TYPES} from '../../config/leave';
import {compareDescendingBy} from '../../utils/comparators';
import {formatDateRange, formatRelativeDate} from '../../utils/dates';
import {formatDayCount} from '../../utils/dayCounts';
import {formatPayPeriod} from '../../utils/payPeriods';
import {joinDetails} from '../../utils/text';

const APPROVALS = 'To approve';
const REMINDERS = 'Reminders';
const UPDATES = 'Updates';

function describeLeave(item, today) {
  return joinDetails(
    LEAVE_TYPES[item.leaveType].label,
    formatDateRange(item, today),
    item.days < 1 ? 'Half day' : formatDayCount(item.days),
  );
}

function describeDate(date, today) {
  return formatRelativeDate(date, today).replace(/^(Today|Tomorrow|Yesterday)$/, word =>
    word.toLowerCase(),
  );
}

function defineAssignmentKind(module, noun, detailRoute, getListRoute) {
  return {
    section: UPDATES,
    module,
    detailRoute,
    getListRoute,
    describeItem: (item, {actorName}) => ({
      title: item.title,
      subtitle: `Assigned by ${actorName}`,
    }),
    describeSummary: ({actorName}) => ({
      title: `Several new ${noun}s`,
      subtitle: `Assigned by ${actorName}`,
    }),
  };
}

/** `detailRoute` opens an item's record, and `getListRoute` returns the name and params of the list behind a summary. */
export const ITEM_KINDS = {
  leaveToApprove: {
    section: APPROVALS,
    module: 'leave',
    describeItem: (item, {today}) => ({
      title: item.employeeName,
      subtitle: describeLeave(item, today),
    }),
  },
  followUpDue: {
    section: REMINDERS,
    module: 'leads',
    detailRoute: 'LeadDetail',
    getListRoute: userId => ['Leads', {filters: {ownerId: userId, isFollowUpDue: true}}],
    describeItem: (item, {today}) => ({
      title: item.title,
      subtitle: `Follow-up ${item.dueDate < today ? 'was' : 'is'} due ${describeDate(item.dueDate, today)}`,
    }),
    describeSummary: () => ({
      title: 'Follow-ups are due',
      subtitle: 'More than 10 of your leads are waiting',
    }),
  },
  documentExpiring: {
    section: REMINDERS,
    module: 'documents',
    detailRoute: 'DocumentDetail',
    getListRoute: () => ['Documents', {view: 'flagged'}],
    describeItem: (item, {today}) => ({
      title: item.title,
      subtitle: joinDetails(
        `${item.dueDate < today ? 'Expired' : 'Expires'} ${describeDate(item.dueDate, today)}`,
        item.employeeName,
      ),
    }),
    describeSummary: () => ({
      title: 'Documents are expiring',
      subtitle: 'More than 10 need renewing',
    }),
  },
  taskAssigned: defineAssignmentKind('tasks', 'task', 'TaskDetail', () => ['Tasks', {view: 'own'}]),
  ticketAssigned: defineAssignmentKind('tickets', 'ticket', 'TicketDetail', () => [
    'Tickets',
    {view: 'own'},
  ]),
  leadAssigned: defineAssignmentKind('leads', 'lead', 'LeadDetail', userId => [
    'Leads',
    {filters: {ownerId: userId}},
  ]),
  ticketCommented: {
    section: UPDATES,
    module: 'tickets',
    icon: 'comment-text-outline',
    detailRoute: 'TicketDetail',
    getListRoute: () => ['Tickets', {view: 'all'}],
    describeItem: (item, {actorName}) => ({
      title: item.title,
      subtitle: `${actorName}: ${item.comment}`,
    }),
    describeSummary: ({actorName}) => ({
      title: 'Several new comments',
      subtitle: `${actorName} wrote on your tickets`,
    }),
  },
  leaveDecided: {
    section: UPDATES,
    module: 'leave',
    detailRoute: 'LeaveDetail',
    describeItem: (item, {actorName, today}) => ({
      title: `${actorName} ${item.leaveStatus} your leave`,
      subtitle: joinDetails(describeLeave(item, today), item.comment),
    }),
  },
  payslipReady: {
    section: UPDATES,
    module: 'payroll',
    detailRoute: 'PayslipDetail',
    describeItem: ({start, end}) => ({
      title: 'Your payslip is ready',
      subtitle: formatPayPeriod({periodStart: start, periodEnd: end}),
    }),
  },
};

export function getItemSection(item) {
  return ITEM_KINDS[item.kind].section;
}

/** Approvals and reminders keep the server's order, most urgent first. Kinds of a newer server are left out. */
export function sortItems(items) {
  const listSection = section => items.filter(item => ITEM_KINDS[item.kind]?.section === section);
  return [
    ...listSection(APPROVALS),
    ...listSection(REMINDERS),
    ...listSection(UPDATES).sort(compareDescendingBy(item => item.at)),
  ];
}
