import sql from 'sql-template-tag';
import {buildPage, decodeCursor} from '../../database/cursor.js';
import {buildFilterConditions, listRecords} from '../../database/listRecords.js';
import {getRecord, selectFields} from '../../database/records.js';
import {buildAccessCondition, buildEmployeeScopeCondition} from '../../database/scope.js';
import {hasPermission} from '../../permissions.js';
import {selectEmployeeName} from '../directory/nameDirectories.js';
import {buildEmployeeSearchConditions} from './leaveEmployees.js';
import {presentLeaveRequest} from './leaveRules.js';

const MAX_OTHERS_AWAY_COUNT = 20;

/** Pass its rows through `presentLeaveRequest`. */
export const leaveTable = {
  name: 'leave_requests',
  module: 'leave',
  columns: sql`
    ${selectFields('leave_requests', [
      'id',
      'tenantId',
      'employeeId',
      'type',
      'countedDates',
      'isHalfDay',
      'reason',
      'status',
      'approverId',
      'comment',
      'decidedAt',
      'cancelledBy',
      'cancellationComment',
      'createdAt',
      'updatedAt',
    ])},
    ${selectEmployeeName('leave_requests.employee_id')} as "employeeName",
    leave_requests.start_date as start,
    leave_requests.end_date as "end",
    leave_requests.days::float8,
    case when leave_requests.type <> 'unpaid' then (
      select coalesce(sum(days), 0)::float8 from leave_balance_entries
      where (tenant_id, employee_id, type) = (leave_requests.tenant_id, leave_requests.employee_id, leave_requests.type)
    ) end as balance,
    leave_requests.type = 'unpaid' and exists (
      select from finalised_payroll_periods, unnest(leave_requests.counted_dates) as counted_date
      where counted_date between period_start and period_end
    ) as "isPayrollLocked",
    case when leave_requests.employee_id = (select app.get_employee_id()) and (select app.has_permission('leave:approve'))
      then (select app.is_sole_leave_approver()) end as "isSoleApprover"`,
  buildScopeCondition: member =>
    buildEmployeeScopeCondition(member, 'leave', 'leave_requests.employee_id'),
};

function buildAwaitsDecisionCondition(member) {
  if (!hasPermission(member, 'leave:approve')) {
    return sql`false`;
  }
  return sql`leave_requests.status = 'pending' and (
    leave_requests.employee_id is distinct from ${member.employeeId} or (select app.is_sole_leave_approver()))`;
}

export async function getLeaveRequest(transaction, id) {
  return presentLeaveRequest(transaction.member, await getRecord(transaction, leaveTable, id));
}

const EARLIEST_START_FIRST = {
  columns: ['start_date', 'id'],
  direction: 'asc',
  getCursorValues: request => [request.start, request.id],
};
const LATEST_START_FIRST = {...EARLIEST_START_FIRST, direction: 'desc'};

/** One page of the requests that start after today, soonest first, and then of the others, latest first. */
async function listUpcomingFirst(transaction, {limit, cursor, conditions}) {
  const {today} = transaction.member.tenant;
  const isCursorInPast = Boolean(cursor) && decodeCursor(cursor, 2)[0] <= today;
  const rows = [];
  if (!isCursorInPast) {
    const upcoming = await listRecords(transaction, leaveTable, {
      limit: limit + 1,
      cursor,
      order: EARLIEST_START_FIRST,
      conditions: [...conditions, sql`leave_requests.start_date > ${today}`],
    });
    rows.push(...upcoming.items);
  }
  if (rows.length <= limit) {
    const started = await listRecords(transaction, leaveTable, {
      limit: limit + 1 - rows.length,
      cursor: isCursorInPast ? cursor : undefined,
      order: LATEST_START_FIRST,
      conditions: [...conditions, sql`leave_requests.start_date <= ${today}`],
    });
    rows.push(...started.items);
  }
  return buildPage(rows, limit, EARLIEST_START_FIRST.getCursorValues);
}

/** A queue of pending requests runs from the earliest start; any other list has upcoming leave first. */
export async function listLeaveRequests(
  transaction,
  {limit, cursor, search, awaitsMyDecision, from, to, start, end, ...filters},
) {
  const {member} = transaction;
  const conditions = [
    ...buildFilterConditions(leaveTable, {...filters, startDate: start, endDate: end}),
    ...buildEmployeeSearchConditions(leaveTable.name, search),
    awaitsMyDecision === true && buildAwaitsDecisionCondition(member),
    awaitsMyDecision === false && sql`not (${buildAwaitsDecisionCondition(member)})`,
    from && sql`leave_requests.end_date >= ${from}`,
    to && sql`leave_requests.start_date <= ${to}`,
  ].filter(Boolean);
  const options = {limit, cursor, conditions};
  const isQueue = awaitsMyDecision || filters.status === 'pending';
  const page = isQueue
    ? await listRecords(transaction, leaveTable, {...options, order: EARLIEST_START_FIRST})
    : await listUpcomingFirst(transaction, options);
  return {...page, items: page.items.map(request => presentLeaveRequest(member, request))};
}

/** Other requests in the caller's scope that share a day with `request`, closest colleagues first. */
export function listOthersAway(transaction, request) {
  return transaction.queryRow(sql`
    with others as (
      select leave_requests.id as "requestId", employee_id as "employeeId", colleague.full_name as "employeeName",
        status, is_half_day as "isHalfDay",
        greatest(start_date, ${request.start}) as start, least(end_date, ${request.end}) as "end"
      from leave_requests
      join leave_employees as colleague on colleague.id = employee_id
      join leave_employees as requester on requester.id = ${request.employeeId}
      where ${buildAccessCondition(transaction.member, leaveTable)}
        and (status = 'pending' or status = 'approved' and end_date >= ${request.start} and start_date <= ${request.end})
        and counted_dates && ${request.countedDates}
        and employee_id <> requester.id
      order by (colleague.manager_id = requester.manager_id) is true desc,
        colleague.department = requester.department desc, colleague.full_name, start_date
    )
    select (select count(*) from others) as "totalCount",
      (select coalesce(json_agg(page), '[]') from (select * from others limit ${MAX_OTHERS_AWAY_COUNT}) as page) as items`);
}

export function summarizeLeave(transaction) {
  const {member} = transaction;
  return transaction.queryRow(sql`
    select count(*) as "pendingCount",
      count(*) filter (where ${buildAwaitsDecisionCondition(member)}) as "awaitingDecisionCount"
    from leave_requests
    where ${buildAccessCondition(member, leaveTable)} and status = 'pending'`);
}
