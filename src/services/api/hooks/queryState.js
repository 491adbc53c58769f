import {isRefusal} from '../RequestError';

const UNPERSISTED_QUERY_LIFETIME_MS = 60 * 1000;

/**
 * @typedef {object} QueryState
 * @property {'loading' | 'ready' | 'offline' | 'failed'} status "offline" means that nothing is cached.
 * @property {unknown} data Defined only when ready.
 * @property {Error | null} error
 * @property {() => Promise<unknown>} refetch
 */

export function buildCacheOptions({dependsOn, isPersisted = true}) {
  return {
    meta: {dependsOn, isPersisted},
    gcTime: isPersisted ? Infinity : UNPERSISTED_QUERY_LIFETIME_MS,
  };
}

export function isRefused(query) {
  return Boolean(query.error) && isRefusal(query.error);
}

/**
 * Cached `data` outlasts a failed refetch, but not the server's refusal to show it.
 * @returns {QueryState}
 */
export function buildQueryState(query, data) {
  const {error, refetch} = query;
  if (data !== undefined) {
    return {status: 'ready', data, error: null, refetch};
  }
  if (query.isPaused) {
    return {status: 'offline', error: null, refetch};
  }
  return {status: error && !query.isFetching ? 'failed' : 'loading', error, refetch};
}
