import {
  ActionButton,
  BottomSheet,
  InlineNote,
  PersonHeading,
  RowGroup,
  StatusIndicator,
  ValueRow,
} from '../../components';
import {MEMBER_STATUSES} from '../../config/memberStatuses';
import {usePlatformAdapters} from '../../context/ServicesContext';
import {useTenant} from '../../context/TenantContext';
import {useAsyncAction} from '../../hooks/useAsyncAction';
import {formatRelativeDate, getTenantDate} from '../../utils/dates';
import {getMemberName} from './getMemberName';
import {MemberActions} from './MemberActions';
import {SeatLimitNote} from './SeatLimitNote';

function buildInviteText(invite, tenant) {
  return `You're invited to join ${tenant.name} on Firmstead as ${invite.roleName}. Open the Firmstead app and sign in with ${invite.email}.`;
}

export function MemberDetailSheet({member, rolesQuery, onClose}) {
  const {tenant, today} = useTenant();
  const {fileSharing} = usePlatformAdapters();
  const [shareInvite] = useAsyncAction(() => {
    // On iOS an open sheet would cover the share sheet.
    onClose();
    return fileSharing.shareText(buildInviteText(member, tenant));
  });
  const isInvite = member.status === 'invited';

  return (
    <BottomSheet
      title={getMemberName(member)}
      header={
        <PersonHeading
          name={getMemberName(member)}
          subtitle={isInvite ? "Hasn't joined yet" : member.email}
        />
      }
      footer={
        isInvite && (
          <ActionButton label="Share invite" icon="share-variant-outline" onPress={shareInvite} />
        )
      }
      onClose={onClose}>
      {isInvite && (
        <InlineNote
          icon="email-outline"
          message="Firmstead doesn't send an e-mail. Share the invite so that they know to sign in."
        />
      )}
      {member.status === 'deactivated' && <SeatLimitNote onNavigate={onClose} />}
      <RowGroup>
        <ValueRow label="Role" value={member.roleName} />
        <ValueRow label="Status">
          <StatusIndicator {...MEMBER_STATUSES[member.status]} />
        </ValueRow>
        <ValueRow
          label="Added"
          value={formatRelativeDate(getTenantDate(tenant, member.createdAt), today)}
        />
      </RowGroup>
      <MemberActions member={member} rolesQuery={rolesQuery} onChanged={onClose} />
    </BottomSheet>
  );
}
