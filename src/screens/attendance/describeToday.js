import {PENDING_LABEL} from '../../components/SyncMarker';
import {countWorkedMinutes} from '../../services/api/attendanceDays';
import {getTenantDate, getTenantTime} from '../../utils/dates';
import {isInWorkWeek} from '../../utils/workingDates';
import {describeDayTimes, formatMinuteCount} from './describeAttendance';

function describeDayWithoutRecords({day, tenant, now}) {
  const dayOff = {icon: 'calendar-blank-outline', title: 'Day off'};
  const expected = {icon: 'clock-outline', title: 'Not checked in', isCheckInExpected: true};
  if (day?.holidayName) {
    return {...dayOff, detail: day.holidayName};
  }
  if (day?.status === 'onLeave') {
    const detail = describeDayTimes({...day, records: []}, tenant);
    return {...(day.leaveDays < 1 ? expected : dayOff), detail};
  }
  if (!isInWorkWeek(getTenantDate(tenant, now), tenant.workWeek)) {
    return {...dayOff, detail: 'Not a working day'};
  }
  const isEarly = getTenantTime(tenant, now) <= tenant.lateThreshold;
  return {
    ...expected,
    detail: isEarly ? `On time until ${tenant.lateThreshold}` : 'No time recorded today',
  };
}

/** The content of the check-in card. `day` is missing when the cached Dashboard does not cover today. */
export function describeToday({status, records, openRecord, day, tenant, now}) {
  if (status !== 'ready') {
    const detail = 'You can still check in';
    return {
      icon: 'cloud-off-outline',
      title: "Today hasn't loaded",
      detail,
      badges: [],
      isCheckInExpected: true,
    };
  }
  if (records.length === 0) {
    return {...describeDayWithoutRecords({day, tenant, now}), badges: []};
  }
  const record = openRecord ?? records[records.length - 1];
  const {isLate} = records[0];
  const minuteCount = countWorkedMinutes(records, now);
  const duration = formatMinuteCount(minuteCount);
  const badges = [
    isLate && {label: 'Late', tone: 'warning'},
    !record.hasLocation && {label: 'No location'},
    records.some(({isPending}) => isPending) && {label: PENDING_LABEL, tone: 'info'},
  ].filter(Boolean);
  if (!openRecord) {
    const title = `Checked out at ${getTenantTime(tenant, record.checkOut)}`;
    return {icon: 'clock-check-outline', title, detail: `${duration} today`, badges};
  }
  return {
    icon: 'clock-check-outline',
    tone: isLate ? 'warning' : 'success',
    title: `Checked in at ${getTenantTime(tenant, record.checkIn)}`,
    detail: minuteCount > 0 ? `${duration} so far` : 'Just now',
    badges,
  };
}
