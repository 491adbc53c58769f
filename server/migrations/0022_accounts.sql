create table accounts (
  tenant_id uuid not null default app.get_tenant_id() references tenants on delete cascade,
  id uuid not null default gen_random_uuid(),
  name text collate "und-x-icu" not null,
  contact_name text not null default '',
  contact_email text check (contact_email = lower(contact_email)),
  contact_phone text not null default '',
  created_from_lead_id uuid,
  custom_fields jsonb not null default '{}',
  created_at timestamptz(3) not null default app.get_current_time(),
  updated_at timestamptz(3) not null default app.get_current_time(),
  search_text text not null generated always as (
    app.build_search_text(
      name || ' ' || contact_name || ' ' || coalesce(contact_email, '')
        || ' ' || contact_phone || ' ' || regexp_replace(contact_phone, '\D', '', 'g')
    )
  ) stored,
  -- The directory searches this column, so that a match reveals no contact details.
  name_search_text text not null generated always as (app.build_search_text(name)) stored,
  primary key (tenant_id, id)
);
create index on accounts (tenant_id, name, id);
create unique index on accounts (tenant_id, created_from_lead_id);
create index on accounts using gin (tenant_id, search_text gin_trgm_ops);
create index on accounts using gin (tenant_id, name_search_text gin_trgm_ops);

call app.protect_table('accounts');
call app.audit_table('accounts');
call app.create_module_policies('accounts', 'accounts');

-- Names only, for members who may view a module whose records name an account.
create view account_directory as
select tenant_id, id, name, name_search_text
from accounts
where tenant_id = (
  select app.get_tenant_id()
  where app.has_permission('accounts:view') or app.has_permission('leads:view')
    or app.has_permission('projects:view') or app.has_permission('tickets:view')
);
grant select on account_directory to firmstead_app;
