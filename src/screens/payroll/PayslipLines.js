import {RowGroup, ValueRow} from '../../components';
import {useTenant} from '../../context/TenantContext';
import {TYPOGRAPHY} from '../../theme';
import {formatAmount} from '../../utils/amounts';
import {describeEmployment} from './describePayslip';
import {PayRow} from './PayRow';

function PayslipLine({label, note, amount, isSubtracted = false}) {
  return (
    <PayRow
      title={label}
      titleTone="secondary"
      titleStyle={TYPOGRAPHY.body}
      subtitle={note}
      amount={isSubtracted ? `-${amount}` : amount}
    />
  );
}

/** The lines of `payslip`, which add up to its net pay. */
export function PayslipLines({payslip}) {
  const {tenant} = useTenant();
  const {workingDays, notEmployedDays, unpaidLeaveDays, uncollectedDeductions} = payslip;
  const getEditNote = isEdited => isEdited && payslip.status === 'draft' && 'Edited for this run';
  const hasUncollectedDeductions = Number(uncollectedDeductions) > 0;

  return (
    <>
      <RowGroup title="Earnings">
        <PayslipLine label="Base salary" amount={payslip.base} />
        {notEmployedDays > 0 && (
          <PayslipLine
            label={`Not employed, ${notEmployedDays} of ${workingDays} days`}
            note={describeEmployment(payslip)}
            amount={payslip.notEmployedAmount}
            isSubtracted
          />
        )}
        {unpaidLeaveDays > 0 && (
          <PayslipLine
            label={`Unpaid leave, ${unpaidLeaveDays} of ${workingDays} days`}
            amount={payslip.unpaidLeaveAmount}
            isSubtracted
          />
        )}
        <PayslipLine
          label="Allowances"
          note={getEditNote(payslip.isAllowancesEdited)}
          amount={payslip.allowances}
        />
      </RowGroup>
      <RowGroup
        title="Deductions"
        footnote={
          hasUncollectedDeductions &&
          "The deductions exceed the pay. The rest isn't carried into the next run."
        }>
        <PayslipLine
          label="Deductions"
          note={getEditNote(payslip.isDeductionsEdited)}
          amount={payslip.deductions}
          isSubtracted
        />
        {hasUncollectedDeductions && (
          <PayslipLine label="Not collected" amount={uncollectedDeductions} />
        )}
      </RowGroup>
      <RowGroup>
        <ValueRow label="Net pay" value={formatAmount(payslip.net, tenant)} isTotal />
      </RowGroup>
    </>
  );
}
