import {defineRoute} from '../../http/defineRoute.js';
import {
  balancesSchema,
  categoryTotalsSchema,
  ledgerTotalsQuerySchema,
  monthlyTotalsSchema,
} from './schemas.js';
import {getBalances, getCategoryTotals, getMonthlyTotals} from './totals.js';

const getLedgerBalancesRoute = defineRoute({
  operationId: 'getLedgerBalances',
  summary: 'Get income minus expense for each account',
  method: 'get',
  path: '/ledger/balances',
  access: 'ledger:view',
  query: ledgerTotalsQuerySchema,
  response: balancesSchema,
  handler: ({transaction, query}) => getBalances(transaction, query),
});

const getLedgerMonthlyTotalsRoute = defineRoute({
  operationId: 'getLedgerMonthlyTotals',
  summary: 'Get income and expense in total and for each month with an entry, oldest first',
  method: 'get',
  path: '/ledger/monthly-totals',
  access: 'ledger:view',
  query: ledgerTotalsQuerySchema,
  response: monthlyTotalsSchema,
  handler: ({transaction, query}) => getMonthlyTotals(transaction, query),
});

const getLedgerCategoryTotalsRoute = defineRoute({
  operationId: 'getLedgerCategoryTotals',
  summary: 'Get the total of each kind and category, largest first',
  method: 'get',
  path: '/ledger/category-totals',
  access: 'ledger:view',
  query: ledgerTotalsQuerySchema,
  response: categoryTotalsSchema,
  handler: ({transaction, query}) => getCategoryTotals(transaction, query),
});

export const totalRoutes = [
  getLedgerBalancesRoute,
  getLedgerMonthlyTotalsRoute,
  getLedgerCategoryTotalsRoute,
];
