const PREFIX = 'secret/';

export const secureStorage = {
  readSecret: async key => localStorage.getItem(PREFIX + key),
  writeSecret: async (key, value) => localStorage.setItem(PREFIX + key, value),
  deleteSecret: async key => localStorage.removeItem(PREFIX + key),
};
