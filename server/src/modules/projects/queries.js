import sql from 'sql-template-tag';
import {selectFields} from '../../database/records.js';
import {buildUserScopeCondition, hasLargeScope} from '../../database/scope.js';
import {getScope} from '../../permissions.js';
import {selectDirectoryName} from '../directory/nameDirectories.js';

const membersOfProject = sql`
  from project_members
  where (project_members.tenant_id, project_members.project_id) = (projects.tenant_id, projects.id)`;

// The policies of tasks apply, so the counts agree with the task list that the member sees.
const tasksOfProject = sql`
  from tasks where (tasks.tenant_id, tasks.project_id) = (projects.tenant_id, projects.id)`;

function buildCreatorCondition(member) {
  return buildUserScopeCondition(member, 'projects', ['projects.created_by']);
}

export const projectTable = {
  name: 'projects',
  module: 'projects',
  columns: sql`
    ${selectFields('projects', ['id', 'tenantId', 'name', 'description', 'accountId', 'status', 'dueDate', 'createdBy', 'customFields', 'createdAt', 'updatedAt'])},
    ${selectDirectoryName('account_directory', 'projects.account_id')} as "accountName",
    array(select user_id ${membersOfProject} order by user_id collate "C") as "memberIds",
    (select count(*) ${tasksOfProject}) as "taskCount",
    (select count(*) ${tasksOfProject} and not tasks.is_open) as "doneTaskCount"`,
  buildScopeCondition: member =>
    sql`${buildCreatorCondition(member)} or projects.id = any((select app.list_scoped_project_ids())::uuid[])`,
  chooseListTable: chooseProjectListTable,
  selectScopedRows: (member, maxCount) => sql`
    select from unnest((select app.list_scoped_project_ids(${maxCount})))
    union all
    select from projects where tenant_id = ${member.tenantId} and ${buildCreatorCondition(member)}`,
};

/** Leaves the scope to row-level security, whose filter no index serves, so the planner scans in sort order. */
const largeScopeProjectTable = {...projectTable, buildScopeCondition: () => sql`true`};

/** Returns the definition of projects that lists a page of the member's scope fastest. */
async function chooseProjectListTable(transaction) {
  const isLargeScope =
    getScope(transaction.member, 'projects') !== 'all' &&
    (await hasLargeScope(transaction, projectTable));
  return isLargeScope ? largeScopeProjectTable : projectTable;
}

export const projectDirectoryTable = {
  name: 'project_directory',
  module: 'directory',
  columns: selectFields('project_directory', ['id', 'name', 'isOpen']),
};

export function buildProjectMemberCondition(userId) {
  return sql`exists (select ${membersOfProject} and user_id = ${userId})`;
}

export function insertProjectMembers(transaction, projectId, userIds) {
  return transaction.execute(sql`
    insert into project_members (project_id, user_id)
    select ${projectId}, unnest(${userIds}::text[])
    on conflict do nothing`);
}

export function deleteOtherProjectMembers(transaction, projectId, retainedUserIds) {
  return transaction.execute(sql`
    delete from project_members
    where tenant_id = ${transaction.member.tenantId} and project_id = ${projectId}
      and user_id <> all(${retainedUserIds})`);
}
