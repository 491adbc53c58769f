import {max} from 'date-fns/max';
import {acquireTenantLock} from '../../database/locks.js';
import {
  deleteRecord,
  getRecord,
  insertRecord,
  lockRecord,
  updateRecord,
} from '../../database/records.js';
import {ConflictError, ForbiddenError, InvalidReferenceError} from '../../errors.js';
import {getOwnEmployeeId} from '../employees/employeeRules.js';
import {
  assertCoordinatePair,
  assertEmployed,
  assertNotInFuture,
  assertNotWithinRecords,
  assertValidCheckOut,
  assertValidTapTime,
  isDelayed,
} from './attendanceRules.js';
import {
  attendanceTable,
  canCorrectOwnRecords,
  findAttendanceEmployee,
  getLocalDay,
  listEmployeeRecords,
} from './queries.js';

/** Checks `checkIn` against employment and the day's records but `recordId`. Returns its local day. */
async function validateCheckIn(transaction, employeeId, checkIn, recordId) {
  await acquireTenantLock(transaction, `attendance:${employeeId}`);
  const day = await getLocalDay(transaction, employeeId, checkIn);
  assertEmployed(employeeId, day);
  const records = await listEmployeeRecords(transaction, [employeeId], day.date, day.date);
  assertNotWithinRecords(
    checkIn,
    records.filter(record => record.id !== recordId),
  );
  return day;
}

export async function checkInEmployee(transaction, body, now) {
  const employeeId = getOwnEmployeeId(transaction.member);
  const checkIn = new Date(body.checkIn ?? now);
  assertValidTapTime('checkIn', checkIn, now);
  assertCoordinatePair('checkIn', body.checkInLat, body.checkInLng);
  const {date, lateInstant} = await validateCheckIn(transaction, employeeId, checkIn);

  const isPastThreshold = checkIn >= lateInstant;
  const isLateOnlyOnArrival = !isPastThreshold && now >= lateInstant;
  const {id} = await insertRecord(transaction, attendanceTable, {
    ...body,
    employeeId,
    date,
    checkIn,
    isPastThreshold,
    checkInReceivedAt: now,
    isRecordedOffline: isDelayed(checkIn, now) || isLateOnlyOnArrival,
  });
  return getRecord(transaction, attendanceTable, id);
}

export async function checkOutEmployee(transaction, id, body, now) {
  const record = await lockRecord(transaction, attendanceTable, id);
  if (record.employeeId !== transaction.member.employeeId) {
    throw new ForbiddenError('permission_denied', `attendance record ${id} is not the caller's`);
  }
  if (record.checkOut) {
    throw new ConflictError('already_checked_out', `attendance record ${id} has a checkOut`);
  }

  // A phone whose clock runs fast dates its check-in after the server's time.
  const checkOut = new Date(body.checkOut ?? max([now, record.checkIn]));
  assertValidTapTime('checkOut', checkOut, now);
  assertCoordinatePair('checkOut', body.checkOutLat, body.checkOutLng);
  const {date} = await getLocalDay(transaction, record.employeeId, checkOut);
  if (date > record.date) {
    throw new ConflictError(
      'check_out_after_midnight',
      `checkOut "${checkOut.toISOString()}" is after the end of ${record.date}`,
    );
  }
  assertValidCheckOut(record.checkIn, checkOut);

  return updateRecord(transaction, attendanceTable, id, {
    ...body,
    checkOut,
    checkOutReceivedAt: now,
    isCheckOutRecordedOffline: isDelayed(checkOut, now),
  });
}

async function assertCanCorrect(transaction, employeeId) {
  if (employeeId === transaction.member.employeeId && !(await canCorrectOwnRecords(transaction))) {
    throw new ForbiddenError(
      'own_attendance_correction',
      `employee ${employeeId} is the caller's own and another active member can correct the record`,
    );
  }
}

/** Returns the values that the correction `body` writes to `record`, which is stored or new. */
async function buildCorrection(transaction, record, body, now) {
  await assertCanCorrect(transaction, record.employeeId);
  const checkIn = new Date(body.checkIn ?? record.checkIn);
  const checkOut =
    body.checkOut === undefined ? record.checkOut : body.checkOut && new Date(body.checkOut);
  assertNotInFuture('checkIn', checkIn, now);
  if (checkOut) {
    assertNotInFuture('checkOut', checkOut, now);
    assertValidCheckOut(checkIn, checkOut);
  }

  const values = {
    checkOut,
    correctionReason: body.reason,
    correctedBy: transaction.member.userId,
    correctedAt: now,
  };
  if (checkIn.getTime() === record.checkIn?.getTime()) {
    return values;
  }
  const day = await validateCheckIn(transaction, record.employeeId, checkIn, record.id);
  return {...values, checkIn, date: day.date, isPastThreshold: checkIn >= day.lateInstant};
}

export async function correctRecord(transaction, id, body, now) {
  const record = await lockRecord(transaction, attendanceTable, id);
  await updateRecord(transaction, attendanceTable, id, {
    ...(await buildCorrection(transaction, record, body, now)),
    ...(!record.correctedAt && {
      originalCheckIn: record.checkIn,
      originalCheckOut: record.checkOut,
    }),
  });
  return getRecord(transaction, attendanceTable, id);
}

export async function createMissingRecord(transaction, {id, employeeId, ...body}, now) {
  if (!(await findAttendanceEmployee(transaction, employeeId))) {
    throw new InvalidReferenceError('employeeId', employeeId, 'employee in this tenant and scope');
  }
  const values = await buildCorrection(transaction, {employeeId}, body, now);
  const record = await insertRecord(transaction, attendanceTable, {id, employeeId, ...values});
  return getRecord(transaction, attendanceTable, record.id);
}

export async function deleteAttendanceRecord(transaction, id) {
  const record = await getRecord(transaction, attendanceTable, id);
  await assertCanCorrect(transaction, record.employeeId);
  await deleteRecord(transaction, attendanceTable, id);
}
