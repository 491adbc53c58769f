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
  custom_fields jsonb not null default '{}',
  search_text text not null generated always as (
    app.build_search_text(full_name || ' ' || coalesce(email, '') || ' ' || department || ' ' || title)
  ) stored,
  name_search_text text not null generated always as (app.build_search_text(full_name)) stored,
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
create index on employees using gin (tenant_id, search_text gin_trgm_ops);

-- The status on the tenant's date `today`. The last day overrides the stored status, except on that day.
-- It reads `today` once, because PostgreSQL inlines no function that repeats a sub-select argument.
create function app.get_employee_status(status text, termination_date date, today date) returns text
language sql immutable parallel safe
return case sign(termination_date - today)
  when -1 then 'terminated'
  when 1 then case status when 'terminated' then 'active' else status end
  else status
end;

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

-- memberships precedes employees, so its link to an employee is constrained here.
alter table memberships
  add foreign key (tenant_id, employee_id) references employees on delete set null (employee_id),
  add unique (tenant_id, employee_id);

-- Names only, for every member.
create view employee_directory as
select tenant_id, id, full_name, name_search_text,
  app.get_employee_status(
    status, termination_date, (select app.get_local_date(time_zone) from tenants where id = app.get_tenant_id())
  ) = 'terminated' as is_terminated
from employees
where tenant_id = (select app.get_tenant_id());
grant select on employee_directory to firmstead_app;
