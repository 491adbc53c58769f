import sql from 'sql-template-tag';

/** Returns a Map by id of the custom fields that `changes` name. */
export async function loadCustomFields(transaction, changes) {
  const ids = changes.filter(change => change.field === 'customFields').map(change => change.key);
  const fields = await transaction.queryRows(sql`
    select id, label, type, choices from custom_fields where id = any(${ids})`);
  return new Map(fields.map(field => [field.id, field]));
}

/** Replaces the ids of the field and of its choices with their labels. Neither is ever deleted. */
export function presentCustomChange(change, {label, type, choices}) {
  if (type !== 'choice') {
    return {...change, key: label, type};
  }
  const getChoiceLabel = id => choices.find(choice => choice.id === id)?.label ?? null;
  return {...change, key: label, from: getChoiceLabel(change.from), to: getChoiceLabel(change.to)};
}

/** Turns the JSON of a field's `choices` into the labels that it offers, or null. */
export function listChoiceLabels(choicesJson) {
  const offeredChoices = (JSON.parse(choicesJson) ?? []).filter(choice => !choice.isArchived);
  return offeredChoices.map(choice => choice.label).join(', ') || null;
}
