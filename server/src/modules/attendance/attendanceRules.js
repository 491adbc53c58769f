import {millisecondsInDay, millisecondsInHour, millisecondsInMinute} from 'date-fns/constants';
import {countDays} from '../../dates.js';
import {ConflictError, InvalidFieldError} from '../../errors.js';

const CLOCK_TOLERANCE_MS = 5 * millisecondsInMinute;
const MAX_TAP_AGE_MS = 7 * millisecondsInDay;
// The longest local day, on which the clocks go back.
const MAX_RECORD_DURATION_MS = 25 * millisecondsInHour;
const MAX_HISTORY_DAY_COUNT = 366;

export function assertNotInFuture(field, instant, now) {
  if (instant - now > CLOCK_TOLERANCE_MS) {
    throw new InvalidFieldError(
      field,
      'time_in_future',
      `${field} "${instant.toISOString()}" is over 5 minutes in the future`,
    );
  }
}

export function assertValidTapTime(field, instant, now) {
  assertNotInFuture(field, instant, now);
  if (now - instant > MAX_TAP_AGE_MS) {
    throw new InvalidFieldError(
      field,
      'time_too_old',
      `${field} "${instant.toISOString()}" is over 7 days old`,
    );
  }
}

export function isDelayed(tapTime, arrivalTime) {
  return arrivalTime - tapTime > CLOCK_TOLERANCE_MS;
}

/** `prefix` is "checkIn" or "checkOut". */
export function assertCoordinatePair(prefix, latitude = null, longitude = null) {
  if ((latitude === null) !== (longitude === null)) {
    throw new InvalidFieldError(
      `${prefix}${latitude === null ? 'Lat' : 'Lng'}`,
      'incomplete_location',
      `${prefix}Lat and ${prefix}Lng must both be numbers or both be null`,
    );
  }
}

export function assertEmployed(employeeId, {date, isEmployed}) {
  if (!isEmployed) {
    throw new ConflictError('not_employed', `employee ${employeeId} is not employed on ${date}`);
  }
}

export function assertValidCheckOut(checkIn, checkOut) {
  if (checkOut < checkIn) {
    throw new InvalidFieldError(
      'checkOut',
      'check_out_before_check_in',
      `checkOut "${checkOut.toISOString()}" is before checkIn "${checkIn.toISOString()}"`,
    );
  }
  if (checkOut - checkIn > MAX_RECORD_DURATION_MS) {
    throw new InvalidFieldError(
      'checkOut',
      'record_too_long',
      `checkOut "${checkOut.toISOString()}" is over 25 hours after checkIn "${checkIn.toISOString()}"`,
    );
  }
}

/** A queued check-in can arrive after the record that was open at the tap has been completed. */
export function assertNotWithinRecords(checkIn, records) {
  const coveringRecord = records.find(
    record => record.checkOut && record.checkIn <= checkIn && checkIn < record.checkOut,
  );
  if (coveringRecord) {
    throw new ConflictError(
      'already_checked_in',
      `checkIn "${checkIn.toISOString()}" is within attendance record ${coveringRecord.id}`,
    );
  }
}

export function assertValidHistoryRange(from, to) {
  const dayCount = countDays(from, to);
  if (dayCount < 1 || dayCount > MAX_HISTORY_DAY_COUNT) {
    throw new InvalidFieldError(
      'to',
      'invalid_date_range',
      `from "${from}" to "${to}" must span 1 to ${MAX_HISTORY_DAY_COUNT} days`,
    );
  }
}

const getEpochMinute = instant => Math.floor(instant / millisecondsInMinute);

/**
 * `records` are ordered by `checkIn`. Time that two records cover counts once.
 * Seconds are dropped, so that the result agrees with the times that users see.
 */
export function calculateWorkedMinutes(records) {
  let minuteCount = 0;
  let coveredUntil = -Infinity;
  for (const {checkIn, checkOut} of records.filter(record => record.checkOut)) {
    const endMinute = getEpochMinute(checkOut);
    minuteCount += Math.max(0, endMinute - Math.max(getEpochMinute(checkIn), coveredUntil));
    coveredUntil = Math.max(coveredUntil, endMinute);
  }
  return minuteCount;
}
