/** Turns a map from value to `{label}` into the options of a field or a sheet. */
export function listOptions(definitionsByValue, values = Object.keys(definitionsByValue)) {
  return values.map(value => ({value, label: definitionsByValue[value].label}));
}
