export const LEAD_MESSAGES = {};
