import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {
  FallbackPage,
  IconAction,
  ListRow,
  MessageState,
  Page,
  PENDING_LABEL,
  RowGroup,
  ScrollBody,
  TextAction,
  WriteButton,
} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useCustomFieldsQuery, useCustomFieldWrites} from '../../services/api/customFields';
import {SPACING} from '../../theme';
import {notifyWriteOutcome} from '../../utils/notifications';
import {formatCount, joinDetails} from '../../utils/text';
import {FIELD_COLLECTIONS, FIELD_TYPES} from './fieldLabels';

function describeField({type, choices, isRequired, isPending}) {
  const choiceCount = choices.filter(choice => !choice.isArchived).length;
  return joinDetails(
    type === 'choice' ? formatCount(choiceCount, 'choice') : FIELD_TYPES[type].label,
    isRequired && 'Required',
    isPending && PENDING_LABEL,
  );
}

function MoveButtons({field, previousField, nextField, onSwap}) {
  return (
    <View style={styles.rowActions}>
      <IconAction
        icon="arrow-up"
        label={`Move ${field.label} up`}
        tone="accent"
        isDisabled={!previousField}
        onPress={() => onSwap(field, previousField)}
      />
      <IconAction
        icon="arrow-down"
        label={`Move ${field.label} down`}
        tone="accent"
        isDisabled={!nextField}
        onPress={() => onSwap(field, nextField)}
      />
    </View>
  );
}

/** The fields of `route.params.collection`. */
export function CustomFieldListScreen({navigation, route}) {
  const {collection} = route.params;
  const {title, noun, example} = FIELD_COLLECTIONS[collection];
  const {hasPermission, isReadOnly} = useTenant();
  const query = useCustomFieldsQuery(collection);
  const {swapCustomFields, updateCustomField} = useCustomFieldWrites();
  const [isReordering, setIsReordering] = useState(false);
  const [swapFields] = useAsyncAction(swapCustomFields);
  const [restoreField] = useAsyncAction(async field =>
    notifyWriteOutcome(await updateCustomField(field, {isArchived: false}), 'Field restored'),
  );

  if (!query.data) {
    return <FallbackPage title={title} query={query} />;
  }

  const activeFields = query.data.filter(field => !field.isArchived);
  const archivedFields = query.data.filter(field => field.isArchived);
  const isEditable = hasPermission('tenant:edit') && !isReadOnly;
  const canReorder = isEditable && activeFields.length > 1;
  const showsMoveButtons = canReorder && isReordering;
  const openForm = id => navigation.navigate('CustomFieldForm', {collection, id});

  return (
    <Page
      title={title}
      footer={
        hasPermission('tenant:edit') && (
          <WriteButton label="New field" icon="plus" onPress={() => openForm()} />
        )
      }>
      <ScrollBody onRefresh={query.refetch}>
        {activeFields.length === 0 && (
          <MessageState
            icon="form-textbox"
            title="No custom fields"
            message={
              isEditable
                ? `Add what you want to know about each ${noun}, such as “${example}”.`
                : undefined
            }
          />
        )}
        <RowGroup
          title="In use"
          action={
            canReorder && {
              label: isReordering ? 'Done' : 'Reorder',
              onPress: () => setIsReordering(!isReordering),
            }
          }>
          {activeFields.map((field, index) => (
            <ListRow
              key={field.id}
              title={field.label}
              subtitle={describeField(field)}
              trailing={
                showsMoveButtons && (
                  <MoveButtons
                    field={field}
                    previousField={activeFields[index - 1]}
                    nextField={activeFields[index + 1]}
                    onSwap={swapFields}
                  />
                )
              }
              onPress={isEditable && !showsMoveButtons ? () => openForm(field.id) : undefined}
            />
          ))}
        </RowGroup>
        <RowGroup
          title="Archived"
          footnote="Their values are kept, and show again when you restore them.">
          {archivedFields.map(field => (
            <ListRow
              key={field.id}
              title={field.label}
              subtitle={describeField(field)}
              trailing={
                isEditable && (
                  <TextAction
                    label="Restore"
                    accessibilityLabel={`Restore ${field.label}`}
                    onPress={() => restoreField(field)}
                    style={styles.rowActions}
                  />
                )
              }
            />
          ))}
        </RowGroup>
      </ScrollBody>
    </Page>
  );
}

// The touch targets overflow the row's padding, so that they do not change its height.
const styles = StyleSheet.create({
  rowActions: {flexDirection: 'row', marginVertical: -SPACING.small, marginRight: -SPACING.medium},
});
