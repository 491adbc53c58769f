// Validates and stores the `customFields` of a record.
import sql from 'sql-template-tag';
import {z} from 'zod';
import {ValidationError} from '../../errors.js';
import {dateSchema} from '../../http/schemas.js';
import {listCustomFields} from './queries.js';
import {isEmptyValue} from './schemas.js';

const SCHEMAS_BY_TYPE = {
  text: z.string(),
  number: z.number(),
  date: dateSchema,
  boolean: z.boolean(),
};

/**
 * Returns `{code, detail}` if `field` cannot hold `value`. An archived field or choice still can,
 * because a phone may have queued the write before it was archived.
 */
export function findValueProblem(field, value) {
  if (!field) {
    return {code: 'unknown_field', detail: 'not a custom field of this collection'};
  }
  if (isEmptyValue(value)) {
    return field.isRequired && !field.isArchived
      ? {code: 'custom_value_required', detail: `"${field.label}" is required`}
      : undefined;
  }
  const isValid =
    field.type === 'choice'
      ? field.choices.some(choice => choice.id === value)
      : SCHEMAS_BY_TYPE[field.type].safeParse(value).success;
  return isValid
    ? undefined
    : {
        code: 'custom_value_invalid',
        detail: `${JSON.stringify(value)} is not a valid ${field.type} for "${field.label}"`,
      };
}

function assertValidValues(fields, values) {
  const errors = Object.entries(values).flatMap(([id, value]) => {
    const problem = findValueProblem(
      fields.find(field => field.id === id),
      value,
    );
    return problem ? [{field: `customFields.${id}`, ...problem}] : [];
  });
  if (errors.length > 0) {
    throw new ValidationError(errors);
  }
}

/**
 * Runs `insert()` and checks the new record's `values`. The fields are read in the round trip of
 * the insert, which a refusal rolls back. `isExempt(record)` waives the required fields.
 */
export async function insertWithCustomValues(transaction, collection, values, insert, isExempt) {
  const [fields, record] = await Promise.all([listCustomFields(transaction, collection), insert()]);
  const emptyValues = isExempt?.(record)
    ? {}
    : Object.fromEntries(fields.map(field => [field.id, null]));
  assertValidValues(fields, {...emptyValues, ...values});
  return record;
}

/**
 * Checks the custom values that a PATCH `body` names, and returns the body for `updateRecord`.
 * They are merged in SQL, so a concurrent change of another custom field survives.
 */
export async function mergeCustomValues(transaction, collection, body) {
  const values = body.customFields;
  if (!values) {
    return body;
  }
  assertValidValues(await listCustomFields(transaction, collection), values);
  const clearedIds = Object.keys(values).filter(id => isEmptyValue(values[id]));
  return {...body, customFields: sql`(custom_fields || ${values}::jsonb) - ${clearedIds}::text[]`};
}
