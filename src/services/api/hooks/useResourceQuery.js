import {useQuery} from '@tanstack/react-query';
import {useUserSession} from '../../../context/UserSessionContext';
import {buildCacheOptions, buildQueryState, isRefused} from './queryState';
import {useReadRequest} from './useReadRequest';

export function buildResourceOptions({path, query, dependsOn, isPersisted}, sendRead) {
  return {
    queryKey: [path, 'resource', query ?? {}],
    queryFn: () => sendRead({path, query}),
    ...buildCacheOptions({dependsOn, isPersisted}),
  };
}

/**
 * Reads a response that is neither a list of records nor one record, such as a summary.
 * `requestedAt` in the result is the argument that `useWriteEffects` takes.
 * @param {object} options
 * @param {string} options.path
 * @param {object} [options.query]
 * @param {string[]} [options.dependsOn] The collections whose changes refetch it.
 * @param {boolean} [options.isPersisted] False for pay and for searches.
 * @param {boolean} [options.isEnabled]
 * @param {boolean} [options.isUserLevel] Cached for the user, not for the active tenant.
 * @returns {import('./queryState').QueryState & {requestedAt?: number}}
 */
export function useResourceQuery({isEnabled = true, isUserLevel = false, ...resource}) {
  const {readCache} = useUserSession();
  const sendRead = useReadRequest();
  const result = useQuery(
    {...buildResourceOptions(resource, sendRead), enabled: isEnabled},
    isUserLevel ? readCache.getQueryClient(null) : undefined,
  );
  return {
    ...buildQueryState(result, isRefused(result) ? undefined : result.data?.body),
    requestedAt: result.data?.requestedAt,
  };
}

const selectBody = data => data.body;

/**
 * Returns `{data, refetch}` without `requestedAt`, so that an unchanged response renders nothing.
 * For a resource that another mounted component keeps loaded: mounting does not refetch it.
 */
export function useResourceBody(resource) {
  const {data, refetch} = useQuery({
    ...buildResourceOptions(resource, useReadRequest()),
    select: selectBody,
    refetchOnMount: false,
  });
  return {data, refetch};
}
