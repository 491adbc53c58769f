export const ATTENDANCE_MESSAGES = {};
