-- Audits inserts once for each statement. For an import, a row trigger costs half as much again as the insert.

-- The trigger's arguments name the columns to leave out.
create function app.write_insert_audit_records() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  omitted_columns text[] := array['tenant_id', 'id', 'created_at', 'updated_at'] || tg_argv;
begin
  insert into audit_records (tenant_id, table_name, record_id, action, new_values)
  select coalesce(new_row ->> 'tenant_id', new_row ->> 'id')::uuid, tg_table_name, (new_row ->> 'id')::uuid,
    'insert', new_row - omitted_columns
  -- OFFSET keeps the conversion from being repeated for each use of new_row.
  from (select to_jsonb(new_rows) as new_row from new_rows offset 0) as inserted;
  return null;
end
$$;

create or replace procedure app.audit_table(table_name regclass)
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

do $$
declare
  table_name regclass;
begin
  for table_name in select tgrelid from pg_trigger where tgname = 'write_audit_record' loop
    call app.audit_table(table_name);
  end loop;
end
$$;
