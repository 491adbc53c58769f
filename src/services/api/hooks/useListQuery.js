import {hashKey, useInfiniteQuery, useQueryClient} from '@tanstack/react-query';
import {useMemo} from 'react';
import {useTenant} from '../../../context/TenantContext';
import {omitBlankValues} from '../../../utils/blankValues';
import {applyEffectsToList} from '../../offline/applyEffects';
import {collectCachedRecords} from '../../offline/cachedRecords';
import {buildCacheOptions, buildQueryState, isRefused} from './queryState';
import {useReadRequest} from './useReadRequest';
import {useStableRows} from './useStableRows';
import {useWriteEffects} from './useWriteEffects';

/** Drops unset filters, and keeps the object's identity while its contents stay the same. */
function useActiveFilters(filters) {
  const filtersHash = hashKey([omitBlankValues(filters)]);
  return useMemo(() => JSON.parse(filtersHash)[0], [filtersHash]);
}

export function buildListOptions(collection, filters, sendRead) {
  return {
    queryKey: [collection.name, 'list', filters],
    async queryFn({pageParam}) {
      const query = {...filters, cursor: pageParam};
      const {requestedAt, body} = await sendRead({path: collection.path, query});
      return {requestedAt, ...body};
    },
    initialPageParam: null,
    getNextPageParam: page => page.nextCursor,
    ...buildCacheOptions({
      ...collection,
      isPersisted: collection.isPersisted !== false && !filters.search,
    }),
  };
}

/**
 * Reads a paged list with the user's queued writes laid over it. While the server has not answered
 * these filters, the rows come from everything cached of the collection, and `isFromCache` is true offline.
 * @param {ReturnType<import('./defineCollection').defineCollection>} collection
 * @returns {import('./queryState').QueryState & {data?: object[], isFromCache: boolean, loadNextPage: Function}}
 */
export function useListQuery(collection, requestedFilters = {}, {isEnabled = true} = {}) {
  const tenantContext = useTenant();
  const queryClient = useQueryClient();
  const sendRead = useReadRequest();
  const filters = useActiveFilters(requestedFilters);

  const query = useInfiniteQuery({
    ...buildListOptions(collection, filters, sendRead),
    enabled: isEnabled,
  });
  const pages = query.data?.pages;
  const effects = useWriteEffects(collection.name, pages?.[0].requestedAt);

  const currentRows = useMemo(() => {
    const belongsInList = record => collection.matchesFilters(record, filters, tenantContext);
    const compareRecords = collection.getComparator(filters);
    let cachedRecordsById;
    const getCachedRecords = () =>
      (cachedRecordsById ??= collectCachedRecords(
        queryClient,
        collection.name,
        (record, listFilters) => collection.matchesFilters(record, listFilters, tenantContext),
      ));

    // A row that moved between two page requests is in both pages.
    const baseRows = pages
      ? [...new Map(pages.flatMap(page => page.items).map(row => [row.id, row])).values()]
      : [...getCachedRecords().values()].filter(belongsInList).sort(compareRecords);
    return applyEffectsToList(baseRows, effects, {
      belongsInList,
      compareRecords,
      findCachedRecord: id => getCachedRecords().get(id),
    });
  }, [collection, effects, filters, pages, queryClient, tenantContext]);
  const rows = useStableRows(currentRows);

  const hasRowsToShow = pages || rows.length > 0 || (query.isPaused && filters.search);
  return {
    ...buildQueryState(query, hasRowsToShow && isEnabled && !isRefused(query) ? rows : undefined),
    collection,
    filters,
    firstPage: pages?.[0],
    isFromCache: !pages && (query.isPaused || query.isError),
    hasNextPage: query.hasNextPage,
    isLoadingNextPage: query.isFetchingNextPage,
    loadNextPage: () => query.hasNextPage && !query.isFetchingNextPage && query.fetchNextPage(),
  };
}
