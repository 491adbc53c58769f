import {randomUUID} from 'node:crypto';
import {InvalidFieldError} from '../../errors.js';
import {getFieldValue, isColumnPermitted} from '../exports/columns.js';
import {forEachInBatches} from './batches.js';
import {suggestMapping} from './headings.js';
import {ImportRow} from './ImportRow.js';
import {parseColumn} from './parseColumn.js';
import {listStoredRows} from './storedRecords.js';

const TOTAL_LABEL_PATTERN = /^(grand |sub-?)?totals?:?$/i;

function assertValidMapping(mapping, headings, columns) {
  const fields = mapping.filter(Boolean);
  const isValid =
    mapping.length === headings.length &&
    new Set(fields).size === fields.length &&
    fields.every(field => columns.some(column => column.field === field));
  if (!isValid) {
    const detail = `mapping needs a distinct field or null for each of the ${headings.length} columns`;
    throw new InvalidFieldError('mapping', 'invalid_mapping', detail);
  }
}

function assertValidDefaults(defaults, mapping, columns) {
  for (const field of Object.keys(defaults)) {
    const acceptsDefault = columns.some(column => column.field === field && column.acceptsDefault);
    if (!acceptsDefault || mapping.includes(field)) {
      const detail = `defaults names "${field}", which has a column or accepts no default`;
      throw new InvalidFieldError('defaults', 'invalid_mapping', detail);
    }
  }
}

function listMappingProblems(member, filledFields, columns) {
  return columns.flatMap(column => {
    const {field, isRequired, importPermission} = column;
    if (!filledFields.includes(field)) {
      return isRequired
        ? [{field, code: 'column_required', detail: `no column is mapped to ${field}`}]
        : [];
    }
    return isColumnPermitted(member, column, 'import')
      ? []
      : [
          {
            field,
            code: 'column_not_permitted',
            detail: `${field} needs permission "${importPermission}"`,
          },
        ];
  });
}

/** One answer covers every column, so each kind of question is asked once. */
async function parseColumns(rows, columns, context) {
  const questions = [];
  for (const column of columns) {
    const question = await parseColumn(rows, column, context);
    if (question && !questions.some(({name}) => name === question.name)) {
      questions.push(question);
    }
  }
  return questions;
}

/** A row of sums would otherwise become a record named "Total". */
function isTotalRow({cells, mapping, convertedCellCount}, columns) {
  const labelIndex = cells.findIndex((cell, index) => index >= convertedCellCount && cell !== '');
  const isFigure = field =>
    columns.some(column => column.field === field && ['amount', 'number'].includes(column.type));
  return (
    TOTAL_LABEL_PATTERN.test(cells[labelIndex]) &&
    (convertedCellCount > 0 || cells.length > labelIndex + 1) &&
    cells.every(
      (cell, index) =>
        index <= labelIndex || cell === '' || !mapping[index] || isFigure(mapping[index]),
    )
  );
}

function validateRow(row, schema, columns) {
  if (isTotalRow(row, columns)) {
    row.problems = [{field: null, code: 'total_row', detail: 'the row holds totals, not a record'}];
    return;
  }
  if (row.conversionProblem) {
    row.problems = [{field: null, ...row.conversionProblem}];
    return;
  }
  // An unquoted delimiter shifts the later cells into the wrong columns.
  if (row.cells.length > row.mapping.length) {
    row.addProblem(
      null,
      'too_many_cells',
      `the row has ${row.cells.length} cells and the header ${row.mapping.length}`,
    );
  }
  for (const {field, findProblem} of columns) {
    const problem = findProblem?.(getFieldValue(row.values, field));
    if (problem) {
      row.addProblem(field, problem.code, problem.detail);
    }
  }
  const {data, error} = schema.safeParse(row.values);
  row.values = data ?? row.values;
  error?.issues.forEach(issue => row.addProblem(issue.path.join('.'), issue.code, issue.message));
}

/** Ascending ids keep the file's order among records of one instant, and fill each index from one end. */
function assignIds(rows) {
  const ids = rows.map(() => randomUUID()).sort();
  rows.forEach((row, index) => row.setValue('id', ids[index]));
}

/**
 * Works out what importing `sheet` would do, and writes nothing. It stops at the first stage that
 * needs the user: the mapping, then ambiguous values, then duplicates and problems in rows.
 * @param {import('./importers.js').Importer} importer
 */
export async function planImport(transaction, importer, {sheet, columns, options}) {
  const {member} = transaction;
  const mapping = options.mapping ?? suggestMapping(sheet.headings, columns);
  assertValidMapping(mapping, sheet.headings, columns);
  const {defaults = {}} = options;
  assertValidDefaults(defaults, mapping, columns);
  const filledFields = [...mapping, ...Object.keys(defaults)];
  const mappingProblems = listMappingProblems(member, filledFields, columns);
  const plan = {
    mapping,
    filledFields,
    mappingProblems,
    questions: [],
    duplicateRows: [],
    newRows: [],
    sortedRows: [],
  };
  if (mappingProblems.length > 0) {
    return plan;
  }

  const rows = sheet.rows.map(row => new ImportRow(row, mapping, defaults));
  const questions = await parseColumns(rows, columns, {member, answers: options});
  if (questions.length > 0) {
    return {...plan, questions};
  }

  const duplicateRows = await listStoredRows(
    transaction,
    importer.table,
    rows,
    importer.identityFields,
  );
  const skippedRows = new Set(options.duplicates === 'import' ? [] : duplicateRows);
  const newRows = rows.filter(row => !skippedRows.has(row));
  assignIds(newRows);
  await importer.checkRows?.(transaction, newRows);
  await forEachInBatches(newRows, row => validateRow(row, importer.schema, columns));
  return {...plan, duplicateRows, newRows, sortedRows: importer.sortRows?.(newRows) ?? newRows};
}
