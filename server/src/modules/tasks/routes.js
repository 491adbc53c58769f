import sql from 'sql-template-tag';
import {buildFilterConditions, listRecordsAsJson} from '../../database/listRecords.js';
import {deleteRecord, getRecord} from '../../database/records.js';
import {defineRoute} from '../../http/defineRoute.js';
import {createPageSchema} from '../../http/schemas.js';
import {buildOverdueCondition, TASK_ORDERS, taskTable} from './queries.js';
import {taskCreateSchema, taskListQuerySchema, taskSchema, taskUpdateSchema} from './schemas.js';
import {createTask, updateTask} from './writeTask.js';

const listTasksRoute = defineRoute({
  operationId: 'listTasks',
  summary: 'List tasks, newest first or by due date',
  method: 'get',
  path: '/tasks',
  access: 'tasks:view',
  query: taskListQuerySchema,
  response: createPageSchema(taskSchema),
  handler({
    transaction,
    member,
    query: {limit, cursor, search, sort = 'newest', isOverdue, ...filters},
  }) {
    const conditions = buildFilterConditions(taskTable, filters);
    if (isOverdue !== undefined) {
      const overdueCondition = buildOverdueCondition(member);
      conditions.push(isOverdue ? overdueCondition : sql`not (${overdueCondition})`);
    }
    return listRecordsAsJson(transaction, taskTable, {
      limit,
      cursor,
      search,
      order: TASK_ORDERS[sort],
      conditions,
    });
  },
});

const getTaskRoute = defineRoute({
  operationId: 'getTask',
  summary: 'Get a task',
  method: 'get',
  path: '/tasks/{id}',
  access: 'tasks:view',
  response: taskSchema,
  handler: ({transaction, params}) => getRecord(transaction, taskTable, params.id),
});

const createTaskRoute = defineRoute({
  operationId: 'createTask',
  summary: 'Create a task, assigned to the caller by default',
  method: 'post',
  path: '/tasks',
  access: 'tasks:create',
  body: taskCreateSchema,
  response: taskSchema,
  status: 201,
  changes: ['tasks', 'projects'],
  handler: ({transaction, body}) => createTask(transaction, body),
});

const updateTaskRoute = defineRoute({
  operationId: 'updateTask',
  summary: 'Change a task',
  method: 'patch',
  path: '/tasks/{id}',
  access: 'tasks:edit',
  body: taskUpdateSchema,
  response: taskSchema,
  changes: ['tasks', 'projects'],
  handler: ({transaction, params, body}) => updateTask(transaction, params.id, body),
});

const deleteTaskRoute = defineRoute({
  operationId: 'deleteTask',
  summary: 'Delete a task',
  method: 'delete',
  path: '/tasks/{id}',
  access: 'tasks:delete',
  changes: ['tasks', 'projects'],
  handler: ({transaction, params}) => deleteRecord(transaction, taskTable, params.id),
});

export const routes = [
  listTasksRoute,
  getTaskRoute,
  createTaskRoute,
  updateTaskRoute,
  deleteTaskRoute,
];
