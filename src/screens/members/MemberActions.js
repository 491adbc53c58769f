import {useState} from 'react';
import {ActionRow, ConfirmSheet, RowGroup} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {useMemberWrites} from '../../services/api/members';
import {notifySuccess} from '../../utils/notifications';
import {hasFreeSeat} from '../../utils/planStatus';
import {ChangeRoleSheet} from './ChangeRoleSheet';
import {getMemberName} from './getMemberName';

/** The writes that the user may make to `member`. `onChanged` runs after each of them. */
export function MemberActions({member, rolesQuery, onChanged}) {
  const {tenant, userId, hasPermission} = useTenant();
  const {deactivateMember, reactivateMember, revokeInvite} = useMemberWrites();
  const [openSheet, setOpenSheet] = useState(null);
  const closeSheet = () => setOpenSheet(null);

  async function applyWrite(sendWrite, successMessage) {
    await sendWrite(member);
    notifySuccess(successMessage);
    onChanged();
  }
  const [runReactivation] = useAsyncAction(() =>
    applyWrite(reactivateMember, 'Member reactivated'),
  );

  const canEdit = hasPermission('members:edit');
  const exceedsOwnRole = rolesQuery.data?.items.every(role => role.id !== member.roleId);
  const disabledReason = exceedsOwnRole ? 'Their role has more access than you have.' : undefined;
  const rowProps = {isOnlineOnly: true, disabledReason};

  return (
    <>
      <RowGroup>
        {canEdit && (
          <ActionRow
            {...rowProps}
            label="Change role"
            icon="shield-account-outline"
            onPress={() => setOpenSheet('role')}
          />
        )}
        {canEdit && member.status === 'active' && (
          <ActionRow
            {...rowProps}
            label="Deactivate"
            icon="account-off-outline"
            isDestructive
            allowsExpiredPlan
            onPress={() => setOpenSheet('deactivate')}
          />
        )}
        {canEdit && member.status === 'deactivated' && (
          <ActionRow
            {...rowProps}
            label="Reactivate"
            icon="account-check-outline"
            disabledReason={hasFreeSeat(tenant) ? disabledReason : 'This needs a free seat.'}
            onPress={runReactivation}
          />
        )}
        {hasPermission('members:delete') && member.status === 'invited' && (
          <ActionRow
            {...rowProps}
            label="Revoke invite"
            icon="email-remove-outline"
            isDestructive
            onPress={() => setOpenSheet('revoke')}
          />
        )}
      </RowGroup>
      {openSheet === 'role' && (
        <ChangeRoleSheet
          member={member}
          rolesQuery={rolesQuery}
          onSaved={onChanged}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'deactivate' && (
        <ConfirmSheet
          title={`Deactivate ${getMemberName(member)}?`}
          message={
            member.userId === userId
              ? `You will lose access to ${tenant.name} at once, and only another admin can reactivate you.`
              : 'They lose access at once and their seat is freed. Their records stay, and you can reactivate them later.'
          }
          confirmLabel="Deactivate"
          onConfirm={() => applyWrite(deactivateMember, 'Member deactivated')}
          onClose={closeSheet}
        />
      )}
      {openSheet === 'revoke' && (
        <ConfirmSheet
          title="Revoke this invite?"
          message={`${member.email} will no longer be able to join, and the seat is freed.`}
          confirmLabel="Revoke"
          onConfirm={() => applyWrite(revokeInvite, 'Invite revoked')}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
