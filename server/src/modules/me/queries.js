// These queries run outside any tenant, with the database owner's rights.
import sql from 'sql-template-tag';
import {selectFields} from '../../database/records.js';
import {listReceivedInvites} from '../members/receivedInviteQueries.js';
import {heldRoleColumns, presentRole} from '../roles/queries.js';
import {presentTenant, tenantColumns} from '../tenants/queries.js';

/** Active memberships only: a deactivated member learns nothing more about the tenant. */
export async function listOwnMemberships(transaction, userId) {
  const rows = await transaction.queryRows(sql`
    select ${selectFields('memberships', ['id', 'tenantId', 'employeeId', 'status'])},
      to_json(tenant) as tenant, to_json(role) as role
    from memberships,
      lateral (select ${tenantColumns} from tenants where tenants.id = memberships.tenant_id) as tenant,
      lateral (
        select ${heldRoleColumns} from roles
        where (roles.tenant_id, roles.id) = (memberships.tenant_id, memberships.role_id)
      ) as role
    where memberships.user_id = ${userId} and memberships.status = 'active'
    order by tenant.name, memberships.tenant_id`);
  return rows.map(row => ({
    ...row,
    tenant: presentTenant(row.tenant),
    role: presentRole(row.role),
  }));
}

export async function getProfile(transaction, userId) {
  const [user, memberships, invites] = await Promise.all([
    transaction.queryRow(sql`
      select ${selectFields('users', ['id', 'email', 'isEmailVerified', 'displayName', 'lastTenantId'])}
      from users where id = ${userId}`),
    listOwnMemberships(transaction, userId),
    listReceivedInvites(transaction, userId),
  ]);
  return {user, memberships, invites};
}

export function updateUser(transaction, userId, {displayName, lastTenantId}) {
  return transaction.execute(sql`
    update users
    set display_name = coalesce(${displayName}, display_name),
      last_tenant_id = ${lastTenantId === undefined ? sql`last_tenant_id` : lastTenantId}
    where id = ${userId}`);
}
