import {useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {SPACING, usePalette} from '../../theme';
import {AppText} from '../AppText';
import {useControlStyles} from './useControlStyles';

/** A styled TextInput without a form. `prefix` is fixed text before the value, such as a currency sign. */
export function TextBox({
  label,
  prefix,
  isInvalid = false,
  isDisabled = false,
  onBlur,
  style,
  inputStyle,
  ...inputProps
}) {
  const palette = usePalette();
  const controlStyles = useControlStyles();
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur() {
    setIsFocused(false);
    onBlur?.();
  }

  return (
    <View
      style={[
        controlStyles.box,
        isFocused && controlStyles.focusedBox,
        isInvalid && controlStyles.invalidBox,
        isDisabled && controlStyles.disabledBox,
        style,
      ]}>
      {Boolean(prefix) && (
        <AppText tone="secondary" style={styles.prefix}>
          {prefix}
        </AppText>
      )}
      <TextInput
        aria-label={label}
        readOnly={isDisabled}
        placeholderTextColor={palette.mutedText}
        onFocus={() => setIsFocused(true)}
        onBlur={handleBlur}
        style={[controlStyles.input, inputStyle]}
        {...inputProps}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  prefix: {marginLeft: SPACING.medium, marginRight: -SPACING.tiny},
});
