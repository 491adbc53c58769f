import sql from 'sql-template-tag';
import {buildFilterConditions, listRecords} from '../../database/listRecords.js';
import {HIGHEST_SEQUENCE_FIRST} from '../../database/orders.js';
import {getRecord, insertRecord, selectFields} from '../../database/records.js';
import {buildEmployeeScopeCondition} from '../../database/scope.js';
import {defineRoute} from '../../http/defineRoute.js';
import {createListQuerySchema, createPageSchema} from '../../http/schemas.js';
import {assertFullScope} from '../../permissions.js';
import {selectEmployeeName} from '../directory/nameDirectories.js';
import {
  adjustmentSchema,
  balanceEntryListQuerySchema,
  balanceEntrySchema,
  employeeBalanceSchema,
} from './balanceSchemas.js';
import {
  acquireLeaveLock,
  BALANCES_BY_NAME,
  buildEmployeeSearchConditions,
  buildNotLeftCondition,
  employeeBalanceTable,
  getLeaveEmployee,
} from './leaveEmployees.js';
import {createInsufficientBalanceError} from './leaveRules.js';

const requestOfEntry = sql`
  from leave_requests
  where (tenant_id, id) = (leave_balance_entries.tenant_id, leave_balance_entries.request_id)`;

const balanceEntryTable = {
  name: 'leave_balance_entries',
  module: 'leave',
  columns: sql`
    ${selectFields('leave_balance_entries', [
      'id',
      'sequenceNumber',
      'employeeId',
      'type',
      'kind',
      'reason',
      'requestId',
      'leaveYear',
      'createdBy',
      'createdAt',
    ])},
    ${selectEmployeeName('leave_balance_entries.employee_id')} as "employeeName",
    leave_balance_entries.days::float8,
    (select start_date ${requestOfEntry}) as "requestStart",
    (select end_date ${requestOfEntry}) as "requestEnd",
    (
      select (coalesce(sum(earlier.days), 0) + leave_balance_entries.days)::float8
      from leave_balance_entries as earlier
      where (earlier.tenant_id, earlier.employee_id, earlier.type)
          = (leave_balance_entries.tenant_id, leave_balance_entries.employee_id, leave_balance_entries.type)
        and earlier.sequence_number < leave_balance_entries.sequence_number
    ) as "balanceAfter"`,
  buildScopeCondition: member =>
    buildEmployeeScopeCondition(member, 'leave', 'leave_balance_entries.employee_id'),
};

const listLeaveBalances = defineRoute({
  operationId: 'listLeaveBalances',
  summary: 'List the balances and pending days of the employees who have not left, by name',
  method: 'get',
  path: '/leave/balances',
  access: 'leave:view',
  query: createListQuerySchema(),
  response: createPageSchema(employeeBalanceSchema),
  handler: ({transaction, member, query}) =>
    listRecords(transaction, employeeBalanceTable, {
      ...query,
      order: BALANCES_BY_NAME,
      conditions: [buildNotLeftCondition(member.tenant.today)],
    }),
});

const getLeaveBalance = defineRoute({
  operationId: 'getLeaveBalance',
  summary: "Get an employee's balance and pending days",
  method: 'get',
  path: '/leave/balances/{employeeId}',
  access: 'leave:view',
  response: employeeBalanceSchema,
  handler: ({transaction, params}) =>
    getRecord(transaction, employeeBalanceTable, params.employeeId),
});

const listLeaveBalanceEntries = defineRoute({
  operationId: 'listLeaveBalanceEntries',
  summary: 'List the history of balances, newest first',
  method: 'get',
  path: '/leave/history',
  access: 'leave:view',
  query: balanceEntryListQuerySchema,
  response: createPageSchema(balanceEntrySchema),
  handler: ({transaction, query: {limit, cursor, search, ...filters}}) =>
    listRecords(transaction, balanceEntryTable, {
      limit,
      cursor,
      order: HIGHEST_SEQUENCE_FIRST,
      conditions: [
        ...buildFilterConditions(balanceEntryTable, filters),
        ...buildEmployeeSearchConditions(balanceEntryTable.name, search),
      ],
    }),
});

const adjustLeaveBalance = defineRoute({
  operationId: 'adjustLeaveBalance',
  summary:
    'Add days to a balance or take them off, with a reason. The caller\'s own needs scope "all"',
  method: 'post',
  path: '/leave/adjustments',
  access: 'leave:approve',
  body: adjustmentSchema,
  response: balanceEntrySchema,
  status: 201,
  changes: ['leave', 'employees'],
  async handler({transaction, member, body}) {
    if (body.employeeId === member.employeeId) {
      assertFullScope(member, 'leave:approve');
    }
    await acquireLeaveLock(transaction);
    const {balance} = await getLeaveEmployee(transaction, body.employeeId);
    if (body.type === 'annual' && balance.annual + body.days < 0) {
      throw createInsufficientBalanceError(-body.days, balance.annual);
    }
    return insertRecord(transaction, balanceEntryTable, {...body, kind: 'adjustment'});
  },
});

export const balanceRoutes = [
  listLeaveBalances,
  getLeaveBalance,
  listLeaveBalanceEntries,
  adjustLeaveBalance,
];
