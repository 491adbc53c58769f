export const AUDIT_SCREENS = [];
