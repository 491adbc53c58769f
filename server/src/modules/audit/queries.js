import sql, {join, raw} from 'sql-template-tag';
import {buildPage, decodeCursor} from '../../database/cursor.js';
import {buildAccessCondition, hasLargeScope} from '../../database/scope.js';
import {hasFullScope, hasPermission} from '../../permissions.js';
import {AUDITED_TABLES, SHOWN_FIELDS} from './auditedTables.js';
import {AUDIT_ACTIONS} from './schemas.js';

const SHOWN_COLUMNS = SHOWN_FIELDS.map(({column}) => column);

/** As text, so that an amount keeps its decimals. */
function selectTextValues(column) {
  return raw(
    `coalesce((select jsonb_object_agg(key, value) from jsonb_each_text(${column})), '{}')`,
  );
}

function buildFilterCondition({tenantId, tenant}, {actorId, from, to, cursor}) {
  const conditions = [
    sql`audit_records.tenant_id = ${tenantId}`,
    // The lead's own audit record already shows a change of status.
    sql`(table_name <> 'lead_activities' or coalesce(new_values, old_values) ->> 'kind' = 'note')`,
    sql`(action <> 'update' or new_values ?| ${SHOWN_COLUMNS}::text[])`,
    actorId && sql`actor_id = ${actorId}`,
    from && sql`at >= (select ${from}::date::timestamp at time zone ${tenant.timeZone})`,
    to && sql`at < (select (${to}::date + 1)::timestamp at time zone ${tenant.timeZone})`,
    cursor && sql`(at, audit_records.id) < (${join(decodeCursor(cursor, 2))})`,
  ];
  return join(conditions.filter(Boolean), ' and ');
}

/** The subjects of `tableName` that a member without full scope reaches, as an array, or undefined. */
function selectScopedSubjectIds(member, tableName) {
  const {module, scopeTable} = AUDITED_TABLES[tableName];
  if (tableName === 'employee_pay') {
    return sql`array[${member.employeeId}::uuid]`;
  }
  if (scopeTable && hasPermission(member, `${module}:view`)) {
    return sql`array(select id from ${raw(scopeTable.name)} where ${buildAccessCondition(member, scopeTable)})`;
  }
}

/** Whether a page reads the audit records of `tableName` newest first, and not subject by subject. */
function isReadInOrder(transaction, tableName) {
  const {module, scopeTable} = AUDITED_TABLES[tableName];
  const permission = `${module}:view`;
  if (hasFullScope(transaction.member, permission)) {
    return true;
  }
  return (
    scopeTable &&
    hasPermission(transaction.member, permission) &&
    hasLargeScope(transaction, scopeTable)
  );
}

/**
 * The statements whose union holds the page. Row-level security decides what is visible; these
 * only lead the planner to index ranges that hold few other rows.
 */
async function buildCandidateQueries(transaction, {recordId, module, action, limit, ...filters}) {
  const {member} = transaction;
  const actions = action ? [action] : AUDIT_ACTIONS;
  const tableNames = Object.keys(AUDITED_TABLES).filter(
    name => !module || AUDITED_TABLES[name].module === module,
  );
  const selectNewest = condition => sql`
    select * from audit_records
    where ${buildFilterCondition(member, filters)} and ${condition}
    order by at desc, id desc limit ${limit + 1}`;
  // Materialised so that the plan starts from the subjects, not from the sort order.
  const selectForSubjects = (subjectIds, names) => sql`
    with subject_records as materialized (
      select * from audit_records where tenant_id = ${member.tenantId} and subject_id = any(${subjectIds})
    )
    select * from subject_records as audit_records
    where ${buildFilterCondition(member, filters)} and table_name = any(${names}) and action = any(${actions})
    order by at desc, id desc limit ${limit + 1}`;

  if (recordId) {
    return [selectForSubjects(sql`array[${recordId}::uuid]`, tableNames)];
  }
  const areReadInOrder = await Promise.all(
    tableNames.map(name => isReadInOrder(transaction, name)),
  );
  const orderedTableNames = tableNames.filter((name, index) => areReadInOrder[index]);
  const orderedQuery = sql`
    select newest.*
    from unnest(${orderedTableNames}::text[]) as range_table_name,
      unnest(${actions}::text[]) as range_action,
      lateral (${selectNewest(sql`table_name = range_table_name and action = range_action`)}) as newest`;
  const otherTableNames = tableNames.filter(name => !orderedTableNames.includes(name));
  const subjectIdArrays = otherTableNames
    .map(name => selectScopedSubjectIds(member, name))
    .filter(Boolean);
  return subjectIdArrays.length > 0
    ? [orderedQuery, selectForSubjects(join(subjectIdArrays, ' || '), otherTableNames)]
    : [orderedQuery];
}

/** Returns one keyset page of audit records, newest first, as `{items, nextCursor}`. */
export async function listAuditRecords(transaction, query) {
  const candidateQueries = await buildCandidateQueries(transaction, query);
  const rows = await transaction.queryRows(sql`
    select id, at, actor_id as "actorId", action, table_name as "tableName", subject_id as "subjectId",
      record_name as "recordName", employee_id as "employeeId",
      ${selectTextValues('old_values')} as "oldValues", ${selectTextValues('new_values')} as "newValues"
    from ((${join(candidateQueries, ') union all (')})) as candidates
    order by at desc, id desc
    limit ${query.limit + 1}`);

  return buildPage(rows, query.limit, row => [row.at, row.id]);
}
