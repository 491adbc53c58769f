import {RefreshControl} from 'react-native';
import {useIsOnline} from '../context/ServicesContext';
import {useAsyncAction} from './useAsyncAction';
import {usePalette} from '../theme';

/** Returns the `refreshControl` of a scroll view, or undefined without `onRefresh`. */
export function usePullToRefresh(onRefresh) {
  const palette = usePalette();
  const isOnline = useIsOnline();
  const [refresh, isRefreshing] = useAsyncAction(() => onRefresh());
  const color = palette.tones.accent.marker;
  // Offline, a refetch stays paused until the connection returns.
  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing && isOnline}
        onRefresh={refresh}
        tintColor={color}
        colors={[color]}
        progressBackgroundColor={palette.card}
      />
    )
  );
}
