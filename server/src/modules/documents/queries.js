import sql, {raw} from 'sql-template-tag';
import {buildLabelConditions} from '../../database/labels.js';
import {buildFilterConditions} from '../../database/listRecords.js';
import {NEWEST_FIRST} from '../../database/orders.js';
import {selectFields} from '../../database/records.js';
import {buildEmployeeScopeCondition} from '../../database/scope.js';
import {selectEmployeeName} from '../directory/nameDirectories.js';
import {tenantToday} from '../tenants/queries.js';

const EXPIRY_WARNING_DAY_COUNT = 30;

const lastFlaggedDate = sql`${tenantToday} + ${raw(String(EXPIRY_WARNING_DAY_COUNT))}`;

const EXPIRY_CONDITIONS = {
  expired: sql`documents.expiry_sort_date < ${tenantToday}`,
  expiring: sql`documents.expiry_sort_date between ${tenantToday} and ${lastFlaggedDate}`,
  valid: sql`documents.expiry_sort_date > ${lastFlaggedDate}`,
};

export const documentTable = {
  name: 'documents',
  module: 'documents',
  columns: sql`
    ${selectFields('documents', [
      'id',
      'tenantId',
      'employeeId',
      'category',
      'fileName',
      'contentType',
      'sizeBytes',
      'expiresOn',
      'uploadedBy',
      'createdAt',
      'updatedAt',
    ])},
    documents.tenant_id || '/' || documents.storage_name as "storagePath",
    ${selectEmployeeName('documents.employee_id')} as "employeeName",
    case
      when ${EXPIRY_CONDITIONS.expired} then 'expired'
      when ${EXPIRY_CONDITIONS.valid} then 'valid'
      else 'expiring'
    end as "expiryStatus"`,
  buildScopeCondition: member =>
    buildEmployeeScopeCondition(member, 'documents', 'documents.employee_id'),
};

export const DOCUMENT_ORDERS = {
  newest: NEWEST_FIRST,
  expiresOn: {
    columns: ['expiry_sort_date', 'id'],
    direction: 'asc',
    getCursorValues: document => [document.expiresOn ?? 'infinity', document.id],
  },
};

export function buildDocumentConditions({category, expiryStatus, isFlagged, ...filters}) {
  const conditions = [
    ...buildFilterConditions(documentTable, filters),
    ...buildLabelConditions(documentTable, {category}),
  ];
  if (expiryStatus) {
    conditions.push(EXPIRY_CONDITIONS[expiryStatus]);
  }
  if (isFlagged !== undefined) {
    conditions.push(isFlagged ? sql`not (${EXPIRY_CONDITIONS.valid})` : EXPIRY_CONDITIONS.valid);
  }
  return conditions;
}
