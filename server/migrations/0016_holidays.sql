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
