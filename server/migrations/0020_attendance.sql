-- One record for each check-in. Absent, incomplete and a day's lateness are derived when read.

create table attendance_records (
  tenant_id uuid not null default app.get_tenant_id() references tenants on delete cascade,
  id uuid not null default gen_random_uuid(),
  employee_id uuid not null,
  -- Both follow the tenant's settings at the check-in. A later change of settings alters neither.
  date date not null,
  is_past_threshold boolean not null,
  check_in timestamptz(3) not null,
  check_in_lat double precision,
  check_in_lng double precision,
  check_in_received_at timestamptz(3),
  is_recorded_offline boolean not null default false,
  check_out timestamptz(3),
  check_out_lat double precision,
  check_out_lng double precision,
  check_out_received_at timestamptz(3),
  is_check_out_recorded_offline boolean not null default false,
  correction_reason text,
  corrected_by text,
  corrected_at timestamptz(3),
  -- The times before the first correction.
  original_check_in timestamptz(3),
  original_check_out timestamptz(3),
  created_at timestamptz(3) not null default app.get_current_time(),
  updated_at timestamptz(3) not null default app.get_current_time(),
  primary key (tenant_id, id),
  foreign key (tenant_id, employee_id) references employees,
  foreign key (tenant_id, corrected_by) references memberships (tenant_id, user_id) on update cascade,
  constraint check_out_before_check_in check (check_out >= check_in)
);
create unique index already_checked_in on attendance_records (tenant_id, employee_id, date) where check_out is null;
create index on attendance_records (tenant_id, date, check_in, id);
create index on attendance_records (tenant_id, employee_id, date, check_in, id);
create index on attendance_records (tenant_id, corrected_by) where corrected_by is not null;

call app.protect_table('attendance_records');
call app.audit_table('attendance_records');
call app.create_module_policies('attendance_records', 'attendance',
  $$employee_id = any ((select app.get_scoped_employee_ids('attendance'))::uuid[])$$);
-- Members check in and out for themselves only, whatever their scope. Any other write is a correction.
alter policy attendance_create on attendance_records
  with check (tenant_id = (select app.get_permitted_tenant_id('attendance:create')) and employee_id = (select app.get_employee_id()));
alter policy attendance_edit on attendance_records
  using (tenant_id = (select app.get_permitted_tenant_id('attendance:create')) and employee_id = (select app.get_employee_id()));
create policy attendance_approve_insert on attendance_records for insert to firmstead_app
  with check (
    tenant_id = (select app.get_permitted_tenant_id('attendance:approve'))
    and ((select app.has_full_scope('attendance')) or employee_id = any ((select app.get_scoped_employee_ids('attendance'))::uuid[]))
  );
create policy attendance_approve_update on attendance_records for update to firmstead_app
  using (
    tenant_id = (select app.get_permitted_tenant_id('attendance:approve'))
    and ((select app.has_full_scope('attendance')) or employee_id = any ((select app.get_scoped_employee_ids('attendance'))::uuid[]))
  );

-- What attendance needs of an employee, without employees:view.
create view attendance_employees as
select tenant_id, id, full_name, search_text, daterange(hire_date, termination_date, '[]') as employment_dates
from employees
where tenant_id = (select app.get_permitted_tenant_id('attendance:view'))
  and ((select app.has_full_scope('attendance')) or id = any ((select app.get_scoped_employee_ids('attendance'))::uuid[]));
grant select on attendance_employees to firmstead_app;

-- The first late instant of local_date. The threshold's whole minute is on time.
create function app.get_late_instant(tenant tenants, local_date date) returns timestamptz
language sql stable
return (local_date + (tenant).late_threshold + interval '1 minute') at time zone (tenant).time_zone;
