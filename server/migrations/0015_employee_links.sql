-- Keeps memberships.employee_id on the employee who has the member's e-mail address.
-- The triggers lock the tenant's row, so a concurrent invite and new employee see each other.

-- Null for a user whose address the identity provider has not verified.
create function app.get_membership_email(membership memberships) returns text
language sql stable
return case
  when (membership).user_id is null then (membership).invited_email
  else (select email from users where id = (membership).user_id and is_email_verified)
end;

-- An existing link outlasts a termination, but a terminated employee is never newly linked.
create function app.find_linkable_employee_id(membership memberships) returns uuid
language sql stable
return (
  select employees.id
  from employees
  join tenants on tenants.id = employees.tenant_id
  left join memberships as linked on (linked.tenant_id, linked.employee_id) = (employees.tenant_id, employees.id)
  where employees.tenant_id = (membership).tenant_id
    and employees.email = app.get_membership_email(membership)
    and (
      linked.id = (membership).id
      or (
        linked.id is null
        and app.get_employee_status(employees.status, termination_date, app.get_local_date(time_zone)) <> 'terminated'
      )
    )
);

create function app.link_membership() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform from tenants where id = new.tenant_id for no key update;
  new.employee_id := app.find_linkable_employee_id(new);
  return new;
end
$$;
create trigger link_membership before insert or update of user_id on memberships
for each row execute function app.link_membership();

create function app.link_user_memberships() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform from tenants
  where id in (select tenant_id from memberships where user_id = new.id)
  order by id
  for no key update;
  update memberships set employee_id = app.find_linkable_employee_id(memberships) where user_id = new.id;
  return null;
end
$$;
create trigger link_user_memberships after update on users
for each row when ((old.email, old.is_email_verified) is distinct from (new.email, new.is_email_verified))
execute function app.link_user_memberships();

create function app.link_employee() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  perform from tenants where id = new.tenant_id for no key update;

  if tg_op = 'UPDATE' and old.email is distinct from new.email then
    update memberships set employee_id = null, updated_at = app.get_current_time()
    where tenant_id = new.tenant_id and employee_id = new.id;
  end if;

  update memberships set employee_id = new.id, updated_at = app.get_current_time()
  where tenant_id = new.tenant_id and id = (
    select candidate.id
    from (
      select id, status from memberships
      where tenant_id = new.tenant_id and status = 'invited' and invited_email = new.email
      union all
      select memberships.id, memberships.status from users
      join memberships on (memberships.tenant_id, memberships.user_id) = (new.tenant_id, users.id)
      where users.email = new.email and users.is_email_verified
    ) as candidate
    order by candidate.status = 'deactivated'
    limit 1
  )
  and employee_id is null
  and app.find_linkable_employee_id(memberships) = new.id;
  return null;
end
$$;
create trigger link_employee after insert or update of email, status, termination_date on employees
for each row execute function app.link_employee();

-- Moving the link would show the employee's pay to the new address.
create function app.check_employee_email_change() returns trigger
language plpgsql as $$
begin
  if current_user = 'firmstead_app' and not (app.has_permission('payroll:view') and app.has_full_scope('payroll')) then
    raise insufficient_privilege
      using message = format('changing the email of employee %s needs permission "payroll:view" with scope "all"', old.id);
  end if;
  return new;
end
$$;
create trigger check_employee_email_change before update of email on employees
for each row when (old.email is distinct from new.email) execute function app.check_employee_email_change();

create function app.get_verified_user_email() returns text
language sql stable security definer set search_path = public, pg_temp
return (select email from users where id = app.get_user_id() and is_email_verified);

-- A new row is within a narrow scope when it becomes the caller's own record or a direct report.
create policy employees_create_in_scope on employees for insert to firmstead_app
  with check (
    tenant_id = (select app.get_permitted_tenant_id('employees:create'))
    and (
      (
        email = (select app.get_verified_user_email())
        and (select app.get_employee_id()) is null
        and app.get_employee_status(
          status, termination_date, (select app.get_local_date(time_zone) from tenants where id = app.get_tenant_id())
        ) <> 'terminated'
      )
      or (manager_id = (select app.get_employee_id()) and (select app.get_scope('employees')) = 'team')
    )
  );

-- Readers of an employee learn of the link without members:view.
create view employee_links as
select tenant_id, employee_id, id as membership_id, status as membership_status, user_id
from memberships
where tenant_id = (select app.get_permitted_tenant_id('employees:view'))
  and ((select app.has_full_scope('employees')) or employee_id = any ((select app.get_scoped_employee_ids('employees'))::uuid[]));
grant select on employee_links to firmstead_app;
