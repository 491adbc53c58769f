import {StyleSheet, View} from 'react-native';
import {SPACING} from '../theme';
import {isBlank} from '../utils/blankValues';
import {AppText} from './AppText';
import {Glyph} from './Glyph';
import {Touchable} from './Touchable';

/** A label with its `value` (text) or `children` (an element). `isTotal` emphasises both. */
export function ValueRow({
  label,
  value,
  placeholder = 'None',
  tone = 'primary',
  isTotal = false,
  onPress,
  children,
}) {
  const Container = onPress ? Touchable : View;
  const hasValue = !isBlank(value);
  return (
    <Container {...(onPress && {onPress: () => onPress()})} style={styles.row}>
      <AppText
        variant={isTotal ? 'emphasis' : 'body'}
        tone={isTotal ? 'primary' : 'secondary'}
        style={styles.label}>
        {label}
      </AppText>
      <View style={styles.valueArea}>
        {children || (
          <AppText
            variant={isTotal ? 'title' : 'body'}
            tone={hasValue ? tone : 'muted'}
            style={styles.value}>
            {hasValue ? value : placeholder}
          </AppText>
        )}
      </View>
      {onPress && (
        <View style={styles.chevron}>
          <Glyph name="chevron-right" size={20} tone="muted" />
        </View>
      )}
    </Container>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.medium,
    minHeight: 48,
    paddingHorizontal: SPACING.large,
    paddingVertical: 10,
  },
  label: {maxWidth: '60%'},
  valueArea: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: SPACING.small,
  },
  value: {flexShrink: 1, textAlign: 'right', fontVariant: ['tabular-nums']},
  chevron: {marginHorizontal: -SPACING.tiny},
});
