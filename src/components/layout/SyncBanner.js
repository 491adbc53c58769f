import {useNavigation, useRoute} from '@react-navigation/native';
import {useIsOnline} from '../../context/ServicesContext';
import {useUserSession} from '../../context/UserSessionContext';
import {useStore} from '../../hooks/useStore';
import {usePalette} from '../../theme';
import {formatCount} from '../../utils/text';
import {Banner} from './Banner';

function countEntries({entries, awaitedIds}, state) {
  return entries.filter(entry => entry.state === state && !awaitedIds.includes(entry.id)).length;
}

function describeSyncState({isOnline, waitingCount, unsentCount}) {
  if (!isOnline) {
    const suffix =
      waitingCount > 0 ? ` ${formatCount(waitingCount, 'change')} will sync later.` : '';
    return {icon: 'cloud-off-outline', message: `You're offline.${suffix}`};
  }
  if (unsentCount > 0) {
    return {
      icon: 'cloud-alert-outline',
      message: `${formatCount(unsentCount, 'change')} couldn't be sent.`,
    };
  }
  return waitingCount > 0
    ? {icon: 'cloud-sync-outline', message: `Syncing ${formatCount(waitingCount, 'change')}…`}
    : null;
}

/** Says that the app is offline, or that writes are waiting or unsent. */
export function SyncBanner() {
  const navigation = useNavigation();
  const route = useRoute();
  const palette = usePalette();
  const {store} = useUserSession().writeQueue;
  const isOnline = useIsOnline();
  const waitingCount = useStore(store, state => countEntries(state, 'waiting'));
  const unsentCount = useStore(store, state => countEntries(state, 'unsent'));

  const content = describeSyncState({isOnline, waitingCount, unsentCount});
  const canReview = waitingCount + unsentCount > 0 && route.name !== 'UnsentChanges';
  const action = canReview
    ? {label: 'Review', onPress: () => navigation.navigate('UnsentChanges')}
    : undefined;
  return content && <Banner {...content} action={action} backgroundColor={palette.bannerFill} />;
}
