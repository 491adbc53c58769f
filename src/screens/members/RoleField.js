import {useWatch} from 'react-hook-form';
import {ChoiceField, InlineNote} from '../../components';
import {describeError} from '../../services/api/describeError';

/** The form field `roleId`. `rolesQuery` is the result of `useAssignableRolesQuery`. */
export function RoleField({form, rolesQuery, hint}) {
  const roleId = useWatch({control: form.control, name: 'roleId'});
  const roles = rolesQuery.data?.items ?? [];
  const isAdminRole = roles.some(role => role.id === roleId && role.system);
  return (
    <>
      <ChoiceField
        form={form}
        name="roleId"
        label="Role"
        hint={hint}
        options={roles.map(role => ({value: role.id, label: role.name}))}
        isRequired
      />
      {rolesQuery.status === 'failed' && (
        <InlineNote
          tone="danger"
          message={describeError(rolesQuery.error)}
          action={{label: 'Try again', onPress: rolesQuery.refetch}}
        />
      )}
      {isAdminRole && (
        <InlineNote
          tone="warning"
          message="A Tenant Admin can see and change everything, including pay."
        />
      )}
    </>
  );
}
