import {StyleSheet, View} from 'react-native';
import {RADII, SPACING, usePalette} from '../theme';
import {AppText} from './AppText';
import {Glyph} from './Glyph';
import {TextAction} from './TextAction';

const DEFAULT_ICONS = {
  danger: 'alert-circle-outline',
  warning: 'alert-outline',
  success: 'check-circle-outline',
};

/** A sentence on a tint. `action` is an optional `{label, onPress}`. */
export function InlineNote({message, tone = 'info', icon, action}) {
  const {tint, border} = usePalette().tones[tone];
  return (
    <View
      role={tone === 'danger' ? 'alert' : undefined}
      style={[styles.note, {backgroundColor: tint, borderColor: border}]}>
      <Glyph name={icon ?? DEFAULT_ICONS[tone] ?? 'information-outline'} size={18} tone={tone} />
      <AppText variant="detail" tone={tone} style={styles.message}>
        {message}
      </AppText>
      {action && <TextAction {...action} variant="label" tone={tone} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  note: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.medium,
    paddingVertical: 9,
    borderWidth: 1,
    borderRadius: RADII.control,
  },
  message: {flex: 1},
  action: {marginVertical: -9, marginRight: -SPACING.medium},
});
