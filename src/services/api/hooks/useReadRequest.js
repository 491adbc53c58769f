import {useCallback} from 'react';
import {useOptionalTenant} from '../../../context/TenantContext';
import {useUserSession} from '../../../context/UserSessionContext';
import {useTenantApi} from './useTenantApi';

/** Returns the `sendRead(request)` of query functions, which resolves with `{requestedAt, body}`. */
export function useReadRequest() {
  const {readCache} = useUserSession();
  const tenantId = useOptionalTenant()?.tenant.id ?? null;
  const {sendRequest} = useTenantApi();
  return useCallback(
    async request => {
      await readCache.getConnectionGate(tenantId).waitUntilOpen();
      return {requestedAt: Date.now(), body: await sendRequest(request)};
    },
    [readCache, sendRequest, tenantId],
  );
}
