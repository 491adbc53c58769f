import sql from 'sql-template-tag';
import {insertRecord} from '../../database/records.js';
import {getYear} from '../../dates.js';
import {ConflictError, InvalidFieldError} from '../../errors.js';
import {assertFullScope} from '../../permissions.js';
import {buildBalanceQuery, insertBalanceEntries} from './balances.js';
import {acquireLeaveLock, buildNotLeftCondition} from './leaveEmployees.js';

const leaveYearTable = {
  name: 'leave_years',
  module: 'leave',
  columns: sql`
    id, year, created_at as "createdAt", annual_allowance::float8 as "annualAllowance",
    carry_over_cap::float8 as "carryOverCap", sick_allowance::float8 as "sickAllowance"`,
};

export function listLeaveYears(transaction) {
  return transaction.queryRows(
    sql`select ${leaveYearTable.columns} from leave_years order by year desc`,
  );
}

async function resolveYear(transaction, requestedYear) {
  const currentYear = getYear(transaction.member.tenant.today);
  const year = requestedYear ?? currentYear;
  if (year !== currentYear && year !== currentYear + 1) {
    throw new InvalidFieldError(
      'year',
      'leave_year_out_of_range',
      `year ${year} is neither ${currentYear} nor the next`,
    );
  }
  const [latest] = await listLeaveYears(transaction);
  if (latest && latest.year >= year) {
    throw new ConflictError(
      'leave_year_started',
      `leave year ${latest.year} has started, so year ${year} cannot`,
    );
  }
  return year;
}

export async function previewYear(
  transaction,
  {annualAllowance, carryOverCap, sickAllowance, ...body},
) {
  const {member} = transaction;
  assertFullScope(member, 'leave:approve');
  const year = await resolveYear(transaction, body.year);
  const employees = await transaction.queryRows(sql`
    select id as "employeeId", full_name as "employeeName", ${buildBalanceQuery(sql`leave_employees`)} as balance
    from leave_employees
    where ${buildNotLeftCondition(member.tenant.today)} and ${buildNotLeftCondition(`${year}-01-01`)}
    order by full_name, id`);
  const items = employees.map(employee => {
    const {annual, sick} = employee.balance;
    const expiredDays = Math.max(annual - carryOverCap, 0);
    const balanceAfter = {
      annual: annual - expiredDays + annualAllowance,
      sick: sickAllowance ?? sick,
    };
    return {...employee, expiredDays, balanceAfter};
  });
  const expiredDays = items.reduce((total, item) => total + item.expiredDays, 0);
  return {year, employeeCount: items.length, expiredDays, items};
}

function listYearEntries({employeeId, balance, expiredDays, balanceAfter}, leaveYear) {
  const carriedDays = balance.annual - expiredDays;
  return [
    {type: 'annual', kind: 'expiry', days: -expiredDays},
    {type: 'annual', kind: 'allowance', days: balanceAfter.annual - carriedDays},
    {type: 'sick', kind: 'allowance', days: balanceAfter.sick - balance.sick},
  ].map(entry => ({...entry, employeeId, leaveYear}));
}

export async function startYear(transaction, body) {
  await acquireLeaveLock(transaction);
  const {year, items} = await previewYear(transaction, body);
  await insertBalanceEntries(
    transaction,
    items.flatMap(item => listYearEntries(item, year)),
  );
  return insertRecord(transaction, leaveYearTable, {...body, year});
}
