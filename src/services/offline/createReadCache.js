import {QueryCache, QueryClient} from '@tanstack/react-query';
import debounce from 'lodash.debounce';
import {isRefusal} from '../api/RequestError';
import {CONFIRMED_EFFECTS_KEY} from './cachedRecords';
import {persistQueries, restoreQueries} from './queryPersistence';
import {listKeysWithPrefix} from './storageRows';

/** Part of each row's key. The cache holds nothing that the server lacks, so a new version starts empty. */
const CACHE_FORMAT_VERSION = 1;
const MAX_CONFIRMED_EFFECT_COUNT = 100;
const INVALIDATION_DELAY_MS = 100;
const MAX_INVALIDATION_DELAY_MS = 1000;

/** In `meta.dependsOn`, refetches the query whenever any collection changes. */
export const ANY_COLLECTION = '*';

function createQueryClient(onAccessDenied) {
  return new QueryClient({
    queryCache: new QueryCache({onError: error => error.status === 403 && onAccessDenied()}),
    defaultOptions: {
      queries: {
        gcTime: Infinity,
        retry: (failureCount, error) => failureCount < 1 && !isRefusal(error),
      },
    },
  });
}

function dependsOnAny({queryKey, meta}, collections) {
  const dependencies = [queryKey[0], ...(meta?.dependsOn ?? [])];
  return dependencies.some(
    collection => collection === ANY_COLLECTION || collections.has(collection),
  );
}

/** Batches invalidations, so that replaying a long queue does not refetch after every write. */
function createInvalidator(queryClient) {
  let pendingCollections = new Set();
  const flushInvalidations = debounce(
    () => {
      const collections = pendingCollections;
      pendingCollections = new Set();
      const filters = {predicate: query => dependsOnAny(query, collections)};
      // A first fetch that is under way may predate the change, and invalidating alone would keep it.
      queryClient.cancelQueries(filters).then(() => queryClient.invalidateQueries(filters));
    },
    INVALIDATION_DELAY_MS,
    {maxWait: MAX_INVALIDATION_DELAY_MS},
  );
  return function invalidateCollections(collections) {
    collections.forEach(collection => pendingCollections.add(collection));
    flushInvalidations();
  };
}

/** The server's answer replaces the values that the app predicted for the same record or item. */
function confirmEffect(effect, result) {
  const isAnswered = result?.id === (effect.type === 'append' ? effect.values.id : effect.recordId);
  return {...effect, values: isAnswered ? result : effect.values, confirmedAt: Date.now()};
}

/** One user's cached reads, with one query client for each tenant and one, under null, for the user's own. */
export function createReadCache({storage, userId, onAccessDenied}) {
  const userPrefix = `cache/${CACHE_FORMAT_VERSION}/${encodeURIComponent(userId)}/`;
  const profileKey = `${userPrefix}profile`;
  const tenantCachesById = new Map();
  let isClosed = false;

  const getTenantPrefix = tenantId => `${userPrefix}${tenantId ?? 'user'}/`;

  function deleteRows(prefix) {
    return listKeysWithPrefix(storage, prefix).then(keys => storage.removeMany(keys));
  }

  function getTenantCache(tenantId) {
    if (!tenantCachesById.has(tenantId)) {
      const queryClient = createQueryClient(onAccessDenied);
      const prefix = getTenantPrefix(tenantId);
      const tenantCache = {queryClient, invalidateCollections: createInvalidator(queryClient)};
      // An unreadable cache is an empty one.
      tenantCache.restoration = restoreQueries(queryClient, storage, prefix)
        .catch(() => {})
        .then(() => {
          tenantCache.stopPersisting = isClosed
            ? undefined
            : persistQueries(queryClient, storage, prefix);
        });
      tenantCachesById.set(tenantId, tenantCache);
    }
    return tenantCachesById.get(tenantId);
  }

  /** Resolves once the stored queries are in the client. */
  async function openQueryClient(tenantId) {
    const {queryClient, restoration} = getTenantCache(tenantId);
    await restoration;
    return queryClient;
  }

  async function confirmWrite({tenantId, effects}, result) {
    const queryClient = await openQueryClient(tenantId);
    queryClient.setQueryData(CONFIRMED_EFFECTS_KEY, (confirmedEffects = []) =>
      [...confirmedEffects, ...effects.map(effect => confirmEffect(effect, result))].slice(
        -MAX_CONFIRMED_EFFECT_COUNT,
      ),
    );
    getTenantCache(tenantId).invalidateCollections(effects.map(effect => effect.collection));
  }

  async function clearTenant(tenantId) {
    const queryClient = await openQueryClient(tenantId);
    await queryClient.cancelQueries();
    await deleteRows(getTenantPrefix(tenantId)).catch(() => {});
    queryClient.resetQueries();
  }

  function closeAndClear() {
    isClosed = true;
    for (const {queryClient, stopPersisting} of tenantCachesById.values()) {
      stopPersisting?.();
      queryClient.clear();
    }
    return deleteRows(userPrefix);
  }

  return {
    openQueryClient,
    getQueryClient: tenantId => getTenantCache(tenantId).queryClient,
    invalidateCollections: (tenantId, collections) =>
      getTenantCache(tenantId).invalidateCollections(collections),
    confirmWrite,
    clearTenant,
    closeAndClear,
    loadProfileState: () =>
      storage
        .getItem(profileKey)
        .then(JSON.parse)
        .catch(() => null),
    saveProfileState: state =>
      isClosed || storage.setItem(profileKey, JSON.stringify(state)).catch(() => {}),
  };
}
