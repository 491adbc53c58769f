export const ASSET_CONDITIONS = {
  good: {label: 'Good', tone: 'success'},
  repair: {label: 'In repair', tone: 'warning'},
  retired: {label: 'Retired', tone: 'neutral'},
};
