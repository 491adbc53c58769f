export const LEAD_SCREENS = [];
