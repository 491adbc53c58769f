import {listRecords} from '../../database/listRecords.js';
import {BY_NAME, NEWEST_FIRST} from '../../database/orders.js';
import {buildFirstMatchesCondition} from '../../database/search.js';
import {getScope} from '../../permissions.js';
import {accountTable} from '../accounts/queries.js';
import {accountSchema} from '../accounts/schemas.js';
import {assetTable} from '../assets/queries.js';
import {assetListItemSchema} from '../assets/schemas.js';
import {EMPLOYEES_BY_NAME} from '../directory/queries.js';
import {employeeTable, presentEmployee} from '../employees/queries.js';
import {employeeSchema} from '../employees/schemas.js';
import {leadTable} from '../leads/queries.js';
import {leadSchema} from '../leads/schemas.js';
import {projectTable} from '../projects/queries.js';
import {projectSchema} from '../projects/schemas.js';
import {taskTable} from '../tasks/queries.js';
import {taskSchema} from '../tasks/schemas.js';
import {TICKETS_BY_NUMBER, ticketTable} from '../tickets/queries.js';
import {ticketListItemSchema} from '../tickets/schemas.js';

export const GROUP_SIZE = 5;

/** Each `order` is the default of the module's list, so that a group's `nextCursor` continues there. */
export const SEARCH_SOURCES = [
  {
    table: employeeTable,
    order: EMPLOYEES_BY_NAME,
    schema: employeeSchema,
    presentRecord: presentEmployee,
  },
  {table: leadTable, order: NEWEST_FIRST, schema: leadSchema},
  {table: accountTable, order: BY_NAME, schema: accountSchema},
  {table: projectTable, order: NEWEST_FIRST, schema: projectSchema},
  {table: taskTable, order: NEWEST_FIRST, schema: taskSchema},
  {table: ticketTable, order: TICKETS_BY_NUMBER, schema: ticketListItemSchema},
  {table: assetTable, order: BY_NAME, schema: assetListItemSchema},
];

async function listFirstMatches(transaction, table, {search, order}) {
  if (getScope(transaction.member, table.module) !== 'all') {
    return listRecords(transaction, table, {limit: GROUP_SIZE, search, order});
  }
  // The extra row tells `listRecords` that a next page exists.
  const condition = await buildFirstMatchesCondition(transaction, table, {
    search,
    order,
    rowCount: GROUP_SIZE + 1,
  });
  return listRecords(transaction, table, {
    limit: GROUP_SIZE,
    order,
    conditions: [condition],
    isPrepared: true,
  });
}

export async function searchSource(transaction, {table, order, presentRecord}, search) {
  const page = await listFirstMatches(transaction, table, {search, order});
  const items = presentRecord
    ? page.items.map(record => presentRecord(transaction.member, record))
    : page.items;
  return [table.module, {...page, items}];
}
