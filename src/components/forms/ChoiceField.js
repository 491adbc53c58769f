import {Picker} from '@react-native-picker/picker';
import {useState} from 'react';
import {Platform, View} from 'react-native';
import {createStylesHook, SPACING, TYPOGRAPHY, usePalette} from '../../theme';
import {FieldFrame} from './FieldFrame';
import {PickerBox} from './PickerBox';
import {useControlStyles} from './useControlStyles';
import {useField} from './useField';

const NO_VALUE = '';

/**
 * One of a short list of `options` (`{value, label}` with string values). `noneLabel` offers null.
 * The iOS picker is a wheel, so there it opens under the field.
 */
export function ChoiceField({form, name, label, hint, options, noneLabel, isRequired}) {
  const palette = usePalette();
  const styles = useStyles();
  const controlStyles = useControlStyles();
  const {value, onChange, errorMessage} = useField({form, name, isRequired});
  const [isWheelOpen, setIsWheelOpen] = useState(false);
  const selectedOption = options.find(option => option.value === value);
  const noneOptions =
    noneLabel || !selectedOption ? [{value: NO_VALUE, label: noneLabel ?? 'Choose'}] : [];

  const picker = (
    <Picker
      accessibilityLabel={label}
      selectedValue={selectedOption?.value ?? NO_VALUE}
      onValueChange={newValue => onChange(newValue === NO_VALUE ? null : newValue)}
      mode="dropdown"
      numberOfLines={2}
      dropdownIconColor={palette.secondaryText}
      itemStyle={styles.wheelItem}
      style={
        Platform.OS === 'ios' ? undefined : [styles.dropdown, !selectedOption && styles.placeholder]
      }>
      {[...noneOptions, ...options].map(option => (
        <Picker.Item
          key={option.value}
          value={option.value}
          label={option.label}
          style={option.value === NO_VALUE ? styles.noneItem : styles.dropdownItem}
        />
      ))}
    </Picker>
  );

  return (
    <FieldFrame label={label} hint={hint} errorMessage={errorMessage}>
      {Platform.OS === 'ios' ? (
        <>
          <PickerBox
            label={label}
            text={selectedOption?.label}
            placeholder={noneLabel}
            isInvalid={Boolean(errorMessage)}

            onPress={() => setIsWheelOpen(!isWheelOpen)}
          />
          {isWheelOpen && picker}
        </>
      ) : (
        <View style={[controlStyles.box, Boolean(errorMessage) && controlStyles.invalidBox]}>
          {picker}
        </View>
      )}
    </FieldFrame>
  );
}

const useStyles = createStylesHook(palette => ({
  // No outline or shadow: on Android either replaces the background drawable, and the picker then
  // throws when it sets its colours.
  dropdown: {
    flex: 1,
    minWidth: 0,
    minHeight: 46,
    marginHorizontal: SPACING.small,
    borderWidth: 0,
    fontSize: TYPOGRAPHY.body.fontSize,
    color: palette.text,
    backgroundColor: palette.card,
  },
  dropdownItem: {fontSize: TYPOGRAPHY.body.fontSize, color: palette.text},
  noneItem: {fontSize: TYPOGRAPHY.body.fontSize, color: palette.mutedText},
  placeholder: {color: palette.mutedText},
  wheelItem: {fontSize: TYPOGRAPHY.title.fontSize, color: palette.text},
}));
