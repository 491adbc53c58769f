import {compareDescendingBy} from '../../utils/comparators';
import {getTenantDate} from '../../utils/dates';
import {ANY_COLLECTION} from '../offline/createInvalidator';
import {defineCollection} from './hooks/defineCollection';
import {useListQuery} from './hooks/useListQuery';

const AUDIT_ENTRIES = defineCollection({
  name: 'audit',
  dependsOn: [ANY_COLLECTION],
  // An entry can hold pay.
  isPersisted: false,
  filterMatchers: {
    from: (entry, date, {tenant}) => getTenantDate(tenant, entry.at) >= date,
    to: (entry, date, {tenant}) => getTenantDate(tenant, entry.at) <= date,
  },
  getComparator: () => compareDescendingBy(entry => entry.at),
});

/**
 * @param {import('./schema').operations['listAuditEntries']['parameters']['query']} filters
 * @returns {{data?: import('./schema').components['schemas']['AuditEntry'][]}}
 */
export function useAuditEntriesQuery(filters) {
  return useListQuery(AUDIT_ENTRIES, filters);
}
