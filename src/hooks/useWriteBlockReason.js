import {useIsOnline} from '../context/ServicesContext';
import {useOptionalTenant} from '../context/TenantContext';

/** Returns why a write control is disabled, in the user's words, or null when it is not. */
export function useWriteBlockReason({isOnlineOnly = false, allowsExpiredPlan = false} = {}) {
  const isOnline = useIsOnline();
  const isReadOnly = useOptionalTenant()?.isReadOnly;
  if (isReadOnly && !allowsExpiredPlan) {
    return 'Read-only until the plan is renewed.';
  }
  return isOnlineOnly && !isOnline ? 'You need to be online for this.' : null;
}
