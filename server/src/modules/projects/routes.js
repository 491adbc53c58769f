import {buildFilterConditions, listRecordsAsJson} from '../../database/listRecords.js';
import {NEWEST_FIRST} from '../../database/orders.js';
import {deleteRecord, getRecord} from '../../database/records.js';
import {defineRoute} from '../../http/defineRoute.js';
import {booleanFilterSchema, createListQuerySchema, createPageSchema} from '../../http/schemas.js';
import {insertWithCustomValues, mergeCustomValues} from '../customFields/values.js';
import {listDirectoryNames} from '../directory/nameDirectories.js';
import {buildProjectMemberCondition, projectDirectoryTable, projectTable} from './queries.js';
import {
  directoryProjectSchema,
  projectCreateSchema,
  projectListQuerySchema,
  projectSchema,
  projectUpdateSchema,
} from './schemas.js';
import {createProject, updateProject} from './writeProject.js';

const listProjectsRoute = defineRoute({
  operationId: 'listProjects',
  summary: 'List projects, newest first',
  method: 'get',
  path: '/projects',
  access: 'projects:view',
  query: projectListQuerySchema,
  response: createPageSchema(projectSchema),
  async handler({transaction, query: {limit, cursor, search, memberId, ...filters}}) {
    const conditions = buildFilterConditions(projectTable, filters);
    if (memberId) {
      conditions.push(buildProjectMemberCondition(memberId));
    }
    return listRecordsAsJson(transaction, projectTable, {
      limit,
      cursor,
      search,
      order: NEWEST_FIRST,
      conditions,
    });
  },
});

const listProjectNamesRoute = defineRoute({
  operationId: 'listProjectNames',
  summary: 'List the names of projects; empty unless the role views projects or tasks',
  method: 'get',
  path: '/directory/projects',
  access: 'member',
  query: createListQuerySchema({isOpen: booleanFilterSchema}),
  response: createPageSchema(directoryProjectSchema),
  handler: ({transaction, query}) => listDirectoryNames(transaction, projectDirectoryTable, query),
});

const getProjectRoute = defineRoute({
  operationId: 'getProject',
  summary: 'Get a project',
  method: 'get',
  path: '/projects/{id}',
  access: 'projects:view',
  response: projectSchema,
  handler: ({transaction, params}) => getRecord(transaction, projectTable, params.id),
});

const createProjectRoute = defineRoute({
  operationId: 'createProject',
  summary: 'Create a project, with the caller as its member by default',
  method: 'post',
  path: '/projects',
  access: 'projects:create',
  body: projectCreateSchema,
  response: projectSchema,
  status: 201,
  changes: ['projects', 'directory'],
  handler: ({transaction, body}) =>
    insertWithCustomValues(transaction, 'projects', body.customFields, () =>
      createProject(transaction, body),
    ),
});

const updateProjectRoute = defineRoute({
  operationId: 'updateProject',
  summary: 'Change a project; memberIds replaces its members',
  method: 'patch',
  path: '/projects/{id}',
  access: 'projects:edit',
  body: projectUpdateSchema,
  response: projectSchema,
  changes: ['projects', 'directory', 'tasks'],
  async handler({transaction, params, body}) {
    const values = await mergeCustomValues(transaction, 'projects', body);
    return updateProject(transaction, params.id, values);
  },
});

const deleteProjectRoute = defineRoute({
  operationId: 'deleteProject',
  summary: 'Delete a project that has no tasks',
  method: 'delete',
  path: '/projects/{id}',
  access: 'projects:delete',
  changes: ['projects', 'directory'],
  handler: ({transaction, params}) => deleteRecord(transaction, projectTable, params.id),
});

export const routes = [
  listProjectsRoute,
  listProjectNamesRoute,
  getProjectRoute,
  createProjectRoute,
  updateProjectRoute,
  deleteProjectRoute,
];
