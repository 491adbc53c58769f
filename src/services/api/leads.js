import {useMemo} from 'react';
import {useTenant} from '../../context/TenantContext';
import {omitBlankValues} from '../../utils/blankValues';
import {ACCOUNTS} from './accounts';
import {defineCollection} from './hooks/defineCollection';
import {buildChangeEffect, useRecordChanges} from './hooks/recordChanges';
import {useCachedRecords} from './hooks/useCachedRecords';
import {useListQuery} from './hooks/useListQuery';
import {useQueuedWrites} from './hooks/useQueuedWrites';
import {useRecordQuery} from './hooks/useRecordQuery';
import {useResourceQuery} from './hooks/useResourceQuery';
import {buildStatusActivityEffect} from './leadActivity';
import {
  applyChangesToTotals,
  buildConversionBody,
  extractDigits,
  findDuplicateLeads,
  isFollowUpDue,
} from './leadRules';
import {NEW_PROJECT_VALUES, PROJECTS} from './projects';

/** @typedef {import('./schema').components['schemas']} Schemas */

export const LEADS = defineCollection({
  name: 'leads',
  getSearchText: lead =>
    [lead.name, lead.company, lead.email, lead.phone, extractDigits(lead.phone)].join(' '),
  filterMatchers: {isFollowUpDue: (lead, isDue, {today}) => isFollowUpDue(lead, today) === isDue},
});

/**
 * @param {import('./schema').operations['listLeads']['parameters']['query']} filters
 * @returns {{data?: Schemas['Lead'][]}}
 */
export function useLeadsQuery(filters) {
  return useListQuery(LEADS, filters);
}

/** @returns {{data?: Schemas['Lead']}} */
export function useLeadQuery(id) {
  return useRecordQuery(LEADS, id);
}

/**
 * The count and total value of each status, including queued writes.
 * @param {import('./schema').operations['getLeadSummary']['parameters']['query']} filters
 * @returns {{data?: Schemas['LeadSummary']['items']}}
 */
export function useLeadTotalsQuery(filters) {
  const tenantContext = useTenant();
  const query = omitBlankValues(filters);
  const summary = useResourceQuery({
    path: '/leads/summary',
    query,
    dependsOn: ['leads'],
    isPersisted: !query.search,
  });
  const changes = useRecordChanges(LEADS, summary.requestedAt).filter(({record}) =>
    LEADS.matchesFilters(record, query, tenantContext),
  );
  return {...summary, data: summary.data && applyChangesToTotals(summary.data.items, changes)};
}

/**
 * Other leads with this e-mail address or phone number. Offline, those that are saved on the phone.
 * @param {import('./schema').operations['listLeadDuplicates']['parameters']['query']} contact
 * @returns {Schemas['DuplicateLead'][]}
 */
export function useDuplicateLeads({email, phone, excludeId}) {
  const listCachedLeads = useCachedRecords(LEADS);
  const duplicates = useResourceQuery({
    path: '/leads/duplicates',
    query: omitBlankValues({email, phone, excludeId}),
    dependsOn: ['leads'],
    isPersisted: false,
    isEnabled: Boolean(email || phone),
  });
  return duplicates.data?.items ?? findDuplicateLeads(listCachedLeads(), {email, phone, excludeId});
}

function buildCreationEffect(collection, id, values) {
  const createdAt = new Date().toISOString();
  return {
    collection: collection.name,
    type: 'create',
    recordId: id,
    values: {id, createdAt, ...values},
  };
}

export function useLeadWrites() {
  const {userId} = useTenant();
  const writes = useQueuedWrites(LEADS);
  return useMemo(() => {
    function listChangeEffects(lead, values) {
      const effects = [buildChangeEffect(LEADS, lead, values)];
      return values.status && values.status !== lead.status
        ? [...effects, buildStatusActivityEffect(lead, values.status, userId)]
        : effects;
    }

    /**
     * `choices.accountName` names the new customer, or the existing one of `choices.accountId`.
     * The outcome also has the `projectId` of a project that the conversion starts.
     */
    async function convertLead(lead, choices) {
      /** @type {Schemas['LeadConversion']} */
      const body = buildConversionBody(choices);
      const accountId = body.accountId ?? body.newAccountId;
      const {accountName} = choices;
      const predictedValues = {
        status: 'converted',
        convertedAccountId: accountId,
        convertedAccountName: accountName,
      };
      const accountEffect =
        body.newAccountId &&
        buildCreationEffect(ACCOUNTS, accountId, {
          name: accountName,
          contactName: lead.name,
          contactEmail: lead.email,
          contactPhone: lead.phone,
          createdFromLeadId: lead.id,
        });
      const projectEffect =
        body.newProjectId &&
        buildCreationEffect(PROJECTS, body.newProjectId, {
          ...NEW_PROJECT_VALUES,
          name: body.projectName,
          accountId,
          accountName,
          memberIds: [userId],
          createdBy: userId,
        });
      const outcome = await writes.runRecordAction({
        label: `Convert lead: ${lead.name}`,
        id: lead.id,
        action: 'convert',
        body,
        predictedValues,
        otherEffects: [
          accountEffect,
          projectEffect,
          ...listChangeEffects(lead, predictedValues),
        ].filter(Boolean),
      });
      return {...outcome, projectId: body.newProjectId};
    }

    return {
      /** @param {Schemas['LeadCreate']} body */
      createLead: body =>
        writes.createRecord({
          label: `New lead: ${body.name}`,
          body,
          predictedValues: {status: body.status ?? 'new'},
        }),
      /** @param {Schemas['LeadUpdate']} body */
      updateLead: (lead, body) =>
        writes.updateRecord({
          label: `Change to lead: ${lead.name}`,
          id: lead.id,
          body,
          otherEffects: listChangeEffects(lead, body),
        }),
      deleteLead: lead =>
        writes.deleteRecord({
          label: `Delete lead: ${lead.name}`,
          id: lead.id,
          otherEffects: [buildChangeEffect(LEADS, lead, null)],
        }),
      convertLead,
    };
  }, [userId, writes]);
}
