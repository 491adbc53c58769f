export const MEMBER_STATUSES = {
  active: {label: 'Active', tone: 'success'},
  invited: {label: 'Invited', tone: 'warning'},
  deactivated: {label: 'Deactivated', tone: 'neutral'},
};
