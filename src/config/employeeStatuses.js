export const EMPLOYEE_STATUSES = {
  active: {label: 'Active', tone: 'success'},
  onLeave: {label: 'On leave', tone: 'info'},
  terminated: {label: 'Terminated', tone: 'neutral'},
};
