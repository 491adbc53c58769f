import {formatCalendarDate} from './dates';

const NUMBER_PATTERN = /^-?(?=[.,]?\d)\d{0,11}([.,]\d{0,4})?$/;
// "1,250" is 1250 to some people and 1.25 to others.
const AMBIGUOUS_NUMBER_PATTERN = /^-?[1-9]\d{0,2},\d{3}$/;
const TYPED_FIELD_TYPES = ['text', 'number'];

/** Accepts a decimal comma. Returns null for text that is not a number within the API's limits. */
export function parseTypedNumber(typedText) {
  const text = typedText.replace(/\s/g, '');
  return NUMBER_PATTERN.test(text) && !AMBIGUOUS_NUMBER_PATTERN.test(text)
    ? Number(text.replace(',', '.'))
    : null;
}

/** Returns the form's value for each of `fields`. A number is held as its text. */
export function buildFormValues(fields, storedValues = {}) {
  const emptyEntries = fields.map(field => [
    field.id,
    TYPED_FIELD_TYPES.includes(field.type) ? '' : null,
  ]);
  const storedEntries = Object.entries(storedValues)
    .filter(([, value]) => value !== null)
    .map(([id, value]) => [id, typeof value === 'number' ? String(value) : value]);
  return Object.fromEntries([...emptyEntries, ...storedEntries]);
}

function parseFormValue(field, value) {
  if (typeof value !== 'string') {
    return value ?? null;
  }
  return field?.type === 'number' ? parseTypedNumber(value) : value.trim() || null;
}

/** The inverse of `buildFormValues`. An empty value becomes null. */
export function parseFormValues(fields, formValues) {
  return Object.fromEntries(
    Object.entries(formValues).map(([id, value]) => [
      id,
      parseFormValue(
        fields.find(field => field.id === id),
        value,
      ),
    ]),
  );
}

/** Returns a stored value in the user's words, or undefined when there is none. */
export function formatCustomValue(field, value) {
  if (value === undefined || value === null) {
    return undefined;
  }
  switch (field.type) {
    case 'boolean':
      return value ? 'Yes' : 'No';
    case 'date':
      return formatCalendarDate(value);
    case 'choice':
      return field.choices.find(choice => choice.id === value)?.label;
    default:
      return String(value);
  }
}
