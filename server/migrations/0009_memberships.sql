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
  check ((status = 'invited') = (user_id is null)),
  -- A reactivated anonymous member would take a seat, and could count as the tenant's last admin.
  constraint account_deleted check (status = 'deactivated' or invited_email not like '%@deleted.invalid')
);
create unique index invite_exists on memberships (tenant_id, invited_email) where status = 'invited';
create index on memberships (tenant_id, role_id);
create index on memberships (user_id);
create index on memberships (invited_email) where status = 'invited';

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
