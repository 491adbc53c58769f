import {useNavigation} from '@react-navigation/native';
import {MemberName, RowGroup, StatusIndicator, ValueRow} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {openMailApp} from '../../utils/contactLinks';
import {formatCalendarDate} from '../../utils/dates';
import {hasAccessToEmployee} from './hasAccessToEmployee';

const INACTIVE_MEMBERSHIP_STATUSES = {
  invited: {label: 'Invited', tone: 'warning'},
  deactivated: {label: 'Deactivated', tone: 'neutral'},
};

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
            membership && <StatusIndicator {...INACTIVE_MEMBERSHIP_STATUSES[membership.status]} />
          )}
        </ValueRow>
      )}
    </RowGroup>
  );
}

export function EmploymentSection({employee}) {
  const navigation = useNavigation();
  const {managerId, terminationDate} = employee;
  const canOpenManager = hasAccessToEmployee(useTenant(), 'employees:view', {id: managerId});
  const openManager = () => navigation.push('EmployeeDetail', {id: managerId});
  return (
    <RowGroup title="Employment">
      <ValueRow label="Department" value={employee.department} />
      <ValueRow
        label="Manager"
        value={employee.managerName}
        onPress={managerId && canOpenManager ? openManager : undefined}
      />
      <ValueRow label="Hire date" value={formatCalendarDate(employee.hireDate)} />
      {terminationDate ? (
        <ValueRow label="Last day" value={formatCalendarDate(terminationDate)} />
      ) : null}
    </RowGroup>
  );
}
