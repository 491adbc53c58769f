create function app.get_seat_limit(plan text) returns integer
language sql immutable
return case plan when 'free' then 5 when 'pro' then 25 when 'business' then 200 end;

create table tenants (
  id uuid primary key default gen_random_uuid(),
  name text collate "und-x-icu" not null,
  currency text not null,
  -- Stored so that a newer runtime's currency data cannot change how existing amounts round.
  currency_decimals smallint not null,
  time_zone text not null,
  -- ISO day numbers: 1 is Monday and 7 is Sunday.
  work_week smallint[] not null default '{1,2,3,4,5}',
  late_threshold time(0) not null default '09:15',
  manages_clients boolean not null default false,
  parent_tenant_id uuid references tenants on delete set null,
  plan text not null default 'free' check (plan in ('free', 'pro', 'business')),
  plan_expires_on date,
  seat_limit integer not null generated always as (app.get_seat_limit(plan)) stored,
  created_at timestamptz(3) not null default app.get_current_time(),
  updated_at timestamptz(3) not null default app.get_current_time(),
  check ((plan = 'free') = (plan_expires_on is null)),
  -- Clients are one level deep.
  constraint client_cannot_manage_clients check (parent_tenant_id is null or not manages_clients)
);
create index on tenants (parent_tenant_id);

call app.protect_table('tenants');
call app.audit_table('tenants');
-- The plan and the parent link change only through the owner.
revoke insert, update on tenants from firmstead_app;
grant update (name, currency, currency_decimals, time_zone, work_week, late_threshold, manages_clients, updated_at)
  on tenants to firmstead_app;
create policy member_view on tenants for select to firmstead_app
  using (id = (select app.get_tenant_id()));
create policy tenant_edit on tenants for update to firmstead_app
  using (id = (select app.get_permitted_tenant_id('tenant:edit')));
create policy tenant_delete on tenants for delete to firmstead_app
  using (id = (select app.get_permitted_tenant_id('tenant:delete')));

create function app.get_local_date(time_zone text) returns date
language sql stable
return (app.get_current_time() at time zone time_zone)::date;

-- A paid plan is active through expires_on, then has 7 days of grace.
create function app.get_plan_status(expires_on date, today date) returns text
language sql immutable
return case
  when expires_on is null or today <= expires_on then 'active'
  when today <= expires_on + 7 then 'grace'
  else 'expired'
end;

-- The days, today included, until the plan's status changes. Null when it no longer changes.
create function app.count_plan_days_left(expires_on date, today date) returns integer
language sql immutable
return case app.get_plan_status(expires_on, today)
  when 'active' then expires_on - today + 1
  when 'grace' then expires_on + 7 - today + 1
end;
