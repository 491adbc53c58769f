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
