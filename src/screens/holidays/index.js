export const HOLIDAY_SCREENS = [];
