import {z} from 'zod';
import {buildFilterConditions, listRecords} from '../../database/listRecords.js';
import {defineRoute} from '../../http/defineRoute.js';
import {
  booleanFilterSchema,
  createListQuerySchema,
  createPageSchema,
  idSchema,
} from '../../http/schemas.js';
import {
  buildEmployeeNameSearchCondition,
  employeeDirectoryTable,
  EMPLOYEES_BY_NAME,
  listDirectoryMembers,
} from './queries.js';

const directoryMemberSchema = z
  .object({userId: z.string(), displayName: z.string(), isActive: z.boolean()})
  .meta({id: 'DirectoryMember'});

const directoryEmployeeSchema = z
  .object({id: idSchema, fullName: z.string(), isTerminated: z.boolean()})
  .meta({id: 'DirectoryEmployee'});

const listMemberNames = defineRoute({
  operationId: 'listMemberNames',
  summary: 'List the names of all present and former members',
  method: 'get',
  path: '/directory/members',
  access: 'member',
  response: z.object({items: z.array(directoryMemberSchema)}),
  handler: async ({transaction}) => ({items: await listDirectoryMembers(transaction)}),
});

const listEmployeeNames = defineRoute({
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

export const routes = [listMemberNames, listEmployeeNames];
