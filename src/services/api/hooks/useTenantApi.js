import {useMemo} from 'react';
import {useOptionalTenant} from '../../../context/TenantContext';
import {useUserSession} from '../../../context/UserSessionContext';

/** Returns `{sendRequest, downloadFile}` bound to the active tenant, if there is one. */
export function useTenantApi() {
  const {api} = useUserSession();
  const tenantId = useOptionalTenant()?.tenant.id;
  return useMemo(
    () => ({
      sendRequest: request => api.sendRequest({tenantId, ...request}),
      downloadFile: request => api.downloadFile({tenantId, ...request}),
    }),
    [api, tenantId],
  );
}
