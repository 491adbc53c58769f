import {useMemo} from 'react';
import {v4 as generateUuid} from 'uuid';
import {useTenant} from '../../context/TenantContext';
import {compareDescendingBy} from '../../utils/comparators';
import {defineCollection} from './hooks/defineCollection';
import {useListQuery} from './hooks/useListQuery';
import {useQueuedWrites} from './hooks/useQueuedWrites';

/** @typedef {import('./schema').components['schemas']} Schemas */

const getCollectionName = leadId => `leads/${leadId}/activity`;

/** @returns {{data?: Schemas['LeadActivity'][]}} */
export function useLeadActivityQuery(leadId) {
  const collection = useMemo(
    () =>
      defineCollection({
        name: getCollectionName(leadId),
        dependsOn: ['leads'],
        getComparator: () => compareDescendingBy(activity => activity.at),
      }),
    [leadId],
  );
  return useListQuery(collection);
}

/** The activity that the server will record for a queued status change. */
export function buildStatusActivityEffect(lead, toStatus, authorId) {
  const id = generateUuid();
  return {
    collection: getCollectionName(lead.id),
    type: 'create',
    recordId: id,
    values: {id, kind: 'statusChange', toStatus, authorId, at: new Date().toISOString()},
  };
}

/** @returns {(body: Schemas['LeadNoteCreate']) => Promise<unknown>} */
export function useLeadNoteWrite(lead) {
  const {userId} = useTenant();
  const writes = useQueuedWrites({
    name: getCollectionName(lead.id),
    path: `/leads/${lead.id}/notes`,
  });
  return body =>
    writes.createRecord({
      label: `Note on lead: ${lead.name}`,
      body,
      predictedValues: {kind: 'note', authorId: userId, at: new Date().toISOString()},
    });
}
