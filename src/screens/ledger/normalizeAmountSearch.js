const GROUPED_AMOUNT_PATTERN = /^\d{1,3}(,\d{3})+(\.\d*)?$/;
const DECIMAL_COMMA_PATTERN = /^(\d+),(\d{1,2})$/;

/** An entry's search text holds its amount with a decimal point and no group separators. */
export function normalizeAmountSearch(search) {
  return GROUPED_AMOUNT_PATTERN.test(search)
    ? search.replace(/,/g, '')
    : search.replace(DECIMAL_COMMA_PATTERN, '$1.$2');
}
