export const LEDGER_MESSAGES = {};
