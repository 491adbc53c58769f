/** `false` and 0 are values, so they are not blank. */
export function isBlank(value) {
  return [undefined, null, ''].includes(value);
}

export function omitBlankValues(values) {
  return Object.fromEntries(Object.entries(values).filter(([, value]) => !isBlank(value)));
}

export function hasActiveFilter(filters) {
  return Object.values(filters).some(value => !isBlank(value));
}
