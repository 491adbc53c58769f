import {useQuery} from '@tanstack/react-query';
import {useUserSession} from '../../../context/UserSessionContext';
import {buildCacheOptions, buildQueryState, isRefused} from './queryState';
import {useTenantApi} from './useTenantApi';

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
export function useResourceQuery({
  path,
  query,
  dependsOn,
  isPersisted,
  isEnabled = true,
  isUserLevel = false,
}) {
  const {readCache} = useUserSession();
  const {sendRequest} = useTenantApi();
  const result = useQuery(
    {
      queryKey: [path, 'resource', query ?? {}],
      queryFn: async () => ({requestedAt: Date.now(), body: await sendRequest({path, query})}),
      enabled: isEnabled,
      ...buildCacheOptions({dependsOn, isPersisted}),
    },
    isUserLevel ? readCache.getQueryClient(null) : undefined,
  );
  return {
    ...buildQueryState(result, isRefused(result) ? undefined : result.data?.body),
    requestedAt: result.data?.requestedAt,
  };
}
