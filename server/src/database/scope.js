import sql, {join, raw} from 'sql-template-tag';
import {getScope} from '../permissions.js';

const LARGE_SCOPE_ROW_COUNT = 1000;

/**
 * The tenant and scope condition of `table`. Row-level security enforces the same rule; stating it
 * in the statement too lets the planner use the indexes on the owner columns.
 * PostgreSQL plans a prepared statement again while its tenant promises a cheaper plan.
 * `isPlanShared` hides the tenant from the planner, so that one plan serves every tenant.
 */
export function buildAccessCondition(member, table, {isPlanShared = false} = {}) {
  const tenantId = isPlanShared ? sql`(select ${member.tenantId}::uuid)` : member.tenantId;
  const tenantCondition = sql`${raw(table.name)}.tenant_id = ${tenantId}`;
  if (getScope(member, table.module) === 'all') {
    return tenantCondition;
  }
  return sql`${tenantCondition} and (${table.buildScopeCondition(member)})`;
}

/**
 * Whether the member's scope holds so many rows of `table` that a scan in sort order fills a page
 * sooner than reading them all. A table may define `selectScopedRows(member, maxCount)` as a cheaper way to count them.
 */
export async function hasLargeScope(transaction, table) {
  const {member} = transaction;
  const scopedRows =
    table.selectScopedRows?.(member, LARGE_SCOPE_ROW_COUNT + 1) ??
    sql`select from ${raw(table.name)} where ${buildAccessCondition(member, table)}`;
  const {isLarge} = await transaction.queryRow(
    sql`select exists (${scopedRows} offset ${raw(String(LARGE_SCOPE_ROW_COUNT))}) as "isLarge"`,
  );
  return isLarge;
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
