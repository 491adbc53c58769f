export const PROJECT_STATUSES = {
  planned: {label: 'Planned', tone: 'neutral'},
  active: {label: 'Active', tone: 'info'},
  onHold: {label: 'On hold', tone: 'warning'},
  done: {label: 'Done', tone: 'success'},
};
