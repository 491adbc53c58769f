create table assets (
  tenant_id uuid not null default app.get_tenant_id() references tenants on delete cascade,
  id uuid not null default gen_random_uuid(),
  tag text not null,
  name text collate "und-x-icu" not null,
  category text not null default '',
  serial_number text not null default '',
  notes text not null default '',
  condition text not null default 'good' check (condition in ('good', 'repair', 'retired')),
  assigned_employee_id uuid,
  created_by text not null default app.get_user_id(),
  custom_fields jsonb not null default '{}',
  created_at timestamptz(3) not null default app.get_current_time(),
  updated_at timestamptz(3) not null default app.get_current_time(),
  is_assigned boolean not null generated always as (assigned_employee_id is not null) stored,
  tag_key text collate "C" not null generated always as (app.build_label_key(tag)) stored,
  category_key text collate "C" not null generated always as (app.build_label_key(category)) stored,
  search_text text not null generated always as (
    app.build_search_text(tag || ' ' || name || ' ' || category || ' ' || serial_number)
  ) stored,
  primary key (tenant_id, id),
  foreign key (tenant_id, assigned_employee_id) references employees,
  foreign key (tenant_id, created_by) references memberships (tenant_id, user_id) on update cascade,
  constraint asset_retired check (condition <> 'retired' or assigned_employee_id is null)
);
create unique index asset_tag_taken on assets (tenant_id, tag_key);
create index on assets (tenant_id, name, id);
create index on assets (tenant_id, assigned_employee_id, name, id);
create index on assets (tenant_id, is_assigned, name, id);
create index on assets (tenant_id, condition, name, id);
-- The policy reads the included columns, so the suggestions count no table rows.
create index on assets (tenant_id, category_key, name, id) include (assigned_employee_id, created_by);
create index on assets (tenant_id, created_by, name, id);
create index on assets using gin (tenant_id, search_text gin_trgm_ops);

call app.protect_table('assets');
call app.audit_table('assets');
call app.create_module_policies('assets', 'assets',
  $$assigned_employee_id = any ((select app.get_scoped_employee_ids('assets'))::uuid[])
    or created_by = any ((select app.get_scoped_user_ids('assets'))::text[])$$);
-- The holder changes only through asset_events.
revoke update on assets from firmstead_app;
grant update (tag, name, category, serial_number, notes, condition, custom_fields, updated_at) on assets to firmstead_app;

create table asset_events (
  tenant_id uuid not null default app.get_tenant_id() references tenants on delete cascade,
  id uuid not null default gen_random_uuid(),
  asset_id uuid not null,
  sequence_number bigint generated always as identity,
  action text not null check (action in ('assigned', 'returned', 'conditionChanged')),
  employee_id uuid,
  -- The asset's condition after the event.
  condition text not null,
  actor_id text not null default app.get_user_id(),
  created_at timestamptz(3) not null default app.get_current_time(),
  primary key (tenant_id, id),
  foreign key (tenant_id, asset_id) references assets on delete cascade,
  foreign key (tenant_id, employee_id) references employees,
  foreign key (tenant_id, actor_id) references memberships (tenant_id, user_id) on update cascade,
  check ((action = 'conditionChanged') = (employee_id is null))
);
create index on asset_events (tenant_id, asset_id, sequence_number);
create index on asset_events (tenant_id, employee_id);
create index on asset_events (tenant_id, actor_id);

call app.protect_table('asset_events');
-- The sub-selects run under the policies of assets, so an event follows its asset's scope.
create policy assets_view on asset_events for select to firmstead_app
  using (
    tenant_id = (select app.get_permitted_tenant_id('assets:view'))
    and (
      (select app.has_full_scope('assets'))
      or exists (select from assets where (assets.tenant_id, assets.id) = (asset_events.tenant_id, asset_id))
    )
  );
create policy assets_edit on asset_events for insert to firmstead_app
  with check (
    tenant_id = (select app.get_permitted_tenant_id('assets:edit'))
    and actor_id = (select app.get_user_id())
    and exists (select from assets where (assets.tenant_id, assets.id) = (asset_events.tenant_id, asset_id))
  );

-- Keeps the holder in step with the history. It is a definer function because a return can move the
-- asset out of the caller's scope, which the caller's own update policy would refuse.
create function app.apply_asset_event() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
declare
  holder_id_before uuid := case when new.action = 'returned' then new.employee_id end;
  holder_id_after uuid := case when new.action = 'assigned' then new.employee_id end;
begin
  update assets set assigned_employee_id = holder_id_after, updated_at = new.created_at
  where (tenant_id, id) = (new.tenant_id, new.asset_id) and assigned_employee_id is not distinct from holder_id_before;
  if not found then
    call app.raise_conflict(
      case new.action when 'assigned' then 'asset_assigned' else 'asset_holder_changed' end,
      format('asset %s does not have assignedEmployeeId %s', new.asset_id, coalesce(holder_id_before::text, 'null'))
    );
  end if;
  return null;
end
$$;
create trigger apply_asset_event after insert on asset_events
for each row when (new.action in ('assigned', 'returned')) execute function app.apply_asset_event();

-- Assets that are deleted with their tenant are exempt.
create function app.refuse_deleting_assigned_asset() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  if exists (select from tenants where id = old.tenant_id) then
    call app.raise_conflict('asset_assigned', format('asset %s has assignedEmployeeId %s', old.id, old.assigned_employee_id));
  end if;
  return old;
end
$$;
create trigger refuse_deleting_assigned_asset before delete on assets
for each row when (old.assigned_employee_id is not null) execute function app.refuse_deleting_assigned_asset();
