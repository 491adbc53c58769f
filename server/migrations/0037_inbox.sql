-- The Inbox is derived from the records when it is read. These tables hold what records do not say:
-- who assigned or commented and when, and what each member has read.

-- At most one event for each member, kind and record. It holds no value of the record.
create table inbox_events (
  tenant_id uuid not null references tenants on delete cascade,
  user_id text not null,
  module text not null check (module in ('leads', 'tasks', 'tickets')),
  kind text not null check (kind in ('assignment', 'comment')),
  record_id uuid not null,
  actor_id text not null default app.get_user_id(),
  at timestamptz(3) not null default app.get_current_time(),
  transaction_id xid8 not null default pg_current_xact_id(),
  -- Whether the event stands for several records of one transaction, such as an import.
  is_summary boolean not null default false,
  primary key (tenant_id, user_id, module, kind, record_id),
  foreign key (tenant_id, user_id) references memberships (tenant_id, user_id) on update cascade on delete cascade,
  foreign key (tenant_id, actor_id) references memberships (tenant_id, user_id) on update cascade on delete cascade
);
create index on inbox_events (tenant_id, user_id, module, kind, at, transaction_id);
create index on inbox_events (tenant_id, actor_id);

call app.protect_table('inbox_events');
revoke insert, update on inbox_events from firmstead_app;
create policy own_events on inbox_events to firmstead_app
  using (
    tenant_id = (select app.get_tenant_id())
    and user_id = (select app.get_user_id())
    and app.has_permission(module || ':view')
  );

-- Runs with the caller's rights, which must be the owner's.
create procedure app.write_inbox_event(recipient_id text, event_module text, event_kind text, event_record_id uuid)
language plpgsql as $$
declare
  -- Rounded as the column is, so that the comparison below holds.
  event_time timestamptz(3) := app.get_current_time();
  earlier_event inbox_events;
begin
  select * into earlier_event from inbox_events
  where (tenant_id, user_id, module, kind, at, transaction_id)
    = (app.get_tenant_id(), recipient_id, event_module, event_kind, event_time, pg_current_xact_id());

  if not found then
    insert into inbox_events (tenant_id, user_id, module, kind, record_id)
    values (app.get_tenant_id(), recipient_id, event_module, event_kind, event_record_id)
    on conflict (tenant_id, user_id, module, kind, record_id) do update
    set (actor_id, at, transaction_id, is_summary) = (default, default, default, default);
  elsif not earlier_event.is_summary and earlier_event.record_id <> event_record_id then
    update inbox_events set is_summary = true
    where (tenant_id, user_id, module, kind, record_id)
      = (app.get_tenant_id(), recipient_id, event_module, event_kind, earlier_event.record_id);
  end if;
end
$$;

create function app.write_assignment_event() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  if tg_table_name = 'leads' then
    call app.write_inbox_event(new.owner_id, 'leads', 'assignment', new.id);
  else
    call app.write_inbox_event(new.assignee_id, tg_table_name, 'assignment', new.id);
  end if;
  return null;
end
$$;

-- The WHEN clauses spare a write that assigns nobody else the function call.
do $$
declare
  source record;
begin
  for source in
    select * from (values ('leads', 'owner_id'), ('tasks', 'assignee_id'), ('tickets', 'assignee_id'))
      as sources (table_name, column_name)
  loop
    execute format(
      $sql$
        create trigger write_assignment_event_on_insert after insert on %1$I
        for each row when (new.%2$I <> nullif(current_setting('app.user_id', true), ''))
        execute function app.write_assignment_event();

        create trigger write_assignment_event_on_update after update of %2$I on %1$I
        for each row when (new.%2$I is distinct from old.%2$I and new.%2$I <> app.get_user_id())
        execute function app.write_assignment_event();
      $sql$,
      source.table_name, source.column_name
    );
  end loop;
end
$$;

create function app.write_comment_events() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  recipient_id text;
begin
  for recipient_id in
    select distinct user_id
    from tickets, unnest(array[assignee_id, created_by]) as user_id
    where (tenant_id, id) = (new.tenant_id, new.ticket_id) and user_id <> app.get_user_id()
    order by user_id
  loop
    call app.write_inbox_event(recipient_id, 'tickets', 'comment', new.ticket_id);
  end loop;
  return null;
end
$$;
create trigger write_comment_events after insert on ticket_comments
for each row execute function app.write_comment_events();

create table inbox_read_marks (
  tenant_id uuid not null default app.get_tenant_id() references tenants on delete cascade,
  user_id text not null default app.get_user_id(),
  item_key text not null,
  created_at timestamptz(3) not null default app.get_current_time(),
  primary key (tenant_id, user_id, item_key),
  foreign key (tenant_id, user_id) references memberships (tenant_id, user_id) on update cascade on delete cascade
);

call app.protect_table('inbox_read_marks');
revoke update on inbox_read_marks from firmstead_app;
-- No permission check, so that members of an expired tenant can still mark items as read.
create policy own_marks on inbox_read_marks to firmstead_app
  using (tenant_id = (select app.get_tenant_id()) and user_id = (select app.get_user_id()));

-- When each of the caller's payslips was finalised, without the run, which scope 'own' cannot read.
create view own_finalised_payslips as
select payslips.tenant_id, payslips.id, payslips.period_start, payslips.period_end, payroll_runs.finalised_at
from payslips
join payroll_runs on (payroll_runs.tenant_id, payroll_runs.id) = (payslips.tenant_id, payslips.run_id)
where payslips.tenant_id = (select app.get_permitted_tenant_id('payroll:view'))
  and payslips.employee_id = (select app.get_employee_id())
  and payroll_runs.status = 'finalised';
grant select on own_finalised_payslips to firmstead_app;
