import {runTransaction} from '../database/transaction.js';
import {listPendingOrders} from '../modules/subscription/operatorQueries.js';
import {runDatabaseCommand} from './runDatabaseCommand.js';

await runDatabaseCommand(async ({pool}) => {
  const orders = await runTransaction(pool, listPendingOrders);
  console.table(orders.length > 0 ? orders : 'No order is pending');
});
