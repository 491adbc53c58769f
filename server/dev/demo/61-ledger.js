import {format, parseISO, subMonths} from 'date-fns';
import {readBody} from '../scriptedServer.js';

const CURRENT = 'Current account';
const CARD = 'Company card';

// One factor for each month, oldest first. It scales the entries that vary with trade.
const TRADE_FACTORS = [0.86, 0.97, 0.82, 1.09, 1.24, 1.02];

// Each entry is [dayOfMonth, kind, amount, account, category, memo].
const VARIABLE_ENTRIES = [
  [1, 'income', 48600, CURRENT, 'Design fees', 'Concept design invoices'],
  [4, 'expense', 1284.6, CARD, 'Travel', 'Site visits and fuel'],
  [6, 'income', 92400, CURRENT, 'Fit-out work', 'Stage payments'],
  [8, 'expense', 21870.45, CURRENT, 'Materials', 'Timber and sheet goods'],
  [12, 'income', 1860, 'Showroom till', 'Furniture sales', 'Showroom sales'],
  [15, 'expense', 16400, CURRENT, 'Subcontractors', 'Flooring and decorating'],
  [18, 'income', 76250, CURRENT, 'Fit-out work', 'Completion invoices'],
  [21, 'expense', 212.8, 'Showroom till', 'Office', 'Stationery and refreshments'],
  [24, 'income', 61300, CURRENT, 'Design fees', 'Technical design invoices'],
];
const FIXED_ENTRIES = [
  [1, 'expense', 11500, CURRENT, 'Rent', 'Studio and workshop'],
  [3, 'expense', 2140, CARD, 'Software', 'Design software licences'],
];
const SALARIES_ENTRY = [28, 'expense', 188400, CURRENT, 'Payroll', 'Salaries'];

function listMonthEntries(tradeFactor, hasPayrollRun) {
  const variableEntries = VARIABLE_ENTRIES.map(([day, kind, amount, ...labels]) => [
    day,
    kind,
    amount * tradeFactor,
    ...labels,
  ]);
  return [...FIXED_ENTRIES, ...variableEntries, ...(hasPayrollRun ? [] : [SALARIES_ENTRY])];
}

export async function seedData({server, clients, tenant, today}) {
  const {rows: runs} = await server.dependencies.pool.query(
    `select id, to_char(period_end, 'YYYY-MM') as month from payroll_runs
     where tenant_id = $1 and status = 'finalised'`,
    [tenant.id],
  );

  for (const [index, tradeFactor] of TRADE_FACTORS.entries()) {
    const month = format(subMonths(parseISO(today), TRADE_FACTORS.length - 1 - index), 'yyyy-MM');
    const hasPayrollRun = runs.some(run => run.month === month);
    const entries = listMonthEntries(tradeFactor, hasPayrollRun);
    for (const [day, kind, amount, account, category, memo] of entries) {
      const date = `${month}-${String(day).padStart(2, '0')}`;
      if (date <= today) {
        const entry = {kind, amount: amount.toFixed(2), account, category, date, memo};
        await readBody(clients.accountant.post('/ledger', entry));
      }
    }
  }

  for (const run of runs) {
    await readBody(clients.admin.post(`/payroll/${run.id}/record-expense`, {account: CURRENT}));
  }
}
