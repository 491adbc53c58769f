export const CUSTOM_FIELD_MESSAGES = {
  choice_repeated: 'Two choices have the same name.',
  choices_invalid: 'Add at least one choice.',
  custom_field_label_invalid: 'Use at least one letter or digit.',
  custom_field_label_taken: 'There is already a field with this name.',
  custom_value_invalid: "This value doesn't suit the field. Check it and try again.",
  custom_value_required: 'This is required.',
  too_many_choices: 'This field has had too many choices. Rename one instead.',
  too_many_custom_fields: ({limit}) => `You can use up to ${limit} fields here. Archive one first.`,
  too_many_stored_custom_fields: ({limit}) =>
    `There are ${limit} fields here, counting archived ones. Restore and rename one instead.`,
};
