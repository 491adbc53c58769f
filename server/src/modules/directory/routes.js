import {z} from 'zod';
import {buildFilterConditions, listRecords} from '../../database/listRecords.js';
import {defineRoute} from '../../http/defineRoute.js';
import {booleanFilterSchema, createListQuerySchema, createPageSchema} from '../../http/schemas.js';
import {
  buildEmployeeNameSearchCondition,
  employeeDirectoryTable,
  EMPLOYEES_BY_NAME,
  listDirectoryMembers,
} from './queries.js';
import {directoryEmployeeSchema, directoryMemberSchema} from './schemas.js';

const listMemberNamesRoute = defineRoute({
  operationId: 'listMemberNames',
  summary: 'List the names of all present and former members',
  method: 'get',
  path: '/directory/members',
  access: 'member',
  response: z.object({items: z.array(directoryMemberSchema)}),
  handler: async ({transaction}) => ({items: await listDirectoryMembers(transaction)}),
});

const listEmployeeNamesRoute = defineRoute({
  operationId: 'listEmployeeNames',
  summary: 'List the names of employees',
  method: 'get',
  path: '/directory/employees',
  access: 'member',
  query: createListQuerySchema({isTerminated: booleanFilterSchema}),
  response: createPageSchema(directoryEmployeeSchema),
  handler({transaction, query: {limit, cursor, search, ...filters}}) {
    const conditions = buildFilterConditions(employeeDirectoryTable, filters);
    if (search) {
      conditions.push(buildEmployeeNameSearchCondition(search));
    }
    return listRecords(transaction, employeeDirectoryTable, {
      limit,
      cursor,
      order: EMPLOYEES_BY_NAME,
      conditions,
    });
  },
});

export const routes = [listMemberNamesRoute, listEmployeeNamesRoute];
