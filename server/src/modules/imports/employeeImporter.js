import {assertValidTermination} from '../employees/employeeRules.js';
import {extractPay} from '../employees/pay.js';
import {EMPLOYEE_COLLECTIONS, employeeTable} from '../employees/queries.js';
import {employeeCreateSchema} from '../employees/schemas.js';
import {insertOpeningBalances} from '../leave/balances.js';
import {dayCountSchema, openingBalanceSchema} from '../leave/balanceSchemas.js';
import {forEachInBatches} from './batches.js';
import {enqueueRecords} from './enqueueRecords.js';
import {listEmployees, resolvePeople} from './people.js';
import {checkUniqueField} from './storedRecords.js';

// Unlike a new employee's, a sick leave balance that is carried over may be below zero.
const employeeRowSchema = employeeCreateSchema.extend({
  leaveBalance: openingBalanceSchema.extend({sick: dayCountSchema.optional()}),
});

/** Orders managers before their reports, and adds a problem to each row whose managers lead back to it. */
function sortByReportingLine(rows) {
  const rowsById = new Map(rows.map(row => [row.values.id, row]));
  const sortedRows = new Set();
  for (const row of rows) {
    const chain = new Set();
    let current = row;
    while (current && !sortedRows.has(current) && !chain.has(current)) {
      chain.add(current);
      current = rowsById.get(current.values.managerId);
    }
    if (chain.has(current)) {
      current.addProblem('managerId', 'manager_cycle', 'managerId is or reports to this employee');
    }
    [...chain].reverse().forEach(chainRow => sortedRows.add(chainRow));
  }
  return [...sortedRows];
}

/** A manager is an existing employee or another row of the file. */
async function checkRows(transaction, rows) {
  await checkUniqueField(transaction, employeeTable, rows, 'email', 'employee_email_taken');
  await forEachInBatches(rows, row => row.applyRule(() => assertValidTermination(row.values)));
  const newEmployees = rows.map(({values}) => ({
    id: values.id,
    name: values.fullName,
    email: values.email,
    hireDate: values.hireDate,
  }));
  await resolvePeople(rows, 'managerId', [...(await listEmployees(transaction)), ...newEmployees]);
}

async function insertBatch(transaction, records) {
  const employees = [];
  const payRecords = [];
  const balances = [];
  for (const {leaveBalance, ...record} of records) {
    const {pay, fields} = extractPay(transaction.member, record);
    employees.push(fields);
    balances.push({employeeId: record.id, leaveBalance});
    if (pay) {
      payRecords.push({
        id: record.id,
        baseSalary: null,
        recurringAllowance: 0,
        recurringDeduction: 0,
        ...pay,
      });
    }
  }
  enqueueRecords(transaction, employeeTable.name, employees);
  enqueueRecords(transaction, 'employee_pay', payRecords);
  await insertOpeningBalances(transaction, balances);
}

/** @type {import('./importers.js').Importer} */
export const employeeImporter = {
  table: employeeTable,
  schema: employeeRowSchema,
  identityFields: ['fullName', 'email', 'hireDate'],
  changes: EMPLOYEE_COLLECTIONS,
  // A narrower scope can neither hold a list of colleagues nor see the ones that it would duplicate.
  needsFullScope: true,
  checkRows,
  sortRows: sortByReportingLine,
  insertBatch,
};
