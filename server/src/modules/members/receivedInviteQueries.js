// An invitee is not a member yet, so these queries run outside any tenant, with the database owner's rights.
import sql from 'sql-template-tag';

function buildInviteeCondition(userId) {
  return sql`
    memberships.status = 'invited'
    and memberships.invited_email = (select email from users where id = ${userId} and is_email_verified)`;
}

function acceptInvites(transaction, userId, condition) {
  return transaction.queryRows(sql`
    update memberships set user_id = ${userId}, status = 'active', updated_at = app.get_current_time()
    where ${buildInviteeCondition(userId)} and ${condition}
    returning tenant_id as "tenantId"`);
}

export function listReceivedInvites(transaction, userId) {
  return transaction.queryRows(sql`
    select memberships.id, memberships.tenant_id as "tenantId", tenants.name as "tenantName", roles.name as "roleName"
    from memberships
    join tenants on tenants.id = memberships.tenant_id
    join roles on (roles.tenant_id, roles.id) = (memberships.tenant_id, memberships.role_id)
    where ${buildInviteeCondition(userId)}
    order by memberships.created_at`);
}

export async function acceptReceivedInvite(transaction, userId, inviteId) {
  const [membership] = await acceptInvites(transaction, userId, sql`memberships.id = ${inviteId}`);
  return membership;
}

/** A user without an active membership joins at sign-in. Any other accepts or declines each invite. */
export function acceptInvitesOfNewUser(transaction, userId) {
  return acceptInvites(
    transaction,
    userId,
    sql`not exists (
      select from memberships as existing
      where existing.user_id = ${userId} and (existing.status = 'active' or existing.tenant_id = memberships.tenant_id))`,
  );
}

export function deleteReceivedInvite(transaction, userId, inviteId) {
  return transaction.queryRow(sql`
    delete from memberships where ${buildInviteeCondition(userId)} and id = ${inviteId}
    returning tenant_id as "tenantId"`);
}
