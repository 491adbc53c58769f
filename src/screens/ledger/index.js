export const LEDGER_SCREENS = [];
