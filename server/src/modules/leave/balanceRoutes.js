import {buildFilterConditions, listRecords} from '../../database/listRecords.js';
import {HIGHEST_SEQUENCE_FIRST} from '../../database/orders.js';
import {getRecord} from '../../database/records.js';
import {defineRoute} from '../../http/defineRoute.js';
import {createListQuerySchema, createPageSchema} from '../../http/schemas.js';
import {adjustBalance, balanceEntryTable} from './balanceEntries.js';
import {
  adjustmentSchema,
  balanceEntryListQuerySchema,
  balanceEntrySchema,
  employeeBalanceSchema,
} from './balanceSchemas.js';
import {
  BALANCES_BY_NAME,
  buildEmployeeSearchConditions,
  buildNotLeftCondition,
  employeeBalanceTable,
} from './leaveEmployees.js';

const listLeaveBalancesRoute = defineRoute({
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

const getLeaveBalanceRoute = defineRoute({
  operationId: 'getLeaveBalance',
  summary: "Get an employee's balance and pending days",
  method: 'get',
  path: '/leave/balances/{employeeId}',
  access: 'leave:view',
  response: employeeBalanceSchema,
  handler: ({transaction, params}) =>
    getRecord(transaction, employeeBalanceTable, params.employeeId),
});

const listLeaveBalanceEntriesRoute = defineRoute({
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

const adjustLeaveBalanceRoute = defineRoute({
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
  handler: ({transaction, body}) => adjustBalance(transaction, body),
});

export const balanceRoutes = [
  listLeaveBalancesRoute,
  getLeaveBalanceRoute,
  listLeaveBalanceEntriesRoute,
  adjustLeaveBalanceRoute,
];
