import {JOINED_NAME} from '../exports/importableColumns.js';
import {buildWordKey} from './headings.js';

const FIRST_NAME_KEYS = ['firstname', 'givenname', 'forename'];
const LAST_NAME_KEYS = ['lastname', 'surname', 'familyname'];

/**
 * Joins a column of first names and one of last names into one, because a record has a single name.
 * A heading among `knownKeys` names a custom field, and its column is kept.
 * @param {import('./parseSheet.js').Sheet} sheet
 */
export function joinNameColumns(sheet, knownKeys) {
  const headingKeys = sheet.headings.map(buildWordKey);
  const [firstIndex, lastIndex] = [FIRST_NAME_KEYS, LAST_NAME_KEYS].map(keys =>
    headingKeys.findIndex(key => keys.includes(key) && !knownKeys.has(key)),
  );
  if (firstIndex < 0 || lastIndex < 0) {
    return sheet;
  }

  function joinRow(row) {
    const cells = Array.from(
      {length: Math.max(row.cells.length, sheet.headings.length)},
      (value, index) => row.cells[index] ?? '',
    );
    const parts = [cells[firstIndex], cells[lastIndex]];
    const name = parts.find(part => row.formulaErrors?.includes(part)) ?? parts.join(' ').trim();
    return {...row, cells: cells.with(firstIndex, name).toSpliced(lastIndex, 1)};
  }
  return {
    ...sheet,
    headings: sheet.headings.with(firstIndex, JOINED_NAME).toSpliced(lastIndex, 1),
    rows: sheet.rows.map(joinRow),
  };
}
