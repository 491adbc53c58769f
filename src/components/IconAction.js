import {View} from 'react-native';
import {createStylesHook, MIN_TARGET_SIZE} from '../theme';
import {Glyph} from './Glyph';
import {Touchable} from './Touchable';

/** An icon button. `hasMarker` adds a dot, as for an active filter. */
export function IconAction({
  icon,
  label,
  onPress,
  tone = 'primary',
  isDisabled = false,
  hasMarker = false,
}) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={[styles.target, isDisabled && styles.disabled]}>
      <Glyph name={icon} size={24} tone={tone} />
      {hasMarker && <View style={styles.marker} />}
    </Touchable>
  );
}

const useStyles = createStylesHook(palette => ({
  target: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: MIN_TARGET_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: {opacity: 0.35},
  marker: {
    position: 'absolute',
    top: 8,
    right: 7,
    width: 8,
    height: 8,
    borderRadius: 4,
    backgroundColor: palette.tones.accent.marker,
  },
}));
