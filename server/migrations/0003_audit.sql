-- One audit record for each inserted, updated or deleted row, written in the same transaction.

-- No foreign key to tenants: it would lock the tenant's row in every write.
create table audit_records (
  tenant_id uuid not null,
  id bigint generated always as identity,
  at timestamptz(3) not null default app.get_current_time(),
  actor_id text default app.get_user_id(),
  table_name text not null,
  record_id uuid not null,
  -- The record whose history includes this one: a sub-record's parent, or else record_id.
  subject_id uuid not null,
  -- These two name the row, because an update stores only the changed columns.
  record_name text,
  employee_id uuid,
  action text not null check (action in ('insert', 'update', 'delete')),
  old_values jsonb,
  new_values jsonb,
  -- A page merges one range of this key for each table and action, so no filter needs a long scan.
  primary key (tenant_id, table_name, action, at, id)
);
create index on audit_records (tenant_id, actor_id, table_name, action, at, id);
create index on audit_records (tenant_id, subject_id, at, id);
-- Finds the audit records of an address's invites, also in tenants that it never joined.
create index on audit_records ((new_values ->> 'invited_email')) where table_name = 'memberships';

call app.protect_table('audit_records');
revoke insert, update, delete on audit_records from firmstead_app;

create function app.get_audit_subject_column(table_name text) returns text
language sql immutable parallel safe
return case table_name
  when 'lead_activities' then 'lead_id'
  when 'leave_balance_entries' then 'employee_id'
  when 'project_members' then 'project_id'
  when 'ticket_comments' then 'ticket_id'
  else 'id'
end;

create function app.get_audit_record_name(full_row jsonb) returns text
language sql immutable parallel safe
return coalesce(
  full_row ->> 'name', full_row ->> 'full_name', full_row ->> 'title', full_row ->> 'subject',
  full_row ->> 'file_name', full_row ->> 'label', nullif(full_row ->> 'memo', ''), full_row ->> 'category',
  full_row ->> 'period_start'
);

-- Audits an updated or deleted row. The trigger's arguments name the columns to leave out.
-- An update records changed columns only.
create function app.write_audit_record() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  omitted_columns text[] := array['tenant_id', 'id', 'created_at', 'updated_at'] || tg_argv;
  row_tenant_id uuid;
  full_row jsonb;
  old_row jsonb;
  new_row jsonb;
begin
  if tg_table_name = 'tenants' then
    row_tenant_id := old.id;
  else
    row_tenant_id := old.tenant_id;
  end if;
  -- Rows that are deleted with their tenant leave no audit record, so they are not converted to JSON.
  if tg_op = 'DELETE' then
    if not exists (select from tenants where id = row_tenant_id) then
      return null;
    end if;
  end if;

  old_row := to_jsonb(old);
  new_row := to_jsonb(new);
  full_row := coalesce(new_row, old_row);
  old_row := old_row - omitted_columns;
  new_row := new_row - omitted_columns;
  if tg_op = 'UPDATE' then
    select jsonb_object_agg(key, old_row -> key), jsonb_object_agg(key, value)
    into old_row, new_row
    from jsonb_each(new_row)
    where value is distinct from old_row -> key;
    if new_row is null then
      return null;
    end if;
  end if;

  insert into audit_records (
    tenant_id, table_name, record_id, action, old_values, new_values, subject_id, employee_id, record_name
  )
  values (
    row_tenant_id, tg_table_name, old.id, lower(tg_op), old_row, new_row,
    (full_row ->> app.get_audit_subject_column(tg_table_name))::uuid,
    (full_row ->> 'employee_id')::uuid,
    app.get_audit_record_name(full_row)
  );
  return null;
end
$$;

-- Audits inserts once for each statement, because a row trigger adds half to the cost of an import.
-- The trigger's arguments name the columns to leave out.
create function app.write_insert_audit_records() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  omitted_columns text[] := array['tenant_id', 'id', 'created_at', 'updated_at'] || tg_argv;
  subject_column text := app.get_audit_subject_column(tg_table_name);
  -- The columns' defaults would read these again for each row.
  request_time timestamptz := app.get_current_time();
  request_user_id text := app.get_user_id();
begin
  insert into audit_records (
    at, actor_id, tenant_id, table_name, record_id, action, new_values, subject_id, employee_id, record_name
  )
  select request_time, request_user_id,
    coalesce(new_row ->> 'tenant_id', new_row ->> 'id')::uuid, tg_table_name, (new_row ->> 'id')::uuid,
    'insert', new_row - omitted_columns,
    (new_row ->> subject_column)::uuid, (new_row ->> 'employee_id')::uuid, app.get_audit_record_name(new_row)
  -- OFFSET keeps the conversion from being repeated for each use of new_row.
  from (select to_jsonb(new_rows) as new_row from new_rows offset 0) as inserted;
  return null;
end
$$;

-- The table needs a uuid column named id. Generated columns are left out of its audit records.
create procedure app.audit_table(table_name regclass)
language plpgsql as $$
declare
  generated_columns text := (
    select string_agg(quote_literal(attname), ', ') from pg_attribute where attrelid = table_name and attgenerated <> ''
  );
begin
  execute format(
    'create or replace trigger write_audit_record after update or delete on %s
     for each row execute function app.write_audit_record(%s)',
    table_name, generated_columns
  );
  execute format(
    'create or replace trigger write_insert_audit_records after insert on %s
     referencing new table as new_rows execute function app.write_insert_audit_records(%s)',
    table_name, generated_columns
  );
end
$$;
