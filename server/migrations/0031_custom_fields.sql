-- Fields that a tenant adds to its records. A field is archived and never deleted, so no value loses its meaning.
-- A record's custom_fields column holds its values by field id. An empty value has no key.

create table custom_fields (
  tenant_id uuid not null default app.get_tenant_id() references tenants on delete cascade,
  id uuid not null default gen_random_uuid(),
  collection text not null check (collection in ('employees', 'leads', 'accounts', 'projects', 'tickets', 'assets')),
  label text not null,
  type text not null check (type in ('text', 'number', 'date', 'boolean', 'choice')),
  -- [{id, label, isArchived}]. A record stores the id of its choice.
  choices jsonb not null default '[]',
  is_required boolean not null default false,
  is_archived boolean not null default false,
  position integer not null,
  created_at timestamptz(3) not null default app.get_current_time(),
  updated_at timestamptz(3) not null default app.get_current_time(),
  primary key (tenant_id, id)
);
create index on custom_fields (tenant_id, collection, position);

call app.protect_table('custom_fields');
call app.audit_table('custom_fields');
create policy member_view on custom_fields for select to firmstead_app
  using (tenant_id = (select app.get_tenant_id()));
create policy tenant_insert on custom_fields for insert to firmstead_app
  with check (tenant_id = (select app.get_permitted_tenant_id('tenant:edit')));
create policy tenant_update on custom_fields for update to firmstead_app
  using (tenant_id = (select app.get_permitted_tenant_id('tenant:edit')));
