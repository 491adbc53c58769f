export const ASSET_MESSAGES = {};
