import debounce from 'lodash.debounce';

const INVALIDATION_DELAY_MS = 100;
const MAX_INVALIDATION_DELAY_MS = 1000;
const BACKLOG_DELAY_MS = 1000;
const MAX_BACKLOG_DELAY_MS = 5000;
// Each confirmed effect adds one to the batch, and confirmedEffects.js keeps only the latest 100.
const MAX_BACKLOG_BATCH_SIZE = 50;

/** In `meta.dependsOn`, refetches the query whenever any collection changes. */
export const ANY_COLLECTION = '*';

function dependsOnAny({queryKey, meta}, collections) {
  const dependencies = [queryKey[0], ...(meta?.dependsOn ?? [])];
  return dependencies.some(
    collection => collection === ANY_COLLECTION || collections.has(collection),
  );
}

/**
 * Batches invalidations. While `hasQueueBacklog()`, the batches are longer: on a slow phone a short
 * delay would end after every write, and each refetch would slow the next write further.
 */
export function createInvalidator(queryClient, hasQueueBacklog) {
  const deferredQueries = new Set();
  let pendingCollections = new Set();
  let batchSize = 0;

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

  const scheduleFlush = debounce(flushBatch, INVALIDATION_DELAY_MS, {
    maxWait: MAX_INVALIDATION_DELAY_MS,
  });
  const scheduleBacklogFlush = debounce(flushBatch, BACKLOG_DELAY_MS, {
    maxWait: MAX_BACKLOG_DELAY_MS,
  });

  function flushBatch() {
    const collections = pendingCollections;
    pendingCollections = new Set();
    batchSize = 0;
    scheduleBacklogFlush.cancel();
    queryClient
      .getQueryCache()
      .findAll({
        predicate: query => dependsOnAny(query, collections) && !deferredQueries.has(query),
      })
      .forEach(invalidateQuery);
  }

  return function invalidateCollections(collections) {
    collections.forEach(collection => pendingCollections.add(collection));
    batchSize += collections.length;
    if (!hasQueueBacklog()) {
      scheduleFlush();
    } else if (batchSize < MAX_BACKLOG_BATCH_SIZE) {
      scheduleBacklogFlush();
    } else {
      flushBatch();
    }
  };
}
