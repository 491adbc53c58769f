-- The last 9 digits, so that a number matches with or without its country code or trunk prefix.
-- Null for text with fewer than 5 digits.
create function app.build_phone_key(phone text) returns text
language plpgsql immutable parallel safe as $$
declare
  digits text := regexp_replace(phone, '\D+', '', 'g');
begin
  return case when length(digits) >= 5 then right(digits, 9) end;
end
$$;

create table leads (
  tenant_id uuid not null default app.get_tenant_id() references tenants on delete cascade,
  id uuid not null default gen_random_uuid(),
  name text not null,
  company text not null default '',
  email text check (email = lower(email)),
  phone text not null default '',
  source text not null default '',
  status text not null default 'new' check (status in ('new', 'contacted', 'qualified', 'converted', 'lost')),
  value numeric check (value >= 0),
  follow_up_date date,
  owner_id text not null default app.get_user_id(),
  converted_account_id uuid,
  created_by text not null default app.get_user_id(),
  custom_fields jsonb not null default '{}',
  created_at timestamptz(3) not null default app.get_current_time(),
  updated_at timestamptz(3) not null default app.get_current_time(),
  -- Stored columns, because an expression cannot use an index under row-level security.
  open_follow_up_date date generated always as (
    case when status in ('new', 'contacted', 'qualified') then follow_up_date end
  ) stored,
  phone_key text generated always as (app.build_phone_key(phone)) stored,
  search_text text not null generated always as (
    app.build_search_text(
      name || ' ' || company || ' ' || coalesce(email, '') || ' ' || phone || ' ' || regexp_replace(phone, '\D+', '', 'g')
    )
  ) stored,
  primary key (tenant_id, id),
  foreign key (tenant_id, owner_id) references memberships (tenant_id, user_id) on update cascade,
  foreign key (tenant_id, created_by) references memberships (tenant_id, user_id) on update cascade,
  foreign key (tenant_id, converted_account_id) references accounts,
  check ((status = 'converted') = (converted_account_id is not null))
);
create index on leads (tenant_id, created_at, id);
create index on leads (tenant_id, status, created_at, id);
create index on leads (tenant_id, owner_id);
create index on leads (tenant_id, created_by);
create index on leads (tenant_id, converted_account_id) where converted_account_id is not null;
create index on leads (tenant_id, open_follow_up_date) where open_follow_up_date is not null;
create index on leads (tenant_id, owner_id, open_follow_up_date) where open_follow_up_date is not null;
create index on leads (tenant_id, email) where email is not null;
create index on leads (tenant_id, phone_key) where phone_key is not null;
create index on leads using gin (tenant_id, search_text gin_trgm_ops);

call app.protect_table('leads');
call app.audit_table('leads');
call app.create_module_policies('leads', 'leads',
  $$owner_id = any ((select app.get_scoped_user_ids('leads'))::text[])
    or created_by = any ((select app.get_scoped_user_ids('leads'))::text[])$$);
call app.create_handover_policy('leads', 'leads');

-- A converted lead keeps its account from being deleted. If the reverse held too, neither could ever be deleted.
alter table accounts
  add foreign key (tenant_id, created_from_lead_id) references leads on delete set null (created_from_lead_id);

create table lead_activities (
  tenant_id uuid not null default app.get_tenant_id() references tenants on delete cascade,
  id uuid not null default gen_random_uuid(),
  lead_id uuid not null,
  sequence_number bigint generated always as identity,
  kind text not null check (kind in ('note', 'statusChange')),
  text text,
  from_status text,
  to_status text,
  author_id text not null default app.get_user_id(),
  created_at timestamptz(3) not null default app.get_current_time(),
  primary key (tenant_id, id),
  foreign key (tenant_id, lead_id) references leads on delete cascade,
  foreign key (tenant_id, author_id) references memberships (tenant_id, user_id) on update cascade,
  check ((kind = 'note') = (text is not null))
);
create index on lead_activities (tenant_id, lead_id, sequence_number);
create index on lead_activities (tenant_id, author_id);

call app.protect_table('lead_activities');
call app.audit_table('lead_activities');
-- The sub-selects run under the policies of leads, so an activity follows its lead's scope.
create policy leads_view on lead_activities for select to firmstead_app
  using (
    tenant_id = (select app.get_permitted_tenant_id('leads:view'))
    and (
      (select app.has_full_scope('leads'))
      or (select true from leads where (leads.tenant_id, leads.id) = (lead_activities.tenant_id, lead_id))
    )
  );
create policy leads_edit on lead_activities for insert to firmstead_app
  with check (
    tenant_id = (select app.get_permitted_tenant_id('leads:edit'))
    and author_id = (select app.get_user_id())
    and (select true from leads where (leads.tenant_id, leads.id) = (lead_activities.tenant_id, lead_id))
  );
