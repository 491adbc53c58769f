import {StyleSheet} from 'react-native';
import {useTheme} from 'react-native-paper';

export * from './scales';

export function usePalette() {
  return useTheme().palette;
}

/** Returns a hook that gives the style sheet of `buildStyles(palette)` for the current theme. */
export function createStylesHook(buildStyles) {
  const stylesByPalette = new Map();
  return function useStyles() {
    const palette = usePalette();
    if (!stylesByPalette.has(palette)) {
      stylesByPalette.set(palette, StyleSheet.create(buildStyles(palette)));
    }
    return stylesByPalette.get(palette);
  };
}

/** `tone` is "primary", "secondary", "muted", "onFill" or a key of `palette.tones`. */
export function getToneColor(palette, tone) {
  const textColors = {
    primary: palette.text,
    secondary: palette.secondaryText,
    muted: palette.mutedText,
    onFill: palette.onFill,
  };
  return textColors[tone] ?? palette.tones[tone].text;
}
