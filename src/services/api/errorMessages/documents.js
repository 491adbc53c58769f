export const DOCUMENT_MESSAGES = {};
