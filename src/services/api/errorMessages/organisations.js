export const ORGANISATION_MESSAGES = {};
