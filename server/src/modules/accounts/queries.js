import {selectFields} from '../../database/records.js';

export const accountTable = {
  name: 'accounts',
  module: 'accounts',
  columns: selectFields('accounts', [
    'id',
    'tenantId',
    'name',
    'contactName',
    'contactEmail',
    'contactPhone',
    'createdFromLeadId',
    'customFields',
    'createdAt',
    'updatedAt',
  ]),
};

export const accountDirectoryTable = {
  name: 'account_directory',
  module: 'directory',
  columns: selectFields('account_directory', ['id', 'name']),
};
