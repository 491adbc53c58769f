export const PAYROLL_MESSAGES = {};
