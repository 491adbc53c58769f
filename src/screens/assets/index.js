export const ASSET_SCREENS = [];
