import {AppText, FormSheet, TextInputField} from '../../components';
import {useApiForm} from '../../hooks/useApiForm';
import {describeError} from '../../services/api/describeError';

const normalizeName = name => name.trim().normalize().toLowerCase();

/** Calls `onConfirm({name})` once the user has typed the name of `tenant`. */
export function DeleteOrganisationSheet({
  tenant,
  confirmLabel = 'Delete organisation',
  successMessage,
  onConfirm,
  onClose,
}) {
  const form = useApiForm({
    schemaName: 'TenantDelete',
    defaultValues: {name: ''},
    saveValues: onConfirm,
    successMessage,
    onSaved: onClose,
  });
  return (
    <FormSheet
      form={form}
      title="Delete this organisation?"
      subtitle={tenant.name}
      submit={{
        label: confirmLabel,
        variant: 'destructive',
        isOnlineOnly: true,
        allowsExpiredPlan: true,
      }}
      onClose={onClose}>
      <AppText tone="secondary">
        Every record, file and payslip, and the audit log, will be deleted for all its members. This
        can't be undone.
      </AppText>
      <TextInputField
        form={form}
        name="name"
        label="Type its name to confirm"
        kind="name"
        validate={name =>
          normalizeName(name) === normalizeName(tenant.name)
            ? undefined
            : describeError({code: 'name_mismatch'})
        }
      />
    </FormSheet>
  );
}
