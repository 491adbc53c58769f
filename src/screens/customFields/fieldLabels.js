export const FIELD_TYPES = {
  text: {label: 'Text'},
  number: {label: 'Number'},
  date: {label: 'Date'},
  boolean: {label: 'Yes or no'},
  choice: {label: 'Choice'},
};

/** The collections that take custom fields. */
export const FIELD_COLLECTIONS = {
  employees: {title: 'Employee fields', noun: 'employee', example: 'Emergency contact'},
  leads: {title: 'Lead fields', noun: 'lead', example: 'Industry'},
  accounts: {title: 'Customer fields', noun: 'customer', example: 'VAT number'},
  projects: {title: 'Project fields', noun: 'project', example: 'Site address'},
  tickets: {title: 'Ticket fields', noun: 'ticket', example: 'Channel'},
  assets: {title: 'Asset fields', noun: 'asset', example: 'Purchase date'},
};
