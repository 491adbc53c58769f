-- Deletes what no foreign key's cascade reaches when a tenant is deleted.

-- Rows outside the tenant that name it. The nil UUID marks a response stored outside any tenant.
create function app.delete_tenant_references() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  user_ids text[] := array(select user_id from memberships where tenant_id = old.id);
begin
  update users set last_tenant_id = null where id = any (user_ids) and last_tenant_id = old.id;
  delete from idempotency_keys
  where tenant_id = '00000000-0000-0000-0000-000000000000' and user_id = any (user_ids)
    and strpos(response_body::text, old.id::text) > 0;
  return old;
end
$$;
create trigger delete_tenant_references before delete on tenants
for each row execute function app.delete_tenant_references();

-- audit_records and idempotency_keys have no foreign key to tenants, so no cascade reaches them.
create function app.delete_tenant_request_records() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  delete from audit_records where tenant_id = old.id;
  delete from idempotency_keys where tenant_id = old.id;
  return null;
end
$$;
create trigger delete_tenant_request_records after delete on tenants
for each row execute function app.delete_tenant_request_records();

-- The deleting request stores its own Idempotency-Key after the delete, so this runs again at commit.
create constraint trigger delete_tenant_request_records_at_commit after delete on tenants
deferrable initially deferred
for each row execute function app.delete_tenant_request_records();
