import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {v4 as generateUuid} from 'uuid';
import {FieldFrame, IconAction, TextAction, TextBox, useField} from '../../components';
import {SPACING} from '../../theme';

const MAX_CHOICE_COUNT = 50;
const MAX_LABEL_LENGTH = 60;

export function createEmptyChoice() {
  return {id: generateUuid(), label: ''};
}

/** Drops the empty rows. */
export function parseChoices(rows) {
  return rows.map(({id, label}) => ({id, label: label.trim()})).filter(({label}) => label !== '');
}

function findChoicesProblem(rows) {
  const labels = parseChoices(rows).map(({label}) => label.toLowerCase());
  if (labels.length === 0) {
    return 'Add at least one choice.';
  }
  return new Set(labels).size < labels.length ? 'Two choices have the same name.' : undefined;
}

/** Edits the form's `choices`, which always has a row. */
export function ChoicesField({form, hint}) {
  const {
    value: rows,
    onChange,
    errorMessage,
  } = useField({form, name: 'choices', validate: findChoicesProblem});
  const [addedId, setAddedId] = useState(null);

  function addRow() {
    const row = createEmptyChoice();
    setAddedId(row.id);
    onChange([...rows, row]);
  }

  return (
    <FieldFrame label="Choices" hint={hint} errorMessage={errorMessage}>
      {rows.map((row, index) => (
        <View key={row.id} style={styles.row}>
          <TextBox
            label={`Choice ${index + 1}`}
            placeholder={`Choice ${index + 1}`}
            value={row.label}
            maxLength={MAX_LABEL_LENGTH}
            autoFocus={row.id === addedId}
            isInvalid={Boolean(errorMessage)}
            onChangeText={label =>
              onChange(rows.map(other => (other === row ? {...row, label} : other)))
            }
            style={styles.input}
          />
          <IconAction
            icon="close"
            label={`Remove choice ${index + 1}`}
            tone="secondary"
            isDisabled={rows.length === 1}
            onPress={() => onChange(rows.filter(other => other !== row))}
          />
        </View>
      ))}
      {rows.length < MAX_CHOICE_COUNT && (
        <TextAction label="Add a choice" onPress={addRow} style={styles.addAction} />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.small},
  input: {flex: 1},
  addAction: {alignSelf: 'flex-start', marginLeft: -SPACING.medium},
});
