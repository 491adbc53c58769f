import {StyleSheet, View} from 'react-native';
import {AppText, FractionBar} from '../../components';
import {SPACING} from '../../theme';

/** Renders nothing when `fraction` is null. */
export function UploadProgress({fraction}) {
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
      <FractionBar fraction={fraction} height={4} style={styles.bar} />
      <AppText variant="detail" tone="secondary" style={styles.percentage}>
        {percentage}%
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', gap: SPACING.small},
  bar: {flex: 1},
  percentage: {minWidth: 36, textAlign: 'right', fontVariant: ['tabular-nums']},
});
