/** Accounts and categories are the same label when they differ only in case and outer spaces. */
function getLabelKey(label = '') {
  return label.trim().toLowerCase();
}

export function isSameLabel(first, second) {
  return getLabelKey(first) === getLabelKey(second);
}

/** Keeps the first spelling of each label, and drops empty ones. */
export function listDistinctLabels(labels) {
  const labelsByKey = new Map();
  for (const label of labels.filter(Boolean)) {
    labelsByKey.set(getLabelKey(label), labelsByKey.get(getLabelKey(label)) ?? label);
  }
  return [...labelsByKey.values()];
}

export function listLabelOptions(labels) {
  return labels.map(label => ({value: label, label}));
}
