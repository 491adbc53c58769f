import {DAY_STATUSES} from '../../config/attendanceStatuses';
import {getTenantTime} from '../../utils/dates';
import {joinDetails} from '../../utils/text';

/** Returns "49 min", "8 h" or "7 h 30 min". */
export function formatMinuteCount(minuteCount) {
  const hours = Math.floor(minuteCount / 60);
  const minutes = minuteCount % 60;
  if (hours === 0) {
    return `${minutes} min`;
  }
  return minutes === 0 ? `${hours} h` : `${hours} h ${minutes} min`;
}

/** Returns "In 08:52", "08:52 – 17:30" or, without a record, the reason. */
export function describeDayTimes({records, status, leaveDays, holidayName}, tenant) {
  if (records.length === 0) {
    if (status === 'onLeave') {
      return leaveDays < 1 ? 'Half day of leave' : 'Approved leave';
    }
    return holidayName ?? 'No check-in';
  }
  const checkInTime = getTenantTime(tenant, records[0].checkIn);
  return records.every(record => record.checkOut)
    ? `${checkInTime} – ${getTenantTime(tenant, records[records.length - 1].checkOut)}`
    : `In ${checkInTime}`;
}

export function describeDayMarkers({records, status, isLate, leaveDays}) {
  return joinDetails(
    status === 'incomplete' && isLate && 'Late',
    records.length > 0 && leaveDays === 0.5 && 'Half day',
    records.some(record => !record.hasLocation && !record.correctionReason) && 'No location',
    records.some(record => record.isRecordedOffline || record.isCheckOutRecordedOffline) &&
      'Recorded offline',
    records.some(record => record.correctionReason) && 'Corrected',
  );
}

export function formatCoordinates(latitude, longitude) {
  return typeof latitude === 'number'
    ? `${latitude.toFixed(5)}, ${longitude.toFixed(5)}`
    : 'No location';
}

/** `counts` holds the number of days with each status. */
export function listStatusFigures(counts) {
  return ['present', 'late', 'absent', 'onLeave'].map(status => ({
    status,
    label: DAY_STATUSES[status].label,
    value: counts?.[status],
    tone: ['late', 'absent'].includes(status) ? DAY_STATUSES[status].tone : undefined,
  }));
}
