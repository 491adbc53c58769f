import {View} from 'react-native';
import {createStylesHook, RADII, SPACING} from '../theme';

/** The white, rounded background of a group, a figure strip or a chart. */
export function Surface({isPadded = false, style, ...props}) {
  const styles = useStyles();
  return <View style={[styles.surface, isPadded && styles.padded, style]} {...props} />;
}

const useStyles = createStylesHook(palette => ({
  surface: {
    backgroundColor: palette.card,
    borderColor: palette.hairline,
    borderWidth: 1,
    borderRadius: RADII.surface,
    overflow: 'hidden',
  },
  padded: {padding: SPACING.large},
}));
