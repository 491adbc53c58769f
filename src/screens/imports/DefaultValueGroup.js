import {useState} from 'react';
import {useForm} from 'react-hook-form';
import {ActionButton, BottomSheet, RowGroup, TextInputField, ValueRow} from '../../components';

const MAX_DEFAULT_LENGTH = 100;

function DefaultValueSheet({label, text, onSave, onClose}) {
  const form = useForm({defaultValues: {text}});
  const saveText = form.handleSubmit(values => {
    onClose();
    onSave(values.text.trim());
  });
  return (
    <BottomSheet
      title="Same for every row"
      footer={<ActionButton label="Use for every row" onPress={saveText} />}
      onClose={onClose}>
      <TextInputField
        form={{...form, fieldRules: {text: {isRequired: true, maxLength: MAX_DEFAULT_LENGTH}}}}
        name="text"
        label={label}
        autoFocus
      />
    </BottomSheet>
  );
}

/** The fields that no column fills and that can take one text for all rows. */
export function DefaultValueGroup({flow}) {
  const {mapping, defaults} = flow.options;
  const [openField, setOpenField] = useState(null);
  const fields = flow.result.fields.filter(
    ({field, acceptsDefault}) => acceptsDefault && !mapping.includes(field),
  );
  return (
    <>
      <RowGroup title="Same for every row">
        {fields.map(({field, label}) => (
          <ValueRow
            key={field}
            label={label}
            value={defaults[field]}
            placeholder="Needed"
            onPress={() => setOpenField({field, label})}
          />
        ))}
      </RowGroup>
      {openField && (
        <DefaultValueSheet
          label={openField.label}
          text={defaults[openField.field] ?? ''}
          onSave={text => flow.changeOptions({defaults: {...defaults, [openField.field]: text}})}
          onClose={() => setOpenField(null)}
        />
      )}
    </>
  );
}
