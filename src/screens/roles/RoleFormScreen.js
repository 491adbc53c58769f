import {
  FallbackPage,
  FormPage,
  InlineNote,
  OverflowMenu,
  RowGroup,
  TextInputField,
  ValueRow,
} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {useApiForm} from '../../hooks/useApiForm';
import {useDeleteAction} from '../../hooks/useDeleteAction';
import {useHistoryAction} from '../../hooks/useHistoryAction';
import {describeError} from '../../services/api/describeError';
import {useRoleOptionsQuery, useRoleQuery, useRoleWrites} from '../../services/api/roles';
import {formatCount} from '../../utils/text';
import {EMPTY_GRANTS, holdsGrants} from './grants';
import {PermissionGrid} from './PermissionGrid';

/** Returns why no permission lets `editorRole` change `role`, or null. */
function getLockMessage(role, editorRole) {
  if (role.system) {
    return describeError({code: 'system_role_locked'});
  }
  return holdsGrants(editorRole, role)
    ? null
    : "This role has more access than you have, so you can't change it.";
}

function RoleForm({role, template, moduleOptions, onSaved}) {
  const {role: editorRole, hasPermission, isReadOnly} = useTenant();
  const {createRole, updateRole, deleteRole} = useRoleWrites();
  const {name = '', permissions, scopes} = role ?? template ?? EMPTY_GRANTS;
  const form = useApiForm({
    schemaName: 'RoleCreate',
    defaultValues: {name, grants: undefined},
    saveValues: (values, changedValues) =>
      role
        ? updateRole(role, {name: changedValues.name, ...values.grants})
        : createRole({name: values.name, permissions, scopes, ...values.grants}),
    errorFields: {role_name_taken: 'name'},
    successMessage: role ? 'Role saved' : 'Role created',
    onSaved,
  });
  const historyAction = useHistoryAction(role?.id, role?.name);
  const deleteAction = useDeleteAction({
    noun: 'role',
    message: "Nobody holds it, so nobody's access changes.",
    deleteRecord: () => deleteRole(role),
  });

  const lockMessage = role && getLockMessage(role, editorRole);
  const canEdit = !lockMessage && hasPermission(role ? 'roles:edit' : 'roles:create');
  const canDelete = role && !lockMessage && hasPermission('roles:delete');
  const isHeld = role?.memberCount > 0;
  const holders = isHeld && formatCount(role.memberCount, 'member');

  return (
    <FormPage
      form={form}
      title={role ? 'Role' : 'New role'}
      actions={
        <OverflowMenu
          actions={[
            role && historyAction,
            canDelete && {
              ...deleteAction,
              isOnlineOnly: true,
              disabledReason: isHeld
                ? `Held by ${holders}. Give them another role first.`
                : undefined,
            },
          ]}
        />
      }
      submit={canEdit && {label: role ? 'Save role' : 'Create role', isOnlineOnly: true}}>
      {!canEdit && (
        <InlineNote
          icon="lock-outline"
          message={lockMessage ?? 'You can view this role but not change it.'}
        />
      )}
      {role && !canEdit && (
        <RowGroup>
          <ValueRow label="Name" value={role.name} />
        </RowGroup>
      )}
      {canEdit && isHeld && (
        <InlineNote
          icon="account-multiple-outline"
          message={`Changes apply to ${holders} at once.`}
        />
      )}
      {canEdit && (
        <TextInputField
          form={form}
          name="name"
          label="Name"
          placeholder="Such as Support agent"
          hint={
            editorRole.system ? undefined : 'You can give only the access that you have yourself.'
          }
          isDisabled={isReadOnly}
        />
      )}
      <PermissionGrid
        form={form}
        baseGrants={{permissions, scopes}}
        moduleOptions={moduleOptions}
        isDisabled={!canEdit || isReadOnly}
      />
    </FormPage>
  );
}

/**
 * Edits the role of `route.params.id`, or creates one, from `route.params.templateName` if given.
 * With `isForInvite`, the new role is handed back to the invite form.
 */
export function RoleFormScreen({navigation, route}) {
  const {id, templateName, isForInvite} = route.params ?? {};
  const roleQuery = useRoleQuery(id);
  const optionsQuery = useRoleOptionsQuery();
  if (id && !roleQuery.data) {
    return <FallbackPage title="Role" query={roleQuery} />;
  }
  if (!optionsQuery.data) {
    return <FallbackPage title="Role" query={optionsQuery} />;
  }
  const {modules, templates} = optionsQuery.data;
  return (
    <RoleForm
      role={roleQuery.data}
      template={templates.find(template => template.name === templateName)}
      moduleOptions={modules}
      onSaved={role =>
        isForInvite ? navigation.popTo('Members', {createdRoleId: role.id}) : navigation.goBack()
      }
    />
  );
}
