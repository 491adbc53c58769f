create table plan_orders (
  tenant_id uuid not null default app.get_tenant_id() references tenants on delete cascade,
  id uuid not null default gen_random_uuid(),
  plan text not null check (plan in ('free', 'pro', 'business')),
  status text not null default 'pending' check (status in ('pending', 'confirmed', 'cancelled')),
  created_by text not null default app.get_user_id(),
  created_at timestamptz(3) not null default app.get_current_time(),
  updated_at timestamptz(3) not null default app.get_current_time(),
  primary key (tenant_id, id),
  foreign key (tenant_id, created_by) references memberships (tenant_id, user_id) on update cascade
);
create unique index order_pending on plan_orders (tenant_id) where status = 'pending';
create index on plan_orders (tenant_id, created_by);

call app.protect_table('plan_orders');
call app.audit_table('plan_orders');
-- A member places and cancels an order. Only the owner confirms one.
create policy subscription_view on plan_orders for select to firmstead_app
  using (tenant_id = (select app.get_permitted_tenant_id('subscription:view')));
create policy subscription_order on plan_orders for insert to firmstead_app
  with check (
    tenant_id = (select app.get_permitted_tenant_id('subscription:edit'))
    and status = 'pending'
    and created_by = (select app.get_user_id())
  );
create policy subscription_cancel on plan_orders for update to firmstead_app
  using (tenant_id = (select app.get_permitted_tenant_id('subscription:edit')) and status = 'pending')
  with check (tenant_id = (select app.get_permitted_tenant_id('subscription:edit')) and status = 'cancelled');
revoke update, delete on plan_orders from firmstead_app;
grant update (status, updated_at) on plan_orders to firmstead_app;
