-- Pay has its own table so that row-level security can hide it from readers of the employee.
-- id is the employee's id.
create table employee_pay (
  tenant_id uuid not null default app.get_tenant_id() references tenants on delete cascade,
  id uuid not null,
  base_salary numeric check (base_salary >= 0),
  recurring_allowance numeric not null default 0 check (recurring_allowance >= 0),
  recurring_deduction numeric not null default 0 check (recurring_deduction >= 0),
  updated_at timestamptz(3) not null default app.get_current_time(),
  primary key (tenant_id, id),
  foreign key (tenant_id, id) references employees on delete cascade
);

call app.protect_table('employee_pay');
call app.audit_table('employee_pay');
create policy pay_view on employee_pay for select to firmstead_app
  using (
    tenant_id = (select app.get_tenant_id())
    and ((select app.has_permission('payroll:view') and app.has_full_scope('payroll')) or id = (select app.get_employee_id()))
  );
create policy pay_insert on employee_pay for insert to firmstead_app
  with check (tenant_id = (select app.get_permitted_tenant_id('payroll:edit')) and (select app.has_full_scope('payroll')));
create policy pay_update on employee_pay for update to firmstead_app
  using (tenant_id = (select app.get_permitted_tenant_id('payroll:edit')) and (select app.has_full_scope('payroll')));
