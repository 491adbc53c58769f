create table employees (
  tenant_id uuid not null default app.get_tenant_id() references tenants on delete cascade,
  id uuid not null default gen_random_uuid(),
  full_name text collate "und-x-icu" not null,
  email text check (email = lower(email)),
  department text collate "und-x-icu" not null default '',
  title text not null default '',
  manager_id uuid,
  hire_date date not null,
  termination_date date,
  status text not null default 'active' check (status in ('active', 'onLeave', 'terminated')),
  search_text text not null generated always as (
    app.build_search_text(full_name || ' ' || coalesce(email, '') || ' ' || department || ' ' || title)
  ) stored,
  created_at timestamptz(3) not null default app.get_current_time(),
  updated_at timestamptz(3) not null default app.get_current_time(),
  primary key (tenant_id, id),
  foreign key (tenant_id, manager_id) references employees,
  constraint employee_email_taken unique (tenant_id, email),
  constraint termination_date_required check (status <> 'terminated' or termination_date is not null),
  constraint termination_before_hire check (termination_date >= hire_date)
);
create index on employees (tenant_id, full_name, id);
create index on employees (tenant_id, manager_id, full_name, id);
create index on employees (tenant_id, department, full_name, id);
create index on employees (tenant_id, status, full_name, id);
create index on employees using gin (tenant_id, search_text gin_trgm_ops);

call app.protect_table('employees');
call app.audit_table('employees');
call app.create_module_policies('employees', 'employees',
  $$id = any ((select app.get_scoped_employee_ids('employees'))::uuid[])$$);

-- Locking the tenant's row serialises this check, so two concurrent changes cannot close a cycle.
create function app.check_manager_cycle() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform from tenants where id = new.tenant_id for no key update;
  if exists (
    with recursive managers (id) as (
      select new.manager_id
      union
      select (select manager_id from employees where tenant_id = new.tenant_id and id = managers.id)
      from managers
    )
    select from managers where id = new.id
  ) then
    call app.raise_conflict('manager_cycle', format('managerId %s is or reports to employee %s', new.manager_id, new.id));
  end if;
  return null;
end
$$;
create trigger check_manager_cycle after insert or update of manager_id on employees
for each row when (new.manager_id is not null) execute function app.check_manager_cycle();

alter table memberships
  add foreign key (tenant_id, employee_id) references employees on delete set null (employee_id),
  add unique (tenant_id, employee_id);

-- Pay has its own table so that row-level security can hide it from readers of the employee.
-- id is the employee's id.
create table employee_pay (
  tenant_id uuid not null default app.get_tenant_id() references tenants on delete cascade,
  id uuid not null,
  base_salary numeric check (base_salary >= 0),
  recurring_allowance numeric not null default 0 check (recurring_allowance >= 0),
  recurring_deduction numeric not null default 0 check (recurring_deduction >= 0),
  updated_at timestamptz(3) not null default app.get_current_time(),
  primary key (tenant_id, id),
  foreign key (tenant_id, id) references employees on delete cascade
);

call app.protect_table('employee_pay');
call app.audit_table('employee_pay');
create policy pay_view on employee_pay for select to firmstead_app
  using (
    tenant_id = (select app.get_tenant_id())
    and ((select app.has_permission('payroll:view') and app.has_full_scope('payroll')) or id = (select app.get_employee_id()))
  );
create policy pay_insert on employee_pay for insert to firmstead_app
  with check (tenant_id = (select app.get_permitted_tenant_id('payroll:edit')) and (select app.has_full_scope('payroll')));
create policy pay_update on employee_pay for update to firmstead_app
  using (tenant_id = (select app.get_permitted_tenant_id('payroll:edit')) and (select app.has_full_scope('payroll')));

-- Names only, for every member.
create view employee_directory as
select tenant_id, id, full_name, status = 'terminated' as is_terminated
from employees
where tenant_id = (select app.get_tenant_id());
grant select on employee_directory to firmstead_app;

create table holidays (
  tenant_id uuid not null default app.get_tenant_id() references tenants on delete cascade,
  id uuid not null default gen_random_uuid(),
  date date not null,
  name text not null,
  created_at timestamptz(3) not null default app.get_current_time(),
  updated_at timestamptz(3) not null default app.get_current_time(),
  primary key (tenant_id, id),
  constraint holiday_exists unique (tenant_id, date)
);

call app.protect_table('holidays');
call app.audit_table('holidays');
create policy member_view on holidays for select to firmstead_app
  using (tenant_id = (select app.get_tenant_id()));
create policy tenant_edit on holidays to firmstead_app
  using (tenant_id = (select app.get_permitted_tenant_id('tenant:edit')));

-- The active tenant's working days from start_date to end_date inclusive, in order.
create function app.list_working_dates(start_date date, end_date date) returns date[]
language sql stable
return array(
  select start_date + day_offset
  from generate_series(0, end_date - start_date) as day_offset
  where extract(isodow from start_date + day_offset)::smallint
      = any ((select work_week from tenants where id = app.get_tenant_id())::smallint[])
    and start_date + day_offset not in (select date from holidays where tenant_id = app.get_tenant_id())
  order by day_offset
);
