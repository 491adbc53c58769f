import {FormSheet, TextInputField} from '../../components';
import {useApiForm} from '../../hooks/useApiForm';
import {useLeadNoteWrite} from '../../services/api/leadActivity';

export function LeadNoteSheet({lead, onClose}) {
  const createNote = useLeadNoteWrite(lead);
  const form = useApiForm({
    schemaName: 'LeadNoteCreate',
    defaultValues: {text: ''},
    saveValues: createNote,
    successMessage: 'Note added',
    onSaved: onClose,
  });
  return (
    <FormSheet
      form={form}
      title="New note"
      subtitle={lead.name}
      submit={{label: 'Add note'}}
      onClose={onClose}>
      <TextInputField
        form={form}
        name="text"
        label="Note"
        kind="paragraph"
        placeholder="What was said or agreed?"
        autoFocus
      />
    </FormSheet>
  );
}
