import {useWatch} from 'react-hook-form';
import {
  ActionRow,
  ChoiceField,
  FallbackPage,
  FormPage,
  RowGroup,
  SwitchField,
  TextInputField,
  ValueRow,
} from '../../components';
import {useApiForm} from '../../hooks/useApiForm';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useCustomFieldsQuery, useCustomFieldWrites} from '../../services/api/customFields';
import {getFormLabels} from '../../utils/formLabels';
import {notifyWriteOutcome} from '../../utils/notifications';
import {listOptions} from '../../utils/options';
import {ChoicesField, createEmptyChoice, parseChoices} from './ChoicesField';
import {FIELD_COLLECTIONS, FIELD_TYPES} from './fieldLabels';

const ERROR_FIELDS = {custom_field_label_taken: 'label'};

function CustomFieldForm({collection, field, fieldCount, onClose}) {
  const {noun, example} = FIELD_COLLECTIONS[collection];
  const {createCustomField, updateCustomField} = useCustomFieldWrites();

  function saveField(values, changedValues) {
    const choices = values.type === 'choice' ? parseChoices(values.choices) : [];
    if (!field) {
      return createCustomField({...values, collection, choices}, fieldCount);
    }
    if (!changedValues.choices) {
      return updateCustomField(field, changedValues);
    }
    const archivedChoices = field.choices
      .filter(stored => !choices.some(choice => choice.id === stored.id))
      .map(stored => ({...stored, isArchived: true}));
    const predictedValues = {choices: [...choices, ...archivedChoices]};
    return updateCustomField(field, {...changedValues, choices}, {predictedValues});
  }

  const {title, submitLabel, successMessage} = getFormLabels('field', field);
  const form = useApiForm({
    schemaName: 'CustomFieldCreate',
    defaultValues: {
      label: field?.label ?? '',
      type: field?.type ?? 'text',
      isRequired: field?.isRequired ?? false,
      choices: field?.choices.filter(choice => !choice.isArchived) ?? [
        createEmptyChoice(),
        createEmptyChoice(),
      ],
    },
    saveValues: saveField,
    errorFields: ERROR_FIELDS,
    successMessage,
    onSaved: onClose,
  });
  const type = useWatch({control: form.control, name: 'type'});
  const [archiveField] = useAsyncAction(async () => {
    notifyWriteOutcome(await updateCustomField(field, {isArchived: true}), 'Field archived');
    onClose();
  });

  return (
    <FormPage form={form} title={title} submit={{label: submitLabel}}>
      <TextInputField
        form={form}
        name="label"
        label="Name"
        placeholder={`Such as ${example}`}
        autoFocus={!field}
      />
      {field ? (
        <RowGroup>
          <ValueRow label="Type" value={FIELD_TYPES[type].label} />
        </RowGroup>
      ) : (
        <ChoiceField
          form={form}
          name="type"
          label="Type"
          hint="The type can't be changed later."
          options={listOptions(FIELD_TYPES)}
        />
      )}
      {type === 'choice' && (
        <ChoicesField form={form} hint={field && 'A record keeps a choice that you remove.'} />
      )}
      <SwitchField
        form={form}
        name="isRequired"
        label="Required"
        hint={`Every new ${noun} needs a value`}
      />
      {field && (
        <RowGroup footnote="Hides the field and keeps its values. You can restore it at any time.">
          <ActionRow label="Archive field" icon="archive-outline" onPress={archiveField} />
        </RowGroup>
      )}
    </FormPage>
  );
}

/** Edits the field of `route.params.id`, or adds one to `route.params.collection`. */
export function CustomFieldFormScreen({navigation, route}) {
  const {collection, id} = route.params;
  const query = useCustomFieldsQuery(collection);
  if (!query.data) {
    return <FallbackPage title="Custom field" query={query} />;
  }
  return (
    <CustomFieldForm
      collection={collection}
      field={query.data.find(field => field.id === id)}
      fieldCount={query.data.length}
      onClose={() => navigation.goBack()}
    />
  );
}
