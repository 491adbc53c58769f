import sql from 'sql-template-tag';
import {buildFilterConditions} from '../../database/listRecords.js';
import {selectFields} from '../../database/records.js';
import {buildEmployeeScopeCondition} from '../../database/scope.js';
import {buildUnindexedSearchCondition} from '../../database/search.js';
import {getScope} from '../../permissions.js';
import {selectEmployeeName} from '../directory/nameDirectories.js';
import {tenantToday} from '../tenants/queries.js';
import {countRosterDays, selectEmployeeDays} from './dayQueries.js';

// A cached Dashboard then names a holiday or leave through a week without a connection.
const OWN_DAY_COUNT = 7;

const lateCondition = sql`(
  select earliest.is_past_threshold from attendance_records as earliest
  where (earliest.tenant_id, earliest.employee_id, earliest.date)
    = (attendance_records.tenant_id, attendance_records.employee_id, attendance_records.date)
  order by earliest.check_in
  limit 1)`;

const incompleteCondition = sql`attendance_records.check_out is null and attendance_records.date < ${tenantToday}`;

const recordStatus = sql`
  case
    when ${incompleteCondition} then 'incomplete'
    when ${lateCondition} then 'late'
    else 'present'
  end`;

/** A write's RETURNING cannot derive `isLate` and `status` from its own row: read the record again. */
export const attendanceTable = {
  name: 'attendance_records',
  module: 'attendance',
  columns: sql`
    ${selectFields('attendance_records', [
      'id',
      'tenantId',
      'employeeId',
      'date',
      'checkIn',
      'checkInLat',
      'checkInLng',
      'checkInReceivedAt',
      'isRecordedOffline',
      'checkOut',
      'checkOutLat',
      'checkOutLng',
      'checkOutReceivedAt',
      'isCheckOutRecordedOffline',
      'correctionReason',
      'correctedBy',
      'correctedAt',
      'originalCheckIn',
      'originalCheckOut',
      'createdAt',
      'updatedAt',
    ])},
    ${selectEmployeeName('attendance_records.employee_id')} as "employeeName",
    attendance_records.check_in_lat is not null as "hasLocation",
    ${lateCondition} as "isLate",
    ${recordStatus} as status`,
  buildScopeCondition: member =>
    buildEmployeeScopeCondition(member, 'attendance', 'attendance_records.employee_id'),
};

export const LATEST_CHECK_IN_FIRST = {
  columns: ['date', 'check_in', 'id'],
  direction: 'desc',
  getCursorValues: record => [record.date, record.checkIn, record.id],
};

// Incomplete records are rare, and their own condition can use the index of open records.
function buildStatusCondition(status) {
  return status === 'incomplete' ? incompleteCondition : sql`${recordStatus} = ${status}`;
}

export function buildAttendanceConditions({
  from = '-infinity',
  to = 'infinity',
  status,
  search,
  ...filters
}) {
  return [
    ...buildFilterConditions(attendanceTable, filters),
    sql`attendance_records.date between ${from} and ${to}`,
    status && buildStatusCondition(status),
    search &&
      sql`attendance_records.employee_id in (
        select id from attendance_employees
        where ${buildUnindexedSearchCondition(sql`search_text`, search)})`,
  ].filter(Boolean);
}

/** Earliest first. */
export function listEmployeeRecords(transaction, employeeIds, from, to) {
  return transaction.queryRows(sql`
    select ${attendanceTable.columns}
    from unnest(${employeeIds}::uuid[]) as requested (employee_id),
      lateral (
        select * from attendance_records
        where tenant_id = ${transaction.member.tenantId} and employee_id = requested.employee_id
          and date between ${from} and ${to}
        order by date, check_in
      ) as attendance_records
    order by attendance_records.check_in, attendance_records.id`);
}

/** Returns `{employeeName}`, or undefined when the employee is outside the member's attendance scope. */
export function findAttendanceEmployee(transaction, employeeId) {
  return transaction.queryRow(sql`
    select full_name as "employeeName" from attendance_employees where id = ${employeeId}`);
}

/** Returns the tenant's `date` of `instant`, that date's first late instant, and `isEmployed` on it. */
export function getLocalDay(transaction, employeeId, instant) {
  return transaction.queryRow(sql`
    select date, app.get_late_instant(tenants, date) as "lateInstant",
      (select employment_dates @> date from attendance_employees where id = ${employeeId}) as "isEmployed"
    from tenants, cast(${instant}::timestamptz at time zone tenants.time_zone as date) as date
    where tenants.id = ${transaction.member.tenantId}`);
}

/** Nobody corrects their own attendance while another active member could. */
export async function canCorrectOwnRecords(transaction) {
  const {isSoleApprover} = await transaction.queryRow(sql`
    select app.is_sole_approver('attendance') as "isSoleApprover"`);
  return isSoleApprover;
}

async function listOwnDays(transaction) {
  const {employeeId, tenant} = transaction.member;
  if (!employeeId) {
    return [];
  }
  const to = sql`(${tenant.today}::date + ${OWN_DAY_COUNT - 1}::integer)`;
  const {days} = await selectEmployeeDays(transaction, {employeeId, from: tenant.today, to});
  return days
    .map(({date, status, leaveDays, holidayName}) => ({date, status, leaveDays, holidayName}))
    .reverse();
}

/** The caller's records of today and coming days, and today's counts for a scope wider than "own". */
export async function summarizeAttendance(transaction) {
  const {member} = transaction;
  const date = member.tenant.today;
  const [ownRecords, ownDays, rosterCounts] = await Promise.all([
    listEmployeeRecords(transaction, [member.employeeId], date, date),
    listOwnDays(transaction),
    getScope(member, 'attendance') === 'own' ? null : countRosterDays(transaction, date),
  ]);
  return {ownRecords, ownDays, rosterCounts};
}
