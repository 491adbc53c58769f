// Each source reads the records themselves under row-level security, so an item ends with the
// member's access to its record. A source's row has a `version`, which is part of the item's key.
import sql, {empty, raw} from 'sql-template-tag';
import {buildAccessCondition} from '../../database/scope.js';
import {selectEmployeeName} from '../directory/nameDirectories.js';
import {buildDocumentConditions, documentTable} from '../documents/queries.js';
import {listLeaveRequests} from '../leave/queries.js';

const MAX_ITEMS_PER_KIND = 50;
const MAX_REMINDERS_PER_KIND = 10;
const RETENTION_DAY_COUNT = raw('30');

export const retentionStart = sql`(select app.get_current_time() - make_interval(days => ${RETENTION_DAY_COUNT}))`;

async function listLeaveToApprove(transaction) {
  const {items} = await listLeaveRequests(transaction, {
    awaitsMyDecision: true,
    limit: MAX_ITEMS_PER_KIND,
  });
  return items.map(({id, employeeName, type, start, end, days, createdAt}) => ({
    recordId: id,
    version: `${start}/${end}`,
    at: createdAt,
    leaveType: type,
    employeeName,
    start,
    end,
    days,
  }));
}

function listLeaveDecisions(transaction) {
  const {tenantId, employeeId, userId} = transaction.member;
  return transaction.queryRows(sql`
    select id as "recordId", status as version, status as "leaveStatus", type as "leaveType",
      start_date as start, end_date as "end", days::float8, decision.*
    from leave_requests, lateral (
      select coalesce(cancelled_by, approver_id) as "actorId",
        case when status = 'cancelled' then updated_at else decided_at end as at,
        case when status = 'cancelled' then cancellation_comment else comment end as comment
    ) as decision
    where tenant_id = ${tenantId} and employee_id = ${employeeId}
      and decision."actorId" <> ${userId} and decision.at > ${retentionStart}
    order by decision.at desc
    limit ${MAX_ITEMS_PER_KIND}`);
}

function listFinalisedPayslips(transaction) {
  return transaction.queryRows(sql`
    select id as "recordId", period_start as version, period_start as start, period_end as "end", finalised_at as at
    from own_finalised_payslips
    where finalised_at > ${retentionStart}
    order by finalised_at desc
    limit ${MAX_ITEMS_PER_KIND}`);
}

/** An event counts while its record has the member in one of `userColumns`. */
async function listEvents(
  transaction,
  {module, kind, titleColumn, userColumns, extraColumns = empty},
) {
  const {tenantId, userId} = transaction.member;
  const rows = await transaction.queryRows(sql`
    select * from (
      select event.record_id as "recordId", event.transaction_id::text as version,
        event.actor_id as "actorId", event.at, event.is_summary as "isSummary",
        (
          select ${raw(titleColumn)} from ${raw(module)}
          where (tenant_id, id) = (event.tenant_id, event.record_id) and event.user_id in (${raw(userColumns.join(', '))})
        ) as title
        ${extraColumns}
      from inbox_events as event
      where (event.tenant_id, event.user_id, event.module, event.kind) = (${tenantId}, ${userId}, ${module}, ${kind})
        and event.at > ${retentionStart}
    ) as items
    where "isSummary" or title is not null
    order by at desc
    limit ${MAX_ITEMS_PER_KIND}`);
  return rows.map(({isSummary, ...row}) =>
    isSummary ? {recordId: null, version: row.version, actorId: row.actorId, at: row.at} : row,
  );
}

function defineAssignmentSource(module, titleColumn, userColumn) {
  return {
    permission: `${module}:view`,
    listRows: transaction =>
      listEvents(transaction, {module, kind: 'assignment', titleColumn, userColumns: [userColumn]}),
  };
}

function listTicketComments(transaction) {
  return listEvents(transaction, {
    module: 'tickets',
    kind: 'comment',
    titleColumn: 'subject',
    userColumns: ['assignee_id', 'created_by'],
    extraColumns: sql`, (
      select left(text, 200) from ticket_comments
      where (tenant_id, ticket_id, author_id) = (event.tenant_id, event.record_id, event.actor_id)
      order by sequence_number desc limit 1
    ) as comment`,
  });
}

/** `statement` orders by latest due date first. Too many rows become one summary, which a later date renews. */
async function listReminders(transaction, statement) {
  const rows = await transaction.queryRows(sql`${statement} limit ${MAX_REMINDERS_PER_KIND + 1}`);
  return rows.length > MAX_REMINDERS_PER_KIND
    ? [{recordId: null, version: rows[0].dueDate}]
    : rows.reverse();
}

function listDueFollowUps(transaction) {
  const {tenantId, userId, tenant} = transaction.member;
  return listReminders(
    transaction,
    sql`
      select id as "recordId", name as title, open_follow_up_date as version, open_follow_up_date as "dueDate"
      from leads
      where tenant_id = ${tenantId} and owner_id = ${userId} and open_follow_up_date <= ${tenant.today}
      order by open_follow_up_date desc`,
  );
}

function listExpiringDocuments(transaction) {
  const {member} = transaction;
  const [flaggedCondition] = buildDocumentConditions({isFlagged: true});
  return listReminders(
    transaction,
    sql`
      select id as "recordId", file_name as title, expires_on as version, expires_on as "dueDate",
        ${selectEmployeeName('documents.employee_id')} as "employeeName"
      from documents
      where ${buildAccessCondition(member, documentTable)} and ${flaggedCondition}
        and expiry_sort_date >= ${member.tenant.today}::date - ${RETENTION_DAY_COUNT}
      order by expiry_sort_date desc`,
  );
}

/** By the kind of item. */
export const INBOX_SOURCES = {
  leaveToApprove: {permission: 'leave:approve', listRows: listLeaveToApprove},
  followUpDue: {permission: 'leads:view', listRows: listDueFollowUps},
  documentExpiring: {permission: 'documents:view', listRows: listExpiringDocuments},
  taskAssigned: defineAssignmentSource('tasks', 'title', 'assignee_id'),
  ticketAssigned: defineAssignmentSource('tickets', 'subject', 'assignee_id'),
  leadAssigned: defineAssignmentSource('leads', 'name', 'owner_id'),
  ticketCommented: {permission: 'tickets:view', listRows: listTicketComments},
  leaveDecided: {permission: 'leave:view', listRows: listLeaveDecisions},
  payslipReady: {permission: 'payroll:view', listRows: listFinalisedPayslips},
};
