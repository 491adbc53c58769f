create table projects (
  tenant_id uuid not null default app.get_tenant_id() references tenants on delete cascade,
  id uuid not null default gen_random_uuid(),
  name text collate "und-x-icu" not null,
  description text not null default '',
  account_id uuid,
  status text not null default 'planned' check (status in ('planned', 'active', 'onHold', 'done')),
  due_date date,
  created_by text not null default app.get_user_id(),
  custom_fields jsonb not null default '{}',
  created_at timestamptz(3) not null default app.get_current_time(),
  updated_at timestamptz(3) not null default app.get_current_time(),
  is_open boolean not null generated always as (status <> 'done') stored,
  search_text text not null generated always as (app.build_search_text(name)) stored,
  primary key (tenant_id, id),
  foreign key (tenant_id, account_id) references accounts,
  foreign key (tenant_id, created_by) references memberships (tenant_id, user_id) on update cascade
);
create index on projects (tenant_id, created_at, id);
create index on projects (tenant_id, status, created_at, id);
create index on projects (tenant_id, name, id);
create index on projects (tenant_id, account_id);
create index on projects (tenant_id, due_date) where due_date is not null;
create index on projects (tenant_id, created_by);
create index on projects using gin (tenant_id, search_text gin_trgm_ops);

create table project_members (
  tenant_id uuid not null default app.get_tenant_id() references tenants on delete cascade,
  id uuid not null default gen_random_uuid(),
  project_id uuid not null,
  user_id text not null,
  primary key (tenant_id, project_id, user_id),
  foreign key (tenant_id, project_id) references projects on delete cascade,
  foreign key (tenant_id, user_id) references memberships (tenant_id, user_id) on update cascade
);
create index on project_members (tenant_id, user_id, project_id);

-- The projects that have a member within the caller's scope. A definer function, because the
-- policies of projects and project_members would otherwise refer to each other.
create function app.list_scoped_project_ids(max_count integer default null) returns uuid[]
language plpgsql stable security definer set search_path = public, pg_temp as $$
declare
  permitted_tenant_id uuid := app.get_permitted_tenant_id('projects:view');
  scoped_user_ids text[] := app.get_scoped_user_ids('projects');
begin
  return array(
    select project_id from project_members where tenant_id = permitted_tenant_id and user_id = any (scoped_user_ids)
    limit max_count
  );
end
$$;

call app.protect_table('projects');
call app.audit_table('projects');
-- Without the inner sub-select, the planner calls the function to estimate the array's length.
call app.create_module_policies('projects', 'projects',
  $$created_by = any ((select app.get_scoped_user_ids('projects'))::text[])
    or id in (select unnest((select app.list_scoped_project_ids())))$$);

call app.protect_table('project_members');
call app.audit_table('project_members');
-- The sub-selects run under the policies of projects, so members follow their project's scope.
create policy projects_view on project_members for select to firmstead_app
  using (
    tenant_id = (select app.get_permitted_tenant_id('projects:view'))
    and (
      (select app.has_full_scope('projects'))
      or (select true from projects where (projects.tenant_id, projects.id) = (project_members.tenant_id, project_id))
    )
  );
create policy projects_create on project_members for insert to firmstead_app
  with check (
    tenant_id = (select app.get_permitted_tenant_id('projects:create'))
    and (select app.get_user_id())
      = (select created_by from projects where (projects.tenant_id, projects.id) = (project_members.tenant_id, project_id))
  );
create policy projects_edit on project_members for insert to firmstead_app
  with check (
    tenant_id = (select app.get_permitted_tenant_id('projects:edit'))
    and (select true from projects where (projects.tenant_id, projects.id) = (project_members.tenant_id, project_id))
  );
create policy projects_edit_delete on project_members for delete to firmstead_app
  using (
    tenant_id = (select app.get_permitted_tenant_id('projects:edit'))
    and (select true from projects where (projects.tenant_id, projects.id) = (project_members.tenant_id, project_id))
  );

-- Names only, for members who may view a module whose records name a project.
create view project_directory as
select tenant_id, id, name, is_open, search_text as name_search_text
from projects
where tenant_id = (
  select app.get_tenant_id() where app.has_permission('projects:view') or app.has_permission('tasks:view')
);
grant select on project_directory to firmstead_app;
