import {QueryClientProvider} from '@tanstack/react-query';
import {createContext, useContext, useEffect, useMemo, useState} from 'react';
import {useCurrentMinute} from '../hooks/useCurrentMinute';
import {connectLiveUpdates} from '../services/offline/connectLiveUpdates';
import {getTenantDate} from '../utils/dates';
import {getRoleScope, hasRolePermission} from '../utils/permissions';
import {useServices} from './ServicesContext';
import {useUserSession} from './UserSessionContext';

const TenantContext = createContext(null);

function useLiveUpdates(tenantId) {
  const {config, connectivity} = useServices();
  const {api, profile, readCache} = useUserSession();
  useEffect(() => {
    const connectionGate = readCache.getConnectionGate(tenantId);
    if (connectivity.store.getState().isOnline) {
      connectionGate.holdReads();
    }
    return connectLiveUpdates({
      apiUrl: config.apiUrl,
      api,
      connectivity,
      tenantId,
      onChange(collections) {
        readCache.invalidateCollections(tenantId, collections);
        if (collections.includes('tenant')) {
          profile.refreshProfile();
        }
      },
      onConnected() {
        connectionGate.handleConnected();
        profile.refreshProfile();
      },
      onRejected: profile.refreshProfile,
    });
  }, [api, config, connectivity, profile, readCache, tenantId]);
}

/** Provides the active tenant and its query client. Shows `fallback` until the tenant's cache is loaded. */
export function TenantProvider({membership, fallback, children}) {
  const {readCache, userId} = useUserSession();
  const [queryClient, setQueryClient] = useState(null);
  const today = getTenantDate(membership.tenant, useCurrentMinute());

  useLiveUpdates(membership.tenantId);
  useEffect(() => {
    readCache.openQueryClient(membership.tenantId).then(setQueryClient);
  }, [membership.tenantId, readCache]);

  const value = useMemo(() => {
    const {tenant, role, employeeId} = membership;
    return {
      tenant,
      role,
      userId,
      employeeId,
      today,
      isReadOnly: tenant.planStatus === 'expired',
      hasPermission: permission => hasRolePermission(role, permission),
      getScope: module => getRoleScope(role, module),
    };
  }, [membership, today, userId]);

  if (!queryClient) {
    return fallback;
  }
  return (
    <TenantContext value={value}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </TenantContext>
  );
}

/**
 * Returns `{tenant, role, userId, employeeId, today, isReadOnly, hasPermission, getScope}`,
 * or null on a screen that is shown before a tenant is chosen.
 */
export function useOptionalTenant() {
  return useContext(TenantContext);
}

export function useTenant() {
  const value = useOptionalTenant();
  if (!value) {
    throw new Error('useTenant was called outside a TenantProvider');
  }
  return value;
}
