-- Users, sessions, tenants, roles and memberships.
-- A named constraint's name is the error code that the API answers with.

create table users (
  id text primary key,
  email text not null check (email = lower(email)),
  is_email_verified boolean not null,
  display_name text collate "und-x-icu" not null,
  last_tenant_id uuid,
  created_at timestamptz(3) not null default app.get_current_time()
);

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id text not null references users on delete cascade,
  refresh_token_hash bytea not null unique,
  previous_refresh_token_hash bytea unique,
  expires_at timestamptz(3) not null
);
create index on sessions (user_id);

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
  check ((plan = 'free') = (plan_expires_on is null))
);
create index on tenants (parent_tenant_id);

create table roles (
  tenant_id uuid not null default app.get_tenant_id() references tenants on delete cascade,
  id uuid not null default gen_random_uuid(),
  name text collate "und-x-icu" not null,
  -- The system role holds everything, whatever permissions and scopes say.
  system boolean not null default false,
  permissions jsonb not null default '{}',
  scopes jsonb not null default '{}',
  created_at timestamptz(3) not null default app.get_current_time(),
  updated_at timestamptz(3) not null default app.get_current_time(),
  primary key (tenant_id, id)
);
create unique index role_name_taken on roles (tenant_id, lower(name));
create unique index on roles (tenant_id) where system;

-- An invite is a membership with status 'invited' and no user yet.
create table memberships (
  tenant_id uuid not null default app.get_tenant_id() references tenants on delete cascade,
  id uuid not null default gen_random_uuid(),
  user_id text references users on update cascade,
  role_id uuid not null,
  employee_id uuid,
  status text not null check (status in ('invited', 'active', 'deactivated')),
  invited_email text not null check (invited_email = lower(invited_email)),
  created_at timestamptz(3) not null default app.get_current_time(),
  updated_at timestamptz(3) not null default app.get_current_time(),
  primary key (tenant_id, id),
  foreign key (tenant_id, role_id) references roles,
  constraint member_exists unique (tenant_id, user_id),
  check ((status = 'invited') = (user_id is null))
);
create unique index invite_exists on memberships (tenant_id, invited_email) where status = 'invited';
create index on memberships (tenant_id, role_id);
create index on memberships (user_id);
create index on memberships (invited_email) where status = 'invited';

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

-- The restricted role gets 0 for any tenant but the active one.
create function app.count_used_seats(seat_tenant_id uuid) returns integer
language sql security definer set search_path = public, pg_temp
return (
  select count(*) from memberships
  where tenant_id = seat_tenant_id and status <> 'deactivated'
    and (current_setting('role') <> 'firmstead_app' or seat_tenant_id = app.get_tenant_id())
);

-- Locking the tenant's row serialises these checks, so concurrent changes see each other.
create function app.check_membership_invariants() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  tenant tenants;
  takes_seat boolean := new.status <> 'deactivated' and (tg_op = 'INSERT' or old.status = 'deactivated');
begin
  select * into tenant from tenants where id = new.tenant_id for no key update;

  if takes_seat and app.count_used_seats(tenant.id) > tenant.seat_limit then
    call app.raise_conflict('seat_limit_reached', format('all %s seats of tenant %s are used', tenant.seat_limit, tenant.id));
  end if;

  if not exists (
    select from memberships
    join roles on (roles.tenant_id, roles.id) = (memberships.tenant_id, memberships.role_id)
    where memberships.tenant_id = tenant.id and memberships.status = 'active' and roles.system
  ) then
    call app.raise_conflict('last_admin', format('membership %s is the last active admin', new.id));
  end if;
  return null;
end
$$;
create trigger check_membership_invariants after insert or update of role_id, status on memberships
for each row execute function app.check_membership_invariants();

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

call app.protect_table('roles');
call app.audit_table('roles');
-- Listing, inviting and changing members reads their roles.
create policy roles_view on roles for select to firmstead_app
  using (
    tenant_id = (select app.get_tenant_id())
    and (select app.has_permission('roles:view') or app.has_permission('members:view'))
  );
create policy roles_create on roles for insert to firmstead_app
  with check (tenant_id = (select app.get_permitted_tenant_id('roles:create')) and not system);
-- The system role can be locked, so that the API can name the rule, but not changed.
create policy roles_edit on roles for update to firmstead_app
  using (tenant_id = (select app.get_permitted_tenant_id('roles:edit')))
  with check (tenant_id = (select app.get_permitted_tenant_id('roles:edit')) and not system);
create policy roles_delete on roles for delete to firmstead_app
  using (tenant_id = (select app.get_permitted_tenant_id('roles:delete')) and not system);
revoke update on roles from firmstead_app;
grant update (name, permissions, scopes, updated_at) on roles to firmstead_app;

call app.protect_table('memberships');
call app.audit_table('memberships');
create policy members_view on memberships for select to firmstead_app
  using (tenant_id = (select app.get_permitted_tenant_id('members:view')));
create policy members_create on memberships for insert to firmstead_app
  with check (tenant_id = (select app.get_permitted_tenant_id('members:create')) and status = 'invited');
-- An expired tenant can still deactivate members.
create policy members_edit on memberships for update to firmstead_app
  using (tenant_id = (select app.get_permitted_tenant_id('members:edit')))
  with check (
    tenant_id = (select app.get_permitted_tenant_id('members:edit'))
    and (status = 'deactivated' or (select app.get_setting('plan_status')) <> 'expired')
  );
create policy members_delete on memberships for delete to firmstead_app
  using (tenant_id = (select app.get_permitted_tenant_id('members:delete')) and status = 'invited');
revoke update on memberships from firmstead_app;
grant update (role_id, status, updated_at) on memberships to firmstead_app;

call app.protect_table('users');
revoke insert, update, delete on users from firmstead_app;
create policy members_view on users for select to firmstead_app
  using (exists (select from memberships where memberships.user_id = users.id));

-- Names only, for every member. A view runs with its owner's rights, so it filters the tenant itself.
create view member_directory as
select memberships.tenant_id, memberships.user_id, memberships.status, users.display_name
from memberships
join users on users.id = memberships.user_id
where memberships.tenant_id = (select app.get_tenant_id());
grant select on member_directory to firmstead_app;

create view role_holder_counts as
select tenant_id, role_id, count(*) as holder_count
from memberships
where tenant_id = (select app.get_permitted_tenant_id('roles:view'))
group by tenant_id, role_id;
grant select on role_holder_counts to firmstead_app;

-- Checks the session, the membership and its role once, and stores the result in the
-- transaction-local settings that policies read.
-- Returns null for a revoked session, and an empty object without an active membership.
create function app.begin_request(request_user_id text, session_id uuid, request_tenant_id uuid, request_time timestamptz)
returns json
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  member record;
  today date;
  plan_status text;
  team_employee_ids uuid[] := '{}';
  team_user_ids text[] := '{}';
begin
  if not exists (select from sessions where id = session_id and user_id = request_user_id) then
    return null;
  end if;
  perform
    set_config('app.user_id', request_user_id, true),
    set_config('app.current_time', request_time::text, true);

  select memberships.id, memberships.employee_id, memberships.role_id,
    roles.system, roles.permissions, roles.scopes,
    tenants.currency, tenants.currency_decimals, tenants.time_zone, tenants.plan_expires_on
  into member
  from memberships
  join roles on (roles.tenant_id, roles.id) = (memberships.tenant_id, memberships.role_id)
  join tenants on tenants.id = memberships.tenant_id
  where memberships.tenant_id = request_tenant_id
    and memberships.user_id = request_user_id
    and memberships.status = 'active';
  if not found then
    return '{}';
  end if;

  today := app.get_local_date(member.time_zone);
  plan_status := app.get_plan_status(member.plan_expires_on, today);

  if member.scopes @? '$.* ? (@ == "team")' then
    select coalesce(array_agg(employees.id), '{}'), coalesce(array_remove(array_agg(memberships.user_id), null), '{}')
    into team_employee_ids, team_user_ids
    from employees
    left join memberships on (memberships.tenant_id, memberships.employee_id) = (employees.tenant_id, employees.id)
    where employees.tenant_id = request_tenant_id and employees.manager_id = member.employee_id;
  end if;

  perform
    set_config('app.tenant_id', request_tenant_id::text, true),
    set_config('app.employee_id', coalesce(member.employee_id::text, ''), true),
    set_config('app.is_admin', member.system::text, true),
    set_config('app.permissions', member.permissions::text, true),
    set_config('app.scopes', member.scopes::text, true),
    set_config('app.plan_status', plan_status, true),
    set_config('app.team_employee_ids', team_employee_ids::text, true),
    set_config('app.team_user_ids', team_user_ids::text, true);

  return json_build_object('member', json_build_object(
    'id', member.id,
    'userId', request_user_id,
    'tenantId', request_tenant_id,
    'employeeId', member.employee_id,
    'teamEmployeeIds', team_employee_ids,
    'teamUserIds', team_user_ids,
    'role', json_build_object(
      'id', member.role_id, 'system', member.system, 'permissions', member.permissions, 'scopes', member.scopes
    ),
    'tenant', json_build_object(
      'currency', member.currency, 'currencyDecimals', member.currency_decimals,
      'timeZone', member.time_zone, 'today', today, 'planStatus', plan_status
    )
  ));
end
$$;
