import {FormSheet, TextInputField} from '../../components';
import {useApiForm} from '../../hooks/useApiForm';
import {useOwnUser, useOwnUserUpdate} from '../../services/api/ownUser';

export function DisplayNameSheet({onClose}) {
  const {displayName} = useOwnUser();
  const updateUser = useOwnUserUpdate();
  const form = useApiForm({
    schemaName: 'ProfileUpdate',
    defaultValues: {displayName},
    saveValues: (values, changedValues) => updateUser(changedValues),
    successMessage: 'Name saved',
    onSaved: onClose,
  });
  return (
    <FormSheet
      form={form}
      title="Your name"
      submit={{label: 'Save', allowsExpiredPlan: true}}
      onClose={onClose}>
      <TextInputField
        form={form}
        name="displayName"
        label="Display name"
        kind="name"
        hint="Colleagues see it in all your organisations."
        isRequired
      />
    </FormSheet>
  );
}
