-- The restricted role, and the request context that policies read.
-- In every migration, a named constraint's name is the error code that the API answers with.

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

-- The functions that policies call are PL/pgSQL, because inlining them would double the time to plan a statement.
create function app.get_permitted_tenant_id(permission text) returns uuid
language plpgsql stable parallel safe as $$
begin
  return case when app.has_permission(permission) then app.get_tenant_id() end;
end
$$;

create function app.get_scope(module text) returns text
language sql stable parallel safe
return coalesce(app.get_setting('scopes')::jsonb ->> module, 'all');

-- Meaningful only beside a permission check on the same module.
create function app.has_full_scope(module text) returns boolean
language plpgsql stable parallel safe as $$
begin
  return app.get_scope(module) = 'all';
end
$$;

create function app.get_scoped_user_ids(module text) returns text[]
language plpgsql stable parallel safe as $$
begin
  return array[app.get_user_id()]
    || case when app.get_scope(module) = 'team' then app.get_setting('team_user_ids')::text[] end;
end
$$;

create function app.get_scoped_employee_ids(module text) returns uuid[]
language plpgsql stable parallel safe as $$
begin
  return array[app.get_employee_id()]
    || case when app.get_scope(module) = 'team' then app.get_setting('team_employee_ids')::uuid[] end;
end
$$;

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
