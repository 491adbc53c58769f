create table ledger_entries (
  tenant_id uuid not null default app.get_tenant_id() references tenants on delete cascade,
  id uuid not null default gen_random_uuid(),
  kind text not null check (kind in ('income', 'expense')),
  amount numeric not null check (amount > 0),
  account text not null,
  category text not null,
  date date not null,
  memo text not null default '',
  payroll_run_id uuid,
  created_by text not null default app.get_user_id(),
  created_at timestamptz(3) not null default app.get_current_time(),
  updated_at timestamptz(3) not null default app.get_current_time(),
  account_key text collate "C" not null generated always as (app.build_label_key(account)) stored,
  category_key text collate "C" not null generated always as (app.build_label_key(category)) stored,
  search_text text not null generated always as (
    app.build_search_text(memo || ' ' || category || ' ' || account || ' ' || amount::text)
  ) stored,
  primary key (tenant_id, id),
  foreign key (tenant_id, payroll_run_id) references payroll_runs,
  foreign key (tenant_id, created_by) references memberships (tenant_id, user_id) on update cascade
);
create unique index payroll_already_recorded on ledger_entries (tenant_id, payroll_run_id)
  where payroll_run_id is not null;
-- The included columns let each kind of total read one index and no table rows.
create index on ledger_entries (tenant_id, date, created_at, id) include (kind, amount);
create index on ledger_entries (tenant_id, account_key, date, created_at, id) include (kind, amount);
create index on ledger_entries (tenant_id, category_key, date, created_at, id) include (kind, amount);
create index on ledger_entries (tenant_id, kind, date, created_at, id);
-- These two repeat few keys, so they stay small, and the suggestions count their entries.
create index on ledger_entries (tenant_id, account_key);
create index on ledger_entries (tenant_id, kind, category_key);
create index on ledger_entries (tenant_id, created_by);
create index on ledger_entries using gin (tenant_id, search_text gin_trgm_ops);

call app.protect_table('ledger_entries');
call app.audit_table('ledger_entries');
call app.create_module_policies('ledger_entries', 'ledger');
