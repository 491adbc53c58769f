export function toColumnName(field) {
  return field.replace(/[A-Z]/g, letter => `_${letter.toLowerCase()}`);
}

export function toFieldName(column) {
  return column.replace(/_([a-z])/g, (match, letter) => letter.toUpperCase());
}
