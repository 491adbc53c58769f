import {useEffect} from 'react';
import {AppState} from 'react-native';
import {useIsOnline} from '../context/ServicesContext';
import {useUserSession} from '../context/UserSessionContext';
import {useProfileRefreshAfterUpdates} from '../services/api/profileWrites';

const INVITE_POLL_INTERVAL_MS = 10_000;

/** Reloads the profile for the changes that no live event announces: new invites and the user's own updates. */
export function useProfileRefresh({hasActiveTenant}) {
  const {refreshProfile} = useUserSession().profile;
  const isOnline = useIsOnline();
  useProfileRefreshAfterUpdates();

  useEffect(() => {
    const subscription = AppState.addEventListener(
      'change',
      status => status === 'active' && refreshProfile(),
    );
    return () => subscription.remove();
  }, [refreshProfile]);

  // Without a tenant there is no live connection.
  useEffect(() => {
    if (isOnline && !hasActiveTenant) {
      refreshProfile();
      const timer = setInterval(refreshProfile, INVITE_POLL_INTERVAL_MS);
      return () => clearInterval(timer);
    }
  }, [hasActiveTenant, isOnline, refreshProfile]);
}
