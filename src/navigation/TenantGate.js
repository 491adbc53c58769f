import {QueryClientProvider} from '@tanstack/react-query';
import {useEffect} from 'react';
import {TenantProvider, useTenant} from '../context/TenantContext';
import {useProfile, useUserSession} from '../context/UserSessionContext';
import {useStore} from '../hooks/useStore';
import {LaunchScreen} from '../screens/auth/LaunchScreen';
import {describeError} from '../services/api/describeError';
import {useTenantOverviewQuery} from '../services/api/tenants';
import {OnboardingNavigator} from './OnboardingNavigator';
import {TenantNavigator} from './TenantNavigator';
import {useLostAccessNotice} from './useLostAccessNotice';
import {useProfileRefresh} from './useProfileRefresh';

/** Caches the Tenant Picker's counts for use offline, and reloads the plan's status when the tenant's date changes. */
function PlanStatusLoader() {
  const {refreshProfile} = useUserSession().profile;
  const {tenant, today} = useTenant();
  useTenantOverviewQuery({isEnabled: useProfile().memberships.length > 1});
  useEffect(() => {
    if (today !== tenant.today) {
      refreshProfile();
    }
  }, [refreshProfile, tenant.today, today]);
  return null;
}

function ProfileLoadingScreen() {
  const {store, refreshProfile} = useUserSession().profile;
  const error = useStore(store, state => state.error);
  return (
    <LaunchScreen problem={error ? describeError(error) : undefined} onRetry={refreshProfile} />
  );
}

/** Shows the active tenant, or the screens for creating or choosing one. */
export function TenantGate() {
  const {profile: profileStore, readCache} = useUserSession();
  const profile = useProfile();
  const activeTenantId = useStore(profileStore.store, state => state.activeTenantId);
  const membership = profile?.memberships.find(({tenantId}) => tenantId === activeTenantId);

  useProfileRefresh({hasActiveTenant: Boolean(activeTenantId)});
  useLostAccessNotice(membership?.tenant);

  if (!profile) {
    return <ProfileLoadingScreen />;
  }
  if (!membership) {
    return (
      <QueryClientProvider client={readCache.getQueryClient(null)}>
        <OnboardingNavigator />
      </QueryClientProvider>
    );
  }
  // The key discards every screen and its state on a switch, so nothing of the last tenant can show.
  return (
    <TenantProvider key={membership.tenantId} membership={membership} fallback={<LaunchScreen />}>
      <PlanStatusLoader />
      <TenantNavigator />
    </TenantProvider>
  );
}
