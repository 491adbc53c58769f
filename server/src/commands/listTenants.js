import {runTransaction} from '../database/transaction.js';
import {listAllTenants} from '../modules/subscription/operatorQueries.js';
import {runDatabaseCommand} from './runDatabaseCommand.js';

const COLUMNS = [
  'id',
  'name',
  'plan',
  'planStatus',
  'planExpiresOn',
  'seatsUsed',
  'seatLimit',
  'parentTenantId',
];

await runDatabaseCommand(async ({pool}) => {
  const tenants = await runTransaction(pool, listAllTenants);
  console.table(tenants.length > 0 ? tenants : 'There are no tenants', COLUMNS);
});
