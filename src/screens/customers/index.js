export const CUSTOMER_SCREENS = [];
