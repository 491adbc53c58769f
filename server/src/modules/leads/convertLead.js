import {findRecord, insertRecord, lockRecord, updateRecord} from '../../database/records.js';
import {InvalidReferenceError} from '../../errors.js';
import {assertPermission} from '../../permissions.js';
import {accountTable} from '../accounts/queries.js';
import {createProject} from '../projects/writeProject.js';
import {assertLeadIsConvertible} from './leadRules.js';
import {leadTable} from './queries.js';
import {recordStatusChange} from './writeLead.js';

async function getReferencedAccount(transaction, accountId) {
  const account = await findRecord(transaction, accountTable, accountId);
  if (!account) {
    throw new InvalidReferenceError('accountId', accountId, 'account in this tenant');
  }
  return account;
}

function insertAccountFromLead(transaction, lead, {newAccountId, accountName}) {
  return insertRecord(transaction, accountTable, {
    id: newAccountId,
    name: accountName ?? (lead.company || lead.name),
    contactName: lead.name,
    contactEmail: lead.email,
    contactPhone: lead.phone,
    createdFromLeadId: lead.id,
  });
}

/** `conversion` is the value of `leadConversionSchema`. Returns the converted lead. */
export async function convertLead(transaction, id, conversion) {
  const {accountId, projectName, newProjectId} = conversion;
  assertPermission(transaction.member, 'accounts:create');
  if (projectName) {
    assertPermission(transaction.member, 'projects:create');
  }
  const lead = await lockRecord(transaction, leadTable, id);
  assertLeadIsConvertible(lead);

  const account = accountId
    ? await getReferencedAccount(transaction, accountId)
    : await insertAccountFromLead(transaction, lead, conversion);
  if (projectName) {
    await createProject(transaction, {id: newProjectId, name: projectName, accountId: account.id});
  }
  await recordStatusChange(transaction, lead, 'converted');
  return updateRecord(transaction, leadTable, id, {
    status: 'converted',
    convertedAccountId: account.id,
  });
}
