import {listRecordsAsJson} from '../../database/listRecords.js';
import {deleteRecord, getRecord} from '../../database/records.js';
import {defineRoute} from '../../http/defineRoute.js';
import {createPageSchema} from '../../http/schemas.js';
import {assertFullScope} from '../../permissions.js';
import {createPayrollExpense} from './payrollExpense.js';
import {buildLedgerConditions, ENTRIES_BY_DATE, ledgerTable, listSuggestions} from './queries.js';
import {
  ledgerEntryCreateSchema,
  ledgerEntrySchema,
  ledgerEntryUpdateSchema,
  ledgerListQuerySchema,
  ledgerSuggestionsSchema,
  payrollExpenseCreateSchema,
} from './schemas.js';
import {totalRoutes} from './totalRoutes.js';
import {createLedgerEntry, updateLedgerEntry} from './writeLedgerEntry.js';

const listLedgerEntriesRoute = defineRoute({
  operationId: 'listLedgerEntries',
  summary: 'List ledger entries, latest date first',
  method: 'get',
  path: '/ledger',
  access: 'ledger:view',
  query: ledgerListQuerySchema,
  response: createPageSchema(ledgerEntrySchema),
  handler({transaction, query: {limit, cursor, search, ...filters}}) {
    return listRecordsAsJson(transaction, ledgerTable, {
      limit,
      cursor,
      search,
      order: ENTRIES_BY_DATE,
      conditions: buildLedgerConditions(filters),
    });
  },
});

const getLedgerSuggestionsRoute = defineRoute({
  operationId: 'getLedgerSuggestions',
  summary: 'Get the accounts and categories in use, the most used first',
  method: 'get',
  path: '/ledger/suggestions',
  access: 'ledger:view',
  response: ledgerSuggestionsSchema,
  handler: ({transaction}) => listSuggestions(transaction),
});

const getLedgerEntryRoute = defineRoute({
  operationId: 'getLedgerEntry',
  summary: 'Get a ledger entry',
  method: 'get',
  path: '/ledger/{id}',
  access: 'ledger:view',
  response: ledgerEntrySchema,
  handler: ({transaction, params}) => getRecord(transaction, ledgerTable, params.id),
});

const createLedgerEntryRoute = defineRoute({
  operationId: 'createLedgerEntry',
  summary: "Record income or an expense, dated the tenant's today by default",
  method: 'post',
  path: '/ledger',
  access: 'ledger:create',
  body: ledgerEntryCreateSchema,
  response: ledgerEntrySchema,
  status: 201,
  changes: ['ledger'],
  handler: ({transaction, body}) => createLedgerEntry(transaction, body),
});

const updateLedgerEntryRoute = defineRoute({
  operationId: 'updateLedgerEntry',
  summary: 'Change a ledger entry',
  method: 'patch',
  path: '/ledger/{id}',
  access: 'ledger:edit',
  body: ledgerEntryUpdateSchema,
  response: ledgerEntrySchema,
  changes: ['ledger'],
  handler: ({transaction, params, body}) => updateLedgerEntry(transaction, params.id, body),
});

const deleteLedgerEntryRoute = defineRoute({
  operationId: 'deleteLedgerEntry',
  summary: 'Delete a ledger entry',
  method: 'delete',
  path: '/ledger/{id}',
  access: 'ledger:delete',
  changes: ['ledger'],
  handler: ({transaction, params}) => deleteRecord(transaction, ledgerTable, params.id),
});

const recordPayrollExpenseRoute = defineRoute({
  operationId: 'recordPayrollExpense',
  summary: 'Record a finalised payroll run as one expense; also needs payroll:view with scope all',
  method: 'post',
  path: '/payroll/{id}/record-expense',
  access: 'ledger:create',
  body: payrollExpenseCreateSchema,
  response: ledgerEntrySchema,
  status: 201,
  changes: ['ledger'],
  handler({transaction, member, params, body}) {
    assertFullScope(member, 'payroll:view');
    return createPayrollExpense(transaction, params.id, body);
  },
});

export const routes = [
  listLedgerEntriesRoute,
  getLedgerSuggestionsRoute,
  ...totalRoutes,
  getLedgerEntryRoute,
  createLedgerEntryRoute,
  updateLedgerEntryRoute,
  deleteLedgerEntryRoute,
  recordPayrollExpenseRoute,
];
