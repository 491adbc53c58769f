import {useController} from 'react-hook-form';

const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@]+$/;

/**
 * Connects a field to `form`. The rules come from the request's schema, and `isRequired` overrides it.
 * `validate(value, allValues)` adds a check for a value that is present, and returns a message or undefined.
 */
export function useField({form, name, isRequired, validate}) {
  const rules = form.fieldRules?.[name] ?? {};

  function findProblem(value, allValues) {
    const text = String(value ?? '').trim();
    if (text === '') {
      return (isRequired ?? rules.isRequired) ? 'This is required.' : undefined;
    }
    if (text.length > rules.maxLength) {
      return `Use at most ${rules.maxLength} characters.`;
    }
    if (rules.format === 'email' && !EMAIL_PATTERN.test(text)) {
      return 'Enter an address like name@example.com.';
    }
    return validate?.(value, allValues);
  }

  const {field, fieldState} = useController({
    control: form.control,
    name,
    rules: {validate: findProblem},
  });
  return {...field, errorMessage: fieldState.error?.message};
}
