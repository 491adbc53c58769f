// A bank statement has no column of "Income" and "Expense". It has signed amounts, or one column
// for money in and one for money out.
import {buildWordKey, listHeadingKeys} from './headings.js';

const AMOUNT_KEYS = ['amount', 'value'];
const INCOME_KEYS = ['moneyin', 'paidin', 'credit', 'creditamount', 'deposit', 'deposits'];
const EXPENSE_KEYS = ['moneyout', 'paidout', 'debit', 'debitamount', 'withdrawal', 'withdrawals'];
const KIND_KEYS = [
  'type',
  'kind',
  'incomeorexpense',
  'incomeexpense',
  'transactiontype',
  'entrytype',
];
const NEGATIVE_PATTERN = /^\D*[-−(]\D*\d/;

const isNonZero = cell => /[1-9]/.test(cell ?? '');
const isNegative = cell => NEGATIVE_PATTERN.test(cell ?? '');

function removeSign(cell) {
  if (typeof cell === 'number') {
    return Math.abs(cell);
  }
  return isNegative(cell) ? cell.replace(/^(\D*)[-−(]/, '$1').replace(/\)$/, '') : cell;
}

function findColumnIndex({headings}, keys) {
  return headings.findIndex(heading => listHeadingKeys(heading).some(key => keys.includes(key)));
}

function hasKindColumn(sheet) {
  const index = findColumnIndex(sheet, KIND_KEYS);
  return sheet.rows.some(({cells}) => ['income', 'expense'].includes(buildWordKey(cells[index])));
}

/** The new columns come first, so that they are matched before a bank's own "Type" of codes. */
function replaceColumns(sheet, indexes, newHeadings, buildNewCells) {
  const omitReplaced = cells => cells.filter((cell, index) => !indexes.includes(index));
  return {
    ...sheet,
    headings: [...newHeadings, ...omitReplaced(sheet.headings)],
    rows: sheet.rows.map(row => ({
      ...row,
      cells: [
        ...buildNewCells(indexes.map(index => row.cells[index] ?? '')),
        ...omitReplaced(row.cells),
      ],
    })),
  };
}

/** A row with both amounts or with neither gets no type, which is reported as a problem. */
function joinMoneyColumns(sheet, incomeIndex, expenseIndex) {
  // Some banks write all money out as negative. A lone negative amount is a reversal, and stays.
  const isExpenseSigned = sheet.rows.every(
    ({cells}) => !isNonZero(cells[expenseIndex]) || isNegative(cells[expenseIndex]),
  );
  const headings = ['Type (money in or out)', 'Amount (money in or out)'];
  return replaceColumns(sheet, [incomeIndex, expenseIndex], headings, ([income, expense]) => {
    if (isNonZero(income) === isNonZero(expense)) {
      return ['', income];
    }
    return isNonZero(income)
      ? ['Income', income]
      : ['Expense', isExpenseSigned ? removeSign(expense) : expense];
  });
}

function splitSignedColumn(sheet, amountIndex) {
  const headings = ["Type (from the amount's sign)", sheet.headings[amountIndex]];
  return replaceColumns(sheet, [amountIndex], headings, ([amount]) => [
    isNegative(amount) ? 'Expense' : 'Income',
    removeSign(amount),
  ]);
}

/**
 * Gives a bank statement the Type and Amount columns of the ledger. Any other sheet is returned as it is.
 * @param {import('./parseSheet.js').Sheet} sheet
 */
export function convertStatementColumns(sheet) {
  if (hasKindColumn(sheet)) {
    return sheet;
  }
  const [incomeIndex, expenseIndex, amountIndex] = [INCOME_KEYS, EXPENSE_KEYS, AMOUNT_KEYS].map(
    keys => findColumnIndex(sheet, keys),
  );
  if (incomeIndex >= 0 && expenseIndex >= 0) {
    return joinMoneyColumns(sheet, incomeIndex, expenseIndex);
  }
  const isSigned = sheet.rows.some(({cells}) => isNegative(cells[amountIndex]));
  return isSigned ? splitSignedColumn(sheet, amountIndex) : sheet;
}
