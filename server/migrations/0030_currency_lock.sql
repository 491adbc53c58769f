-- Amounts are stored without a currency, so the tenant's currency is fixed once it holds one.
-- Its callers are definer functions, because the member may be unable to see those amounts.
create function app.has_amounts(amount_tenant_id uuid) returns boolean
language sql stable
return exists (
    select from employee_pay
    where tenant_id = amount_tenant_id and (base_salary is not null or recurring_allowance > 0 or recurring_deduction > 0)
  )
  or exists (select from payroll_runs where tenant_id = amount_tenant_id)
  or exists (select from leads where tenant_id = amount_tenant_id and value is not null)
  or exists (select from ledger_entries where tenant_id = amount_tenant_id);

create function app.is_currency_locked() returns boolean
language sql stable security definer set search_path = public, pg_temp
return app.has_amounts(app.get_permitted_tenant_id('tenant:view'));

create function app.refuse_currency_change() returns trigger
language plpgsql security definer set search_path = public, pg_temp as $$
begin
  -- An uncommitted insert holds a key-share lock on its tenant, so this waits for it.
  perform from tenants where id = old.id for update;

  if app.has_amounts(old.id) then
    call app.raise_conflict('currency_locked', format('tenant %s holds amounts in currency "%s"', old.id, old.currency));
  end if;
  return new;
end
$$;
create trigger refuse_currency_change before update of currency, currency_decimals on tenants
for each row when ((old.currency, old.currency_decimals) is distinct from (new.currency, new.currency_decimals))
execute function app.refuse_currency_change();
