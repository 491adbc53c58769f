import {useEffect, useEffectEvent, useState} from 'react';
import {useForm} from 'react-hook-form';
import {Keyboard} from 'react-native';
import {describeError} from '../services/api/describeError';
import REQUEST_RULES from '../services/api/requestRules.json';
import {notifyWriteOutcome} from '../utils/notifications';
import {useAsyncAction} from './useAsyncAction';

function trimValues(values) {
  return Object.fromEntries(
    Object.entries(values).map(([name, value]) => [
      name,
      typeof value === 'string' ? value.trim() : value,
    ]),
  );
}

/** A nested object, such as `customFields`, keeps only its changed entries too. */
function pickChangedValues(values, initialValues = {}) {
  const changedEntries = Object.entries(values)
    .filter(([name, value]) => JSON.stringify(value) !== JSON.stringify(initialValues[name]))
    .map(([name, value]) => [
      name,
      value?.constructor === Object ? pickChangedValues(value, initialValues[name]) : value,
    ]);
  return Object.fromEntries(changedEntries);
}

/**
 * The state of a form that writes to the API. Pass the result as `form` to FormPage or FormSheet and to each field.
 * @param {object} options
 * @param {string} [options.schemaName] The request's OpenAPI schema, which says what is required and how long.
 * @param {object} options.defaultValues One entry for each field.
 * @param {(values: object, changedValues: object) => Promise<unknown>} options.saveValues
 * @param {Record<string, string>} [options.errorFields] The field beside which each error code is shown.
 * @param {string} [options.successMessage]
 * @param {(outcome: unknown) => void} options.onSaved Runs once leaving no longer asks about unsaved changes.
 */
export function useApiForm({
  schemaName,
  defaultValues,
  saveValues,
  errorFields = {},
  successMessage,
  onSaved,
}) {
  // A live update must not change what counts as edited, so the first values are kept.
  const [initialValues] = useState(defaultValues);
  const {control, handleSubmit, setError, setValue, getValues} = useForm({
    defaultValues: initialValues,
  });
  const [saved, setSaved] = useState(null);
  const [formError, setFormError] = useState(null);

  function showError(error) {
    const fieldErrors = errorFields[error.code]
      ? [{...error.problem, field: errorFields[error.code]}]
      : (error.problem?.errors ?? []);
    const visibleErrors = fieldErrors.filter(({field}) => field && getValues(field) !== undefined);
    visibleErrors.forEach(fieldError =>
      setError(fieldError.field, {message: describeError(fieldError)}, {shouldFocus: true}),
    );
    if (visibleErrors.length === 0) {
      setFormError(describeError(error));
    }
  }

  async function saveValidValues(typedValues) {
    const values = trimValues(typedValues);
    const outcome = await saveValues(values, pickChangedValues(values, initialValues));
    Keyboard.dismiss();
    if (successMessage) {
      notifyWriteOutcome(outcome, successMessage);
    }
    setSaved({outcome});
  }

  const [submitForm, isSubmitting] = useAsyncAction(async () => {
    setFormError(null);
    if (!saved) {
      await handleSubmit(saveValidValues)();
    }
  }, showError);

  const handleSaved = useEffectEvent(onSaved);
  useEffect(() => {
    if (saved) {
      handleSaved(saved.outcome);
    }
  }, [saved]);

  return {
    control,
    setValue,
    getValues,
    fieldRules: REQUEST_RULES[schemaName] ?? {},
    formError,
    isSubmitting,
    isSaved: saved !== null,
    submitForm,
  };
}
