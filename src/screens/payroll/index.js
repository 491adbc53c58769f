export const PAYROLL_SCREENS = [];
