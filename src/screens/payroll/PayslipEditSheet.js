import {AmountField, FormSheet} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {useApiForm} from '../../hooks/useApiForm';
import {usePayrollWrites} from '../../services/api/payroll';
import {parseTypedAmount} from '../../utils/amounts';
import {formatPayPeriod} from '../../utils/payPeriods';
import {joinDetails} from '../../utils/text';

export function PayslipEditSheet({payslip, onClose}) {
  const {currencyDecimals} = useTenant().tenant;
  const {updatePayslip} = usePayrollWrites();
  const toTypedText = amount => (Number(amount) === 0 ? '' : amount);
  const parseAmounts = typedValues =>
    Object.fromEntries(
      Object.entries(typedValues).map(([field, text]) => [
        field,
        parseTypedAmount(text || '0', currencyDecimals),
      ]),
    );
  const form = useApiForm({
    schemaName: 'PayslipUpdate',
    defaultValues: {
      allowances: toTypedText(payslip.allowances),
      deductions: toTypedText(payslip.deductions),
    },
    // An amount that is sent stops following the employee's recurring one, so only changed ones are.
    saveValues: (values, changedValues) => updatePayslip(payslip, parseAmounts(changedValues)),
    successMessage: 'Payslip saved',
    onSaved: onClose,
  });

  return (
    <FormSheet
      form={form}
      title="Edit payslip"
      subtitle={joinDetails(payslip.employeeName, formatPayPeriod(payslip))}
      submit={{label: 'Save payslip', isOnlineOnly: true}}
      onClose={onClose}>
      <AmountField form={form} name="allowances" label="Allowances" />
      <AmountField
        form={form}
        name="deductions"
        label="Deductions"
        hint="These amounts apply to this run only, and stay when it is recalculated."
      />
    </FormSheet>
  );
}
