import {useNavigation} from '@react-navigation/native';
import {memo} from 'react';
import {
  AppText,
  InitialsAvatar,
  ListRow,
  PENDING_LABEL,
  StatusIndicator,
  SyncMarker,
} from '../../components';
import {EMPLOYEE_STATUSES} from '../../config/employeeStatuses';
import {useTenant} from '../../context/TenantContext';
import {joinDetails} from '../../utils/text';
import {describeEmployeeStatus} from './describeEmployeeStatus';

function EmployeeDetails({employee}) {
  const status = describeEmployeeStatus(employee, useTenant().today);
  const details = joinDetails(
    employee.isPending && PENDING_LABEL,
    employee.title,
    employee.department,
  );
  return (
    <>
      {Boolean(details) && (
        <AppText variant="detail" tone="secondary" numberOfLines={1}>
          {details}
        </AppText>
      )}
      {status !== EMPLOYEE_STATUSES.active && <StatusIndicator {...status} />}
    </>
  );
}

function EmployeeRowContent({employee}) {
  const navigation = useNavigation();
  return (
    <ListRow
      title={employee.fullName}
      subtitle={<EmployeeDetails employee={employee} />}
      leading={<InitialsAvatar name={employee.fullName} />}
      trailing={employee.isPending && <SyncMarker />}
      onPress={() => navigation.navigate('EmployeeDetail', {id: employee.id})}
    />
  );
}

export const EmployeeRow = memo(EmployeeRowContent);
