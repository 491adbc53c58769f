import sql from 'sql-template-tag';
import {selectFields} from '../../database/records.js';

export const customFieldTable = {
  name: 'custom_fields',
  module: 'tenant',
  columns: selectFields('custom_fields', [
    'id',
    'tenantId',
    'collection',
    'label',
    'type',
    'choices',
    'isRequired',
    'isArchived',
    'position',
    'createdAt',
    'updatedAt',
  ]),
};

/** Returns the fields of `collection`, or of all collections, in order and with the archived ones. */
export function listCustomFields(transaction, collection) {
  return transaction.queryRows(sql`
    select ${customFieldTable.columns} from custom_fields
    where tenant_id = ${transaction.member.tenantId} and ${collection ? sql`collection = ${collection}` : sql`true`}
    order by collection, position`);
}
