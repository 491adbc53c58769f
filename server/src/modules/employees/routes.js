import {beginMemberRequest} from '../../database/beginRequest.js';
import {buildFilterConditions, listRecords} from '../../database/listRecords.js';
import {deleteRecord, lockRecord, updateRecord} from '../../database/records.js';
import {defineRoute} from '../../http/defineRoute.js';
import {createPageSchema} from '../../http/schemas.js';
import {insertWithCustomValues, mergeCustomValues} from '../customFields/values.js';
import {EMPLOYEES_BY_NAME} from '../directory/queries.js';
import {applyReinstatement, assertValidTermination} from './employeeRules.js';
import {insertEmployee} from './insertEmployee.js';
import {extractPay, upsertPay} from './pay.js';
import {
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

const listEmployees = defineRoute({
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
      conditions: buildFilterConditions(employeeTable, filters),
    });
    return {...page, items: page.items.map(row => presentEmployee(member, row))};
  },
});

const listDepartments = defineRoute({
  operationId: 'listDepartments',
  summary: 'List the departments of the employees in scope',
  method: 'get',
  path: '/employees/departments',
  access: 'employees:view',
  response: departmentListSchema,
  handler: async ({transaction}) => ({items: await countEmployeesByDepartment(transaction)}),
});

const getEmployee = defineRoute({
  operationId: 'getEmployee',
  summary: 'Get an employee',
  method: 'get',
  path: '/employees/{id}',
  access: 'employees:view',
  response: employeeSchema,
  handler: ({transaction, params}) => getPresentedEmployee(transaction, params.id),
});

const createEmployee = defineRoute({
  operationId: 'createEmployee',
  summary: 'Create an employee, linked to the member with the same e-mail address',
  method: 'post',
  path: '/employees',
  access: 'employees:create',
  body: employeeCreateSchema,
  response: employeeSchema,
  status: 201,
  changes: EMPLOYEE_COLLECTIONS,
  async handler({transaction, session, tenantId, now, body}) {
    async function insertAndRefreshMember() {
      const newId = await insertEmployee(transaction, body);
      // The new employee may be the caller or their direct report, which widens the caller's scope.
      await beginMemberRequest(transaction, session, tenantId, now);
      return newId;
    }
    const isCaller = newId => newId === transaction.member.employeeId;
    const id = await insertWithCustomValues(
      transaction,
      'employees',
      body.customFields,
      insertAndRefreshMember,
      isCaller,
    );
    return getPresentedEmployee(transaction, id);
  },
});

const updateEmployee = defineRoute({
  operationId: 'updateEmployee',
  summary: 'Change, terminate or reinstate an employee',
  method: 'patch',
  path: '/employees/{id}',
  access: 'employees:edit',
  body: employeeUpdateSchema,
  response: employeeSchema,
  changes: EMPLOYEE_COLLECTIONS,
  async handler({transaction, member, params, body}) {
    const {pay, fields} = extractPay(member, body);
    const employee = await lockRecord(transaction, employeeTable, params.id);
    const changes = applyReinstatement(employee, fields);
    assertValidTermination({...employee, ...changes});

    const values = await mergeCustomValues(transaction, 'employees', changes);
    await updateRecord(transaction, employeeTable, employee.id, values);
    if (pay) {
      await upsertPay(transaction, employee.id, pay);
    }
    // Read again, because the link changes after the update returns its row.
    return getPresentedEmployee(transaction, employee.id);
  },
});

const deleteEmployee = defineRoute({
  operationId: 'deleteEmployee',
  summary: 'Delete an employee on whom no record depends',
  method: 'delete',
  path: '/employees/{id}',
  access: 'employees:delete',
  changes: EMPLOYEE_COLLECTIONS,
  handler: ({transaction, params}) => deleteRecord(transaction, employeeTable, params.id),
});

export const routes = [
  listEmployees,
  listDepartments,
  getEmployee,
  createEmployee,
  updateEmployee,
  deleteEmployee,
];
