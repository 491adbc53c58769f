import {parseAmount} from '../../money.js';
import {getCurrency} from '../tenants/currencies.js';
import {forEachInBatches} from './batches.js';
import {buildWordKey} from './headings.js';
import {findSoleConvention, isAmbiguous, listDateReadings, listNumberReadings} from './readings.js';

const BOOLEAN_WORDS = new Map([
  ...['yes', 'y', 'true', '1'].map(word => [word, true]),
  ...['no', 'n', 'false', '0'].map(word => [word, false]),
]);

// What Excel saves in a CSV file for a long phone or serial number. The other digits are gone.
const ROUNDED_NUMBER_PATTERN = /^\d[.,]\d+E\+\d{2}$/;

function parseText(row, field) {
  const text = String(row.getCell(field));
  if (ROUNDED_NUMBER_PATTERN.test(text)) {
    row.addProblem(field, 'rounded_number', `${field} "${text}" is a number that has lost digits`);
  }
  row.setValue(field, text);
}

/** Punctuation is ignored unless it tells two choices apart, as in "A+" and "A-". */
function buildChoiceWords({choices}) {
  const entries = Object.entries(choices);
  const isSoleMatch = label =>
    entries.every(([, other]) => other === label || buildWordKey(other) !== buildWordKey(label));
  return new Map(
    entries.flatMap(([value, label]) => [
      [buildWordKey(value), value],
      [
        isSoleMatch(label) && buildWordKey(label) ? buildWordKey(label) : label.toLowerCase(),
        value,
      ],
    ]),
  );
}

function parseWords(rows, {field}, valuesByWord) {
  return forEachInBatches(rows, row => {
    const cell = String(row.getCell(field));
    const value = valuesByWord.get(cell.toLowerCase()) ?? valuesByWord.get(buildWordKey(cell));
    if (value === undefined) {
      row.addProblem(
        field,
        'unknown_choice',
        `${field} is none of ${[...new Set(valuesByWord.values())].join(', ')}`,
      );
    }
    row.setValue(field, value);
  });
}

/** Returns the convention that every decisive cell of the column follows, if there is exactly one. */
async function deduceConvention(rows, listReadings) {
  const conventions = new Set();
  await forEachInBatches(rows, row => conventions.add(findSoleConvention(listReadings(row))));
  conventions.delete(undefined);
  return conventions.size === 1 ? [...conventions][0] : undefined;
}

/** Returns a question about the first ambiguous cell when neither the column nor `answers` settles it. */
async function parseByConvention(
  rows,
  {field},
  answers,
  {name, errorCode, listReadings, storeValue},
) {
  const readingsByCell = new Map();
  function listRowReadings(row) {
    const cell = row.getCell(field);
    if (!readingsByCell.has(cell)) {
      readingsByCell.set(cell, listReadings(cell));
    }
    return readingsByCell.get(cell);
  }
  const convention = (await deduceConvention(rows, listRowReadings)) ?? answers[name];
  let question;
  await forEachInBatches(rows, row => {
    const readings = listRowReadings(row);
    if (isAmbiguous(readings) && !convention) {
      const options = Object.entries(readings).map(([value, reading]) => ({value, reading}));
      question ??= {name, row: row.number, field, text: row.getCell(field), options};
      return;
    }
    const reading = readings[convention] ?? Object.values(readings).find(Boolean);
    if (reading) {
      row.applyRule(() => storeValue(row, reading));
    } else {
      row.addProblem(field, errorCode, `${field} cannot be read`);
    }
  });
  return question;
}

function parseDates(rows, column, {answers}) {
  return parseByConvention(rows, column, answers, {
    name: 'dateOrder',
    errorCode: 'invalid_date',
    listReadings: listDateReadings,
    storeValue: (row, date) => row.setValue(column.field, date),
  });
}

function parseNumbers(rows, column, {answers, member: {tenant}}) {
  const {field, type} = column;
  const currencyMarks =
    type === 'amount' ? [tenant.currency, getCurrency(tenant.currency).symbol] : [];
  return parseByConvention(rows, column, answers, {
    name: 'decimalSeparator',
    errorCode: type === 'amount' ? 'invalid_amount' : 'invalid_number',
    listReadings: cell => listNumberReadings(cell, currencyMarks),
    storeValue(row, number) {
      if (type === 'number') {
        row.setValue(field, Number(number));
      } else if (number.startsWith('-')) {
        row.addProblem(field, 'negative_amount', `${field} "${number}" is negative`);
      } else {
        row.setValue(field, parseAmount(field, number, tenant));
      }
    },
  });
}

/**
 * Sets the column's value in each row, or adds a problem. Returns a question if a cell is ambiguous.
 * Members and employees are left to people.js.
 */
export async function parseColumn(rows, column, context) {
  const {field, type, isRequired, defaultValue = type === 'text' ? '' : undefined} = column;
  const filledRows = [];
  await forEachInBatches(rows, row => {
    if (row.hasFormulaError(field)) {
      row.addProblem(
        field,
        'formula_error',
        `${field} holds a formula's error or a formula without a result`,
      );
    } else if (row.getCell(field) !== '') {
      filledRows.push(row);
    } else if (isRequired) {
      row.addProblem(field, 'value_required', `${field} is empty`);
    } else {
      row.setValue(field, defaultValue);
    }
  });

  switch (type) {
    case 'text':
    case 'email':
      return forEachInBatches(filledRows, row => parseText(row, field));
    case 'choice':
      return parseWords(filledRows, column, buildChoiceWords(column));
    case 'boolean':
      return parseWords(filledRows, column, BOOLEAN_WORDS);
    case 'date':
      return parseDates(filledRows, column, context);
    case 'amount':
    case 'number':
      return parseNumbers(filledRows, column, context);
  }
}
