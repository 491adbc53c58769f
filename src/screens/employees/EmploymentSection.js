import {useNavigation} from '@react-navigation/native';
import {RowGroup, ValueRow} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {formatCalendarDate} from '../../utils/dates';
import {hasAccessToEmployee} from './hasAccessToEmployee';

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
