export const ROLE_SCREENS = [];
