import {useQuery} from '@tanstack/react-query';
import {useOnlineWrite} from './hooks/useOnlineWrite';
import {useTenantApi} from './hooks/useTenantApi';

/**
 * @typedef {import('./schema').components['schemas']['ImportResult']} ImportResult
 * @typedef {import('./schema').components['schemas']['ImportProgress']} ImportProgress
 * @typedef {{mapping?: (string | null)[], defaults?: Record<string, string>, dateOrder?: string, decimalSeparator?: string, duplicates?: string}} ImportOptions
 */

export const MAX_IMPORT_BYTES = 10 * 1024 * 1024;
const PROGRESS_INTERVAL_MS = 500;

export function useImportWrites(collection) {
  const {sendRequest} = useTenantApi();
  const sendWrite = useOnlineWrite();

  function buildRequest(file, {mapping, defaults, ...options}) {
    const body = {
      ...options,
      mapping: mapping && JSON.stringify(mapping),
      defaults: defaults && JSON.stringify(defaults),
    };
    return {method: 'post', path: `/imports/${collection}`, file, body};
  }

  return {
    /** @type {(file: object, options: ImportOptions) => Promise<ImportResult>} */
    checkFile: (file, options) => sendRequest(buildRequest(file, {...options, dryRun: true})),
    /** @type {(file: object, options: ImportOptions) => Promise<ImportResult>} */
    importFile: (file, options) =>
      sendWrite(buildRequest(file, options), {changes: [collection, 'directory']}),
  };
}

/**
 * Polls while mounted, and keeps nothing afterwards.
 * @returns {ImportProgress | undefined}
 */
export function useImportProgress() {
  const {sendRequest} = useTenantApi();
  const query = useQuery({
    queryKey: ['imports', 'progress'],
    queryFn: () => sendRequest({path: '/imports/progress'}),
    refetchInterval: PROGRESS_INTERVAL_MS,
    gcTime: 0,
    meta: {isPersisted: false},
  });
  return query.data;
}
