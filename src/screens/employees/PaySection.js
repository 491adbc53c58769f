import {useState} from 'react';
import {FormSheet, RowGroup, ValueRow} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {useApiForm} from '../../hooks/useApiForm';
import {useEmployeeWrites} from '../../services/api/employees';
import {formatAmount} from '../../utils/amounts';
import {hasFullAccess} from '../../utils/permissions';
import {parsePay, PAY_FIELD_NAMES, PayFields} from './PayFields';

function PaySheet({employee, onClose}) {
  const {tenant} = useTenant();
  const {updatePay} = useEmployeeWrites();
  const form = useApiForm({
    defaultValues: Object.fromEntries(PAY_FIELD_NAMES.map(name => [name, employee[name] ?? ''])),
    saveValues: (_, changedValues) => updatePay(employee, parsePay(changedValues, tenant)),
    successMessage: 'Pay saved',
    onSaved: onClose,
  });
  return (
    <FormSheet
      form={form}
      title="Edit pay"
      subtitle={employee.fullName}
      submit={{label: 'Save pay', isOnlineOnly: true}}
      onClose={onClose}>
      <PayFields form={form} />
    </FormSheet>
  );
}

/** The pay fields are absent for a member who may not see them, and in a stored record. */
export function PaySection({employee, isInitiallyEditing = false}) {
  const tenantContext = useTenant();
  const {tenant, isReadOnly} = tenantContext;
  const [isEditing, setIsEditing] = useState(isInitiallyEditing);
  if (employee.baseSalary === undefined) {
    return null;
  }

  const formatPay = amount => (Number(amount) > 0 ? formatAmount(amount, tenant) : null);
  const canEdit =
    !isReadOnly &&
    hasFullAccess(tenantContext, 'payroll:edit') &&
    tenantContext.hasPermission('employees:edit');

  return (
    <>
      <RowGroup
        title="Pay for each payroll run"
        action={
          canEdit && {
            label: 'Edit',
            accessibilityLabel: 'Edit pay',
            onPress: () => setIsEditing(true),
          }
        }>
        <ValueRow
          label="Base salary"
          value={employee.baseSalary && formatAmount(employee.baseSalary, tenant)}
          placeholder="Not set"
        />
        <ValueRow label="Allowance" value={formatPay(employee.recurringAllowance)} />
        <ValueRow label="Deduction" value={formatPay(employee.recurringDeduction)} />
      </RowGroup>
      {isEditing && canEdit && <PaySheet employee={employee} onClose={() => setIsEditing(false)} />}
    </>
  );
}
