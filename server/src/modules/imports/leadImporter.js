import {randomUUID} from 'node:crypto';
import sql from 'sql-template-tag';
import {z} from 'zod';
import {createTextSchema, idSchema} from '../../http/schemas.js';
import {hasPermission} from '../../permissions.js';
import {accountTable} from '../accounts/queries.js';
import {leadTable} from '../leads/queries.js';
import {LEAD_STATUSES, leadCreateSchema} from '../leads/schemas.js';
import {forEachInBatches} from './batches.js';
import {enqueueRecords} from './enqueueRecords.js';
import {buildNameKey, listMembers, resolvePeople} from './people.js';

const CONVERSION_PERMISSIONS = ['leads:edit', 'accounts:create'];

const leadRowSchema = leadCreateSchema.extend({
  status: z.enum(LEAD_STATUSES),
  convertedAccountName: createTextSchema(200),
  convertedAccountId: idSchema.optional(),
  createsAccount: z.boolean().optional(),
});

/** Returns whether the row is a converted lead that `member` may import. */
function checkConversion(member, row) {
  const {status, convertedAccountName} = row.values;
  if ((status === 'converted') !== Boolean(convertedAccountName)) {
    row.addProblem(
      'status',
      'converted_lead',
      'status "converted" and convertedAccountName need each other',
    );
    return false;
  }
  if (
    convertedAccountName &&
    !CONVERSION_PERMISSIONS.every(permission => hasPermission(member, permission))
  ) {
    row.addProblem(
      'status',
      'permission_denied',
      `status "converted" needs ${CONVERSION_PERMISSIONS.join(' and ')}`,
    );
    return false;
  }
  return Boolean(convertedAccountName);
}

async function loadAccountsByName(transaction) {
  const accounts = await transaction.queryRows(sql`
    select id, name, contact_email as email from accounts where tenant_id = ${transaction.member.tenantId}`);
  const accountsByName = new Map();
  await forEachInBatches(accounts, account => {
    const key = buildNameKey(account.name);
    accountsByName.set(key, [...(accountsByName.get(key) ?? []), account]);
  });
  return accountsByName;
}

/** The first row that names an unknown account creates it. The lead's address distinguishes accounts of one name. */
async function resolveAccounts(transaction, rows) {
  const accountsByName = await loadAccountsByName(transaction);
  await forEachInBatches(rows, row => {
    const key = buildNameKey(row.values.convertedAccountName);
    if (!accountsByName.has(key)) {
      accountsByName.set(key, [{id: randomUUID()}]);
      row.setValue('createsAccount', true);
    }
    const sameNameAccounts = accountsByName.get(key);
    const email = row.values.email?.toLowerCase();
    const matches =
      sameNameAccounts.length > 1
        ? sameNameAccounts.filter(account => account.email === email)
        : sameNameAccounts;
    if (matches.length === 1) {
      row.setValue('convertedAccountId', matches[0].id);
    } else {
      row.addProblem(
        'convertedAccountName',
        'ambiguous_account',
        'convertedAccountName matches more than one account',
      );
    }
  });
}

async function checkRows(transaction, rows) {
  const convertedRows = [];
  await forEachInBatches(rows, row => {
    row.setValue('ownerId', transaction.member.userId);
    if (checkConversion(transaction.member, row)) {
      convertedRows.push(row);
    }
  });
  await resolvePeople(rows, 'ownerId', await listMembers(transaction), 'inactive_member');
  if (convertedRows.length > 0) {
    await resolveAccounts(transaction, convertedRows);
  }
}

function insertBatch(transaction, records) {
  const accounts = [];
  const leads = [];
  for (const {convertedAccountName, convertedAccountId, createsAccount, ...lead} of records) {
    leads.push({...lead, convertedAccountId});
    if (createsAccount) {
      accounts.push({
        id: convertedAccountId,
        name: convertedAccountName,
        contactName: lead.name,
        contactEmail: lead.email,
        contactPhone: lead.phone,
      });
    }
  }
  enqueueRecords(transaction, accountTable.name, accounts);
  enqueueRecords(transaction, leadTable.name, leads);
}

/** @type {import('./importers.js').Importer} */
export const leadImporter = {
  table: leadTable,
  schema: leadRowSchema,
  identityFields: ['name', 'company', 'email', 'phone'],
  changes: ['leads', 'accounts', 'directory'],
  checkRows,
  insertBatch,
};
