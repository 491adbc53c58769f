import {readBody} from './factories.js';

export const EXPENSE = {kind: 'expense', amount: '50', account: 'Bank', category: 'Supplies'};

export function createLedgerEntry(client, fields = {}) {
  return readBody(client.post('/ledger', {...EXPENSE, ...fields}));
}
