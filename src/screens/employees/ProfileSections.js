import {useNavigation} from '@react-navigation/native';
import {Linking} from 'react-native';
import {MemberName, RowGroup, StatusIndicator, ValueRow} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {formatDate} from '../../utils/dates';
import {notifyProblem} from '../../utils/notifications';
import {hasAccessToEmployee} from './employeeAccess';

const INACTIVE_MEMBERSHIP_STATUSES = {
  invited: {label: 'Invited', tone: 'warning'},
  deactivated: {label: 'Deactivated', tone: 'neutral'},
};

function openMailApp(email) {
  Linking.openURL(`mailto:${email}`).catch(() => notifyProblem('This phone has no e-mail app.'));
}

function explainMissingLink({email, status}) {
  if (status === 'terminated') {
    return undefined;
  }
  return email
    ? 'Invite this address to let them check in, ask for leave and see their payslips.'
    : 'They need an e-mail address to use Firmstead themselves.';
}

export function ProfileSection({employee}) {
  const {email, membership} = employee;
  return (
    <RowGroup title="Profile" footnote={membership === null && explainMissingLink(employee)}>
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
      <ValueRow label="Hire date" value={formatDate(employee.hireDate)} />
      {terminationDate ? <ValueRow label="Last day" value={formatDate(terminationDate)} /> : null}
    </RowGroup>
  );
}
