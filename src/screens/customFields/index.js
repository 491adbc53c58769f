export const CUSTOM_FIELD_SCREENS = [];
