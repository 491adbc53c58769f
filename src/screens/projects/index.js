export const PROJECT_SCREENS = [];
