import {getRecord, updateRecord} from '../../database/records.js';
import {parseAmount} from '../../money.js';
import {lockDraftRun, updateTotalNet} from '../payroll/queries.js';
import {calculatePayslip} from './calculatePayslip.js';
import {getRecurringAmounts, payslipTable} from './queries.js';

const EDIT_FLAGS = {allowances: 'isAllowancesEdited', deductions: 'isDeductionsEdited'};

/** `body` matches `payslipUpdateSchema`. */
export async function updatePayslip(transaction, id, body) {
  const {member} = transaction;
  const {runId} = await getRecord(transaction, payslipTable, id);
  await lockDraftRun(transaction, runId);
  // Read again: the payslip may have changed while this request waited for the lock.
  const payslip = await getRecord(transaction, payslipTable, id);
  const recurringAmounts = await getRecurringAmounts(transaction, payslip.employeeId);

  const edits = {};
  for (const [field, amount] of Object.entries(body)) {
    edits[field] = parseAmount(field, amount, member.tenant) ?? recurringAmounts[field];
    edits[EDIT_FLAGS[field]] = amount !== null;
  }
  const updatedPayslip = await updateRecord(transaction, payslipTable, payslip.id, {
    ...edits,
    ...calculatePayslip({...payslip, ...edits}, member.tenant),
  });
  await updateTotalNet(transaction, runId);
  return updatedPayslip;
}
