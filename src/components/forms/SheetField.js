import {useState} from 'react';
import {FieldFrame} from './FieldFrame';
import {PickerBox} from './PickerBox';
import {useField} from './useField';

/**
 * A value that is picked in `Sheet`, a component with the props of SearchSheet. `noneLabel` offers null.
 * The box shows `getText(value)`, or else the label of the picked option. `initialText` names the first value.
 * `onSelect` also receives the picked option.
 */
export function SheetField({
  form,
  name,
  label,
  hint,
  Sheet,
  noneLabel,
  getText,
  initialText,
  onSelect,
  isRequired,
  isDisabled,
}) {
  const {value, onChange, errorMessage} = useField({form, name, isRequired});
  const [isOpen, setIsOpen] = useState(false);
  const [pickedText, setPickedText] = useState(initialText);

  function selectOption(option) {
    setPickedText(option.label);
    onChange(option.value);
    onSelect?.(option);
  }

  return (
    <FieldFrame label={label} hint={hint} errorMessage={errorMessage}>
      <PickerBox
        label={label}
        text={value ? (getText?.(value) ?? pickedText ?? 'Selected') : undefined}
        placeholder={noneLabel}
        isInvalid={Boolean(errorMessage)}
        isDisabled={isDisabled}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={label}
          noneLabel={noneLabel}
          value={value ?? null}
          onSelect={selectOption}
          onClose={() => setIsOpen(false)}
        />
      )}
    </FieldFrame>
  );
}
