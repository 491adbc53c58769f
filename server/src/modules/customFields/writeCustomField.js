import {randomUUID} from 'node:crypto';
import {acquireTenantLock} from '../../database/locks.js';
import {getRecord, insertRecord, updateRecord} from '../../database/records.js';
import {ConflictError, InvalidFieldError} from '../../errors.js';
import {BUILT_IN_COLUMNS} from '../exports/columns.js';
import {buildWordKey} from '../imports/headings.js';
import {customFieldTable, listCustomFields} from './queries.js';

const MAX_ACTIVE_FIELD_COUNT = 30;
// These two count what is archived as well.
const MAX_STORED_FIELD_COUNT = 100;
const MAX_STORED_CHOICE_COUNT = 200;

function assertCountBelowLimit(fields, limit, code) {
  if (fields.length >= limit) {
    throw new ConflictError(code, `the collection has reached the limit of ${limit} fields`, {
      limit,
    });
  }
}

/** A label is also a column heading, so it is compared as an import compares headings. */
function assertFieldCanBeActive({collection, label}, otherFields) {
  const activeFields = otherFields.filter(field => !field.isArchived);
  assertCountBelowLimit(activeFields, MAX_ACTIVE_FIELD_COUNT, 'too_many_custom_fields');
  const key = buildWordKey(label);
  if (key === '') {
    throw new InvalidFieldError(
      'label',
      'custom_field_label_invalid',
      `label "${label}" has no letter or digit`,
    );
  }
  if (
    [...BUILT_IN_COLUMNS[collection], ...activeFields].some(
      other => buildWordKey(other.label) === key,
    )
  ) {
    throw new ConflictError(
      'custom_field_label_taken',
      `${collection} already has a field with label "${label}"`,
    );
  }
}

function hasDuplicates(values) {
  return new Set(values).size < values.length;
}

/** Returns the JSON to store: `offeredChoices`, then the other stored choices as archived. */
function serializeChoices(type, offeredChoices, storedChoices = []) {
  if ((type === 'choice') !== offeredChoices.length > 0) {
    throw new InvalidFieldError(
      'choices',
      'choices_invalid',
      `type "${type}" cannot have ${offeredChoices.length} choices`,
    );
  }
  const choices = offeredChoices.map(({id = randomUUID(), label}) => ({
    id,
    label,
    isArchived: false,
  }));
  if (
    hasDuplicates(choices.map(({id}) => id)) ||
    hasDuplicates(choices.map(({label}) => label.toLowerCase()))
  ) {
    throw new InvalidFieldError('choices', 'choice_repeated', 'choices repeats an id or a label');
  }
  const archivedChoices = storedChoices
    .filter(stored => !choices.some(choice => choice.id === stored.id))
    .map(stored => ({...stored, isArchived: true}));
  if (choices.length + archivedChoices.length > MAX_STORED_CHOICE_COUNT) {
    throw new InvalidFieldError(
      'choices',
      'too_many_choices',
      `choices exceeds ${MAX_STORED_CHOICE_COUNT} with the archived ones`,
    );
  }
  return JSON.stringify([...choices, ...archivedChoices]);
}

/** `values` match `customFieldCreateSchema`. The new field comes last. */
export async function createCustomField(transaction, {choices = [], ...values}) {
  await acquireTenantLock(transaction, customFieldTable.name);
  const otherFields = await listCustomFields(transaction, values.collection);
  assertCountBelowLimit(otherFields, MAX_STORED_FIELD_COUNT, 'too_many_stored_custom_fields');
  assertFieldCanBeActive(values, otherFields);
  return insertRecord(transaction, customFieldTable, {
    ...values,
    choices: serializeChoices(values.type, choices),
    position: otherFields.length,
  });
}

async function vacatePosition(transaction, field, otherFields, position) {
  const displacedField = otherFields.find(other => other.position === position);
  if (!displacedField) {
    throw new InvalidFieldError(
      'position',
      'too_big',
      `position ${position} is beyond the last field`,
    );
  }
  await updateRecord(transaction, customFieldTable, displacedField.id, {position: field.position});
}

/** `values` match `customFieldUpdateSchema`. */
export async function updateCustomField(transaction, id, values) {
  await acquireTenantLock(transaction, customFieldTable.name);
  const field = await getRecord(transaction, customFieldTable, id);
  const otherFields = (await listCustomFields(transaction, field.collection)).filter(
    other => other.id !== id,
  );
  const changedField = {...field, ...values};
  if (!changedField.isArchived) {
    assertFieldCanBeActive(changedField, otherFields);
  }
  if (changedField.position !== field.position) {
    await vacatePosition(transaction, field, otherFields, changedField.position);
  }
  return updateRecord(transaction, customFieldTable, id, {
    ...values,
    choices: values.choices && serializeChoices(field.type, values.choices, field.choices),
  });
}
