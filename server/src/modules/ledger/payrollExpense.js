import {getRecord} from '../../database/records.js';
import {formatCalendarDate} from '../../dates.js';
import {ConflictError} from '../../errors.js';
import {runTable} from '../payroll/queries.js';
import {createLedgerEntry} from './writeLedgerEntry.js';

const DATE_PATTERN = 'd MMM yyyy';

function assertRunIsRecordable(run) {
  if (run.status !== 'finalised') {
    throw new ConflictError(
      'payroll_not_finalised',
      `payroll run ${run.id} has status "${run.status}"`,
    );
  }
  if (Number(run.totalNet) === 0) {
    throw new ConflictError('payroll_total_zero', `payroll run ${run.id} has totalNet 0`);
  }
}

/** The unique index payroll_already_recorded refuses a second entry for the run. */
export async function createPayrollExpense(transaction, runId, values) {
  const run = await getRecord(transaction, runTable, runId);
  assertRunIsRecordable(run);
  return createLedgerEntry(transaction, {
    category: 'Payroll',
    date: run.periodEnd,
    memo: `Payroll, ${formatCalendarDate(run.periodStart, DATE_PATTERN)} to ${formatCalendarDate(run.periodEnd, DATE_PATTERN)}`,
    ...values,
    kind: 'expense',
    amount: run.totalNet,
    payrollRunId: run.id,
  });
}
