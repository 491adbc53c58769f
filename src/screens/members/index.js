export const MEMBER_SCREENS = [];
