import {getRecord, insertRecord, updateRecord} from '../../database/records.js';
import {InvalidFieldError} from '../../errors.js';
import {getOwnEmployeeId} from '../employees/employeeRules.js';
import {acquireLeaveLock, getLeaveEmployee} from './leaveEmployees.js';
import {createInsufficientBalanceError, presentLeaveRequest} from './leaveRules.js';
import {getLeaveRequest, leaveTable} from './queries.js';
import {getWorkingDates} from './workingDates.js';

function assertWithinEmployment({hireDate, terminationDate}, countedDates) {
  if (countedDates[0] < hireDate) {
    throw new InvalidFieldError(
      'start',
      'leave_outside_employment',
      `${countedDates[0]} is before hireDate ${hireDate}`,
    );
  }
  if (terminationDate && countedDates.at(-1) > terminationDate) {
    throw new InvalidFieldError(
      'end',
      'leave_outside_employment',
      `${countedDates.at(-1)} is after terminationDate ${terminationDate}`,
    );
  }
}

async function buildDateValues(transaction, employee, {start, end, isHalfDay}) {
  const countedDates = await getWorkingDates(transaction, {start, end, endField: 'end'});
  if (isHalfDay && start !== end) {
    throw new InvalidFieldError(
      'isHalfDay',
      'half_day_spans_days',
      `isHalfDay needs start ${start} to equal end ${end}`,
    );
  }
  assertWithinEmployment(employee, countedDates);
  return {startDate: start, endDate: end, isHalfDay, countedDates};
}

/** Runs after the write, so that an overlap is the refusal when a request breaks both rules. */
function assertDaysAreAvailable(request, otherPendingDays) {
  const availableDays = request.balance - otherPendingDays;
  if (request.type === 'annual' && request.days > availableDays) {
    throw createInsufficientBalanceError(request.days, availableDays);
  }
}

export async function createLeaveRequest(transaction, {start, end, isHalfDay, ...fields}) {
  const {member} = transaction;
  const employeeId = fields.employeeId ?? getOwnEmployeeId(member);
  await acquireLeaveLock(transaction);
  const employee = await getLeaveEmployee(transaction, employeeId);
  const dateValues = await buildDateValues(transaction, employee, {start, end, isHalfDay});
  const request = await insertRecord(transaction, leaveTable, {
    ...fields,
    ...dateValues,
    employeeId,
  });
  assertDaysAreAvailable(request, employee.pendingDays.annual);
  return presentLeaveRequest(member, request);
}

/** Changes the pending `request`. Its days are counted again only if its dates change. */
export async function updateLeaveRequest(transaction, request, changes) {
  const employee = await getLeaveEmployee(transaction, request.employeeId);
  const merged = {...request, ...changes};
  const hasNewDates = ['start', 'end', 'isHalfDay'].some(field => merged[field] !== request[field]);
  const updatedRequest = await updateRecord(transaction, leaveTable, request.id, {
    type: changes.type,
    reason: changes.reason,
    ...(hasNewDates && (await buildDateValues(transaction, employee, merged))),
  });
  if (hasNewDates || merged.type !== request.type) {
    const previousAnnualDays = request.type === 'annual' ? request.days : 0;
    assertDaysAreAvailable(updatedRequest, employee.pendingDays.annual - previousAnnualDays);
  }
  return presentLeaveRequest(transaction.member, updatedRequest);
}

/** Takes the leave lock and returns the request, or throws the error that `findError` returns. */
export async function lockRequestForAction(transaction, id, findError) {
  await acquireLeaveLock(transaction);
  const request = await getRecord(transaction, leaveTable, id);
  const error = findError(transaction.member, request);
  if (error) {
    throw error;
  }
  return request;
}

/** Reads the request again, because a trigger changes the balance after the update has returned. */
export async function changeStatus(transaction, id, values) {
  await updateRecord(transaction, leaveTable, id, values);
  return getLeaveRequest(transaction, id);
}
