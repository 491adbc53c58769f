export const ATTENDANCE_SCREENS = [];
