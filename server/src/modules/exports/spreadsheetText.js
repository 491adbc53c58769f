// Excel evaluates a CSV cell that starts with one of these characters. Leading apostrophes are part
// of the pattern so that escaping is reversible.
const FORMULA_PATTERN = /^'*[=+\-@\t\r＝＋－＠]/;
// Excel turns such text into another type: "007" into 7, "(5)" into -5, "1-2" into 1 February.
const CONVERTED_TEXT_PATTERN = /^([($£€]?\d[\d.,:/e+-]{0,248}[)%]?( [ap]m)?|true|false)$/i;
const SHORT_INTEGER_PATTERN = /^[1-9]\d{0,10}$/;
const FORMULA_ERROR_PATTERN =
  /^#(N\/A|NAME\?|DIV\/0!|(NULL|NUM|REF|VALUE|SPILL|CALC|FIELD|ERROR)!)$/;

export function isFormulaError(cell) {
  return typeof cell === 'string' && FORMULA_ERROR_PATTERN.test(cell);
}

/** Returns the CSV cell that Excel shows as `text`. */
export function escapeText(text) {
  if (FORMULA_PATTERN.test(text)) {
    return `'${text}`;
  }
  const isConverted = CONVERTED_TEXT_PATTERN.test(text) && !SHORT_INTEGER_PATTERN.test(text);
  return isConverted || isFormulaError(text) ? `="${text}"` : text;
}

/** The inverse of `escapeText`. */
export function unescapeText(cell) {
  if (cell.startsWith("'") && FORMULA_PATTERN.test(cell)) {
    return cell.slice(1);
  }
  return cell.match(/^="([^"]*)"$/)?.[1] ?? cell;
}
