create table leave_requests (
  tenant_id uuid not null default app.get_tenant_id() references tenants on delete cascade,
  id uuid not null default gen_random_uuid(),
  employee_id uuid not null,
  type text not null check (type in ('annual', 'sick', 'unpaid')),
  start_date date not null,
  end_date date not null,
  -- The working days at the time of the request. A later calendar change does not alter them.
  counted_dates date[] not null check (cardinality(counted_dates) > 0),
  is_half_day boolean not null default false,
  days numeric not null generated always as (
    case when is_half_day then 0.5 else cardinality(counted_dates) end
  ) stored,
  reason text not null default '',
  status text not null default 'pending' check (status in ('pending', 'approved', 'rejected', 'cancelled')),
  approver_id text,
  comment text not null default '',
  decided_at timestamptz(3),
  cancelled_by text,
  cancellation_comment text not null default '',
  created_at timestamptz(3) not null default app.get_current_time(),
  updated_at timestamptz(3) not null default app.get_current_time(),
  primary key (tenant_id, id),
  foreign key (tenant_id, employee_id) references employees,
  foreign key (tenant_id, approver_id) references memberships (tenant_id, user_id) on update cascade,
  foreign key (tenant_id, cancelled_by) references memberships (tenant_id, user_id) on update cascade,
  check (end_date >= start_date),
  check (not is_half_day or end_date = start_date),
  constraint leave_overlap exclude using gist (
    employee_id with =, tenant_id with =, daterange(start_date, end_date, '[]') with &&
  ) where (status in ('pending', 'approved'))
);
create index on leave_requests (tenant_id, start_date, id);
create index on leave_requests (tenant_id, status, start_date, id);
create index on leave_requests (tenant_id, employee_id, start_date, id);
create index on leave_requests (tenant_id, end_date, start_date) where status = 'approved';
create index on leave_requests (tenant_id, approver_id);
create index on leave_requests (tenant_id, cancelled_by);

-- Whether the caller is the only active member who could approve the caller's own records of `module`.
create function app.is_sole_approver(module text) returns boolean
language sql stable security definer set search_path = public, pg_temp
return not exists (
  select from memberships
  join roles on (roles.tenant_id, roles.id) = (memberships.tenant_id, memberships.role_id)
  where memberships.tenant_id = app.get_tenant_id()
    and memberships.status = 'active'
    and memberships.user_id <> app.get_user_id()
    and (roles.system or roles.permissions -> module ? 'approve')
    and (
      coalesce(roles.scopes ->> module, 'all') = 'all'
      or memberships.employee_id = (
        select manager_id from employees where (tenant_id, id) = (app.get_tenant_id(), app.get_employee_id())
      )
    )
);

create function app.is_sole_leave_approver() returns boolean
language sql stable
return app.is_sole_approver('leave');

call app.protect_table('leave_requests');
call app.audit_table('leave_requests');
call app.create_module_policies('leave_requests', 'leave',
  $$employee_id = any ((select app.get_scoped_employee_ids('leave'))::uuid[])$$);
alter policy leave_create on leave_requests with check (
  tenant_id = (select app.get_permitted_tenant_id('leave:create'))
  and ((select app.has_full_scope('leave')) or employee_id = any ((select app.get_scoped_employee_ids('leave'))::uuid[]))
  and status = 'pending'
);
alter policy leave_edit on leave_requests using (
  tenant_id = (select app.get_permitted_tenant_id('leave:edit'))
  and ((select app.has_full_scope('leave')) or employee_id = any ((select app.get_scoped_employee_ids('leave'))::uuid[]))
  and status = 'pending'
);
create policy leave_approve on leave_requests for update to firmstead_app
  using (
    tenant_id = (select app.get_permitted_tenant_id('leave:approve'))
    and ((select app.has_full_scope('leave')) or employee_id = any ((select app.get_scoped_employee_ids('leave'))::uuid[]))
  )
  with check (
    tenant_id = (select app.get_permitted_tenant_id('leave:approve'))
    and (status <> 'approved' or employee_id is distinct from (select app.get_employee_id()) or (select app.is_sole_leave_approver()))
  );
create policy own_cancel on leave_requests for update to firmstead_app
  using (tenant_id = (select app.get_permitted_tenant_id('leave:create')) and employee_id = (select app.get_employee_id()))
  with check (tenant_id = (select app.get_permitted_tenant_id('leave:create')) and status = 'cancelled');

-- Once decided, a request can only go from approved to cancelled, so its balance entries stay true.
create function app.refuse_decided_leave_change() returns trigger
language plpgsql as $$
begin
  if (old.status, new.status) <> ('approved', 'cancelled')
    or (old.employee_id, old.type, old.counted_dates, old.is_half_day)
      <> (new.employee_id, new.type, new.counted_dates, new.is_half_day)
  then
    call app.raise_conflict('leave_not_pending', format('leave request %s has status "%s"', old.id, old.status));
  end if;
  return new;
end
$$;
create trigger refuse_decided_leave_change
before update of status, employee_id, type, start_date, end_date, counted_dates, is_half_day on leave_requests
for each row when (old.status <> 'pending') execute function app.refuse_decided_leave_change();

-- Attendance needs to know who is away, but not the type or the reason.
create view approved_absences as
select tenant_id, employee_id, start_date, end_date, counted_dates, is_half_day
from leave_requests
where tenant_id = (select app.get_permitted_tenant_id('attendance:view'))
  and ((select app.has_full_scope('attendance')) or employee_id = any ((select app.get_scoped_employee_ids('attendance'))::uuid[]))
  and status = 'approved';
grant select on approved_absences to firmstead_app;

-- What the leave rules need of an employee, without employees:view.
create view leave_employees as
select tenant_id, id, full_name, department, manager_id, hire_date, termination_date, search_text, name_search_text
from employees
where tenant_id = (select app.get_permitted_tenant_id('leave:view'))
  and ((select app.has_full_scope('leave')) or id = any ((select app.get_scoped_employee_ids('leave'))::uuid[]));
grant select on leave_employees to firmstead_app;
