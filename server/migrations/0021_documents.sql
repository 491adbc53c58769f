create table documents (
  tenant_id uuid not null default app.get_tenant_id() references tenants on delete cascade,
  id uuid not null default gen_random_uuid(),
  employee_id uuid not null,
  category text not null,
  file_name text not null,
  content_type text not null,
  size_bytes integer not null,
  -- The file's name inside the tenant's directory. It differs from id, which a client may choose.
  storage_name uuid not null default gen_random_uuid(),
  expires_on date,
  uploaded_by text not null default app.get_user_id(),
  created_at timestamptz(3) not null default app.get_current_time(),
  updated_at timestamptz(3) not null default app.get_current_time(),
  category_key text collate "C" not null generated always as (app.build_label_key(category)) stored,
  expiry_sort_date date not null generated always as (coalesce(expires_on, 'infinity')) stored,
  search_text text not null generated always as (app.build_search_text(file_name || ' ' || category)) stored,
  primary key (tenant_id, id),
  unique (tenant_id, storage_name),
  foreign key (tenant_id, employee_id) references employees,
  foreign key (tenant_id, uploaded_by) references memberships (tenant_id, user_id) on update cascade
);
create index on documents (tenant_id, created_at, id);
create index on documents (tenant_id, employee_id, created_at, id);
-- The policy reads the included column, so the suggestions count no table rows.
create index on documents (tenant_id, category_key, created_at, id) include (employee_id);
create index on documents (tenant_id, expiry_sort_date, id);
create index on documents (tenant_id, uploaded_by);
create index on documents using gin (tenant_id, search_text gin_trgm_ops);

call app.protect_table('documents');
call app.audit_table('documents');
call app.create_module_policies('documents', 'documents',
  $$employee_id = any ((select app.get_scoped_employee_ids('documents'))::uuid[])$$);
revoke update on documents from firmstead_app;
grant update (category, file_name, expires_on, updated_at) on documents to firmstead_app;
