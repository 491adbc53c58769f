import {StyleSheet, View} from 'react-native';
import {usePalette} from '../theme';
import {AppText} from './AppText';

/** A status as a dot and a word. `tone` is a key of `palette.tones`. */
export function StatusIndicator({label, tone}) {
  const {tones} = usePalette();
  return (
    <View style={styles.status}>
      <View style={[styles.dot, {backgroundColor: tones[tone].marker}]} />
      <AppText variant="detail" tone={tone} style={styles.label}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  status: {flexDirection: 'row', alignItems: 'center', gap: 6, flexShrink: 1},
  dot: {width: 7, height: 7, borderRadius: 4},
  label: {fontWeight: '500', flexShrink: 1},
});
