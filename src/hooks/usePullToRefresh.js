import {RefreshControl} from 'react-native';
import {useIsOnline} from '../context/ServicesContext';
import {usePalette} from '../theme';
import {useAsyncAction} from './useAsyncAction';

/** Returns the `refreshControl` of a scroll view, or undefined without `onRefresh`. */
export function usePullToRefresh(onRefresh) {
  const palette = usePalette();
  const isOnline = useIsOnline();
  const [runRefresh, isRefreshing] = useAsyncAction(() => onRefresh());
  const color = palette.tones.accent.marker;
  // Offline, a refetch stays paused until the connection returns.
  return (
    onRefresh && (
      <RefreshControl
        refreshing={isRefreshing && isOnline}
        onRefresh={runRefresh}
        tintColor={color}
        colors={[color]}
        progressBackgroundColor={palette.card}
      />
    )
  );
}
