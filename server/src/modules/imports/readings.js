// A reading is what a cell means under one convention. It is undefined when the cell is not valid
// under that convention, and the cell is ambiguous when it has two different readings.
import Big from 'big.js';
import {isExists} from 'date-fns/isExists';

const MONTH_NAMES = [
  'january',
  'february',
  'march',
  'april',
  'may',
  'june',
  'july',
  'august',
  'september',
  'october',
  'november',
  'december',
];
const FIRST_TWO_DIGIT_YEAR = 1950;
const MAX_CELL_LENGTH = 60;

const WEEKDAY_PATTERN = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\b/;
const TIME_PATTERN = /[t\s]\d{1,2}:\d{2}(:\d{2}(\.\d+)?)?\s*([ap]m|z|utc|[+-]\d{2}:?\d{2})?$/;
const ORDINAL_PATTERN = /(?<=\d)(st|nd|rd|th)\b/;

function expandYear(text) {
  if (!/^\d{2}$/.test(text)) {
    return text;
  }
  return String(
    1900 + Number(text) >= FIRST_TWO_DIGIT_YEAR ? 1900 + Number(text) : 2000 + Number(text),
  );
}

function parseMonth(text) {
  const isName = /^[a-z]{3,}$/.test(text);
  return isName ? MONTH_NAMES.findIndex(name => name.startsWith(text)) + 1 : Number(text);
}

function buildDate(yearText, monthText, dayText) {
  const [year, month] = [expandYear(yearText), parseMonth(monthText)];
  const isValid =
    /^\d{4}$/.test(year) &&
    /^\d{1,2}$/.test(dayText) &&
    isExists(Number(year), month - 1, Number(dayText));
  return isValid
    ? `${year}-${String(month).padStart(2, '0')}-${dayText.padStart(2, '0')}`
    : undefined;
}

/** Returns `{dayFirst, monthFirst}` as "YYYY-MM-DD". A weekday and a time of day are ignored. */
export function listDateReadings(cell) {
  const text = String(cell).toLowerCase();
  if (text.length > MAX_CELL_LENGTH) {
    return {};
  }
  const parts = text
    .replace(WEEKDAY_PATTERN, '')
    .replace(TIME_PATTERN, '')
    .replace(ORDINAL_PATTERN, '')
    .replace(/^(\d{4})(\d{2})(\d{2})$/, '$1-$2-$3')
    .split(/[\s,./-]+/)
    .filter(Boolean);
  if (parts.length !== 3) {
    return {};
  }
  const [first, second, third] = parts;
  if (/^\d{4}$/.test(first)) {
    const date = buildDate(first, second, third);
    return {dayFirst: date, monthFirst: date};
  }
  const dayFirst = buildDate(third, second, first);
  const monthFirst = buildDate(third, first, second);
  // A month's name says nothing about the order of the column's numeric dates.
  const hasMonthName = /[a-z]/.test(first + second);
  return hasMonthName
    ? {dayFirst: dayFirst ?? monthFirst, monthFirst: dayFirst ?? monthFirst}
    : {dayFirst, monthFirst};
}

// Groups of two digits are the Indian style: 1,23,456.
const PERIOD_NUMBER_PATTERN =
  /^-?(?=\.?\d)(\d*|[1-9]\d{0,2}(,\d{2,3})*,\d{3})(\.\d+)?([eE][+-]?\d{1,2})?$/;

function parsePeriodNumber(text) {
  return PERIOD_NUMBER_PATTERN.test(text) ? new Big(text.replaceAll(',', '')).toFixed() : undefined;
}

function swapSeparators(text) {
  return text.replace(/[.,]/g, separator => (separator === '.' ? ',' : '.'));
}

/**
 * Returns `{period, comma}` as decimal strings, by decimal separator. Only `currencyMarks` are
 * ignored, so an amount in another currency has no reading.
 */
export function listNumberReadings(cell, currencyMarks) {
  if (typeof cell === 'number') {
    const number = new Big(cell).toFixed();
    return {period: number, comma: number};
  }
  if (cell.length > MAX_CELL_LENGTH) {
    return {};
  }
  const text = currencyMarks
    .reduce((rest, mark) => rest.replace(mark, ''), cell)
    .trim()
    .replace(/(?<=\d)[\s'’](?=\d{3}\b)/g, '')
    .replace(/^\((.*)\)$/, '-$1')
    .replace(/^[-−]\s*/, '-')
    .replace(/^\+/, '');
  return {period: parsePeriodNumber(text), comma: parsePeriodNumber(swapSeparators(text))};
}

export function isAmbiguous(readings) {
  const [first, second] = Object.values(readings);
  return first !== undefined && second !== undefined && first !== second;
}

/** Returns the convention that alone can read the cell, if there is one. */
export function findSoleConvention(readings) {
  const conventions = Object.keys(readings).filter(
    convention => readings[convention] !== undefined,
  );
  return conventions.length === 1 ? conventions[0] : undefined;
}
