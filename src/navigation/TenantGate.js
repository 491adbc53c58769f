import {QueryClientProvider} from '@tanstack/react-query';
import {useEffect} from 'react';
import {useIsOnline} from '../context/ServicesContext';
import {TenantProvider} from '../context/TenantContext';
import {useUserSession} from '../context/UserSessionContext';
import {useStore} from '../hooks/useStore';
import {LaunchScreen} from '../screens/auth/LaunchScreen';
import {describeError} from '../services/api/describeError';
import {OnboardingNavigator} from './OnboardingNavigator';
import {TenantNavigator} from './TenantNavigator';

/** Shows the active tenant, or the screens for creating or choosing one. */
export function TenantGate() {
  const {profile: profileStore, readCache} = useUserSession();
  const {profile, activeTenantId, error} = useStore(profileStore.store);
  const isOnline = useIsOnline();
  const membership = profile?.memberships.find(({tenantId}) => tenantId === activeTenantId);

  // Inside a tenant, the live connection refreshes the profile on reconnection.
  useEffect(() => {
    if (isOnline && !activeTenantId) {
      profileStore.refreshProfile();
    }
  }, [activeTenantId, isOnline, profileStore]);

  if (!profile) {
    return (
      <LaunchScreen
        problem={error ? describeError(error) : undefined}
        onRetry={profileStore.refreshProfile}
      />
    );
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
      <TenantNavigator />
    </TenantProvider>
  );
}
