export const LEAVE_TYPES = {
  annual: {label: 'Annual', title: 'Annual leave'},
  sick: {label: 'Sick', title: 'Sick leave'},
  unpaid: {label: 'Unpaid', title: 'Unpaid leave'},
};

export const BALANCE_TYPES = ['annual', 'sick'];

export const LEAVE_STATUSES = {
  pending: {label: 'Pending', tone: 'warning'},
  approved: {label: 'Approved', tone: 'success'},
  rejected: {label: 'Rejected', tone: 'danger'},
  cancelled: {label: 'Cancelled', tone: 'neutral'},
};
