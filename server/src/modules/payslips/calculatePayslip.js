import Big from 'big.js';
import {formatAmount} from '../../money.js';

/**
 * net = base × paid days ÷ working days + allowances − deductions, rounded half up, at least 0.
 *
 * Allowances and deductions are whole minor units, so rounding the first term rounds net once. The
 * other amounts are differences of rounded figures, which makes a payslip's lines add up exactly:
 * net = base − notEmployedAmount − unpaidLeaveAmount + allowances − deductions + uncollectedDeductions.
 */
export function calculatePayslip(
  {base, workingDays, notEmployedDays, unpaidLeaveDays, allowances, deductions},
  tenant,
) {
  const calculatePay = days =>
    new Big(formatAmount(new Big(base).times(days).div(workingDays), tenant));
  const employedPay = calculatePay(workingDays - notEmployedDays);
  const earnedPay = calculatePay(workingDays - notEmployedDays - unpaidLeaveDays);
  const payAfterDeductions = earnedPay.plus(allowances).minus(deductions);
  const net = payAfterDeductions.lt(0) ? new Big(0) : payAfterDeductions;
  return {
    base: formatAmount(base, tenant),
    notEmployedAmount: formatAmount(new Big(base).minus(employedPay), tenant),
    unpaidLeaveAmount: formatAmount(employedPay.minus(earnedPay), tenant),
    allowances: formatAmount(allowances, tenant),
    deductions: formatAmount(deductions, tenant),
    uncollectedDeductions: formatAmount(net.minus(payAfterDeductions), tenant),
    net: formatAmount(net, tenant),
  };
}
