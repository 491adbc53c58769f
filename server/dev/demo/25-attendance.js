import {readBody} from '../scriptedServer.js';
import {shiftDate} from './dates.js';

const HISTORY_DAY_COUNT = 45;

// Only a member can check in through the API, and most demo employees have no login.
// A hash of the name and the date stands in for chance, so a date always gives the same roster.
const INSERT_RECORDS = `
  with days as (
    select employees.id as employee_id, date, time_zone,
      app.get_late_instant(tenants, date) as late_instant,
      abs(hashtext(full_name || date)::bigint) as seed
    from tenants
    join employees on employees.tenant_id = tenants.id
    join unnest($2::date[]) as date on daterange(hire_date, termination_date, '[]') @> date
    where tenants.id = $1
      and not (date = app.get_local_date(time_zone) and employees.id = any ($3))
      and not exists (
        select from leave_requests
        where (tenant_id, employee_id) = (tenants.id, employees.id) and status = 'approved' and date = any (counted_dates)
      )
  ),
  taps as (
    select *,
      late_instant + interval '1 minute' * case when seed % 25 = 0 then seed % 23 else -6 - seed % 61 end as check_in,
      (date + time '17:00' + interval '1 minute' * (seed % 71)) at time zone time_zone as check_out
    from days
    where seed % 83 <> 0
  )
  insert into attendance_records (
    tenant_id, employee_id, date, is_past_threshold, check_in, check_in_lat, check_in_lng,
    check_in_received_at, is_recorded_offline, check_out, check_out_received_at
  )
  select $1, employee_id, date, check_in >= late_instant, check_in, location.latitude, location.longitude,
    check_in + coalesce(offline.delay, '0'), offline.delay is not null, completed.at, completed.at
  from taps
  left join (values (51.4492, -2.5995)) as location (latitude, longitude) on seed % 19 <> 0
  left join (values (interval '38 minutes')) as offline (delay) on seed % 31 = 0
  left join lateral (values (check_out)) as completed (at) on seed % 97 <> 0 and check_out <= now()
  where check_in + coalesce(offline.delay, '0') <= now()`;

async function listWorkingDates({clients, today}) {
  const {days} = await readBody(
    clients.employee.get('/attendance/history', {from: shiftDate(today, -HISTORY_DAY_COUNT)}),
  );
  return days.filter(day => day.status !== 'dayOff').map(day => day.date);
}

async function correctIncompleteRecord({clients}) {
  const {items} = await readBody(clients.hrManager.get('/attendance', {status: 'incomplete'}));
  const record = items.at(-1);
  if (record) {
    await readBody(
      clients.hrManager.patch(`/attendance/${record.id}`, {
        checkOut: `${record.date}T16:30:00Z`,
        reason: 'Left straight from a site visit',
      }),
    );
  }
}

/** The admin and the employee have no record today, so that either login can try the check-in. */
export async function seedData(demo) {
  const {server, tenant, employeesByLogin} = demo;
  await server.dependencies.pool.query(INSERT_RECORDS, [
    tenant.id,
    await listWorkingDates(demo),
    [employeesByLogin.admin.id, employeesByLogin.employee.id],
  ]);
  await correctIncompleteRecord(demo);
}
