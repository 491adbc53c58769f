-- A balance is the sum of its entries, which are never changed.
create table leave_balance_entries (
  tenant_id uuid not null default app.get_tenant_id() references tenants on delete cascade,
  id uuid not null default gen_random_uuid(),
  sequence_number bigint generated always as identity,
  employee_id uuid not null,
  type text not null check (type in ('annual', 'sick')),
  kind text not null check (kind in ('opening', 'adjustment', 'approval', 'refund', 'expiry', 'allowance')),
  days numeric not null check (days <> 0),
  reason text not null default '',
  request_id uuid,
  leave_year smallint,
  created_by text default app.get_user_id(),
  created_at timestamptz(3) not null default app.get_current_time(),
  primary key (tenant_id, id),
  foreign key (tenant_id, employee_id) references employees on delete cascade,
  foreign key (tenant_id, request_id) references leave_requests,
  foreign key (tenant_id, created_by) references memberships (tenant_id, user_id) on update cascade
);
create index on leave_balance_entries (tenant_id, employee_id, sequence_number) include (type, days);
create index on leave_balance_entries (tenant_id, sequence_number);
create index on leave_balance_entries (tenant_id, type, sequence_number);
create index on leave_balance_entries (tenant_id, created_by);
create unique index on leave_balance_entries (tenant_id, request_id, kind) where request_id is not null;
create unique index on leave_balance_entries (tenant_id, employee_id, type) where kind = 'opening';

call app.protect_table('leave_balance_entries');
call app.audit_table('leave_balance_entries');
revoke update, delete on leave_balance_entries from firmstead_app;
create policy leave_view on leave_balance_entries for select to firmstead_app
  using (
    tenant_id = (select app.get_tenant_id())
    and (
      employee_id = (select app.get_employee_id())
      or (select app.has_permission('leave:view'))
      and ((select app.has_full_scope('leave')) or employee_id = any ((select app.get_scoped_employee_ids('leave'))::uuid[]))
    )
  );
create policy leave_approve on leave_balance_entries for insert to firmstead_app
  with check (
    tenant_id = (select app.get_permitted_tenant_id('leave:approve'))
    and ((select app.has_full_scope('leave')) or employee_id = any ((select app.get_scoped_employee_ids('leave'))::uuid[]))
    and kind in ('adjustment', 'expiry', 'allowance')
  );
create policy employees_create on leave_balance_entries for insert to firmstead_app
  with check (tenant_id = (select app.get_permitted_tenant_id('employees:create')) and kind = 'opening');

-- Deducts a request's days when it becomes approved, and refunds them when it ceases to be.
create function app.write_leave_balance_entry() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  insert into leave_balance_entries (tenant_id, employee_id, type, request_id, kind, days)
  values (
    new.tenant_id, new.employee_id, new.type, new.id,
    case when new.status = 'approved' then 'approval' else 'refund' end,
    case when new.status = 'approved' then -new.days else new.days end
  );
  return null;
end
$$;
create trigger write_leave_balance_entry after update of status on leave_requests
for each row when (new.type <> 'unpaid' and (old.status = 'approved') <> (new.status = 'approved'))
execute function app.write_leave_balance_entry();

create table leave_years (
  tenant_id uuid not null default app.get_tenant_id() references tenants on delete cascade,
  id uuid not null default gen_random_uuid(),
  year smallint not null,
  annual_allowance numeric not null check (annual_allowance >= 0),
  carry_over_cap numeric not null check (carry_over_cap >= 0),
  sick_allowance numeric check (sick_allowance >= 0),
  created_at timestamptz(3) not null default app.get_current_time(),
  primary key (tenant_id, id),
  constraint leave_year_started unique (tenant_id, year)
);

call app.protect_table('leave_years');
call app.audit_table('leave_years');
revoke update, delete on leave_years from firmstead_app;
create policy leave_view on leave_years for select to firmstead_app
  using (tenant_id = (select app.get_permitted_tenant_id('leave:view')));
create policy leave_approve on leave_years for insert to firmstead_app
  with check (tenant_id = (select app.get_permitted_tenant_id('leave:approve')) and (select app.has_full_scope('leave')));
