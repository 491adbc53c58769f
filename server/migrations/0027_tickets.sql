create table tickets (
  tenant_id uuid not null default app.get_tenant_id() references tenants on delete cascade,
  id uuid not null default gen_random_uuid(),
  number integer not null,
  subject text not null,
  description text not null default '',
  account_id uuid,
  assignee_id text,
  priority text not null default 'med' check (priority in ('low', 'med', 'high')),
  status text not null default 'open' check (status in ('open', 'inProgress', 'resolved', 'closed')),
  created_by text not null default app.get_user_id(),
  custom_fields jsonb not null default '{}',
  created_at timestamptz(3) not null default app.get_current_time(),
  updated_at timestamptz(3) not null default app.get_current_time(),
  is_open boolean not null generated always as (status in ('open', 'inProgress')) stored,
  search_text text not null generated always as (app.build_search_text('#' || number::text || ' ' || subject)) stored,
  primary key (tenant_id, id),
  unique (tenant_id, number),
  foreign key (tenant_id, account_id) references accounts,
  foreign key (tenant_id, assignee_id) references memberships (tenant_id, user_id) on update cascade,
  foreign key (tenant_id, created_by) references memberships (tenant_id, user_id) on update cascade
);
-- The policy reads the included columns, so counting open tickets reads no table rows.
create index on tickets (tenant_id, is_open, number) include (assignee_id, created_by);
create index on tickets (tenant_id, account_id, number);
create index on tickets (tenant_id, assignee_id, number);
create index on tickets (tenant_id, created_by, number);
create index on tickets using gin (tenant_id, search_text gin_trgm_ops);

call app.protect_table('tickets');
call app.audit_table('tickets');
call app.create_module_policies('tickets', 'tickets',
  $$array[assignee_id, created_by] && (select app.get_scoped_user_ids('tickets'))$$);
call app.create_handover_policy('tickets', 'tickets');

-- A counter, not max(number) + 1, so that a deleted ticket's number is never reused.
create table ticket_counters (
  tenant_id uuid primary key references tenants on delete cascade,
  last_number integer not null
);
call app.protect_table('ticket_counters');

create function app.assign_ticket_number() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  insert into ticket_counters values (new.tenant_id, 1)
  on conflict (tenant_id) do update set last_number = ticket_counters.last_number + 1
  returning last_number into new.number;
  return new;
end
$$;
create trigger assign_ticket_number before insert on tickets
for each row when (new.number is null) execute function app.assign_ticket_number();

create table ticket_comments (
  tenant_id uuid not null default app.get_tenant_id() references tenants on delete cascade,
  id uuid not null default gen_random_uuid(),
  ticket_id uuid not null,
  sequence_number bigint generated always as identity,
  author_id text not null default app.get_user_id(),
  text text not null,
  created_at timestamptz(3) not null default app.get_current_time(),
  primary key (tenant_id, id),
  foreign key (tenant_id, ticket_id) references tickets on delete cascade,
  foreign key (tenant_id, author_id) references memberships (tenant_id, user_id) on update cascade
);
create index on ticket_comments (tenant_id, ticket_id, sequence_number);
create index on ticket_comments (tenant_id, author_id);

call app.protect_table('ticket_comments');
call app.audit_table('ticket_comments');
-- The sub-selects run under the policies of tickets, so a comment follows its ticket's scope.
create policy tickets_view on ticket_comments for select to firmstead_app
  using (
    tenant_id = (select app.get_permitted_tenant_id('tickets:view'))
    and (
      (select app.has_full_scope('tickets'))
      or exists (select from tickets where (tickets.tenant_id, tickets.id) = (ticket_comments.tenant_id, ticket_id))
    )
  );
create policy tickets_edit on ticket_comments for insert to firmstead_app
  with check (
    tenant_id = (select app.get_permitted_tenant_id('tickets:edit'))
    and author_id = (select app.get_user_id())
    and exists (select from tickets where (tickets.tenant_id, tickets.id) = (ticket_comments.tenant_id, ticket_id))
  );
