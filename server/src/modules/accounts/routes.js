import {buildFilterConditions, listRecordsAsJson} from '../../database/listRecords.js';
import {BY_NAME} from '../../database/orders.js';
import {deleteRecord, getRecord, insertRecord, updateRecord} from '../../database/records.js';
import {defineRoute} from '../../http/defineRoute.js';
import {createListQuerySchema, createPageSchema} from '../../http/schemas.js';
import {insertWithCustomValues, mergeCustomValues} from '../customFields/values.js';
import {listDirectoryNames} from '../directory/nameDirectories.js';
import {accountDirectoryTable, accountTable} from './queries.js';
import {
  accountCreateSchema,
  accountListQuerySchema,
  accountSchema,
  accountUpdateSchema,
  directoryAccountSchema,
} from './schemas.js';

const listAccountsRoute = defineRoute({
  operationId: 'listAccounts',
  summary: 'List customer accounts by name',
  method: 'get',
  path: '/accounts',
  access: 'accounts:view',
  query: accountListQuerySchema,
  response: createPageSchema(accountSchema),
  handler({transaction, query: {limit, cursor, search, ...filters}}) {
    const conditions = buildFilterConditions(accountTable, filters);
    return listRecordsAsJson(transaction, accountTable, {
      limit,
      cursor,
      search,
      order: BY_NAME,
      conditions,
    });
  },
});

const listAccountNamesRoute = defineRoute({
  operationId: 'listAccountNames',
  summary:
    'List the names of accounts; empty unless the role views accounts, leads, projects or tickets',
  method: 'get',
  path: '/directory/accounts',
  access: 'member',
  query: createListQuerySchema(),
  response: createPageSchema(directoryAccountSchema),
  handler: ({transaction, query}) => listDirectoryNames(transaction, accountDirectoryTable, query),
});

const getAccountRoute = defineRoute({
  operationId: 'getAccount',
  summary: 'Get a customer account',
  method: 'get',
  path: '/accounts/{id}',
  access: 'accounts:view',
  response: accountSchema,
  handler: ({transaction, params}) => getRecord(transaction, accountTable, params.id),
});

const createAccountRoute = defineRoute({
  operationId: 'createAccount',
  summary: 'Create a customer account',
  method: 'post',
  path: '/accounts',
  access: 'accounts:create',
  body: accountCreateSchema,
  response: accountSchema,
  status: 201,
  changes: ['accounts', 'directory'],
  handler: ({transaction, body}) =>
    insertWithCustomValues(transaction, 'accounts', body.customFields, () =>
      insertRecord(transaction, accountTable, body),
    ),
});

const updateAccountRoute = defineRoute({
  operationId: 'updateAccount',
  summary: 'Change a customer account',
  method: 'patch',
  path: '/accounts/{id}',
  access: 'accounts:edit',
  body: accountUpdateSchema,
  response: accountSchema,
  changes: ['accounts', 'directory', 'leads', 'projects', 'tickets'],
  async handler({transaction, params, body}) {
    const values = await mergeCustomValues(transaction, 'accounts', body);
    return updateRecord(transaction, accountTable, params.id, values);
  },
});

const deleteCustomerAccountRoute = defineRoute({
  operationId: 'deleteCustomerAccount',
  summary: 'Delete a customer account that no lead, project or ticket names',
  method: 'delete',
  path: '/accounts/{id}',
  access: 'accounts:delete',
  changes: ['accounts', 'directory'],
  handler: ({transaction, params}) => deleteRecord(transaction, accountTable, params.id),
});

export const routes = [
  listAccountsRoute,
  listAccountNamesRoute,
  getAccountRoute,
  createAccountRoute,
  updateAccountRoute,
  deleteCustomerAccountRoute,
];
