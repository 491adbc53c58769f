import debounce from 'lodash.debounce';

const INVALIDATION_DELAY_MS = 100;
const MAX_INVALIDATION_DELAY_MS = 1000;

/** In `meta.dependsOn`, refetches the query whenever any collection changes. */
export const ANY_COLLECTION = '*';

function dependsOnAny({queryKey, meta}, collections) {
  const dependencies = [queryKey[0], ...(meta?.dependsOn ?? [])];
  return dependencies.some(
    collection => collection === ANY_COLLECTION || collections.has(collection),
  );
}

/** Batches invalidations, so that replaying a long queue does not refetch after every write. */
export function createInvalidator(queryClient) {
  const deferredQueries = new Set();
  let pendingCollections = new Set();

  // A fetch that is under way may predate the change, so another must follow it. Restarting it
  // instead would keep a list of many pages from ever loading while changes keep arriving.
  async function invalidateQuery(query) {
    if (query.state.fetchStatus === 'fetching') {
      deferredQueries.add(query);
      await query.promise.catch(() => {});
      deferredQueries.delete(query);
    }
    queryClient.invalidateQueries({predicate: candidate => candidate === query});
  }

  const flushInvalidations = debounce(
    () => {
      const collections = pendingCollections;
      pendingCollections = new Set();
      queryClient
        .getQueryCache()
        .findAll({
          predicate: query => dependsOnAny(query, collections) && !deferredQueries.has(query),
        })
        .forEach(invalidateQuery);
    },
    INVALIDATION_DELAY_MS,
    {maxWait: MAX_INVALIDATION_DELAY_MS},
  );

  return function invalidateCollections(collections) {
    collections.forEach(collection => pendingCollections.add(collection));
    flushInvalidations();
  };
}
