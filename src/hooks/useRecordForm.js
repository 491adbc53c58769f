import {useCustomFieldsQuery} from '../services/api/customFields';
import {buildFormValues, parseFormValues} from '../utils/customValues';
import {useApiForm} from './useApiForm';

/**
 * `useApiForm` for a collection with custom fields. It adds `customFields` to the saved values, and
 * CustomFieldInputs shows them. `record` is absent in a create.
 * `waivesRequiredFields` lets a create leave the required custom fields empty.
 */
export function useRecordForm({
  collection,
  record,
  waivesRequiredFields = false,
  defaultValues,
  saveValues,
  ...options
}) {
  const fields = useCustomFieldsQuery(collection).data ?? [];

  function parseValues(values) {
    return values.customFields
      ? {...values, customFields: parseFormValues(fields, values.customFields)}
      : values;
  }

  // A record that predates a requirement can be edited without meeting it.
  function isValueRequired(field) {
    return record ? (record.customFields?.[field.id] ?? null) !== null : !waivesRequiredFields;
  }

  const form = useApiForm({
    ...options,
    defaultValues: {...defaultValues, customFields: buildFormValues(fields, record?.customFields)},
    saveValues: (values, changedValues) =>
      saveValues(parseValues(values), parseValues(changedValues)),
  });
  const customFields = fields
    .filter(field => !field.isArchived)
    .map(field => ({
      ...field,
      isRequired: field.isRequired && isValueRequired(field),
      storedValue: record?.customFields?.[field.id],
    }));
  return {...form, customFields};
}
