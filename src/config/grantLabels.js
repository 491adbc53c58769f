export const ACTION_LABELS = {
  view: 'View',
  create: 'Create',
  edit: 'Edit',
  delete: 'Delete',
  approve: 'Approve',
};

export const SCOPE_LABELS = {own: 'Their own', team: 'Their team', all: 'Everyone'};

export const EXCEEDS_OWN_ACCESS = 'More access than you have';
