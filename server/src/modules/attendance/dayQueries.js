import sql from 'sql-template-tag';
import {buildPage, decodeCursor} from '../../database/cursor.js';
import {buildEmployeeScopeCondition} from '../../database/scope.js';
import {buildUnindexedSearchCondition} from '../../database/search.js';
import {getScope} from '../../permissions.js';
import {DAY_STATUSES} from './schemas.js';

function buildEmployeeCondition(member, employeeId) {
  if (employeeId) {
    return sql`employee_id = ${employeeId}`;
  }
  return getScope(member, 'attendance') === 'all'
    ? sql`true`
    : buildEmployeeScopeCondition(member, 'attendance', 'employee_id');
}

/**
 * Defines `calendar`, with a row for each date, and `days`, with a row for each date and each employee
 * in scope, or for `employeeId` alone. The three sources are grouped, not joined: statistics never
 * cover today's records yet, and a join planned for one record is quadratic for thousands.
 */
function buildDayTables(member, {from, to, employeeId}) {
  return sql`
    calendar as materialized (
      select date,
        date = any ((select app.list_working_dates(${from}, ${to}))::date[]) as is_working_day,
        date < app.get_local_date(tenants.time_zone) as has_ended,
        app.get_current_time() >= app.get_late_instant(tenants, date) as has_threshold_passed,
        (select name from holidays where (holidays.tenant_id, holidays.date) = (tenants.id, dates.date)) as holiday_name
      from tenants,
        (select ${from}::date + generate_series(0, ${to}::date - ${from}::date) as date) as dates
      where tenants.id = ${member.tenantId}
    ),
    facts as (
      select id as employee_id, date, full_name, search_text, holiday_name,
        employment_dates @> date as is_employed, is_working_day, has_ended, has_threshold_passed,
        null::timestamptz as check_in, false as is_past_threshold, false as is_open, 0::float8 as leave_days
      from attendance_employees, calendar
      union all
      select employee_id, date, null, null, null, null, null, null, null,
        check_in, is_past_threshold, check_out is null, 0
      from attendance_records
      where tenant_id = ${member.tenantId} and date between ${from} and ${to}
      union all
      select employee_id, date, null, null, null, null, null, null, null,
        null, false, false, case when is_half_day then 0.5 else 1 end
      from approved_absences, unnest(counted_dates) as date
      where end_date >= ${from} and start_date <= ${to} and date between ${from} and ${to}
    ),
    grouped_facts as (
      select employee_id, date, max(full_name) as full_name, max(search_text) as search_text,
        max(holiday_name) as holiday_name, max(leave_days) as leave_days,
        bool_or(is_working_day) as is_working_day, bool_or(has_threshold_passed) as has_threshold_passed,
        count(check_in) > 0 as has_check_in,
        bool_or(is_open) and bool_or(has_ended) as is_incomplete,
        coalesce(min(check_in) filter (where is_past_threshold) = min(check_in), false) as is_late
      from facts
      where ${buildEmployeeCondition(member, employeeId)}
      group by employee_id, date
      having bool_or(is_employed) or count(check_in) > 0
    ),
    days as (
      select employee_id, date, full_name, search_text, holiday_name, leave_days, is_late,
        case
          when is_incomplete then 'incomplete'
          when is_late then 'late'
          when has_check_in then 'present'
          when leave_days > 0 then 'onLeave'
          when not is_working_day then 'dayOff'
          when has_threshold_passed then 'absent'
          else 'expected'
        end as status
      from grouped_facts
    )`;
}

const dayColumns = sql`
  employee_id as "employeeId", full_name as "employeeName", date, status, is_late as "isLate",
  leave_days as "leaveDays", holiday_name as "holidayName"`;

const countsColumn = sql`(
  select json_object_agg(status, coalesce(day_count, 0))
  from unnest(${DAY_STATUSES}::text[]) as status
  left join (select status, count(*) as day_count from days group by status) as counts using (status)
) as counts`;

export async function countRosterDays(transaction, date) {
  const {counts} = await transaction.queryRow(sql`
    with ${buildDayTables(transaction.member, {from: date, to: date})}
    select ${countsColumn}`);
  return counts;
}

/** Returns `{counts, days}` for one employee, newest first. */
export function selectEmployeeDays(transaction, {employeeId, from, to}) {
  return transaction.queryRow(sql`
    with ${buildDayTables(transaction.member, {from, to, employeeId})}
    select ${countsColumn},
      to_json(array(select day from (select ${dayColumns} from days) as day order by date desc)) as days`);
}

/** Returns the counts of `date` and one keyset page of its days, in the order of `DAY_STATUSES`. */
export async function selectRosterPage(transaction, {date, status, search = '', limit, cursor}) {
  const sortKey = sql`array_position(${DAY_STATUSES}::text[], status), full_name, employee_id`;
  const [position, fullName, employeeId] = cursor ? decodeCursor(cursor, 3) : [];

  const {days, ...roster} = await transaction.queryRow(sql`
    with ${buildDayTables(transaction.member, {from: date, to: date})}
    select date, is_working_day as "isWorkingDay", holiday_name as "holidayName", ${countsColumn},
      to_json(array(
        select day from (
          select ${dayColumns} from days
          where status = any (${status ? [status] : DAY_STATUSES})
            and ${buildUnindexedSearchCondition(sql`search_text`, search)}
            and ${cursor ? sql`(${sortKey}) > (${position}, ${fullName}, ${employeeId})` : sql`true`}
          order by ${sortKey}
          limit ${limit + 1}
        ) as day
      )) as days
    from calendar`);

  return {...roster, ...buildPage(days, limit, getRosterCursorValues)};
}

function getRosterCursorValues(day) {
  return [DAY_STATUSES.indexOf(day.status) + 1, day.employeeName, day.employeeId];
}
