import {useState} from 'react';
import {CustomFieldInputs, DateField, FormPage, SegmentField} from '../../components';
import {EMPLOYEE_STATUSES} from '../../config/employeeStatuses';
import {useTenant} from '../../context/TenantContext';
import {useRecordForm} from '../../hooks/useRecordForm';
import {useEmployeeWrites} from '../../services/api/employees';
import {listOptions} from '../../utils/options';
import {hasFullAccess} from '../../utils/permissions';
import {findLastDayProblem} from './findLastDayProblem';
import {
  getProfileValues,
  PROFILE_ERROR_FIELDS,
  ProfileFields,
  toProfileBody,
} from './ProfileFields';

const EMAIL_LOCK_REASON = "Only someone who can see everyone's pay can change this.";

export function EditEmployeeForm({employee, onSaved}) {
  const tenantContext = useTenant();
  const {updateEmployee} = useEmployeeWrites();
  const [managerName, setManagerName] = useState(employee.managerName);
  const isTerminated = employee.status === 'terminated';
  const form = useRecordForm({
    collection: 'employees',
    record: employee,
    schemaName: 'EmployeeCreate',
    defaultValues: {
      ...getProfileValues(employee),
      status: employee.status,
      terminationDate: employee.terminationDate ?? null,
    },
    saveValues: (_, changedValues) =>
      updateEmployee(
        employee,
        toProfileBody(changedValues),
        'managerId' in changedValues ? {managerName} : {},
      ),
    errorFields: PROFILE_ERROR_FIELDS,
    successMessage: 'Employee saved',
    onSaved,
  });

  return (
    <FormPage form={form} title="Edit employee" submit={{label: 'Save employee'}}>
      <ProfileFields
        form={form}
        emailLockReason={
          hasFullAccess(tenantContext, 'payroll:view') ? undefined : EMAIL_LOCK_REASON
        }
        managerName={managerName}
        onManagerNameChange={setManagerName}
      />
      <DateField
        form={form}
        name="terminationDate"
        label="Last day"
        placeholder="No end date"
        hint="Attendance and pay stop after this day."
        isClearable={!isTerminated}
        validate={(date, {hireDate}) => findLastDayProblem(date, hireDate)}
      />
      {!isTerminated && (
        <SegmentField
          form={form}
          name="status"
          label="Status"
          options={listOptions(EMPLOYEE_STATUSES, ['active', 'onLeave'])}
        />
      )}
      <CustomFieldInputs form={form} />
    </FormPage>
  );
}
