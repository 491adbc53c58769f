import {StyleSheet, View} from 'react-native';
import {useIsNarrow} from '../../hooks/useIsNarrow';
import {SPACING} from '../../theme';
import {AppText} from '../AppText';
import {Glyph} from '../Glyph';
import {TextAction} from '../TextAction';

const MIN_WIDTH_FOR_ONE_LINE = 375;

/** A strip under the header. `action` is an optional `{label, onPress}`. */
export function Banner({icon, message, action, backgroundColor, tone = 'onFill'}) {
  // Beside an action, a narrow screen breaks the message between its sentences.
  const isNarrow = useIsNarrow(MIN_WIDTH_FOR_ONE_LINE);
  const text = action && isNarrow ? message.replace('. ', '.\n') : message;
  return (
    <View aria-live="polite" style={[styles.banner, {backgroundColor}]}>
      <Glyph name={icon} size={16} tone={tone} />
      <AppText variant="detail" tone={tone} maxFontSizeMultiplier={1.4} style={styles.message}>
        {text}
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
