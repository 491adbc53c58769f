// Each key is an SQL variable, and the SQLite of Android 11 and earlier accepts 999 in a statement.
const MAX_BATCH_SIZE = 500;

function splitIntoBatches(keys) {
  return Array.from({length: Math.ceil(keys.length / MAX_BATCH_SIZE)}, (_, index) =>
    keys.slice(index * MAX_BATCH_SIZE, (index + 1) * MAX_BATCH_SIZE),
  );
}

export async function listKeysWithPrefix(storage, prefix) {
  const keys = await storage.getAllKeys();
  return keys.filter(key => key.startsWith(prefix));
}

/** Returns the parsed value of each row whose key starts with `prefix`. */
export async function readRowsWithPrefix(storage, prefix) {
  const batches = splitIntoBatches(await listKeysWithPrefix(storage, prefix));
  const results = await Promise.all(batches.map(keys => storage.getMany(keys)));
  return results
    .flatMap(valuesByKey => Object.values(valuesByKey))
    .filter(Boolean)
    .map(value => JSON.parse(value));
}

export async function removeRows(storage, keys) {
  await Promise.all(splitIntoBatches(keys).map(batch => storage.removeMany(batch)));
}
