import {StyleSheet} from 'react-native';
import {Button} from 'react-native-paper';
import {MIN_TARGET_SIZE, RADII, SPACING, TYPOGRAPHY, usePalette} from '../theme';
import {Glyph} from './Glyph';

const MAX_FONT_SCALE = 1.4;

function getVariant({accentFill, card, controlBorder, dangerFill, onFill, text, tones}, variant) {
  return {
    primary: {mode: 'contained', buttonColor: accentFill, textColor: onFill},
    destructive: {mode: 'contained', buttonColor: dangerFill, textColor: onFill},
    secondary: {mode: 'outlined', buttonColor: card, textColor: text, borderColor: controlBorder},
    cautious: {
      mode: 'outlined',
      buttonColor: card,
      textColor: tones.danger.text,
      borderColor: tones.danger.marker,
    },
    link: {mode: 'text', textColor: tones.accent.text},
  }[variant];
}

/** `variant` is "primary", "destructive", "secondary", "cautious" (outlined in red) or "link". */
export function ActionButton({
  label,
  icon,
  onPress,
  variant = 'primary',
  isCompact = false,
  isDisabled = false,
  isLoading = false,
  style,
}) {
  const {borderColor, ...appearance} = getVariant(usePalette(), variant);
  return (
    <Button
      {...appearance}
      accessibilityLabel={label}
      compact={isCompact}
      disabled={isDisabled}
      icon={icon && (({color}) => <Glyph name={icon} size={isCompact ? 18 : 20} color={color} />)}
      loading={isLoading}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      onPress={() => !isLoading && onPress()}
      style={[styles.button, borderColor && !isDisabled && {borderColor}, style]}
      contentStyle={isCompact ? styles.compactContent : styles.content}
      labelStyle={[
        isCompact ? TYPOGRAPHY.label : styles.label,
        !icon && !isLoading && styles.labelWithoutIcon,
      ]}>
      {label}
    </Button>
  );
}

const styles = StyleSheet.create({
  // Every variant has a border, so that buttons side by side have the same height.
  button: {borderRadius: RADII.control, borderWidth: 1},
  content: {minHeight: 46},
  compactContent: {minHeight: MIN_TARGET_SIZE},
  label: {...TYPOGRAPHY.emphasis, fontWeight: '600'},
  labelWithoutIcon: {marginHorizontal: SPACING.medium},
});
