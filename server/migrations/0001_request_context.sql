-- The restricted role, the request context that policies read, and the procedures that protect tables.

create extension if not exists btree_gin;
create extension if not exists btree_gist;
create extension if not exists pg_trgm;
create extension if not exists unaccent;

-- Roles belong to the cluster, so another database may have created this one.
do $$
begin
  if not exists (select from pg_roles where rolname = 'firmstead_app') then
    create role firmstead_app nologin;
  end if;
  grant firmstead_app to current_user;
end
$$;

create schema app;
grant usage on schema app to firmstead_app;

-- app.begin_request writes the transaction-local settings that these functions read.
-- Without it they return null or false, so every policy denies.

create function app.get_setting(setting_name text) returns text
language sql stable parallel safe
return nullif(current_setting('app.' || setting_name, true), '');

create function app.get_user_id() returns text
language sql stable parallel safe
return app.get_setting('user_id');

-- Null unless the user has an active membership in the requested tenant.
create function app.get_tenant_id() returns uuid
language sql stable parallel safe
return app.get_setting('tenant_id')::uuid;

create function app.get_employee_id() returns uuid
language sql stable parallel safe
return app.get_setting('employee_id')::uuid;

-- The server's clock for this request. Use it in place of now().
create function app.get_current_time() returns timestamptz
language sql stable parallel safe
return coalesce(app.get_setting('current_time')::timestamptz, now());

create function app.is_allowed_when_expired(permission text) returns boolean
language sql immutable parallel safe
return permission like '%:view'
  or permission in ('subscription:edit', 'members:edit', 'tenant:delete');

-- permission has the form 'module:action'.
create function app.has_permission(permission text) returns boolean
language plpgsql stable parallel safe as $$
begin
  if app.get_setting('plan_status') = 'expired' and not app.is_allowed_when_expired(permission) then
    return false;
  end if;
  if app.get_setting('is_admin') = 'true' then
    return true;
  end if;
  return coalesce(
    app.get_setting('permissions')::jsonb -> split_part(permission, ':', 1) ? split_part(permission, ':', 2),
    false
  );
end
$$;

create function app.get_permitted_tenant_id(permission text) returns uuid
language sql stable parallel safe
return case when app.has_permission(permission) then app.get_tenant_id() end;

create function app.get_scope(module text) returns text
language sql stable parallel safe
return coalesce(app.get_setting('scopes')::jsonb ->> module, 'all');

-- Meaningful only beside a permission check on the same module.
create function app.has_full_scope(module text) returns boolean
language sql stable parallel safe
return app.get_scope(module) = 'all';

create function app.get_scoped_user_ids(module text) returns text[]
language sql stable parallel safe
return array[app.get_user_id()]
  || case when app.get_scope(module) = 'team' then app.get_setting('team_user_ids')::text[] end;

create function app.get_scoped_employee_ids(module text) returns uuid[]
language sql stable parallel safe
return array[app.get_employee_id()]
  || case when app.get_scope(module) = 'team' then app.get_setting('team_employee_ids')::uuid[] end;

-- The server answers SQLSTATE FS409 with HTTP 409 and error_code as the problem's code.
create procedure app.raise_conflict(error_code text, error_detail text)
language plpgsql as $$
begin
  raise exception '%', error_detail using errcode = 'FS409', constraint = error_code;
end
$$;

-- The API's instant format, for instants inside JSON that SQL builds.
create function app.format_instant(instant timestamptz) returns text
language sql stable parallel safe
return to_char(instant at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"');

-- Forces row-level security. It binds the owner too, so the owner gets a policy of its own.
-- That policy names pg_database_owner and no user, so a backup restores under any owner.
-- Write no restrictive policy: the owner is a member of firmstead_app and would be bound by it.
create procedure app.protect_table(table_name regclass)
language plpgsql as $$
begin
  execute format('alter table %s enable row level security, force row level security', table_name);
  execute format('create policy owner_access on %s to pg_database_owner using (true)', table_name);
  execute format('grant select, insert, update, delete on %s to firmstead_app', table_name);
  -- pg_dump reads as pg_database_owner, to which the policies of firmstead_app do not apply.
  -- Default privileges would name the owner in the backup.
  grant select on all tables in schema public to pg_database_owner;
  grant select on all sequences in schema public to pg_database_owner;

  -- All tenants share a statement's generic plan. The average tenant is so small that any index seems
  -- to do, so the planner is told to expect a tenant with a tenth of the rows.
  if exists (select from pg_attribute where attrelid = table_name and attname = 'tenant_id') then
    execute format('alter table %s alter tenant_id set (n_distinct = 10)', table_name);
  end if;
end
$$;

-- Maps select, insert, update and delete to the module's view, create, edit and delete permissions.
-- scope_condition selects the rows that a role with scope 'own' or 'team' may reach.
-- Each function call is a sub-select so that it runs once per statement, not once per row.
create procedure app.create_module_policies(table_name regclass, module text, scope_condition text default 'false')
language plpgsql as $$
declare
  policy record;
begin
  for policy in
    select * from (values
      ('view', 'select', 'using'),
      ('create', 'insert', 'with check'),
      ('edit', 'update', 'using'),
      ('delete', 'delete', 'using')
    ) as policies (action, command, clause)
  loop
    execute format(
      'create policy %I on %s for %s to firmstead_app %s (
         tenant_id = (select app.get_permitted_tenant_id(%L))
         and ((select app.has_full_scope(%L)) or (%s)))',
      module || '_' || policy.action, table_name, policy.command, policy.clause,
      module || ':' || policy.action, module, scope_condition
    );
  end loop;
end
$$;
