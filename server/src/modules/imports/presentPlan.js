import {getFieldValue, isColumnPermitted} from '../exports/columns.js';

const MAX_LISTED_PROBLEM_COUNT = 1000;
const PREVIEW_ROW_COUNT = 5;
const SAMPLE_SEARCH_ROW_COUNT = 100;
const MAX_QUOTED_LENGTH = 100;

function shortenText(cell) {
  return String(cell).slice(0, MAX_QUOTED_LENGTH).toWellFormed();
}

function presentField(member, column) {
  const {field, label, type, isRequired = false, acceptsDefault = false, choices = {}} = column;
  const isPermitted = isColumnPermitted(member, column, 'import');
  return {
    field,
    label,
    type,
    isRequired,
    acceptsDefault,
    isPermitted,
    choiceLabels: Object.values(choices),
  };
}

function findSample(rows, columnIndex) {
  const cells = rows.slice(0, SAMPLE_SEARCH_ROW_COUNT).map(row => row.cells[columnIndex] ?? '');
  return shortenText(cells.find(cell => cell !== '') ?? '');
}

/** People are shown as the file names them, and choices by their labels. */
function presentValue(row, {field, type, choices}) {
  const value = ['member', 'employee', 'boolean'].includes(type)
    ? row.getCell(field)
    : getFieldValue(row.values, field);
  return shortenText((type === 'choice' ? choices[value] : value) ?? '');
}

/** Returns `importResultSchema` without `isImported`. */
export function presentPlan(member, plan, {sheet, columns}) {
  const {mapping, filledFields, mappingProblems, questions, duplicateRows, newRows} = plan;
  const headings = sheet.headings.map(shortenText);
  const getHeading = field => (field && headings[mapping.indexOf(field)]) ?? null;
  const filledColumns = columns.filter(column => filledFields.includes(column.field));
  const problems = [
    ...mappingProblems.map(problem => ({problem})),
    ...newRows.flatMap(row => row.problems.map(problem => ({problem, row}))),
  ];

  return {
    sheetName: sheet.sheetName,
    headerRow: sheet.headerRow,
    rowCount: sheet.rows.length,
    newRowCount: newRows.length,
    duplicateCount: duplicateRows.length,
    fields: columns.map(column => presentField(member, column)),
    columns: headings.map((heading, index) => ({
      heading,
      sample: findSample(sheet.rows, index),
      field: mapping[index],
    })),
    questions: questions.map(question => ({...question, column: getHeading(question.field)})),
    problemCount: problems.length,
    problems: problems.slice(0, MAX_LISTED_PROBLEM_COUNT).map(({problem, row}) => ({
      ...problem,
      field: problem.field ?? '',
      row: row?.number ?? null,
      column: getHeading(problem.field),
      text: row && problem.field ? shortenText(row.getCell(problem.field)) : '',
    })),
    preview: newRows.slice(0, PREVIEW_ROW_COUNT).map(row => ({
      row: row.number,
      values: Object.fromEntries(
        filledColumns.map(column => [column.field, presentValue(row, column)]),
      ),
    })),
  };
}
