import {DarkTheme, DefaultTheme} from '@react-navigation/native';
import {configureFonts, MD3DarkTheme, MD3LightTheme} from 'react-native-paper';
import {capitalizeText} from '../utils/text';
import {DARK_PALETTE, LIGHT_PALETTE} from './palettes';

/** Maps every Material colour role onto the palette, so that no Paper default shows. */
function buildPaperColors(palette) {
  const {accent, danger} = palette.tones;
  const accentRoles = ['primary', 'secondary', 'tertiary'].flatMap(role => {
    const capitalizedRole = capitalizeText(role);
    return [
      [role, palette.accentFill],
      [`on${capitalizedRole}`, palette.onFill],
      [`${role}Container`, accent.tint],
      [`on${capitalizedRole}Container`, accent.text],
    ];
  });
  return {
    ...Object.fromEntries(accentRoles),
    background: palette.page,
    onBackground: palette.text,
    surface: palette.card,
    onSurface: palette.text,
    surfaceVariant: palette.track,
    onSurfaceVariant: palette.secondaryText,
    surfaceDisabled: palette.track,
    onSurfaceDisabled: palette.mutedText,
    error: danger.text,
    onError: palette.onFill,
    errorContainer: danger.tint,
    onErrorContainer: danger.text,
    outline: palette.controlBorder,
    outlineVariant: palette.hairline,
    inverseSurface: palette.bannerFill,
    inverseOnSurface: palette.onFill,
    inversePrimary: accent.tint,
    backdrop: palette.scrim,
    elevation: Object.fromEntries([0, 1, 2, 3, 4, 5].map(level => [`level${level}`, palette.card])),
  };
}

function buildTheme(paperTheme, navigationTheme, palette) {
  return {
    ...paperTheme,
    palette,
    colors: {...paperTheme.colors, ...buildPaperColors(palette)},
    fonts: configureFonts({config: {letterSpacing: 0}}),
    navigation: {
      ...navigationTheme,
      colors: {
        primary: palette.tones.accent.text,
        background: palette.page,
        card: palette.card,
        text: palette.text,
        border: palette.hairline,
        notification: palette.dangerFill,
      },
    },
  };
}

export const LIGHT_THEME = buildTheme(MD3LightTheme, DefaultTheme, LIGHT_PALETTE);
export const DARK_THEME = buildTheme(MD3DarkTheme, DarkTheme, DARK_PALETTE);
