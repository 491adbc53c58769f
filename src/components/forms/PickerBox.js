import {Keyboard, StyleSheet, View} from 'react-native';
import {SPACING} from '../../theme';
import {AppText} from '../AppText';
import {Glyph} from '../Glyph';
import {IconAction} from '../IconAction';
import {Touchable} from '../Touchable';
import {useControlStyles} from './useControlStyles';

/** Looks like a text box and opens a picker. With `onClear`, a value can be removed. */
export function PickerBox({
  label,
  text,
  placeholder = 'Choose',
  icon = 'chevron-down',
  isInvalid,
  isDisabled,
  onPress,
  onClear,
}) {
  const controlStyles = useControlStyles();
  const canClear = Boolean(text && onClear && !isDisabled);

  function openPicker() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <View
      style={[
        controlStyles.box,
        isInvalid && controlStyles.invalidBox,
        isDisabled && controlStyles.disabledBox,
      ]}>
      <Touchable
        aria-label={`${label}: ${text || placeholder}`}
        isDisabled={isDisabled}
        onPress={openPicker}
        style={styles.target}>
        <AppText
          tone={text && !isDisabled ? 'primary' : 'muted'}
          numberOfLines={2}
          style={styles.text}>
          {text || placeholder}
        </AppText>
        {!canClear && <Glyph name={isDisabled ? 'lock-outline' : icon} size={20} />}
      </Touchable>
      {canClear && (
        <IconAction
          icon="close"
          label={`Clear ${label.toLowerCase()}`}
          tone="muted"
          onPress={onClear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  target: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'stretch',
    gap: SPACING.small,
    paddingHorizontal: SPACING.medium,
  },
  text: {flex: 1, paddingVertical: SPACING.tiny},
});
