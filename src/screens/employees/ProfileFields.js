import {
  DateField,
  EmployeeSheet,
  SheetField,
  SuggestionField,
  TextInputField,
} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {useDepartmentsQuery} from '../../services/api/employees';

export const PROFILE_ERROR_FIELDS = {employee_email_taken: 'email', manager_cycle: 'managerId'};

const EMAIL_HINT = 'The member who signs in with this address is linked to this record.';

export function getProfileValues(employee) {
  return {
    fullName: employee.fullName ?? '',
    email: employee.email ?? '',
    title: employee.title ?? '',
    department: employee.department ?? '',
    managerId: employee.managerId ?? null,
    hireDate: employee.hireDate ?? null,
  };
}

/** The API takes null for no address. */
export function toProfileBody(values) {
  return values.email === '' ? {...values, email: null} : values;
}

/** The fields that creating and editing share. `emailLockReason` makes the address read-only. */
export function ProfileFields({form, emailLockReason, managerName, onManagerNameChange}) {
  const {getScope} = useTenant();
  const departments = useDepartmentsQuery().data?.items ?? [];
  return (
    <>
      <TextInputField form={form} name="fullName" label="Full name" kind="name" />
      <TextInputField
        form={form}
        name="email"
        label="E-mail"
        kind="email"
        placeholder="Optional"
        hint={emailLockReason ?? EMAIL_HINT}
        isDisabled={Boolean(emailLockReason)}
      />
      <TextInputField form={form} name="title" label="Job title" placeholder="Optional" />
      <SuggestionField
        form={form}
        name="department"
        label="Department"
        placeholder="Optional"
        suggestions={departments.map(department => department.name)}
      />
      {getScope('employees') === 'all' && (
        <SheetField
          form={form}
          name="managerId"
          label="Manager"
          noneLabel="No manager"
          Sheet={EmployeeSheet}
          initialText={managerName}
          onSelect={option => onManagerNameChange(option.value && option.label)}
        />
      )}
      <DateField
        form={form}
        name="hireDate"
        label="Hire date"
        hint="Attendance and pay start on this day."
      />
    </>
  );
}
