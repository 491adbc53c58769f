-- Replaces a user id in an audit record's values. Columns that hold one end in _id or _by.
create function app.replace_user_id(column_values jsonb, old_user_id text, new_user_id text) returns jsonb
language sql immutable
return column_values || (
  select coalesce(jsonb_object_agg(key, new_user_id), '{}')
  from jsonb_each_text(column_values)
  where value = old_user_id and key ~ '_(id|by)$'
);

-- Turns the user into an anonymous, deactivated one, so that business records keep their references.
-- Returns the ids of the tenants that changed. It runs with the caller's rights, which must be the owner's.
create function app.anonymize_user(subject text) returns uuid[]
language plpgsql as $$
declare
  anonymous_id text := 'deleted-' || gen_random_uuid();
  anonymous_email text := anonymous_id || '@deleted.invalid';
  verified_email text;
  tenant_ids uuid[];
  membership_ids uuid[];
begin
  select case when is_email_verified then email end into verified_email from users where id = subject for update;
  perform set_config('app.user_id', anonymous_id, true);

  select array_agg(distinct tenant_id), array_agg(id) into tenant_ids, membership_ids
  from (
    select tenant_id, id from memberships where user_id = subject
    union
    select tenant_id, record_id from audit_records
    where table_name = 'memberships' and new_values ->> 'invited_email' = verified_email
  ) as memberships_and_invites;

  delete from sessions where user_id = subject;
  delete from memberships where status = 'invited' and invited_email = verified_email;
  -- The new id cascades through memberships to every record that names the user.
  update users
  set id = anonymous_id, email = anonymous_email, is_email_verified = false,
    display_name = 'Deleted user', last_tenant_id = null
  where id = subject;
  update memberships
  set status = 'deactivated', invited_email = anonymous_email, employee_id = null, updated_at = app.get_current_time()
  where user_id = anonymous_id;

  update audit_records
  set old_values = jsonb_set(old_values, '{invited_email}', to_jsonb(anonymous_email), false),
    new_values = jsonb_set(new_values, '{invited_email}', to_jsonb(anonymous_email), false)
  where tenant_id = any (tenant_ids) and record_id = any (membership_ids) and table_name = 'memberships';
  update audit_records
  set actor_id = case when actor_id = subject then anonymous_id else actor_id end,
    old_values = app.replace_user_id(old_values, subject, anonymous_id),
    new_values = app.replace_user_id(new_values, subject, anonymous_id)
  where tenant_id = any (tenant_ids)
    and (actor_id = subject or strpos(concat(old_values, new_values), to_jsonb(subject)::text) > 0);
  -- The cascade audited each changed id, and those records now show no change.
  delete from audit_records
  where tenant_id = any (tenant_ids) and actor_id = anonymous_id and old_values = new_values;

  delete from idempotency_keys
  where tenant_id = any (tenant_ids || '00000000-0000-0000-0000-000000000000'::uuid) and user_id = subject;
  delete from idempotency_keys
  where tenant_id = any (tenant_ids) and response_body ->> 'id' = any (membership_ids::text[]);
  update idempotency_keys
  set response_body = replace(response_body::text, to_json(subject)::text, to_json(anonymous_id)::text)::json
  where tenant_id = any (tenant_ids) and strpos(response_body::text, to_json(subject)::text) > 0;

  return coalesce(tenant_ids, '{}');
end
$$;
revoke execute on function app.anonymize_user from public;
