import sql from 'sql-template-tag';
import {buildLabelConditions, listLabels} from '../../database/labels.js';
import {buildFilterConditions} from '../../database/listRecords.js';
import {selectFields} from '../../database/records.js';

export const ledgerTable = {
  name: 'ledger_entries',
  module: 'ledger',
  columns: sql`
    ${selectFields('ledger_entries', [
      'id',
      'tenantId',
      'kind',
      'account',
      'category',
      'date',
      'memo',
      'payrollRunId',
      'createdBy',
      'createdAt',
      'updatedAt',
    ])},
    ledger_entries.amount::text`,
};

export const ENTRIES_BY_DATE = {
  columns: ['date', 'created_at', 'id'],
  direction: 'desc',
  getCursorValues: entry => [entry.date, entry.createdAt, entry.id],
};

export function buildLedgerConditions({account, category, from, to, ...filters}) {
  return [
    ...buildFilterConditions(ledgerTable, filters),
    ...buildLabelConditions(ledgerTable, {account, category}),
    from && sql`ledger_entries.date >= ${from}`,
    to && sql`ledger_entries.date <= ${to}`,
  ].filter(Boolean);
}

export async function listSuggestions(transaction) {
  const [accounts, incomeCategories, expenseCategories] = await Promise.all([
    listLabels(transaction, ledgerTable, 'account'),
    listLabels(transaction, ledgerTable, 'category', sql`kind = 'income'`),
    listLabels(transaction, ledgerTable, 'category', sql`kind = 'expense'`),
  ]);
  return {accounts, incomeCategories, expenseCategories};
}
