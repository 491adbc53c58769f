import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {
  InitialsAvatar,
  ListRow,
  PENDING_LABEL,
  StatusIndicator,
  SyncMarker,
} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {joinDetails} from '../../utils/text';
import {describeEmployeeStatus, EMPLOYEE_STATUSES} from './employeeStatuses';

function EmployeeMarker({employee}) {
  const status = describeEmployeeStatus(employee, useTenant().today);
  if (employee.isPending) {
    return <SyncMarker />;
  }
  return status === EMPLOYEE_STATUSES.active ? null : <StatusIndicator {...status} />;
}

function EmployeeRowContent({employee}) {
  const navigation = useNavigation();
  return (
    <ListRow
      title={employee.fullName}
      subtitle={joinDetails(
        employee.title,
        employee.department,
        employee.isPending && PENDING_LABEL,
      )}
      leading={<InitialsAvatar name={employee.fullName} />}
      trailing={<EmployeeMarker employee={employee} />}
      onPress={() => navigation.push('EmployeeDetail', {id: employee.id})}
    />
  );
}

export const EmployeeRow = memo(EmployeeRowContent);
