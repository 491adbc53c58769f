import {unzipSync, zipSync} from 'fflate';
import Papa from 'papaparse';
import {ApiError} from '../../errors.js';
import {isFormulaError, unescapeText} from '../exports/spreadsheetText.js';
import {findHeader} from './headings.js';
import {
  HEADER_SEARCH_ROW_COUNT,
  MAX_COLUMN_COUNT,
  MAX_ROW_COUNT,
  MAX_UNPACKED_BYTES,
} from './limits.js';
import {joinNameColumns} from './nameColumns.js';
import {rewriteShownValues} from './shownValues.js';

/**
 * @typedef {{number: number, cells: (string | number)[], formulaErrors?: string[]}} Row `number` is
 *   the one that a spreadsheet shows. A cell is a number only when a workbook stores it as one.
 *   `formulaErrors` lists the cells, such as "#N/A", that are errors and not escaped text.
 * @typedef {{sheetName: string | null, headerRow: number, headings: string[], rows: Row[]}} Sheet
 */

const DELIMITERS = [',', ';', '\t', '|'];
const ZIP_SIGNATURE = 'PK\x03\x04';
// Excel can save every row of a sheet, the empty ones too.
const EXCEL_ROW_COUNT = 1_048_576;
const EXCEL_SIGNIFICANT_DIGITS = 15;
const SEPARATOR_CELL_PATTERN = /^[-=_*`\s]*$/;

function cleanCell(cell) {
  if (cell instanceof Date) {
    return cell.toISOString().slice(0, 10);
  }
  if (typeof cell === 'number') {
    return Number(cell.toPrecision(EXCEL_SIGNIFICANT_DIGITS));
  }
  return unescapeText(
    String(cell ?? '')
      .replaceAll('\u00A0', ' ')
      .trim(),
  );
}

/** A row has no trailing empty cells, so an empty row or a rule such as "---" has none at all. */
function buildRow(rawCells, number) {
  if (rawCells.every(cell => SEPARATOR_CELL_PATTERN.test(cell ?? ''))) {
    return {number, cells: []};
  }
  const cells = rawCells.map(cleanCell);
  const row = {number, cells: cells.slice(0, cells.findLastIndex(cell => cell !== '') + 1)};
  return rawCells.some(isFormulaError)
    ? {...row, formulaErrors: rawCells.filter(isFormulaError)}
    : row;
}

/** Returns the one of `candidates`, each with `rows`, whose header is the most recognisable. */
function selectByHeader(candidates, knownKeys) {
  return candidates
    .map(candidate => ({...candidate, ...findHeader(candidate.rows, knownKeys)}))
    .toSorted((left, right) => right.knownCount - left.knownCount || right.width - left.width)[0];
}

function decodeText(bytes) {
  try {
    return new TextDecoder('utf-8', {fatal: true}).decode(bytes);
  } catch {
    throw new ApiError(415, 'file_not_utf8', 'file is neither an xlsx workbook nor UTF-8 text');
  }
}

/** Stops after `maxRowCount` rows that are not empty. */
function parseCsvRows(text, delimiter, maxRowCount) {
  const rows = [];
  let number = 0;
  Papa.parse(text, {
    delimiter,
    newline: '\n',
    step({data, errors}, parser) {
      number += 1;
      if (number > EXCEL_ROW_COUNT) {
        throw new ApiError(413, 'too_many_rows', `file has more than ${EXCEL_ROW_COUNT} lines`);
      }
      const row = buildRow(data, number);
      if (row.cells.length > 0) {
        rows.push(errors.length > 0 ? {...row, hasQuoteError: true} : row);
      }
      if (rows.length >= maxRowCount) {
        parser.abort();
      }
    },
  });
  return rows;
}

function parseCsv(bytes, knownKeys) {
  const text = decodeText(bytes).replace(/\r\n?/g, '\n').trimEnd();
  const {delimiter} = selectByHeader(
    DELIMITERS.map(candidate => ({
      delimiter: candidate,
      rows: parseCsvRows(text, candidate, HEADER_SEARCH_ROW_COUNT),
    })),
    knownKeys,
  );
  const rows = parseCsvRows(text, delimiter, HEADER_SEARCH_ROW_COUNT + MAX_ROW_COUNT + 1);
  const row = rows.find(({hasQuoteError}) => hasQuoteError)?.number;
  if (row) {
    throw new ApiError(422, 'unmatched_quote', `row ${row} has an unmatched quotation mark`, {row});
  }
  return {sheetName: null, rows};
}

/**
 * Returns an uncompressed archive of the workbook's XML. fflate unpacks no more than an entry's
 * declared size, so the limit also holds for an archive that understates it.
 */
function unpackWorkbook(bytes) {
  let unpackedBytes = 0;
  const entries = unzipSync(bytes, {
    filter({name, size, originalSize}) {
      const isXml = /\.(xml|rels)$/.test(name);
      unpackedBytes += isXml ? Math.max(size, originalSize) : 0;
      if (unpackedBytes > MAX_UNPACKED_BYTES) {
        throw new ApiError(
          413,
          'workbook_too_large',
          `file unpacks to more than ${MAX_UNPACKED_BYTES} bytes`,
        );
      }
      return isXml;
    },
  });
  return Buffer.from(zipSync(rewriteShownValues(entries), {level: 0}).buffer);
}

async function parseWorkbook(bytes, knownKeys) {
  const {default: readExcelFile} = await import('read-excel-file/node');
  try {
    const sheets = (await readExcelFile(unpackWorkbook(bytes))).map(({sheet, data}) => ({
      sheetName: sheet,
      rows: data
        .map((cells, index) => buildRow(cells, index + 1))
        .filter(row => row.cells.length > 0),
    }));
    const {sheetName, rows} = selectByHeader(sheets, knownKeys);
    return {sheetName, rows};
  } catch (error) {
    throw error instanceof ApiError
      ? error
      : new ApiError(
          415,
          'workbook_unreadable',
          `file is not a readable xlsx workbook: ${error.message}`,
        );
  }
}

function assertSizeWithinLimits(header, rows) {
  if (rows.length === 0) {
    throw new ApiError(422, 'file_has_no_rows', 'file has no rows below a header row');
  }
  if (rows.length > MAX_ROW_COUNT) {
    throw new ApiError(413, 'too_many_rows', `file has more than ${MAX_ROW_COUNT} rows`);
  }
  if ([header, ...rows].some(row => row.cells.length > MAX_COLUMN_COUNT)) {
    throw new ApiError(413, 'too_many_columns', `file has more than ${MAX_COLUMN_COUNT} columns`);
  }
}

/**
 * Reads a CSV file or a workbook. `knownKeys` are the keys of the headings that the collection knows.
 * @returns {Promise<Sheet>}
 */
export async function parseSheet(bytes, knownKeys) {
  const isWorkbook = bytes.toString('latin1', 0, ZIP_SIGNATURE.length) === ZIP_SIGNATURE;
  const {sheetName, rows} = isWorkbook
    ? await parseWorkbook(bytes, knownKeys)
    : parseCsv(bytes, knownKeys);
  const [header, ...dataRows] = rows.slice(findHeader(rows, knownKeys).index);
  assertSizeWithinLimits(header, dataRows);

  const isRepeatedHeader = row => header.cells.every((cell, index) => row.cells[index] === cell);
  const sheet = {
    sheetName,
    headerRow: header.number,
    headings: header.cells.map(String),
    rows: dataRows.filter(row => !isRepeatedHeader(row)),
  };
  return joinNameColumns(sheet, knownKeys);
}
