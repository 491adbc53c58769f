import {useNavigation} from '@react-navigation/native';
import {InitialsAvatar, ListRow, RecordList} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {useOmissionsQuery} from '../../services/api/payroll';
import {hasFullAccess} from '../../utils/permissions';

const OMISSION_REASONS = {
  noSalary: 'No base salary is set',
  noWorkingDays: 'Employed only on days off in this period',
  hiredAfterPeriod: 'Joins after this period',
  leftBeforePeriod: 'Left before this period',
};

export function RunOmissionList({run, search, header}) {
  const navigation = useNavigation();
  const list = useOmissionsQuery(run.id, {search});
  const canOpenEmployee = hasFullAccess(useTenant(), 'employees:view');
  return (
    <RecordList
      list={list}
      header={header}
      isFiltered={Boolean(search)}
      emptyState={{icon: 'check-circle-outline', title: 'Nobody is left out'}}
      renderRow={({employeeId, employeeName, reason}) => (
        <ListRow
          title={employeeName}
          subtitle={OMISSION_REASONS[reason]}
          leading={<InitialsAvatar name={employeeName} />}
          onPress={
            canOpenEmployee
              ? () =>
                  navigation.navigate('EmployeeDetail', {
                    id: employeeId,
                    isEditingPay: reason === 'noSalary' && run.status === 'draft',
                  })
              : undefined
          }
        />
      )}
    />
  );
}
