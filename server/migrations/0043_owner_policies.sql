-- The owner's policies name pg_database_owner and no user, so a backup restores under any owner.
-- pg_dump reads as that role, to which the policies of firmstead_app do not apply.

create or replace procedure app.protect_table(table_name regclass)
language plpgsql as $$
begin
  execute format('alter table %s enable row level security, force row level security', table_name);
  execute format('create policy owner_access on %s to pg_database_owner using (true)', table_name);
  execute format('grant select, insert, update, delete on %s to firmstead_app', table_name);
  execute format('grant select on %s to pg_database_owner', table_name);
  grant select on all sequences in schema public to pg_database_owner;
end
$$;

do $$
declare
  table_name regclass;
begin
  for table_name in select polrelid from pg_policy where polname = 'owner_access' loop
    execute format('alter policy owner_access on %s to pg_database_owner', table_name);
  end loop;
end
$$;

grant select on all tables in schema public to pg_database_owner;
grant select on all sequences in schema public to pg_database_owner;
