import {useNavigation} from '@react-navigation/native';
import {MemberName, RowGroup, StatusIndicator, ValueRow} from '../../components';
import {MEMBER_STATUSES} from '../../config/memberStatuses';
import {useTenant} from '../../context/TenantContext';
import {openMailApp} from '../../utils/contactLinks';

function explainMissingLink({email}, canInvite) {
  if (!email) {
    return 'They need an e-mail address to use Firmstead themselves.';
  }
  return `${canInvite ? 'Invite' : 'Ask an admin to invite'} this address to let them check in, ask for leave and see their payslips.`;
}

export function ProfileSection({employee}) {
  const navigation = useNavigation();
  const {hasPermission, isReadOnly} = useTenant();
  const {email, membership, status} = employee;
  const needsLink = membership === null && status !== 'terminated';
  const canInvite = hasPermission('members:create');
  const inviteAction = {
    label: 'Invite',
    onPress: () => navigation.navigate('Members', {isInviting: true, inviteEmail: email}),
  };
  return (
    <RowGroup
      title="Profile"
      action={needsLink && Boolean(email) && canInvite && !isReadOnly && inviteAction}
      footnote={needsLink && explainMissingLink(employee, canInvite)}>
      <ValueRow
        label="E-mail"
        value={email}
        onPress={email ? () => openMailApp(email) : undefined}
      />
      {membership !== undefined && (
        <ValueRow label="Linked member">
          {membership?.status === 'active' ? (
            <MemberName userId={membership.userId} />
          ) : (
            membership && <StatusIndicator {...MEMBER_STATUSES[membership.status]} />
          )}
        </ValueRow>
      )}
    </RowGroup>
  );
}
