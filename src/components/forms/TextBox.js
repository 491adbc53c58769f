import {useContext, useImperativeHandle, useRef, useState} from 'react';
import {StyleSheet, TextInput, View} from 'react-native';
import {SPACING, usePalette} from '../../theme';
import {AppText, MAX_FONT_SCALE} from '../AppText';
import {FocusedInputContext} from './FormScrollView';
import {useControlStyles} from './useControlStyles';

/** A styled TextInput without a form. `prefix` is fixed text before the value, such as a currency sign. */
export function TextBox({
  ref,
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
  const inputRef = useRef(null);
  const focusedInputRef = useContext(FocusedInputContext);
  useImperativeHandle(ref, () => inputRef.current, []);

  function handleFocus() {
    setIsFocused(true);
    if (focusedInputRef) {
      focusedInputRef.current = inputRef.current;
    }
  }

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
        ref={inputRef}
        aria-label={label}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        readOnly={isDisabled}
        placeholderTextColor={palette.mutedText}
        onFocus={handleFocus}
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
