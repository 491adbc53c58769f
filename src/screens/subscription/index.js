export const SUBSCRIPTION_SCREENS = [];
