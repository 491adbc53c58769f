create table tasks (
  tenant_id uuid not null default app.get_tenant_id() references tenants on delete cascade,
  id uuid not null default gen_random_uuid(),
  title text not null,
  description text not null default '',
  project_id uuid,
  assignee_id text,
  due_date date,
  priority text not null default 'med' check (priority in ('low', 'med', 'high')),
  status text not null default 'todo' check (status in ('todo', 'doing', 'done')),
  created_by text not null default app.get_user_id(),
  created_at timestamptz(3) not null default app.get_current_time(),
  updated_at timestamptz(3) not null default app.get_current_time(),
  -- Stored columns, because an expression cannot use an index under row-level security.
  is_open boolean not null generated always as (status <> 'done') stored,
  due_sort_date date not null generated always as (coalesce(due_date, 'infinity')) stored,
  search_text text not null generated always as (app.build_search_text(title)) stored,
  primary key (tenant_id, id),
  foreign key (tenant_id, project_id) references projects,
  foreign key (tenant_id, assignee_id) references memberships (tenant_id, user_id) on update cascade,
  foreign key (tenant_id, created_by) references memberships (tenant_id, user_id) on update cascade
);
create index on tasks (tenant_id, created_at, id);
create index on tasks (tenant_id, due_sort_date, created_at, id);
create index on tasks (tenant_id, due_date) where due_date is not null;
-- The policy reads the included columns, so counting open tasks reads no table rows.
create index on tasks (tenant_id, is_open, due_sort_date, created_at, id) include (assignee_id, created_by);
create index on tasks (tenant_id, assignee_id, is_open, due_sort_date, created_at, id);
create index on tasks (tenant_id, project_id, is_open, due_sort_date, created_at, id);
create index on tasks (tenant_id, created_by);
create index on tasks using gin (tenant_id, search_text gin_trgm_ops);

call app.protect_table('tasks');
call app.audit_table('tasks');
call app.create_module_policies('tasks', 'tasks',
  $$array[assignee_id, created_by] && (select app.get_scoped_user_ids('tasks'))$$);
call app.create_handover_policy('tasks', 'tasks');
