import {StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme';
import {AppText} from '../AppText';
import {Glyph} from '../Glyph';
import {TextAction} from '../TextAction';

/** A strip under the header. `action` is an optional `{label, onPress}`. */
export function Banner({icon, message, action, backgroundColor, tone = 'onFill'}) {
  return (
    <View aria-live="polite" style={[styles.banner, {backgroundColor}]}>
      <Glyph name={icon} size={16} tone={tone} />
      <AppText variant="detail" tone={tone} maxFontSizeMultiplier={1.4} style={styles.message}>
        {message}
      </AppText>
      {action && <TextAction {...action} variant="label" tone={tone} style={styles.action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.small,
    paddingHorizontal: SPACING.large,
  },
  message: {flex: 1, paddingVertical: SPACING.small},
  action: {marginRight: -SPACING.medium},
});
