-- The procedures that give a table its row-level security.

-- Forces row-level security. It binds the owner too, so the owner gets a policy of its own.
-- That policy names pg_database_owner and no user, so a backup restores under any owner.
-- Write no restrictive policy: the owner is a member of firmstead_app and would be bound by it.
create procedure app.protect_table(table_name regclass)
language plpgsql as $$
begin
  execute format('alter table %s enable row level security, force row level security', table_name);
  execute format('create policy owner_access on %s to pg_database_owner using (true)', table_name);
  execute format('grant select, insert, update, delete on %s to firmstead_app', table_name);
  -- pg_dump reads as pg_database_owner, to which the policies of firmstead_app do not apply.
  -- Default privileges would name the owner in the backup.
  grant select on all tables in schema public to pg_database_owner;
  grant select on all sequences in schema public to pg_database_owner;

  -- All tenants share a statement's generic plan. The average tenant is so small that any index seems
  -- to do, so the planner is told to expect a tenant with a tenth of the rows.
  if exists (select from pg_attribute where attrelid = table_name and attname = 'tenant_id') then
    execute format('alter table %s alter tenant_id set (n_distinct = 10)', table_name);
  end if;
end
$$;

-- Maps select, insert, update and delete to the module's view, create, edit and delete permissions.
-- scope_condition selects the rows that a role with scope 'own' or 'team' may reach.
-- Each function call is a sub-select so that it runs once per statement, not once per row.
create procedure app.create_module_policies(table_name regclass, module text, scope_condition text default 'false')
language plpgsql as $$
declare
  policy record;
begin
  for policy in
    select * from (values
      ('view', 'select', 'using'),
      ('create', 'insert', 'with check'),
      ('edit', 'update', 'using'),
      ('delete', 'delete', 'using')
    ) as policies (action, command, clause)
  loop
    execute format(
      'create policy %I on %s for %s to firmstead_app %s (
         tenant_id = (select app.get_permitted_tenant_id(%L))
         and ((select app.has_full_scope(%L)) or (%s)))',
      module || '_' || policy.action, table_name, policy.command, policy.clause,
      module || ':' || policy.action, module, scope_condition
    );
  end loop;
end
$$;

-- Lets an editor move a row that they can reach out of their own scope. It reaches no further rows.
create procedure app.create_handover_policy(table_name regclass, module text)
language plpgsql as $$
begin
  execute format(
    'create policy %I on %s for update to firmstead_app using (false)
       with check (tenant_id = (select app.get_permitted_tenant_id(%L)))',
    module || '_handover', table_name, module || ':edit'
  );
end
$$;
