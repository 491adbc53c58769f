import {listRecords} from '../../database/listRecords.js';
import {deleteRecord} from '../../database/records.js';
import {defineRoute} from '../../http/defineRoute.js';
import {createPageSchema} from '../../http/schemas.js';
import {EMPLOYEES_BY_NAME} from '../directory/queries.js';
import {
  buildEmployeeConditions,
  countEmployeesByDepartment,
  EMPLOYEE_COLLECTIONS,
  employeeTable,
  getPresentedEmployee,
  presentEmployee,
} from './queries.js';
import {
  departmentListSchema,
  employeeCreateSchema,
  employeeListQuerySchema,
  employeeSchema,
  employeeUpdateSchema,
} from './schemas.js';
import {createEmployee, updateEmployee} from './writeEmployee.js';

const listEmployeesRoute = defineRoute({
  operationId: 'listEmployees',
  summary: 'List employees by name',
  method: 'get',
  path: '/employees',
  access: 'employees:view',
  query: employeeListQuerySchema,
  response: createPageSchema(employeeSchema),
  async handler({transaction, member, query: {limit, cursor, search, ...filters}}) {
    const page = await listRecords(transaction, employeeTable, {
      limit,
      cursor,
      search,
      order: EMPLOYEES_BY_NAME,
      conditions: buildEmployeeConditions(filters),
    });
    return {...page, items: page.items.map(row => presentEmployee(member, row))};
  },
});

const listDepartmentsRoute = defineRoute({
  operationId: 'listDepartments',
  summary: 'List the departments of the employees in scope',
  method: 'get',
  path: '/employees/departments',
  access: 'employees:view',
  response: departmentListSchema,
  handler: async ({transaction}) => ({items: await countEmployeesByDepartment(transaction)}),
});

const getEmployeeRoute = defineRoute({
  operationId: 'getEmployee',
  summary: 'Get an employee',
  method: 'get',
  path: '/employees/{id}',
  access: 'employees:view',
  response: employeeSchema,
  handler: ({transaction, params}) => getPresentedEmployee(transaction, params.id),
});

const createEmployeeRoute = defineRoute({
  operationId: 'createEmployee',
  summary: 'Create an employee, linked to the member with the same e-mail address',
  method: 'post',
  path: '/employees',
  access: 'employees:create',
  body: employeeCreateSchema,
  response: employeeSchema,
  status: 201,
  changes: EMPLOYEE_COLLECTIONS,
  handler: ({transaction, body, session, tenantId, now}) =>
    createEmployee(transaction, body, {session, tenantId, now}),
});

const updateEmployeeRoute = defineRoute({
  operationId: 'updateEmployee',
  summary: 'Change, terminate or reinstate an employee',
  method: 'patch',
  path: '/employees/{id}',
  access: 'employees:edit',
  body: employeeUpdateSchema,
  response: employeeSchema,
  changes: EMPLOYEE_COLLECTIONS,
  handler: ({transaction, params, body}) => updateEmployee(transaction, params.id, body),
});

const deleteEmployeeRoute = defineRoute({
  operationId: 'deleteEmployee',
  summary: 'Delete an employee on whom no record depends',
  method: 'delete',
  path: '/employees/{id}',
  access: 'employees:delete',
  changes: EMPLOYEE_COLLECTIONS,
  handler: ({transaction, params}) => deleteRecord(transaction, employeeTable, params.id),
});

export const routes = [
  listEmployeesRoute,
  listDepartmentsRoute,
  getEmployeeRoute,
  createEmployeeRoute,
  updateEmployeeRoute,
  deleteEmployeeRoute,
];
