import {compareBy, compareDescendingBy} from '../../utils/comparators';
import {MINUTE_MS} from '../../utils/dates';
import {haveSameItems} from '../../utils/haveSameItems';
import {isInWorkWeek} from '../../utils/workingDates';
import {applyEffectsToList} from '../offline/applyEffects';

export const compareByCheckIn = compareBy(record => Date.parse(record.checkIn));

const getEpochMinute = instant => Math.floor(new Date(instant) / MINUTE_MS);

/**
 * `records` are earliest first. An open record counts up to `now`, if given, and an overlap counts once.
 * Seconds are dropped, so that the result agrees with the times on screen.
 */
export function countWorkedMinutes(records, now) {
  let minuteCount = 0;
  let coveredUntil = -Infinity;
  for (const {checkIn, checkOut} of records) {
    const endMinute = getEpochMinute(checkOut ?? now ?? checkIn);
    minuteCount += Math.max(0, endMinute - Math.max(getEpochMinute(checkIn), coveredUntil));
    coveredUntil = Math.max(coveredUntil, endMinute);
  }
  return minuteCount;
}

function predictStatus({date, records, leaveDays, holidayName}, {tenant, today}) {
  if (date < today && records.some(record => !record.checkOut)) {
    return 'incomplete';
  }
  if (records.length > 0) {
    return records[0].isLate ? 'late' : 'present';
  }
  if (leaveDays > 0) {
    return 'onLeave';
  }
  return holidayName || !isInWorkWeek(date, tenant.workWeek) ? 'dayOff' : 'absent';
}

function isRecordOfDay(record, day) {
  return record.employeeId === day.employeeId && record.date === day.date;
}

/** Lays the `effects` of attendance writes over one day of the roster or the history. */
export function applyEffectsToDay(day, effects, tenantContext) {
  const records = applyEffectsToList(day.records, effects, {
    belongsInList: record => isRecordOfDay(record, day),
    compareRecords: compareByCheckIn,
  });
  if (haveSameItems(records, day.records)) {
    return day;
  }
  return {
    ...day,
    records,
    status: predictStatus({...day, records}, tenantContext),
    isLate: Boolean(records[0]?.isLate),
    workedMinutes: countWorkedMinutes(records),
    isPending: records.some(record => record.isPending),
  };
}

/** A cached history ends on the day of its request, so a later check-in needs a day of its own. */
export function applyEffectsToHistory(history, effects, tenantContext) {
  const {employeeId, employeeName, from, to} = history;
  const daysByDate = new Map(history.days.map(day => [day.date, day]));
  for (const {values: record} of effects.filter(effect => effect.type === 'create')) {
    const {date} = record;
    if (record.employeeId === employeeId && date >= from && date <= to && !daysByDate.has(date)) {
      const id = `${employeeId}:${date}`;
      daysByDate.set(date, {id, employeeId, employeeName, date, records: [], workedMinutes: 0});
    }
  }
  return [...daysByDate.values()]
    .map(day => applyEffectsToDay(day, effects, tenantContext))
    .filter(day => day.status)
    .sort(compareDescendingBy(day => day.date));
}
