/**
 * What a write does to one record, as the app shows it before the server's copy arrives.
 * @typedef {object} Effect
 * @property {'create' | 'update' | 'append' | 'delete'} type
 * @property {string} collection
 * @property {string} recordId
 * @property {object} [values] The record for "create", the changed fields for "update", the item for "append".
 * @property {string} [field] The array that "append" adds to, such as a ticket's comments.
 * @property {boolean} [isPending] Set on the record or item, so that it shows as waiting to sync.
 * @property {number} [confirmedAt] When the server accepted the write, by the phone's clock.
 */

function appendItem(record, {field, values, isPending}) {
  const otherItems = (record[field] ?? []).filter(item => item.id !== values.id);
  return {...record, [field]: [...otherItems, {...values, isPending}]};
}

export const isPlainObject = value => value?.constructor === Object;

/** Merges object values one level deep, as the API does for a field such as `customFields`. */
export function mergeValues(record, values) {
  const mergedRecord = {...record, ...values};
  for (const field of Object.keys(record)) {
    if (isPlainObject(values[field]) && isPlainObject(record[field])) {
      mergedRecord[field] = {...record[field], ...values[field]};
    }
  }
  return mergedRecord;
}

const createdRecordsByEffect = new WeakMap();

/** Returns the same record each time, so that a list need not compare its unchanged pending rows. */
function getCreatedRecord(effect) {
  if (!createdRecordsByEffect.has(effect)) {
    createdRecordsByEffect.set(effect, {...effect.values, isPending: effect.isPending});
  }
  return createdRecordsByEffect.get(effect);
}

/** Returns the record after `effect`, or undefined when there is none. */
export function applyEffect(record, effect) {
  if (effect.type === 'delete') {
    return undefined;
  }
  if (!record) {
    return effect.type === 'create' ? getCreatedRecord(effect) : undefined;
  }
  if (effect.type === 'append') {
    return appendItem(record, effect);
  }
  return {...mergeValues(record, effect.values), isPending: effect.isPending};
}

/** Puts each of `newRows` before the first of `rows` that sorts after it. */
function mergeSortedRows(rows, newRows, compareRecords) {
  const mergedRows = [];
  let index = 0;
  for (const newRow of newRows) {
    while (index < rows.length && compareRecords(newRow, rows[index]) >= 0) {
      mergedRows.push(rows[index++]);
    }
    mergedRows.push(newRow);
  }
  return [...mergedRows, ...rows.slice(index)];
}

/**
 * Lays `effects` over the rows of a list. A changed record joins or leaves the list as `belongsInList`
 * says, and the other rows keep their identity and order.
 * `findCachedRecord` supplies a record that an update may move into the list.
 */
export function applyEffectsToList(
  rows,
  effects,
  {belongsInList, compareRecords, findCachedRecord = () => undefined},
) {
  if (effects.length === 0) {
    return rows;
  }
  const rowsById = new Map(rows.map(row => [row.id, row]));
  const changedRecordsById = new Map();
  for (const effect of effects) {
    const {recordId, type} = effect;
    const record = changedRecordsById.has(recordId)
      ? changedRecordsById.get(recordId)
      : (rowsById.get(recordId) ?? (type === 'update' ? findCachedRecord(recordId) : undefined));
    changedRecordsById.set(recordId, applyEffect(record, effect));
  }

  const unchangedRows = rows.filter(row => !changedRecordsById.has(row.id));
  const changedRows = [...changedRecordsById.values()]
    .filter(record => record && belongsInList(record))
    .sort(compareRecords);
  return mergeSortedRows(unchangedRows, changedRows, compareRecords);
}
