-- The statement trigger for inserts fills the same columns as app.write_audit_record.
create or replace function app.write_insert_audit_records() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  omitted_columns text[] := array['tenant_id', 'id', 'created_at', 'updated_at'] || tg_argv;
  subject_column text := app.get_audit_subject_column(tg_table_name);
begin
  insert into audit_records (tenant_id, table_name, record_id, action, new_values, subject_id, employee_id, record_name)
  select coalesce(new_row ->> 'tenant_id', new_row ->> 'id')::uuid, tg_table_name, (new_row ->> 'id')::uuid,
    'insert', new_row - omitted_columns,
    (new_row ->> subject_column)::uuid, (new_row ->> 'employee_id')::uuid, app.get_audit_record_name(new_row)
  -- OFFSET keeps the conversion from being repeated for each use of new_row.
  from (select to_jsonb(new_rows) as new_row from new_rows offset 0) as inserted;
  return null;
end
$$;
