import sql, {join, raw} from 'sql-template-tag';
import {buildListCondition} from '../../database/listRecords.js';
import {hasPermission} from '../../permissions.js';
import {accountTable} from '../accounts/queries.js';
import {assetTable} from '../assets/queries.js';
import {employeeTable} from '../employees/queries.js';
import {leadTable} from '../leads/queries.js';
import {ledgerTable} from '../ledger/queries.js';
import {projectTable} from '../projects/queries.js';
import {taskTable} from '../tasks/queries.js';
import {ticketTable} from '../tickets/queries.js';

/** `conditions` leave out the rows that every new tenant has. */
const SETUP_TABLES = [
  {name: 'roles', module: 'roles', conditions: [sql`not system`]},
  {
    name: 'memberships',
    module: 'members',
    conditions: [sql`user_id is distinct from app.get_user_id()`],
  },
  employeeTable,
  leadTable,
  accountTable,
  projectTable,
  taskTable,
  ticketTable,
  assetTable,
  ledgerTable,
];

export const SETUP_MODULES = SETUP_TABLES.map(table => table.module);

async function buildRecordCheck(transaction, table) {
  const condition = await buildListCondition(transaction, table, {conditions: table.conditions});
  return sql`exists (select from ${raw(table.name)} where ${condition})`;
}

/** Returns the module of each setup table in which the member can see a record. */
export async function listPopulatedModules(transaction) {
  const {member} = transaction;
  const tables = SETUP_TABLES.filter(table => hasPermission(member, `${table.module}:view`));
  const checks = await Promise.all(tables.map(table => buildRecordCheck(transaction, table)));
  if (checks.length === 0) {
    return [];
  }
  const {results} = await transaction.queryRow(sql`select array[${join(checks)}] as results`);
  return tables.filter((table, index) => results[index]).map(table => table.module);
}
