const AMOUNT_PREFIX_PATTERN = /^[+−-]?[$£€¥₹]?(?=\d[\d.,]*$)/;
const GROUPED_AMOUNT_PATTERN = /^\d{1,3}(,\d{3})+(\.\d*)?$/;
const DECIMAL_COMMA_PATTERN = /^(\d+),(\d{1,2})$/;

/** An entry's search text holds its amount with a decimal point and no sign, symbol or group separators. */
export function normalizeAmountSearch(search) {
  const text = search.replace(AMOUNT_PREFIX_PATTERN, '');
  return GROUPED_AMOUNT_PATTERN.test(text)
    ? text.replace(/,/g, '')
    : text.replace(DECIMAL_COMMA_PATTERN, '$1.$2');
}
