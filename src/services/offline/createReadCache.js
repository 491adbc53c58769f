import {QueryCache, QueryClient} from '@tanstack/react-query';
import {isRefusal} from '../api/RequestError';
import {addConfirmedEffects, CONFIRMED_EFFECTS_KEY} from './confirmedEffects';
import {createConnectionGate} from './createConnectionGate';
import {createInvalidator} from './createInvalidator';
import {persistQueries, restoreQueries} from './queryPersistence';
import {listKeysWithPrefix, removeRows} from './storageRows';

/** Part of each row's key. The cache holds nothing that the server lacks, so a new version starts empty. */
const CACHE_FORMAT_VERSION = 1;
const CACHE_PREFIX = 'cache/';

function createQueryClient(onAccessDenied) {
  function handleQueryError({status}, {queryKey: [collection, kind, recordId]}) {
    if (status === 403) {
      onAccessDenied();
    } else if (status === 404 && kind === 'record') {
      // Older cached lists still hold the record.
      addConfirmedEffects(queryClient, [{type: 'delete', collection, recordId}]);
    }
  }

  const queryClient = new QueryClient({
    queryCache: new QueryCache({onError: handleQueryError}),
    defaultOptions: {
      queries: {
        gcTime: Infinity,
        retry: (failureCount, error) => failureCount < 1 && !isRefusal(error),
      },
    },
  });
  // Sharing by index would copy every effect when the oldest is dropped.
  queryClient.setQueryDefaults(CONFIRMED_EFFECTS_KEY, {structuralSharing: false});
  return queryClient;
}

/** The server's answer replaces the values that the app predicted for the same record or item. */
function applyResult(effect, result) {
  const isAnswered = result?.id === (effect.type === 'append' ? effect.values.id : effect.recordId);
  return isAnswered && effect.type !== 'delete' ? {...effect, values: result} : effect;
}

/** One user's cached reads, with one query client for each tenant and one, under null, for the user's own. */
export function createReadCache({storage, userId, onAccessDenied, hasQueueBacklog}) {
  const userPrefix = `${CACHE_PREFIX}${CACHE_FORMAT_VERSION}/${encodeURIComponent(userId)}/`;
  const profileKey = `${userPrefix}profile`;
  const tenantCachesById = new Map();
  let isClosed = false;

  const getTenantPrefix = tenantId => `${userPrefix}${tenantId ?? 'user'}/`;

  async function deleteRows(prefix, retainedPrefixes = []) {
    const keys = (await listKeysWithPrefix(storage, prefix)).filter(
      key => !retainedPrefixes.some(retainedPrefix => key.startsWith(retainedPrefix)),
    );
    await removeRows(storage, keys);
  }

  function getTenantCache(tenantId) {
    if (!tenantCachesById.has(tenantId)) {
      const queryClient = createQueryClient(onAccessDenied);
      const prefix = getTenantPrefix(tenantId);
      const tenantCache = {
        queryClient,
        connectionGate: createConnectionGate(queryClient),
        invalidateCollections: createInvalidator(queryClient, hasQueueBacklog),
      };
      // An unreadable cache is deleted, so that one bad row does not spoil every later start.
      tenantCache.restoration = restoreQueries(queryClient, storage, prefix)
        .catch(() => deleteRows(prefix))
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
    addConfirmedEffects(
      queryClient,
      effects.map(effect => applyResult(effect, result)),
    );
    getTenantCache(tenantId).invalidateCollections(effects.map(effect => effect.collection));
  }

  /** Deletes what is cached of every tenant that is not in `retainedTenantIds`. */
  async function clearOtherTenants(retainedTenantIds) {
    const retainedIds = [null, ...retainedTenantIds];
    const openIds = [...tenantCachesById.keys()].filter(
      tenantId => !retainedIds.includes(tenantId),
    );
    const queryClients = await Promise.all(openIds.map(openQueryClient));
    await Promise.all(queryClients.map(queryClient => queryClient.cancelQueries()));
    try {
      await deleteRows(userPrefix, [profileKey, ...retainedIds.map(getTenantPrefix)]);
    } finally {
      queryClients.forEach(queryClient => queryClient.resetQueries());
    }
  }

  /** Deletes what an interrupted sign-out or an older format version left behind. */
  function clearOtherUsers() {
    return deleteRows(CACHE_PREFIX, [userPrefix]).catch(() => {});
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
    getConnectionGate: tenantId => getTenantCache(tenantId).connectionGate,
    invalidateCollections: (tenantId, collections) =>
      getTenantCache(tenantId).invalidateCollections(collections),
    confirmWrite,
    clearOtherTenants,
    clearOtherUsers,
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
