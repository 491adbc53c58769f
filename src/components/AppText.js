import {Text} from 'react-native-paper';
import {getToneColor, TYPOGRAPHY, usePalette} from '../theme';

export const MAX_FONT_SCALE = 2;

/** `variant` is a key of TYPOGRAPHY. For `tone`, see `getToneColor`. */
export function AppText({variant = 'body', tone = 'primary', style, ...props}) {
  const color = getToneColor(usePalette(), tone);
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[TYPOGRAPHY[variant], {color}, style]}
      {...props}
    />
  );
}
