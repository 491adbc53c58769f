import {listCustomFields} from './queries.js';
import {findValueProblem} from './values.js';

function buildColumn(field) {
  // Of two choices with one label an import takes the later, so the archived ones come first.
  const choices = field.choices.toSorted((left, right) => right.isArchived - left.isArchived);
  return {
    field: `customFields.${field.id}`,
    label: field.label,
    type: field.type,
    choices: Object.fromEntries(choices.map(({id, label}) => [id, label])),
    isRequired: field.isRequired,
    defaultValue: null,
    findProblem: value => findValueProblem(field, value),
  };
}

/** @returns {Promise<import('../exports/columns.js').Column[]>} One for each active field. */
export async function listCustomColumns(transaction, collection) {
  const fields = await listCustomFields(transaction, collection);
  return fields.filter(field => !field.isArchived).map(buildColumn);
}
