import {insertRecord, lockRecord} from '../../database/records.js';
import {updateAssignedRecord} from '../../database/updateAssignedRecord.js';
import {parseAmount} from '../../money.js';
import {assertActiveMembers} from '../directory/queries.js';
import {assertLeadStatusCanChange} from './leadRules.js';
import {activityTable, leadTable} from './queries.js';

async function parseLeadValues(transaction, values) {
  await assertActiveMembers(transaction, 'ownerId', [values.ownerId]);
  return {...values, value: parseAmount('value', values.value, transaction.member.tenant)};
}

/** `values` are those of `leadCreateSchema`. */
export async function createLead(transaction, values) {
  return insertRecord(transaction, leadTable, await parseLeadValues(transaction, values));
}

export function recordStatusChange(transaction, lead, toStatus) {
  return insertRecord(transaction, activityTable, {
    leadId: lead.id,
    kind: 'statusChange',
    fromStatus: lead.status,
    toStatus,
  });
}

/** `values` are those of `leadUpdateSchema`. */
export async function updateLead(transaction, id, values) {
  const lead = await lockRecord(transaction, leadTable, id);
  if (values.status && values.status !== lead.status) {
    assertLeadStatusCanChange(lead);
    await recordStatusChange(transaction, lead, values.status);
  }
  const parsedValues = await parseLeadValues(transaction, values);
  return updateAssignedRecord(transaction, leadTable, id, parsedValues, 'ownerId');
}
