import {useRef} from 'react';
import {v4 as generateUuid} from 'uuid';
import {useOptionalTenant} from '../../../context/TenantContext';
import {useUserSession} from '../../../context/UserSessionContext';
import {repeatUntilAnswered} from '../repeatUntilAnswered';
import {useTenantApi} from './useTenantApi';

/**
 * Returns `sendWrite(request, {changes})` for a write that needs the server's answer and so skips the
 * queue. `changes` names the collections to refetch; "tenant" also reloads the profile before resolving.
 */
export function useOnlineWrite() {
  const {profile, readCache} = useUserSession();
  const tenantId = useOptionalTenant()?.tenant.id ?? null;
  const {sendRequest} = useTenantApi();
  const failedAttempt = useRef(null);

  return async function sendWrite(request, {changes = []} = {}) {
    // Repeating a failed request reuses its key, because its response may have been lost.
    const requestText = JSON.stringify(request);
    const idempotencyKey =
      failedAttempt.current?.requestText === requestText
        ? failedAttempt.current.idempotencyKey
        : generateUuid();
    failedAttempt.current = {requestText, idempotencyKey};
    const result = await repeatUntilAnswered(() => sendRequest({...request, idempotencyKey}));

    readCache.invalidateCollections(tenantId, changes);
    if (changes.includes('tenant')) {
      await profile.requireFreshProfile();
    }
    failedAttempt.current = null;
    return result;
  };
}
