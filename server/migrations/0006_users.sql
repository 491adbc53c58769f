create table users (
  id text primary key,
  email text not null check (email = lower(email)),
  is_email_verified boolean not null,
  display_name text collate "und-x-icu" not null,
  last_tenant_id uuid,
  created_at timestamptz(3) not null default app.get_current_time()
);
create index on users (email);

call app.protect_table('users');
revoke insert, update, delete on users from firmstead_app;

create table sessions (
  id uuid primary key default gen_random_uuid(),
  user_id text not null references users on delete cascade,
  refresh_token_hash bytea not null unique,
  previous_refresh_token_hash bytea unique,
  expires_at timestamptz(3) not null
);
create index on sessions (user_id);
