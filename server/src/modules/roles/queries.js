import sql from 'sql-template-tag';
import {selectFields} from '../../database/records.js';
import {buildUnindexedSearchCondition} from '../../database/search.js';
import {PERMISSION_MODULES} from '../../permissions.js';
import {normalizeGrants} from './normalizeGrants.js';

const moduleEntries = Object.entries(PERMISSION_MODULES);
const SYSTEM_ROLE_GRANTS = normalizeGrants(
  Object.fromEntries(moduleEntries.map(([name, module]) => [name, module.actions])),
  Object.fromEntries(moduleEntries.map(([name]) => [name, 'all'])),
);

export const heldRoleColumns = selectFields('roles', [
  'id',
  'name',
  'system',
  'permissions',
  'scopes',
]);

export const roleTable = {
  name: 'roles',
  module: 'roles',
  columns: sql`
    ${heldRoleColumns},
    ${selectFields('roles', ['tenantId', 'createdAt', 'updatedAt'])},
    coalesce((select holder_count from role_holder_counts where role_id = roles.id), 0) as "memberCount"`,
};

export const ROLES_BY_NAME = {
  columns: ['name'],
  direction: 'asc',
  getCursorValues: role => [role.name],
};

export function buildRoleSearchCondition(search) {
  return buildUnindexedSearchCondition(sql`app.build_search_text(roles.name)`, search);
}

/** The system role stores no grants, so that it also holds the modules of later releases. */
export function presentRole(role) {
  return role.system ? {...role, ...SYSTEM_ROLE_GRANTS} : role;
}

export function listAllRoles(transaction) {
  return transaction.queryRows(sql`
    select ${heldRoleColumns} from roles where tenant_id = ${transaction.member.tenantId} order by name`);
}
