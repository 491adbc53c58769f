-- Exact counts and values of leads, kept by triggers, so that the summary reads no lead.
-- A group's total is the sum of its rows: it has as many as it has had simultaneous writers.
create table lead_totals (
  tenant_id uuid not null references tenants on delete cascade,
  id bigint generated always as identity,
  owner_id text not null,
  created_by text not null,
  status text not null,
  lead_count integer not null,
  total_value numeric not null,
  primary key (tenant_id, owner_id, created_by, status, id)
);

call app.protect_table('lead_totals');
revoke insert, update, delete on lead_totals from firmstead_app;
create policy leads_view on lead_totals for select to firmstead_app
  using (
    tenant_id = (select app.get_permitted_tenant_id('leads:view'))
    and ((select app.has_full_scope('leads')) or array[owner_id, created_by] && (select app.get_scoped_user_ids('leads')))
  );

-- Adds to a row of the group that no other transaction holds, or else starts a row, so writers never wait.
create function app.add_to_lead_totals(
  group_tenant_id uuid, group_owner_id text, group_created_by text, group_status text,
  count_change bigint, value_change numeric
) returns void
language plpgsql as $$
declare
  unlocked_rows cursor for
    select from lead_totals
    where (tenant_id, owner_id, created_by, status) = (group_tenant_id, group_owner_id, group_created_by, group_status)
    for update skip locked;
begin
  open unlocked_rows;
  move unlocked_rows;
  if found then
    update lead_totals
    set lead_count = lead_count + count_change, total_value = total_value + value_change
    where current of unlocked_rows;
  else
    -- Inserts nothing for leads that are deleted with their tenant.
    insert into lead_totals (tenant_id, owner_id, created_by, status, lead_count, total_value)
    select id, group_owner_id, group_created_by, group_status, count_change, value_change
    from tenants where id = group_tenant_id;
  end if;
  close unlocked_rows;
end
$$;

create function app.update_lead_totals() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  if tg_op <> 'INSERT' then
    perform app.add_to_lead_totals(tenant_id, owner_id, created_by, status, -count(*), -coalesce(sum(value), 0))
    from old_leads group by tenant_id, owner_id, created_by, status;
  end if;
  if tg_op <> 'DELETE' then
    perform app.add_to_lead_totals(tenant_id, owner_id, created_by, status, count(*), coalesce(sum(value), 0))
    from new_leads group by tenant_id, owner_id, created_by, status;
  end if;
  return null;
end
$$;
create trigger update_totals_after_insert after insert on leads
referencing new table as new_leads execute function app.update_lead_totals();
create trigger update_totals_after_update after update on leads
referencing old table as old_leads new table as new_leads execute function app.update_lead_totals();
create trigger update_totals_after_delete after delete on leads
referencing old table as old_leads execute function app.update_lead_totals();

-- When a user's id is replaced, their leads follow by cascade and the rows of the old id sum to zero.
-- Deferred, so that the old id is deleted after the triggers above have run.
create function app.delete_replaced_lead_totals() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  delete from lead_totals where tenant_id = old.tenant_id and old.user_id in (owner_id, created_by);
  return null;
end
$$;
create constraint trigger delete_replaced_lead_totals after update of user_id on memberships
initially deferred for each row when (old.user_id <> new.user_id)
execute function app.delete_replaced_lead_totals();
