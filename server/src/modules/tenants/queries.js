import sql from 'sql-template-tag';
import {buildAssignments, selectFields} from '../../database/records.js';
import {getYear} from '../../dates.js';
import {getCurrency} from './currencies.js';
import {listUtcOffsets} from './timeZones.js';

/** A sub-select of the active tenant's date, for a statement that is built before the request. */
export const tenantToday = sql`(select app.get_local_date(time_zone) from tenants where id = app.get_tenant_id())`;

export const tenantColumns = sql`
  ${selectFields('tenants', [
    'id',
    'name',
    'currency',
    'currencyDecimals',
    'timeZone',
    'workWeek',
    'managesClients',
    'parentTenantId',
    'plan',
    'planExpiresOn',
    'seatLimit',
  ])},
  app.format_instant(tenants.created_at) as "createdAt",
  to_char(tenants.late_threshold, 'HH24:MI') as "lateThreshold",
  app.get_local_date(tenants.time_zone) as today,
  app.get_plan_status(tenants.plan_expires_on, app.get_local_date(tenants.time_zone)) as "planStatus",
  app.count_plan_days_left(tenants.plan_expires_on, app.get_local_date(tenants.time_zone)) as "planDaysLeft",
  app.count_used_seats(tenants.id) as "seatsUsed"`;

/** Adds the currency and time zone data to a row of `tenantColumns`. */
export function presentTenant(row) {
  return {
    ...row,
    currencySymbol: getCurrency(row.currency).symbol,
    utcOffsets: listUtcOffsets(row.timeZone, getYear(row.today)),
  };
}

export async function getTenant(transaction, tenantId) {
  return presentTenant(
    await transaction.queryRow(sql`select ${tenantColumns} from tenants where id = ${tenantId}`),
  );
}

export async function updateTenant(transaction, {currency, ...settings}) {
  const isNewCurrency = currency && currency !== transaction.member.tenant.currency;
  const values = {
    ...settings,
    ...(isNewCurrency && {currency, currencyDecimals: getCurrency(currency).decimals}),
  };
  const row = await transaction.queryRow(sql`
    update tenants set ${buildAssignments(values)}
    where id = ${transaction.member.tenantId}
    returning ${tenantColumns}`);
  return presentTenant(row);
}

export function getCurrencyLock(transaction) {
  return transaction.queryRow(sql`select app.is_currency_locked() as "isLocked"`);
}

/** Foreign keys and triggers delete every other row of the tenant. */
export function deleteTenant(transaction) {
  return transaction.execute(sql`delete from tenants where id = ${transaction.member.tenantId}`);
}
