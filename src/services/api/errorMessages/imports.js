export const IMPORT_MESSAGES = {};
