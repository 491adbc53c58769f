import sql from 'sql-template-tag';
import {NEWEST_FIRST} from '../../database/listRecords.js';
import {selectFields} from '../../database/records.js';
import {buildAccessCondition, buildUserScopeCondition} from '../../database/scope.js';

export const taskTable = {
  name: 'tasks',
  module: 'tasks',
  columns: selectFields('tasks', [
    'id',
    'tenantId',
    'title',
    'description',
    'assigneeId',
    'dueDate',
    'priority',
    'status',
    'createdBy',
    'createdAt',
    'updatedAt',
  ]),
  buildScopeCondition: member =>
    buildUserScopeCondition(member, 'tasks', ['tasks.assignee_id', 'tasks.created_by']),
};

export const TASK_ORDERS = {
  newest: NEWEST_FIRST,
  dueDate: {
    columns: ['due_sort_date', 'id'],
    direction: 'asc',
    getCursorValues: task => [task.dueDate ?? 'infinity', task.id],
  },
};

export function summarizeTasks(transaction) {
  const {member} = transaction;
  return transaction.queryRow(sql`
    select count(*) as "openCount",
      count(*) filter (where assignee_id = ${member.userId}) as "ownOpenCount",
      count(*) filter (where due_sort_date < ${member.tenant.today}) as "overdueCount"
    from tasks
    where ${buildAccessCondition(member, taskTable)} and is_open`);
}
