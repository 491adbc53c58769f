export const LEAVE_MESSAGES = {};
