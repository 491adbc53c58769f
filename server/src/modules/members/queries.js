import sql from 'sql-template-tag';
import {selectFields} from '../../database/records.js';
import {buildUnindexedSearchCondition} from '../../database/search.js';

/** What changes when a member joins, leaves or changes role. */
export const MEMBERSHIP_COLLECTIONS = ['members', 'roles', 'employees', 'directory', 'tenant'];

const displayNameExpression = sql`(select display_name from users where users.id = memberships.user_id)`;
const emailExpression = sql`coalesce((select email from users where users.id = memberships.user_id), memberships.invited_email)`;

export const membershipTable = {
  name: 'memberships',
  module: 'members',
  columns: sql`
    ${selectFields('memberships', [
      'id',
      'tenantId',
      'userId',
      'invitedEmail',
      'roleId',
      'employeeId',
      'status',
      'createdAt',
      'updatedAt',
    ])},
    ${displayNameExpression} as "displayName",
    ${emailExpression} as email,
    (select name from roles where (roles.tenant_id, roles.id) = (memberships.tenant_id, memberships.role_id)) as "roleName"`,
};

/** Active members, then invites, then deactivated members. */
export const MEMBERS_BY_STATUS = {
  columns: ["status = 'deactivated'", 'status', 'invited_email', 'id'],
  direction: 'asc',
  getCursorValues: member => [
    member.status === 'deactivated',
    member.status,
    member.invitedEmail,
    member.id,
  ],
};

export function buildMemberSearchCondition(search) {
  return buildUnindexedSearchCondition(
    sql`app.build_search_text(concat_ws(' ', ${displayNameExpression}, ${emailExpression}))`,
    search,
  );
}

/** Finds a member, active or deactivated, whose account has `emailAddress`. */
export function findMemberByEmail(transaction, emailAddress) {
  return transaction.queryRow(sql`
    select memberships.id, memberships.status
    from memberships
    join users on users.id = memberships.user_id
    where memberships.tenant_id = ${transaction.member.tenantId} and users.email = ${emailAddress}`);
}
