import {AmountField} from '../../components';
import {parseTypedAmount} from '../../utils/amounts';

export const EMPTY_PAY = {baseSalary: '', recurringAllowance: '', recurringDeduction: ''};
export const PAY_FIELD_NAMES = Object.keys(EMPTY_PAY);

/** Converts the pay fields that `values` has. An empty salary is null, and an empty extra is zero. */
export function parsePay(values, tenant) {
  const parseField = name =>
    parseTypedAmount(values[name] || (name === 'baseSalary' ? '' : '0'), tenant.currencyDecimals);
  return Object.fromEntries(
    PAY_FIELD_NAMES.filter(name => name in values).map(name => [name, parseField(name)]),
  );
}

export function PayFields({form}) {
  return (
    <>
      <AmountField
        form={form}
        name="baseSalary"
        label="Base salary"
        hint="The pay for one payroll run, usually a month."
      />
      <AmountField form={form} name="recurringAllowance" label="Recurring allowance" />
      <AmountField form={form} name="recurringDeduction" label="Recurring deduction" />
    </>
  );
}
