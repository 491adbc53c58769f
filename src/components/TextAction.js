import {StyleSheet} from 'react-native';
import {MIN_TARGET_SIZE, RADII, SPACING} from '../theme';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

/** A text button for a header, a group's title or a banner. */
export function TextAction({
  label,
  accessibilityLabel,
  onPress,
  variant = 'emphasis',
  tone = 'accent',
  isDisabled,
  style,
}) {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.target, style]}>
      <AppText variant={variant} tone={isDisabled ? 'muted' : tone} maxFontSizeMultiplier={1.4}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minWidth: MIN_TARGET_SIZE,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: SPACING.medium,
    borderRadius: RADII.control,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
