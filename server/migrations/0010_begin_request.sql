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
