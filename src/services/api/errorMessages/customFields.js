export const CUSTOM_FIELD_MESSAGES = {};
