-- Stored responses for Idempotency-Key.

-- tenant_id is the nil UUID for a request outside any tenant.
create table idempotency_keys (
  tenant_id uuid not null,
  user_id text not null,
  key text not null,
  request_hash bytea not null,
  response_body json,
  created_at timestamptz(3) not null default app.get_current_time(),
  primary key (tenant_id, user_id, key)
);
create index on idempotency_keys using brin (created_at);

call app.protect_table('idempotency_keys');
revoke update, delete on idempotency_keys from firmstead_app;
create policy own_access on idempotency_keys to firmstead_app
  using (tenant_id = (select app.get_tenant_id()) and user_id = (select app.get_user_id()));

-- Waits for a concurrent request with the same key, then returns what that request stored.
create function app.lock_idempotency_key(key_tenant_id uuid, key_value text) returns setof idempotency_keys
language plpgsql as $$
begin
  perform pg_advisory_xact_lock(hashtextextended(key_tenant_id || app.get_user_id() || key_value, 0));
  return query
    select * from idempotency_keys
    where tenant_id = key_tenant_id and user_id = app.get_user_id() and key = key_value;
end
$$;
