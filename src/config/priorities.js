export const PRIORITY_LEVELS = {
  low: {label: 'Low', tone: 'neutral'},
  med: {label: 'Medium', tone: 'warning'},
  high: {label: 'High', tone: 'danger'},
};
