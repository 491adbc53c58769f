import {FormSheet} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {useApiForm} from '../../hooks/useApiForm';
import {useMemberWrites} from '../../services/api/members';
import {getMemberName} from './getMemberName';
import {RoleField} from './RoleField';

export function ChangeRoleSheet({member, rolesQuery, onSaved, onClose}) {
  const {userId} = useTenant();
  const {updateMember} = useMemberWrites();
  const form = useApiForm({
    schemaName: 'MemberUpdate',
    defaultValues: {roleId: member.roleId},
    saveValues: values => updateMember(member, values),
    errorFields: {last_admin: 'roleId'},
    successMessage: 'Role changed',
    onSaved,
  });
  const hint =
    member.userId === userId
      ? "This is your own role. You can't take back access that you give up."
      : 'The change applies at once.';

  return (
    <FormSheet
      form={form}
      title="Change role"
      subtitle={getMemberName(member)}
      submit={{label: 'Save role', isOnlineOnly: true}}
      onClose={onClose}>
      <RoleField form={form} rolesQuery={rolesQuery} hint={hint} />
    </FormSheet>
  );
}
