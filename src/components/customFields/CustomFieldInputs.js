import {Platform} from 'react-native';
import {parseTypedNumber} from '../../utils/customValues';
import {ChoiceField} from '../forms/ChoiceField';
import {DateField} from '../forms/DateField';
import {SegmentField} from '../forms/SegmentField';
import {TextInputField} from '../forms/TextInputField';

const MAX_TEXT_LENGTH = 500;
// The decimal pad of iOS has no minus sign.
const SIGNED_NUMBER_KEYBOARD = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
const YES_NO_OPTIONS = [
  {value: true, label: 'Yes'},
  {value: false, label: 'No'},
];
const NOT_SET_OPTION = {value: null, label: 'Not set'};

function findTextProblem(text) {
  return text.trim().length > MAX_TEXT_LENGTH
    ? `Use at most ${MAX_TEXT_LENGTH} characters.`
    : undefined;
}

function findNumberProblem(text) {
  return parseTypedNumber(text) === null
    ? 'Enter a number like 1250.5, with up to 11 digits and 4 decimals, without thousands separators.'
    : undefined;
}

/** A removed choice stays on offer for the record that holds it. */
function listChoiceOptions({choices, storedValue}) {
  return choices
    .filter(({id, isArchived}) => !isArchived || id === storedValue)
    .map(({id, label}) => ({value: id, label}));
}

function CustomFieldInput({form, field}) {
  const {label, isRequired} = field;
  const fieldProps = {form, name: `customFields.${field.id}`, label, isRequired};
  const placeholder = isRequired ? 'Required' : 'Optional';
  switch (field.type) {
    case 'number':
      return (
        <TextInputField
          {...fieldProps}
          placeholder={placeholder}
          keyboardType={SIGNED_NUMBER_KEYBOARD}
          validate={findNumberProblem}
        />
      );
    case 'date':
      return <DateField {...fieldProps} placeholder={placeholder} isClearable={!isRequired} />;
    case 'boolean':
      return (
        <SegmentField
          {...fieldProps}
          options={isRequired ? YES_NO_OPTIONS : [...YES_NO_OPTIONS, NOT_SET_OPTION]}
        />
      );
    case 'choice':
      return (
        <ChoiceField
          {...fieldProps}
          options={listChoiceOptions(field)}
          noneLabel={isRequired ? undefined : NOT_SET_OPTION.label}
        />
      );
    default:
      return (
        <TextInputField {...fieldProps} placeholder={placeholder} validate={findTextProblem} />
      );
  }
}

/** An input for each custom field of `form`, which comes from useRecordForm. */
export function CustomFieldInputs({form}) {
  return form.customFields.map(field => (
    <CustomFieldInput key={field.id} form={form} field={field} />
  ));
}
