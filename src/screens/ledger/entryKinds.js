import {formatAmount} from '../../utils/amounts';

export const ENTRY_KINDS = {
  income: {label: 'Income', pluralLabel: 'Income', sign: '+', tone: 'success'},
  expense: {label: 'Expense', pluralLabel: 'Expenses', sign: '−', tone: 'primary'},
};

export function formatSignedAmount({kind, amount}, tenant) {
  return `${ENTRY_KINDS[kind].sign}${formatAmount(amount, tenant)}`;
}
