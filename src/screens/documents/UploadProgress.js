import {View} from 'react-native';
import {AppText} from '../../components';
import {createStylesHook, SPACING} from '../../theme';

/** Renders nothing when `fraction` is null. */
export function UploadProgress({fraction}) {
  const styles = useStyles();
  if (fraction === null) {
    return null;
  }
  const percentage = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Uploading"
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.row}>
      <View style={styles.track}>
        <View style={[styles.bar, {width: `${percentage}%`}]} />
      </View>
      <AppText variant="detail" tone="secondary" style={styles.percentage}>
        {percentage}%
      </AppText>
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.small},
  track: {flex: 1, height: 4, borderRadius: 2, backgroundColor: palette.track, overflow: 'hidden'},
  bar: {height: 4, backgroundColor: palette.tones.accent.marker},
  percentage: {minWidth: 36, textAlign: 'right', fontVariant: ['tabular-nums']},
}));
