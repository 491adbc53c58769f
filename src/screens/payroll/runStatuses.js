export const RUN_STATUSES = {
  draft: {label: 'Draft', tone: 'warning'},
  finalised: {label: 'Finalised', tone: 'success'},
};
