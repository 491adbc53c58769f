import {useTenant} from '../../context/TenantContext';
import {useMemberWrites} from '../../services/api/members';

/** Returns `{label, removeAccess}` when the user may end the employee's membership or invite, or null. */
export function useAccessRemoval({membership}) {
  const {hasPermission, userId} = useTenant();
  const {deactivateMember, revokeInvite} = useMemberWrites();
  const isOtherActiveMember = membership?.status === 'active' && membership.userId !== userId;
  if (isOtherActiveMember && hasPermission('members:edit')) {
    return {label: 'Deactivate their membership', removeAccess: () => deactivateMember(membership)};
  }
  if (membership?.status === 'invited' && hasPermission('members:delete')) {
    return {label: 'Revoke their invite', removeAccess: () => revokeInvite(membership)};
  }
  return null;
}
