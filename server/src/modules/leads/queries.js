import sql, {join} from 'sql-template-tag';
import {buildFilterConditions, buildListCondition} from '../../database/listRecords.js';
import {selectFields} from '../../database/records.js';
import {buildAccessCondition, buildUserScopeCondition} from '../../database/scope.js';
import {formatAmount} from '../../money.js';
import {selectDirectoryName} from '../directory/nameDirectories.js';
import {LEAD_STATUSES} from './schemas.js';

const MAX_DUPLICATE_COUNT = 5;

export const leadTable = {
  name: 'leads',
  module: 'leads',
  columns: sql`
    ${selectFields('leads', ['id', 'tenantId', 'name', 'company', 'email', 'phone', 'source', 'status', 'followUpDate', 'ownerId', 'convertedAccountId', 'createdBy', 'customFields', 'createdAt', 'updatedAt'])},
    leads.value::text,
    case when leads.converted_account_id is not null
      then ${selectDirectoryName('account_directory', 'leads.converted_account_id')}
    end as "convertedAccountName"`,
  buildScopeCondition: member =>
    buildUserScopeCondition(member, 'leads', ['leads.owner_id', 'leads.created_by']),
};

export const activityTable = {
  name: 'lead_activities',
  module: 'leads',
  columns: sql`
    ${selectFields('lead_activities', ['id', 'leadId', 'sequenceNumber', 'kind', 'text', 'fromStatus', 'toStatus', 'authorId'])},
    lead_activities.created_at as at`,
  buildScopeCondition: member => sql`
    select ${leadTable.buildScopeCondition(member)} from leads
    where (leads.tenant_id, leads.id) = (lead_activities.tenant_id, lead_activities.lead_id)`,
};

export function buildLeadConditions(member, {isFollowUpDue, ...filters}) {
  const conditions = buildFilterConditions(leadTable, filters);
  if (isFollowUpDue !== undefined) {
    const dueCondition = sql`leads.open_follow_up_date <= ${member.tenant.today}`;
    conditions.push(isFollowUpDue ? dueCondition : sql`(${dueCondition}) is not true`);
  }
  return conditions;
}

/** Returns the newest leads within the member's scope that have this e-mail address or phone number. */
export function listDuplicateLeads(transaction, {email = null, phone = null, excludeId = null}) {
  const emailCondition = sql`leads.email = ${email}`;
  const phoneCondition = sql`leads.phone_key = (select app.build_phone_key(${phone}))`;
  // Materialised so that the plan starts from the e-mail and phone indexes, not from the sort order.
  return transaction.queryRows(sql`
    with duplicates as materialized (
      select ${leadTable.columns},
        (${emailCondition}) is true as "matchesEmail", (${phoneCondition}) is true as "matchesPhone"
      from leads
      where ${buildAccessCondition(transaction.member, leadTable)}
        and (${emailCondition} or ${phoneCondition})
        and leads.id is distinct from ${excludeId}
    )
    select * from duplicates order by "createdAt" desc, id desc limit ${MAX_DUPLICATE_COUNT}`);
}

/** The policy of lead_totals applies the member's scope. */
function sumStoredTotals(transaction, ownerId) {
  const conditions = buildFilterConditions(
    {name: 'lead_totals'},
    {tenantId: transaction.member.tenantId, ownerId},
  );
  return transaction.queryRows(sql`
    select status, sum(lead_count) as count, sum(total_value) as "totalValue"
    from lead_totals where ${join(conditions, ' and ')} group by status`);
}

async function sumMatchingLeads(transaction, {search, ...filters}) {
  const conditions = buildLeadConditions(transaction.member, filters);
  return transaction.queryRows(sql`
    select status, count(*) as count, sum(value) as "totalValue"
    from leads where ${await buildListCondition(transaction, leadTable, {conditions, search})} group by status`);
}

/**
 * Returns `leadSummarySchema`: the count and total value of every status, in board order.
 * @param {{ownerId?: string, isFollowUpDue?: boolean, search?: string}} [filters]
 */
export async function summarizeLeads(transaction, filters = {}) {
  const rows =
    filters.search || filters.isFollowUpDue !== undefined
      ? await sumMatchingLeads(transaction, filters)
      : await sumStoredTotals(transaction, filters.ownerId);
  const items = LEAD_STATUSES.map(status => {
    const totals = rows.find(row => row.status === status);
    return {
      status,
      count: totals?.count ?? 0,
      totalValue: formatAmount(totals?.totalValue ?? 0, transaction.member.tenant),
    };
  });
  return {items};
}
