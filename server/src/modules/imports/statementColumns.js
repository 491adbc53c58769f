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
export const STATEMENT_HEADING_KEYS = [...INCOME_KEYS, ...EXPENSE_KEYS];

const KIND_PATTERN = /^(income|expense)$/i;
const LEADING_MINUS_PATTERN = /^([^-−–(\d]*)[-−–(](?=\D*\d)/;
// The digit excludes "18.-", which is a whole amount.
const TRAILING_MINUS_PATTERN = /(?<=\d)\s?([-−–]|dr\.?)$/i;
const TRAILING_PLUS_PATTERN = /(?<=\d)\s?(\+|cr\.?)$/i;
const BALANCE_LABEL_PATTERN =
  /^((opening|closing|beginning|starting|ending) balance|(balance )?(brought|carried) forward)/i;

const BALANCE_PROBLEM = {code: 'balance_row', detail: 'the row holds a balance, not a payment'};
const TWO_AMOUNTS_PROBLEM = {code: 'two_amounts', detail: 'the row has money in and money out'};

const isNonZero = cell => /[1-9]/.test(cell ?? '');
const isNegative = (cell = '') =>
  LEADING_MINUS_PATTERN.test(cell) || TRAILING_MINUS_PATTERN.test(cell);

/** Removes one sign, so that a cell with two stays unreadable. */
function removeSign(cell) {
  if (typeof cell === 'number') {
    return Math.abs(cell);
  }
  if (LEADING_MINUS_PATTERN.test(cell)) {
    return cell.replace(LEADING_MINUS_PATTERN, '$1').replace(/\)$/, '');
  }
  return cell.replace(isNegative(cell) ? TRAILING_MINUS_PATTERN : TRAILING_PLUS_PATTERN, '');
}

/** Returns the index of the column with the earliest of `keys`, or -1. */
function findColumnIndex({headings}, keys) {
  const headingKeys = headings.map(listHeadingKeys);
  const indexes = keys.map(key => headingKeys.findIndex(candidates => candidates.includes(key)));
  return indexes.find(index => index >= 0) ?? -1;
}

function countRows({rows}, columnIndex, matchesCell) {
  return rows.filter(({cells}) => matchesCell(cells[columnIndex])).length;
}

/** Under another heading most rows must name a type, because a bank's category can be "Income". */
function hasKindColumn(sheet) {
  const kindIndex = findColumnIndex(sheet, KIND_KEYS);
  return (
    countRows(sheet, kindIndex, cell => KIND_PATTERN.test(buildWordKey(cell))) > 0 ||
    sheet.headings.some(
      (heading, index) =>
        sheet.rows.every(({cells}) => !cells[index] || KIND_PATTERN.test(cells[index])) &&
        countRows(sheet, index, Boolean) > sheet.rows.length / 2,
    )
  );
}

/**
 * `convertCells` turns a row's cells at `indexes` into `{kind, amount, problem}`. The new columns
 * come first, so that they are matched before a bank's own "Type" of codes.
 */
function replaceColumns(sheet, indexes, newHeadings, convertCells) {
  const omitReplaced = cells => cells.filter((cell, index) => !indexes.includes(index));
  function convertRow(row) {
    const replacedCells = indexes.map(index => row.cells[index] ?? '');
    const {kind, amount, problem} = convertCells(replacedCells, row);
    const isBalance = row.cells.some(cell => BALANCE_LABEL_PATTERN.test(cell));
    return {
      ...row,
      cells: [kind, amount, ...omitReplaced(row.cells)],
      convertedCellCount: newHeadings.length,
      conversionProblem: isBalance ? BALANCE_PROBLEM : problem,
    };
  }
  return {
    ...sheet,
    headings: [...newHeadings, ...omitReplaced(sheet.headings)],
    rows: sheet.rows.map(convertRow),
  };
}

function joinMoneyColumns(sheet, incomeIndex, expenseIndex) {
  // Some banks write all money out as negative. A lone negative amount is a reversal, and stays.
  const isExpenseSigned = sheet.rows.every(
    ({cells}) => !isNonZero(cells[expenseIndex]) || isNegative(cells[expenseIndex]),
  );
  function convertCells([income, expense], {formulaErrors = []}) {
    if (formulaErrors.includes(income)) {
      return {kind: 'Income', amount: income};
    }
    if (formulaErrors.includes(expense)) {
      return {kind: 'Expense', amount: expense};
    }
    if (!isNonZero(expense)) {
      return {kind: 'Income', amount: income || expense};
    }
    return {
      kind: 'Expense',
      amount: isExpenseSigned ? removeSign(expense) : expense,
      problem: isNonZero(income) ? TWO_AMOUNTS_PROBLEM : undefined,
    };
  }
  const headings = ['Type (money in or out)', 'Amount (money in or out)'];
  return replaceColumns(sheet, [incomeIndex, expenseIndex], headings, convertCells);
}

/**
 * A few negative amounts may be the refunds in a list of expenses or on a credit card. The new column
 * then has a heading that matches no field, so that it applies only if the member maps it.
 */
function splitSignedColumn(sheet, amountIndex) {
  const isMostlyNegative =
    countRows(sheet, amountIndex, isNegative) >= countRows(sheet, amountIndex, isNonZero) / 2;
  const headings = [
    isMostlyNegative ? "Type (from the amount's sign)" : 'Expense if negative, else Income',
    sheet.headings[amountIndex],
  ];
  return replaceColumns(sheet, [amountIndex], headings, ([amount]) => ({
    kind: isNegative(amount) ? 'Expense' : 'Income',
    amount: removeSign(amount),
  }));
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
  const isSigned = countRows(sheet, amountIndex, isNegative) > 0;
  return isSigned ? splitSignedColumn(sheet, amountIndex) : sheet;
}
