export const EMPLOYEE_SCREENS = [];
