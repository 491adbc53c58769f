import {useState} from 'react';
import {useWatch} from 'react-hook-form';
import {StyleSheet} from 'react-native';
import {v4 as generateUuid} from 'uuid';
import {AppText, CustomFieldInputs, FormPage} from '../../components';
import {useIsOnline} from '../../context/ServicesContext';
import {useTenant} from '../../context/TenantContext';
import {useProfile} from '../../context/UserSessionContext';
import {useRecordForm} from '../../hooks/useRecordForm';
import {useEmployeeWrites} from '../../services/api/employees';
import {SPACING} from '../../theme';
import {hasFullAccess} from '../../utils/permissions';
import {OpeningBalanceFields, parseOpeningBalance} from './OpeningBalanceFields';
import {EMPTY_PAY, parsePay, PAY_FIELD_NAMES, PayFields} from './PayFields';
import {
  getProfileValues,
  PROFILE_ERROR_FIELDS,
  ProfileFields,
  toProfileBody,
} from './ProfileFields';

const OFFLINE_PAY_REASON = 'Pay is only saved online. Clear it to continue.';

function FormHeading({title}) {
  return (
    <AppText role="heading" variant="title" style={styles.heading}>
      {title}
    </AppText>
  );
}

/** With `isSelf` it creates the record to which the user is then linked. */
export function CreateEmployeeForm({isSelf, onSaved}) {
  const tenantContext = useTenant();
  const {employeeId, getScope, tenant} = tenantContext;
  const {user} = useProfile();
  const isOnline = useIsOnline();
  const {createEmployee, createEmployeeOnline} = useEmployeeWrites();
  // Scope "team" can add direct reports only.
  const managerId = getScope('employees') === 'team' ? employeeId : null;
  const [managerName, setManagerName] = useState(managerId && user.displayName);
  // A failed save may have committed. With one id, a corrected retry cannot add the person twice.
  const [id] = useState(() => generateUuid());

  function saveEmployee(values) {
    const body = {
      id,
      ...toProfileBody(getProfileValues(values)),
      customFields: values.customFields,
      leaveBalance: parseOpeningBalance(values),
    };
    if (PAY_FIELD_NAMES.some(name => values[name])) {
      return createEmployeeOnline({...body, ...parsePay(values, tenant)});
    }
    return isSelf ? createEmployeeOnline(body) : createEmployee(body, {managerName});
  }

  const form = useRecordForm({
    collection: 'employees',
    waivesRequiredFields: isSelf,
    schemaName: 'EmployeeCreate',
    defaultValues: {
      ...getProfileValues(isSelf ? {fullName: user.displayName, email: user.email} : {managerId}),
      ...EMPTY_PAY,
      annualDays: '',
      sickDays: '',
    },
    saveValues: saveEmployee,
    errorFields: PROFILE_ERROR_FIELDS,
    successMessage: isSelf ? 'You are now an employee' : 'Employee added',
    onSaved,
  });
  const hasPay = useWatch({control: form.control, name: PAY_FIELD_NAMES}).some(text => text.trim());

  return (
    <FormPage
      form={form}
      title={isSelf ? 'Add me' : 'New employee'}
      submit={{
        label: isSelf ? 'Add me as an employee' : 'Add employee',
        isOnlineOnly: isSelf,
        disabledReason: hasPay && !isOnline ? OFFLINE_PAY_REASON : undefined,
      }}>
      <ProfileFields
        form={form}
        emailLockReason={isSelf ? 'This address links the record to you.' : undefined}
        onManagerNameChange={setManagerName}
      />
      <CustomFieldInputs form={form} />
      <FormHeading title="Opening leave balance" />
      <OpeningBalanceFields form={form} />
      {hasFullAccess(tenantContext, 'payroll:edit') && (
        <>
          <FormHeading title="Pay" />
          <PayFields form={form} />
        </>
      )}
    </FormPage>
  );
}

const styles = StyleSheet.create({
  heading: {marginTop: SPACING.small, marginBottom: -SPACING.tiny},
});
