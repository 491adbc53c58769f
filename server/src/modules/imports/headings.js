import {HEADER_SEARCH_ROW_COUNT} from './limits.js';

/** Ignores case, spacing and punctuation. */
export function buildWordKey(text) {
  return String(text)
    .normalize()
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]/gu, '');
}

/** The keys that a heading may stand for: itself, and itself without a unit such as "(GBP)". */
export function listHeadingKeys(heading) {
  return [buildWordKey(heading), buildWordKey(String(heading).replace(/\([^()]*\)/, ''))];
}

/** The keys of the headings that name `column`, the best match first. */
export function listColumnKeys({label, field, aliases = []}) {
  return [label, field, field.replace(/Id$/, ''), ...aliases].map(buildWordKey);
}

function describeRow({cells}, index, knownKeys) {
  const filledCells = cells.filter(cell => cell !== '');
  const knownCells = filledCells.filter(cell =>
    listHeadingKeys(cell).some(key => knownKeys.has(key)),
  );
  return {index, width: filledCells.length, knownCount: knownCells.length};
}

/**
 * Returns `{index, width, knownCount}` of the row with the most known headings. One known word can
 * be a value, so without two the header is the first row that is too wide to be a title.
 */
export function findHeader(rows, knownKeys) {
  const candidates = rows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map((row, index) => describeRow(row, index, knownKeys));
  const maxKnownCount = Math.max(...candidates.map(row => row.knownCount));
  const maxWidth = Math.max(...candidates.map(row => row.width));
  const header =
    maxKnownCount >= Math.min(2, maxWidth)
      ? candidates.find(row => row.knownCount === maxKnownCount)
      : candidates.find(row => row.width > (row.knownCount > 0 ? 1 : maxWidth / 2));
  return header ?? {index: 0, width: 0, knownCount: 0};
}

/** Returns the field for each heading, or null. A field goes to the heading that names it best. */
export function suggestMapping(headings, columns) {
  const headingKeys = headings.map(listHeadingKeys);
  const mapping = headings.map(() => null);
  const matches = columns.flatMap(column =>
    listColumnKeys(column).map((key, rank) => ({field: column.field, key, rank})),
  );
  for (const {field, key} of matches.toSorted((left, right) => left.rank - right.rank)) {
    const index = headingKeys.findIndex(
      (keys, keysIndex) => !mapping[keysIndex] && keys.includes(key),
    );
    if (index >= 0 && !mapping.includes(field)) {
      mapping[index] = field;
    }
  }
  return mapping;
}
