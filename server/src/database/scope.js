import sql, {join, raw} from 'sql-template-tag';
import {getScope} from '../permissions.js';

/**
 * The tenant and scope condition of `table`. Row-level security enforces the same rule; stating it
 * in the statement too lets the planner use the indexes on the owner columns.
 */
export function buildAccessCondition(member, table) {
  const tenantCondition = sql`${raw(table.name)}.tenant_id = ${member.tenantId}`;
  if (getScope(member, table.module) === 'all') {
    return tenantCondition;
  }
  return sql`${tenantCondition} and (${table.buildScopeCondition(member)})`;
}

function listScopedUserIds(member, module) {
  return getScope(member, module) === 'team'
    ? [member.userId, ...member.teamUserIds]
    : [member.userId];
}

function listScopedEmployeeIds(member, module) {
  const ownIds = member.employeeId ? [member.employeeId] : [];
  return getScope(member, module) === 'team' ? [...ownIds, ...member.teamEmployeeIds] : ownIds;
}

/** Matches rows in which any of `columns` holds a user id within the member's scope. */
export function buildUserScopeCondition(member, module, columns) {
  const userIds = listScopedUserIds(member, module);
  return join(
    columns.map(column => sql`${raw(column)} = any(${userIds})`),
    ' or ',
  );
}

/** Matches rows in which `column` holds an employee id within the member's scope. */
export function buildEmployeeScopeCondition(member, module, column) {
  return sql`${raw(column)} = any(${listScopedEmployeeIds(member, module)})`;
}
