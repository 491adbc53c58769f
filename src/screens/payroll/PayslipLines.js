import {RowGroup, ValueRow} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {formatAmount} from '../../utils/amounts';
import {describeEmployment} from './describePayslip';

/** The lines of `payslip`, which add up to its net pay. */
export function PayslipLines({payslip}) {
  const {tenant} = useTenant();
  const {workingDays, notEmployedDays, unpaidLeaveDays, uncollectedDeductions} = payslip;
  const formatCredit = amount => formatAmount(amount, tenant);
  const formatDebit = amount => formatAmount(`-${amount}`, tenant);
  const markEdited = (label, isEdited) =>
    isEdited && payslip.status === 'draft' ? `${label}, edited` : label;
  const hasUncollectedDeductions = Number(uncollectedDeductions) > 0;

  return (
    <>
      <RowGroup title="Earnings" footnote={describeEmployment(payslip)}>
        <ValueRow label="Base salary" value={formatCredit(payslip.base)} />
        {notEmployedDays > 0 && (
          <ValueRow
            label={`Not employed, ${notEmployedDays} of ${workingDays} days`}
            value={formatDebit(payslip.notEmployedAmount)}
          />
        )}
        {unpaidLeaveDays > 0 && (
          <ValueRow
            label={`Unpaid leave, ${unpaidLeaveDays} of ${workingDays} days`}
            value={formatDebit(payslip.unpaidLeaveAmount)}
          />
        )}
        <ValueRow
          label={markEdited('Allowances', payslip.isAllowancesEdited)}
          value={formatCredit(payslip.allowances)}
        />
      </RowGroup>
      <RowGroup
        title="Deductions"
        footnote={
          hasUncollectedDeductions &&
          "The deductions exceed the pay. The rest isn't carried into the next run."
        }>
        <ValueRow
          label={markEdited('Deductions', payslip.isDeductionsEdited)}
          value={formatDebit(payslip.deductions)}
        />
        {hasUncollectedDeductions && (
          <ValueRow label="Not collected" value={formatCredit(uncollectedDeductions)} />
        )}
      </RowGroup>
      <RowGroup>
        <ValueRow label="Net pay" value={formatCredit(payslip.net)} isTotal />
      </RowGroup>
    </>
  );
}
