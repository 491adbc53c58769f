import {StyleSheet, View} from 'react-native';
import {RADII, usePalette} from '../theme';
import {AppText} from './AppText';

/** A short label on a tint, such as a priority or a plan. */
export function ToneBadge({label, tone = 'neutral'}) {
  const {tones} = usePalette();
  return (
    <View style={[styles.badge, {backgroundColor: tones[tone].tint}]}>
      <AppText variant="badge" tone={tone} numberOfLines={1}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {paddingHorizontal: 7, paddingVertical: 2, borderRadius: RADII.badge, flexShrink: 1},
});
