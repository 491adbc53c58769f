// These queries run outside any tenant, with the database owner's rights.
import sql from 'sql-template-tag';

export async function deactivateOwnMembership(transaction, userId, tenantId) {
  await transaction.execute(sql`
    update users set last_tenant_id = null where id = ${userId} and last_tenant_id = ${tenantId}`);
  return transaction.queryRow(sql`
    update memberships set status = 'deactivated', updated_at = app.get_current_time()
    where tenant_id = ${tenantId} and user_id = ${userId} and status = 'active'
    returning id`);
}

/** Returns the membership, or undefined unless `successorId` is another user's active membership in `tenantId`. */
export function promoteSuccessor(transaction, {userId, tenantId, successorId, roleId}) {
  return transaction.queryRow(sql`
    update memberships set role_id = ${roleId}, updated_at = app.get_current_time()
    where tenant_id = ${tenantId} and id = ${successorId} and status = 'active' and user_id <> ${userId}
    returning id`);
}

/** Locks the user's active membership, so that a concurrent demotion is seen, and returns its role. */
export async function lockOwnRole(transaction, userId, tenantId) {
  const membership = await transaction.queryRow(sql`
    select role_id as "roleId" from memberships
    where tenant_id = ${tenantId} and user_id = ${userId} and status = 'active'
    for no key update`);
  return (
    membership &&
    transaction.queryRow(
      sql`select id, system from roles where tenant_id = ${tenantId} and id = ${membership.roleId}`,
    )
  );
}

export function deleteUserSessions(transaction, userId) {
  return transaction.execute(sql`delete from sessions where user_id = ${userId}`);
}

/** The tenants whose only active Tenant Admin is `userId`. */
export function listSolelyAdministeredTenants(transaction, userId) {
  return transaction.queryRows(sql`
    select tenants.id, tenants.name
    from memberships
    join roles on (roles.tenant_id, roles.id) = (memberships.tenant_id, memberships.role_id)
    join tenants on tenants.id = memberships.tenant_id
    where memberships.user_id = ${userId} and memberships.status = 'active' and roles.system
      and not exists (
        select from memberships as other
        where (other.tenant_id, other.role_id) = (roles.tenant_id, roles.id)
          and other.status = 'active' and other.id <> memberships.id)
    order by tenants.name, tenants.id`);
}

/** Returns the ids of the tenants that changed. */
export async function anonymizeUser(transaction, userId) {
  const {tenantIds} = await transaction.queryRow(
    sql`select app.anonymize_user(${userId}) as "tenantIds"`,
  );
  return tenantIds;
}
