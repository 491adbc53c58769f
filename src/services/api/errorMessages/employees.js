export const EMPLOYEE_MESSAGES = {};
