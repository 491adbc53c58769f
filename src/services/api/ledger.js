import {useMemo} from 'react';
import {omitBlankValues} from '../../utils/blankValues';
import {compareDescendingBy} from '../../utils/comparators';
import {isSameLabel, listDistinctLabels} from '../../utils/labels';
import {defineCollection} from './hooks/defineCollection';
import {useListQuery} from './hooks/useListQuery';
import {useQueuedWrites} from './hooks/useQueuedWrites';
import {useRecordQuery} from './hooks/useRecordQuery';
import {useResourceQuery} from './hooks/useResourceQuery';
import {useWriteEffects} from './hooks/useWriteEffects';

/** @typedef {import('./schema').components['schemas']} Schemas */
/** @typedef {import('./schema').operations['listLedgerEntries']['parameters']['query']} LedgerFilters */

export const LEDGER = defineCollection({
  name: 'ledger',
  getSearchText: entry => [entry.memo, entry.category, entry.account, entry.amount].join(' '),
  filterMatchers: {
    account: (entry, account) => isSameLabel(entry.account, account),
    category: (entry, category) => isSameLabel(entry.category, category),
    from: (entry, from) => entry.date >= from,
    to: (entry, to) => entry.date <= to,
  },
  getComparator: () => compareDescendingBy(entry => `${entry.date} ${entry.createdAt} ${entry.id}`),
});

/**
 * @param {LedgerFilters} filters
 * @returns {{data?: Schemas['LedgerEntry'][]}}
 */
export function useLedgerQuery(filters) {
  return useListQuery(LEDGER, filters);
}

/** @returns {{data?: Schemas['LedgerEntry']}} */
export function useLedgerEntryQuery(id) {
  return useRecordQuery(LEDGER, id);
}

function useTotalsQuery(path, filters = {}) {
  return useResourceQuery({
    path,
    query: omitBlankValues(filters),
    dependsOn: [LEDGER.name],
    isPersisted: !filters.search,
  });
}

/**
 * @param {string} [to] The last date that counts. Without it, every entry does.
 * @returns {{data?: Schemas['LedgerBalances']}}
 */
export function useBalancesQuery(to) {
  return useTotalsQuery('/ledger/balances', {to});
}

/**
 * @param {LedgerFilters} filters
 * @returns {{data?: Schemas['LedgerMonthlyTotals']}}
 */
export function useMonthlyTotalsQuery(filters) {
  return useTotalsQuery('/ledger/monthly-totals', filters);
}

/**
 * @param {LedgerFilters} filters
 * @returns {{data?: Schemas['LedgerCategoryTotals']}}
 */
export function useCategoryTotalsQuery(filters) {
  return useTotalsQuery('/ledger/category-totals', filters);
}

/** @returns {Schemas['LedgerSuggestions']} The labels in use, those of queued writes included. */
export function useLedgerSuggestions() {
  const {data, requestedAt} = useResourceQuery({
    path: '/ledger/suggestions',
    dependsOn: [LEDGER.name],
  });
  const newEntries = useWriteEffects(LEDGER.name, requestedAt).map(effect => effect.values ?? {});
  const listNewCategories = kind =>
    newEntries.filter(entry => entry.kind === kind).map(entry => entry.category);
  const mergeLabels = (field, newLabels) =>
    listDistinctLabels([...(data?.[field] ?? []), ...newLabels]);

  return {
    accounts: mergeLabels(
      'accounts',
      newEntries.map(entry => entry.account),
    ),
    incomeCategories: mergeLabels('incomeCategories', listNewCategories('income')),
    expenseCategories: mergeLabels('expenseCategories', listNewCategories('expense')),
  };
}

/** The number of queued writes, which the server's totals cannot include yet. */
export function usePendingLedgerWriteCount() {
  return useWriteEffects(LEDGER.name).filter(effect => effect.isPending).length;
}

function describeEntry({kind, memo, category}) {
  return `${kind}: ${memo || category}`;
}

export function useLedgerWrites() {
  const writes = useQueuedWrites(LEDGER);
  return useMemo(
    () => ({
      /** @param {Schemas['LedgerEntryCreate']} body */
      createEntry: body => writes.createRecord({label: `New ${describeEntry(body)}`, body}),
      /** @param {Schemas['LedgerEntryUpdate']} body */
      updateEntry: (entry, body) =>
        writes.updateRecord({label: `Change to ${describeEntry(entry)}`, id: entry.id, body}),
      deleteEntry: entry =>
        writes.deleteRecord({label: `Delete ${describeEntry(entry)}`, id: entry.id}),
    }),
    [writes],
  );
}
