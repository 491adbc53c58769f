// Runs outside any tenant, with the database owner's rights.
import {randomUUID} from 'node:crypto';
import sql from 'sql-template-tag';
import {getCurrency} from './currencies.js';

const ADMIN_ROLE_NAME = 'Tenant Admin';

/**
 * Creates the tenant, its system role, the membership of `userId` and, unless it is that user's own
 * address, an invite for `adminEmail`. Returns the tenant's id.
 */
export async function createTenant(
  transaction,
  userId,
  {id = randomUUID(), name, currency, timeZone, parentTenantId, adminEmail},
) {
  await transaction.execute(sql`
    insert into tenants (id, name, currency, currency_decimals, time_zone, parent_tenant_id)
    values (${id}, ${name}, ${currency}, ${getCurrency(currency).decimals}, ${timeZone}, ${parentTenantId})`);
  const role = await transaction.queryRow(sql`
    insert into roles (tenant_id, name, system) values (${id}, ${ADMIN_ROLE_NAME}, true) returning id`);
  await transaction.execute(sql`
    insert into memberships (tenant_id, user_id, role_id, status, invited_email)
    select ${id}, id, ${role.id}, 'active', email from users where id = ${userId}`);
  if (adminEmail) {
    await transaction.execute(sql`
      insert into memberships (tenant_id, role_id, status, invited_email)
      select ${id}, ${role.id}, 'invited', ${adminEmail} from users where id = ${userId} and email <> ${adminEmail}`);
  }
  if (!parentTenantId) {
    await transaction.execute(sql`update users set last_tenant_id = ${id} where id = ${userId}`);
  }
  return id;
}
