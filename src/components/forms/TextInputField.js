import {StyleSheet} from 'react-native';
import {FieldFrame} from './FieldFrame';
import {TextBox} from './TextBox';
import {useField} from './useField';

const PROPS_BY_KIND = {
  text: {},
  name: {autoCapitalize: 'words', autoCorrect: false},
  code: {autoCapitalize: 'characters', autoCorrect: false},
  email: {inputMode: 'email', autoCapitalize: 'none', autoCorrect: false},
  phone: {inputMode: 'tel'},
  decimal: {inputMode: 'decimal'},
  paragraph: {multiline: true, textAlignVertical: 'top'},
};

/** `kind` chooses the keyboard: "text", "name", "code", "email", "phone", "decimal" or "paragraph". */
export function TextInputField({
  form,
  name,
  label,
  hint,
  kind = 'text',
  isRequired,
  validate,
  ...inputProps
}) {
  const {value, onChange, onBlur, ref, errorMessage} = useField({form, name, isRequired, validate});
  return (
    <FieldFrame label={label} hint={hint} errorMessage={errorMessage}>
      <TextBox
        ref={ref}
        label={label}
        value={value ?? ''}
        onChangeText={onChange}
        onBlur={onBlur}
        isInvalid={Boolean(errorMessage)}
        inputStyle={kind === 'paragraph' && styles.paragraph}
        {...PROPS_BY_KIND[kind]}
        {...inputProps}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({paragraph: {minHeight: 96}});
