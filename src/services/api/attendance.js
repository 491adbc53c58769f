import {useMemo} from 'react';
import {useTenant} from '../../context/TenantContext';
import {formatDate, getTenantDate, getTenantTime} from '../../utils/dates';
import {compareBy, compareDescendingBy} from '../../utils/text';
import {applyEffectsToDay, applyEffectsToHistory, compareByCheckIn} from './attendanceDays';
import {defineCollection} from './hooks/defineCollection';
import {useListQuery} from './hooks/useListQuery';
import {useQueuedWrites} from './hooks/useQueuedWrites';
import {useResourceQuery} from './hooks/useResourceQuery';
import {useWriteEffects} from './hooks/useWriteEffects';

/** @typedef {import('./schema').components['schemas']} Schemas */

const RECENT_RECORD_COUNT = 20;
const ROSTER_ORDER = ['late', 'absent', 'incomplete', 'present', 'expected', 'onLeave', 'dayOff'];
const DAY_DEPENDENCIES = ['attendance', 'directory', 'holidays', 'tenant'];

export const ATTENDANCE = defineCollection({
  name: 'attendance',
  getSearchText: record => record.employeeName ?? '',
  getComparator: () => compareDescendingBy(record => Date.parse(record.checkIn)),
});

const MISSING_RECORDS = {...ATTENDANCE, path: '/attendance/corrections'};

const compareByStatus = compareBy(day => ROSTER_ORDER.indexOf(day.status));
const compareByName = compareBy(day => day.employeeName);

const ROSTER = defineCollection({
  name: 'attendanceRoster',
  path: '/attendance/roster',
  dependsOn: DAY_DEPENDENCIES,
  getSearchText: day => day.employeeName,
  getComparator: () => (first, second) =>
    compareByStatus(first, second) || compareByName(first, second),
});

/**
 * The member's records of today, earliest first. The request names no date, so that its cached
 * response stays usable offline after midnight.
 * @returns {{status: string, records: Schemas['AttendanceRecord'][]}}
 */
export function useOwnRecordsTodayQuery() {
  const {employeeId, today} = useTenant();
  const {status, data = []} = useListQuery(ATTENDANCE, {employeeId, limit: RECENT_RECORD_COUNT});
  return {status, records: data.filter(record => record.date === today).sort(compareByCheckIn)};
}

/**
 * @param {import('./schema').operations['getAttendanceRoster']['parameters']['query']} filters
 * @returns {{data?: Schemas['AttendanceDay'][], firstPage?: Schemas['AttendanceRoster']}}
 */
export function useRosterQuery(filters) {
  const tenantContext = useTenant();
  const list = useListQuery(ROSTER, filters);
  const effects = useWriteEffects(ATTENDANCE.name, list.firstPage?.requestedAt);
  const data = useMemo(
    () =>
      list.data?.map(day => applyEffectsToDay(day, effects, tenantContext)).sort(compareByStatus),
    [effects, list.data, tenantContext],
  );
  return {...list, data};
}

/**
 * @param {import('./schema').operations['getAttendanceHistory']['parameters']['query']} query
 * @returns {{data?: Schemas['AttendanceDay'][]}}
 */
export function useAttendanceHistoryQuery(query) {
  const tenantContext = useTenant();
  const history = useResourceQuery({
    path: '/attendance/history',
    query,
    dependsOn: DAY_DEPENDENCIES,
  });
  const effects = useWriteEffects(ATTENDANCE.name, history.requestedAt);
  const data = useMemo(
    () => history.data && applyEffectsToHistory(history.data, effects, tenantContext),
    [effects, history.data, tenantContext],
  );
  return {...history, data};
}

export function useAttendanceWrites() {
  const {employeeId, tenant, userId} = useTenant();
  const writes = useQueuedWrites(ATTENDANCE);
  const missingRecordWrites = useQueuedWrites(MISSING_RECORDS);

  const describeTap = instant =>
    `${formatDate(getTenantDate(tenant, instant), 'd MMM')} at ${getTenantTime(tenant, instant)}`;
  const describeDay = day => `${day.employeeName}, ${formatDate(day.date, 'd MMM')}`;
  const predictCheckIn = checkIn => ({
    date: getTenantDate(tenant, checkIn),
    isLate: getTenantTime(tenant, checkIn) > tenant.lateThreshold,
  });
  const predictCorrection = ({checkIn, reason}) => ({
    ...(checkIn && predictCheckIn(checkIn)),
    correctionReason: reason,
    correctedBy: userId,
  });

  return {
    /** @param {Schemas['CheckIn']} body */
    checkIn: body =>
      writes.createRecord({
        label: `Check-in on ${describeTap(body.checkIn)}`,
        body,
        predictedValues: {
          ...predictCheckIn(body.checkIn),
          employeeId,
          checkOut: null,
          hasLocation: body.checkInLat !== null,
        },
      }),
    /** @param {Schemas['CheckOut']} body */
    checkOut: (record, body) =>
      writes.runRecordAction({
        label: `Check-out on ${describeTap(body.checkOut)}`,
        id: record.id,
        action: 'check-out',
        body,
        predictedValues: body,
      }),
    /** @param {Schemas['AttendanceCorrection']} body */
    correctRecord: (day, record, body) =>
      writes.updateRecord({
        label: `Attendance correction: ${describeDay(day)}`,
        id: record.id,
        body,
        predictedValues: predictCorrection(body),
      }),
    /** @param {Omit<Schemas['MissingAttendanceRecord'], 'employeeId'>} body */
    addMissingRecord: (day, body) =>
      missingRecordWrites.createRecord({
        label: `Missing attendance: ${describeDay(day)}`,
        body: {...body, employeeId: day.employeeId},
        predictedValues: {...predictCorrection(body), hasLocation: false},
      }),
    deleteRecord: (day, record) =>
      writes.deleteRecord({label: `Delete attendance: ${describeDay(day)}`, id: record.id}),
  };
}
