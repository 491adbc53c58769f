import {useMemo} from 'react';
import {useTenant} from '../../context/TenantContext';
import {compareBy, compareDescendingBy} from '../../utils/comparators';
import {formatCalendarDate, getTenantDate, getTenantTime} from '../../utils/dates';
import {applyEffectsToList} from '../offline/applyEffects';
import {applyEffectsToDay, applyEffectsToHistory, compareByCheckIn} from './attendanceDays';
import {useDashboardQuery} from './dashboard';
import {defineCollection} from './hooks/defineCollection';
import {useListQuery} from './hooks/useListQuery';
import {useQueuedWrites} from './hooks/useQueuedWrites';
import {useResourceQuery} from './hooks/useResourceQuery';
import {useWriteEffects} from './hooks/useWriteEffects';

/** @typedef {import('./schema').components['schemas']} Schemas */

const ROSTER_ORDER = ['late', 'absent', 'incomplete', 'present', 'expected', 'onLeave', 'dayOff'];
const DAY_DEPENDENCIES = ['attendance', 'directory', 'holidays', 'tenant'];

const ATTENDANCE = defineCollection({
  name: 'attendance',
  getSearchText: record => record.employeeName ?? '',
  getComparator: () => compareDescendingBy(record => Date.parse(record.checkIn)),
});

const MISSING_RECORDS = {...ATTENDANCE, path: '/attendance/corrections'};

const compareByStatus = compareBy(day => ROSTER_ORDER.indexOf(day.status));
const compareByName = compareBy(day => day.employeeName);

export const ROSTER = defineCollection({
  name: 'attendanceRoster',
  path: '/attendance/roster',
  dependsOn: DAY_DEPENDENCIES,
  getSearchText: day => day.employeeName,
  getComparator: () => (first, second) =>
    compareByStatus(first, second) || compareByName(first, second),
});

/**
 * The member's `day` and `records` of today, earliest first, from the Dashboard's response. Its request
 * names no date, so the cached response stays usable offline after midnight.
 * @returns {{status: string, records: Schemas['AttendanceRecord'][], day?: Schemas['AttendanceSummary']['ownDays'][number]}}
 */
export function useOwnRecordsTodayQuery() {
  const {employeeId, today} = useTenant();
  const {status, data, requestedAt = 0} = useDashboardQuery();
  const effects = useWriteEffects(ATTENDANCE.name, requestedAt);
  const isOwnRecordToday = record => record.employeeId === employeeId && record.date === today;
  const records = applyEffectsToList(
    (data?.attendance?.ownRecords ?? []).filter(isOwnRecordToday),
    effects,
    {
      belongsInList: isOwnRecordToday,
      compareRecords: compareByCheckIn,
    },
  );
  const day = data?.attendance?.ownDays.find(({date}) => date === today);
  return {status: records.length > 0 ? 'ready' : status, records, day};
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

export function buildHistoryResource(query) {
  return {path: '/attendance/history', query, dependsOn: DAY_DEPENDENCIES};
}

/**
 * @param {import('./schema').operations['getAttendanceHistory']['parameters']['query']} query
 * @returns {{data?: Schemas['AttendanceDay'][]}}
 */
export function useAttendanceHistoryQuery(query) {
  const tenantContext = useTenant();
  const history = useResourceQuery(buildHistoryResource(query));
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
    `${formatCalendarDate(getTenantDate(tenant, instant), 'd MMM')} at ${getTenantTime(tenant, instant)}`;
  const describeDay = day => `${day.employeeName}, ${formatCalendarDate(day.date, 'd MMM')}`;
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
    /**
     * The tap is stored at once, so that it survives if the app ends before `pendingPosition` resolves.
     * @param {Schemas['CheckIn']['checkIn']} checkIn
     * @param {Promise<{latitude?: number, longitude?: number}>} pendingPosition
     */
    checkIn: (checkIn, pendingPosition) =>
      writes.createRecord({
        label: `Check-in on ${describeTap(checkIn)}`,
        body: {checkIn},
        predictedValues: {
          ...predictCheckIn(checkIn),
          employeeId,
          checkOut: null,
          hasLocation: false,
        },
        lateFields: pendingPosition.then(({latitude = null, longitude = null}) => ({
          body: {checkInLat: latitude, checkInLng: longitude},
          predictedValues: {hasLocation: latitude !== null},
        })),
      }),
    /** @param {Schemas['CheckOut']['checkOut']} checkOut */
    checkOut: (record, checkOut, pendingPosition) =>
      writes.runRecordAction({
        label: `Check-out on ${describeTap(checkOut)}`,
        id: record.id,
        action: 'check-out',
        body: {checkOut},
        predictedValues: {checkOut},
        lateFields: pendingPosition.then(({latitude = null, longitude = null}) => ({
          body: {checkOutLat: latitude, checkOutLng: longitude},
        })),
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
