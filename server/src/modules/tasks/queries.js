import sql from 'sql-template-tag';
import {buildFilterConditions, listRecords} from '../../database/listRecords.js';
import {NEWEST_FIRST} from '../../database/orders.js';
import {selectFields} from '../../database/records.js';
import {buildAccessCondition, buildUserScopeCondition} from '../../database/scope.js';
import {selectDirectoryName} from '../directory/nameDirectories.js';

const NEXT_TASK_COUNT = 3;

export const taskTable = {
  name: 'tasks',
  module: 'tasks',
  columns: sql`
    ${selectFields('tasks', [
      'id',
      'tenantId',
      'title',
      'description',
      'projectId',
      'assigneeId',
      'dueDate',
      'priority',
      'status',
      'createdBy',
      'createdAt',
      'updatedAt',
    ])},
    ${selectDirectoryName('project_directory', 'tasks.project_id')} as "projectName"`,
  buildScopeCondition: member =>
    buildUserScopeCondition(member, 'tasks', ['tasks.assignee_id', 'tasks.created_by']),
};

export const TASK_ORDERS = {
  newest: NEWEST_FIRST,
  dueDate: {
    columns: ['due_sort_date', 'created_at', 'id'],
    direction: 'asc',
    getCursorValues: task => [task.dueDate ?? 'infinity', task.createdAt, task.id],
  },
};

export function buildOverdueCondition(member) {
  return sql`tasks.is_open and tasks.due_sort_date < ${member.tenant.today}`;
}

function countOpenTasks(transaction) {
  const {member} = transaction;
  return transaction.queryRow(sql`
    select count(*) as "openCount",
      count(*) filter (where assignee_id = ${member.userId}) as "ownOpenCount",
      count(*) filter (where ${buildOverdueCondition(member)}) as "overdueCount"
    from tasks
    where ${buildAccessCondition(member, taskTable)} and is_open`);
}

/** The task counts, with the member's open tasks that are due first. */
export async function summarizeTasks(transaction) {
  const filters = {assigneeId: transaction.member.userId, isOpen: true};
  const [counts, {items}] = await Promise.all([
    countOpenTasks(transaction),
    listRecords(transaction, taskTable, {
      limit: NEXT_TASK_COUNT,
      order: TASK_ORDERS.dueDate,
      conditions: buildFilterConditions(taskTable, filters),
    }),
  ]);
  return {...counts, nextTasks: items};
}
