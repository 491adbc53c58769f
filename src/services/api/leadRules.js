// The server's rules for leads, as far as the phone needs them to work offline.
import Big from 'big.js';
import {v4 as generateUuid} from 'uuid';

const MIN_PHONE_DIGIT_COUNT = 5;
const COMPARED_PHONE_DIGIT_COUNT = 9;

export function isLeadOpen(lead) {
  return lead.status !== 'converted' && lead.status !== 'lost';
}

export function isFollowUpDue(lead, today) {
  return isLeadOpen(lead) && Boolean(lead.followUpDate) && lead.followUpDate <= today;
}

export function extractDigits(phone) {
  return phone.replace(/\D/g, '');
}

function buildPhoneKey(phone) {
  const digits = extractDigits(phone);
  return digits.length < MIN_PHONE_DIGIT_COUNT ? null : digits.slice(-COMPARED_PHONE_DIGIT_COUNT);
}

export function findDuplicateLeads(leads, {email, phone, excludeId}) {
  const phoneKey = buildPhoneKey(phone);
  return leads
    .filter(lead => lead.id !== excludeId)
    .map(lead => ({
      ...lead,
      matchesEmail: Boolean(email) && lead.email?.toLowerCase() === email.toLowerCase(),
      matchesPhone: Boolean(phoneKey) && buildPhoneKey(lead.phone) === phoneKey,
    }))
    .filter(lead => lead.matchesEmail || lead.matchesPhone);
}

/** Adds `changes`, as `useRecordChanges` returns them, to the count and total value of each status. */
export function applyChangesToTotals(totals, changes) {
  return totals.map(({status, count, totalValue}) => {
    const statusChanges = changes.filter(({record}) => record.status === status);
    return {
      status,
      count: statusChanges.reduce((sum, {sign}) => sum + sign, count),
      totalValue: statusChanges
        .reduce(
          (sum, {record, sign}) => sum.plus(new Big(record.value ?? 0).times(sign)),
          new Big(totalValue),
        )
        .toFixed(),
    };
  });
}

/** The body of a conversion. It names the ids of new records, so that later queued writes can use them. */
export function buildConversionBody({accountId, accountName, projectName}) {
  return {
    ...(accountId ? {accountId} : {newAccountId: generateUuid(), accountName}),
    ...(projectName && {newProjectId: generateUuid(), projectName}),
  };
}
