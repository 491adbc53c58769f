export const LEAVE_SCREENS = [];
