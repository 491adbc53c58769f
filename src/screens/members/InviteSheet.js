import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {ActionRow, FormSheet, RowGroup, TextInputField} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {useApiForm} from '../../hooks/useApiForm';
import {useMemberWrites} from '../../services/api/members';
import {describeSeats, hasFreeSeat} from '../../utils/planStatus';
import {RoleField} from './RoleField';
import {SeatLimitNote} from './SeatLimitNote';

/**
 * Hides while another screen is on top, and keeps what was typed.
 * `createdRoleId` selects the role that was just created there.
 */
export function InviteSheet({initialEmail = '', rolesQuery, createdRoleId, onInvited, onClose}) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const {tenant, hasPermission} = useTenant();
  const {createInvite} = useMemberWrites();
  const form = useApiForm({
    schemaName: 'InviteCreate',
    defaultValues: {email: initialEmail, roleId: null},
    saveValues: createInvite,
    errorFields: {invite_exists: 'email', member_exists: 'email', member_deactivated: 'email'},
    onSaved: onInvited,
  });
  const {setValue} = form;

  useEffect(() => {
    if (createdRoleId) {
      setValue('roleId', createdRoleId, {shouldDirty: true, shouldValidate: true});
    }
  }, [createdRoleId, setValue]);

  if (!isFocused) {
    return null;
  }
  const hasOnlyAdminRole = rolesQuery.data?.items.every(role => role.system);

  return (
    <FormSheet
      form={form}
      title="Invite someone"
      subtitle={`${describeSeats(tenant)} used`}
      submit={{label: 'Create invite', isOnlineOnly: true, isDisabled: !hasFreeSeat(tenant)}}
      onClose={onClose}>
      <SeatLimitNote />
      <TextInputField
        form={form}
        name="email"
        label="E-mail"
        kind="email"
        placeholder="name@example.com"
        hint="The address that they will sign in with."
      />
      <RoleField
        form={form}
        rolesQuery={rolesQuery}
        hint={hasOnlyAdminRole && 'Tenant Admin is the only role so far. Add one with less access.'}
      />
      <RowGroup>
        {hasPermission('roles:create') && (
          <ActionRow
            label="New role"
            icon="plus"
            isOnlineOnly
            onPress={() => navigation.navigate('RoleTemplates', {isForInvite: true})}
          />
        )}
      </RowGroup>
    </FormSheet>
  );
}
