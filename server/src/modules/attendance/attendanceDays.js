import {NotFoundError} from '../../errors.js';
import {getOwnEmployeeId} from '../employees/employeeRules.js';
import {assertValidHistoryRange, calculateWorkedMinutes} from './attendanceRules.js';
import {selectEmployeeDays, selectRosterPage} from './dayQueries.js';
import {canCorrectOwnRecords, findAttendanceEmployee, listEmployeeRecords} from './queries.js';

async function presentDays(transaction, days, allRecords) {
  const isOwnDay = day => day.employeeId === transaction.member.employeeId;
  const hasOtherApprover = days.some(isOwnDay) && !(await canCorrectOwnRecords(transaction));
  return days.map(day => {
    const records = allRecords.filter(
      record => record.date === day.date && record.employeeId === day.employeeId,
    );
    const id = `${day.employeeId}:${day.date}`;
    return {
      id,
      ...day,
      records,
      workedMinutes: calculateWorkedMinutes(records),
      needsOtherApprover: isOwnDay(day) && hasOtherApprover,
    };
  });
}

export async function loadRoster(transaction, query) {
  const {date = transaction.member.tenant.today} = query;
  const roster = await selectRosterPage(transaction, {...query, date});
  const employeeIds = roster.items.map(day => day.employeeId);
  const records = await listEmployeeRecords(transaction, employeeIds, date, date);
  return {...roster, items: await presentDays(transaction, roster.items, records)};
}

export async function loadHistory(transaction, query) {
  const {member} = transaction;
  const {today} = member.tenant;
  const {employeeId = getOwnEmployeeId(member), to = today, from = `${to.slice(0, 7)}-01`} = query;
  assertValidHistoryRange(from, to);

  const lastDate = to < today ? to : today;
  const [employee, {counts, days}, records] = await Promise.all([
    findAttendanceEmployee(transaction, employeeId),
    selectEmployeeDays(transaction, {employeeId, from, to: lastDate}),
    listEmployeeRecords(transaction, [employeeId], from, lastDate),
  ]);
  if (!employee) {
    throw new NotFoundError(
      `employeeId "${employeeId}" names no employee in this tenant and scope`,
    );
  }

  const daysWithRecords = await presentDays(transaction, days, records);
  const workedMinutes = daysWithRecords.reduce((total, day) => total + day.workedMinutes, 0);
  return {employeeId, ...employee, from, to, counts, workedMinutes, days: daysWithRecords};
}
