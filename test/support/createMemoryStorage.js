/** AsyncStorage's interface over the Map `rows`. */
export function createMemoryStorage(rows = new Map()) {
  return {
    getAllKeys: async () => [...rows.keys()],
    getItem: async key => rows.get(key) ?? null,
    getMany: async keys => Object.fromEntries(keys.map(key => [key, rows.get(key) ?? null])),
    async setItem(key, value) {
      rows.set(key, value);
    },
    async setMany(valuesByKey) {
      Object.entries(valuesByKey).forEach(([key, value]) => rows.set(key, value));
    },
    async removeItem(key) {
      rows.delete(key);
    },
    async removeMany(keys) {
      keys.forEach(key => rows.delete(key));
    },
  };
}

/** The secure storage adapter's interface over an AsyncStorage. */
export function createSecureStorage(storage) {
  return {
    readSecret: key => storage.getItem(key),
    writeSecret: (key, value) => storage.setItem(key, value),
    deleteSecret: key => storage.removeItem(key),
  };
}
