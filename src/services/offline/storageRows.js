export async function listKeysWithPrefix(storage, prefix) {
  const keys = await storage.getAllKeys();
  return keys.filter(key => key.startsWith(prefix));
}

/** Returns the parsed value of each row whose key starts with `prefix`. */
export async function readRowsWithPrefix(storage, prefix) {
  const valuesByKey = await storage.getMany(await listKeysWithPrefix(storage, prefix));
  return Object.values(valuesByKey)
    .filter(Boolean)
    .map(value => JSON.parse(value));
}
