import {resolveLabel} from '../../database/labels.js';
import {insertRecord, lockRecord, updateRecord} from '../../database/records.js';
import {ConflictError, InvalidFieldError} from '../../errors.js';
import {parseAmount} from '../../money.js';
import {ledgerTable} from './queries.js';

export function parsePositiveAmount(amount, tenant) {
  if (Number(amount) === 0) {
    throw new InvalidFieldError('amount', 'too_small', `amount "${amount}" is not greater than 0`);
  }
  return parseAmount('amount', amount, tenant);
}

async function normalizeEntry(transaction, values, id) {
  const amount = parsePositiveAmount(values.amount, transaction.member.tenant);
  const [account, category] = await Promise.all([
    resolveLabel(transaction, ledgerTable, 'account', values.account, id),
    resolveLabel(transaction, ledgerTable, 'category', values.category, id),
  ]);
  return {...values, amount, account, category};
}

function assertPayrollAmountIsUnchanged(entry, {kind = entry.kind, amount = entry.amount}) {
  if (entry.payrollRunId && (kind !== entry.kind || amount !== entry.amount)) {
    throw new ConflictError(
      'payroll_entry_locked',
      `entry ${entry.id} takes its kind and amount from payroll run ${entry.payrollRunId}`,
    );
  }
}

/** `values` match `ledgerEntryCreateSchema`. */
export async function createLedgerEntry(transaction, values) {
  const entry = await normalizeEntry(transaction, values);
  const date = entry.date ?? transaction.member.tenant.today;
  return insertRecord(transaction, ledgerTable, {...entry, date});
}

export async function updateLedgerEntry(transaction, id, values) {
  const entry = await lockRecord(transaction, ledgerTable, id);
  const changes = await normalizeEntry(transaction, values, id);
  assertPayrollAmountIsUnchanged(entry, changes);
  return updateRecord(transaction, ledgerTable, id, changes);
}
