import {DateField, FormSheet} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {useApiForm} from '../../hooks/useApiForm';
import {useLedgerSuggestions} from '../../services/api/ledger';
import {usePayrollWrites} from '../../services/api/payroll';
import {formatAmount} from '../../utils/amounts';
import {formatPayPeriod} from '../../utils/payPeriods';
import {joinDetails} from '../../utils/text';
import {LedgerAccountField} from '../ledger/LedgerAccountField';

export function RecordExpenseSheet({run, onClose}) {
  const {tenant} = useTenant();
  const {recordRunExpense} = usePayrollWrites();
  const {accounts} = useLedgerSuggestions();
  const form = useApiForm({
    schemaName: 'PayrollExpenseCreate',
    defaultValues: {account: '', date: run.periodEnd},
    saveValues: values => recordRunExpense(run, values),
    successMessage: 'Expense recorded',
    onSaved: onClose,
  });

  return (
    <FormSheet
      form={form}
      title="Record as an expense"
      subtitle={joinDetails(formatPayPeriod(run), formatAmount(run.totalNet, tenant))}
      submit={{label: 'Record expense', isOnlineOnly: true}}
      onClose={onClose}>
      <LedgerAccountField form={form} accounts={accounts} />
      <DateField
        form={form}
        name="date"
        label="Date"
        hint="Accounting gets one entry for the total, and nobody's own pay."
      />
    </FormSheet>
  );
}
