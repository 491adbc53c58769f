import {StyleSheet} from 'react-native';
import {MIN_TARGET_SIZE, usePalette} from '../theme';
import {Glyph} from './Glyph';
import {Touchable} from './Touchable';

const ICONS = {
  square: {checked: 'checkbox-marked', unchecked: 'checkbox-blank-outline', tone: 'accent'},
  round: {checked: 'check-circle', unchecked: 'checkbox-blank-circle-outline', tone: 'success'},
};

/** A checkbox that looks the same on both platforms. Shape "round" completes something. */
export function CheckControl({
  label,
  isChecked,
  onChange,
  shape = 'square',
  isDisabled = false,
  style,
}) {
  const palette = usePalette();
  const {checked, unchecked, tone} = ICONS[shape];
  return (
    <Touchable
      role="checkbox"
      aria-label={label}
      aria-checked={isChecked}
      isDisabled={isDisabled}
      onPress={() => onChange(!isChecked)}
      style={[styles.target, isDisabled && styles.disabled, style]}>
      <Glyph
        name={isChecked ? checked : unchecked}
        size={24}
        color={isChecked ? palette.tones[tone].marker : palette.controlOutline}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: MIN_TARGET_SIZE / 2,
    alignItems: 'center',
    justifyContent: 'center',
  },
  disabled: {opacity: 0.45},
});
