import {listRecords} from '../../database/listRecords.js';
import {getRecord} from '../../database/records.js';
import {defineRoute} from '../../http/defineRoute.js';
import {createPageSchema} from '../../http/schemas.js';
import {loadHistory, loadRoster} from './attendanceDays.js';
import {attendanceTable, buildAttendanceConditions, LATEST_CHECK_IN_FIRST} from './queries.js';
import {
  attendanceListQuerySchema,
  attendanceRecordSchema,
  checkInSchema,
  checkOutSchema,
  correctionSchema,
  historyQuerySchema,
  historySchema,
  missingRecordSchema,
  rosterQuerySchema,
  rosterSchema,
} from './schemas.js';
import {
  checkInEmployee,
  checkOutEmployee,
  correctRecord,
  createMissingRecord,
  deleteAttendanceRecord,
} from './writeAttendanceRecord.js';

const listAttendanceRecordsRoute = defineRoute({
  operationId: 'listAttendanceRecords',
  summary: 'List attendance records, latest check-in first',
  method: 'get',
  path: '/attendance',
  access: 'attendance:view',
  query: attendanceListQuerySchema,
  response: createPageSchema(attendanceRecordSchema),
  handler: ({transaction, query: {limit, cursor, ...filters}}) =>
    listRecords(transaction, attendanceTable, {
      limit,
      cursor,
      order: LATEST_CHECK_IN_FIRST,
      conditions: buildAttendanceConditions(filters),
    }),
});

const getAttendanceRosterRoute = defineRoute({
  operationId: 'getAttendanceRoster',
  summary: 'Get the roster of a date, today by default, with those who need attention first',
  method: 'get',
  path: '/attendance/roster',
  access: 'attendance:view',
  query: rosterQuerySchema,
  response: rosterSchema,
  handler: ({transaction, query}) => loadRoster(transaction, query),
});

const getAttendanceHistoryRoute = defineRoute({
  operationId: 'getAttendanceHistory',
  summary: "Get an employee's days in a date range, with absences and totals",
  method: 'get',
  path: '/attendance/history',
  access: 'attendance:view',
  query: historyQuerySchema,
  response: historySchema,
  handler: ({transaction, query}) => loadHistory(transaction, query),
});

const getAttendanceRecordRoute = defineRoute({
  operationId: 'getAttendanceRecord',
  summary: 'Get an attendance record',
  method: 'get',
  path: '/attendance/{id}',
  access: 'attendance:view',
  response: attendanceRecordSchema,
  handler: ({transaction, params}) => getRecord(transaction, attendanceTable, params.id),
});

const checkInRoute = defineRoute({
  operationId: 'checkIn',
  summary: "Check the caller's employee in",
  method: 'post',
  path: '/attendance',
  access: 'attendance:create',
  body: checkInSchema,
  response: attendanceRecordSchema,
  status: 201,
  changes: ['attendance'],
  handler: ({transaction, body, now}) => checkInEmployee(transaction, body, now),
});

const checkOutRoute = defineRoute({
  operationId: 'checkOut',
  summary: "Complete the caller's open record",
  method: 'post',
  path: '/attendance/{id}/check-out',
  access: 'attendance:create',
  body: checkOutSchema,
  response: attendanceRecordSchema,
  changes: ['attendance'],
  handler: ({transaction, params, body, now}) =>
    checkOutEmployee(transaction, params.id, body, now),
});

const addMissingAttendanceRecordRoute = defineRoute({
  operationId: 'addMissingAttendanceRecord',
  summary: 'Add a record that an employee did not make, with a reason',
  method: 'post',
  path: '/attendance/corrections',
  access: 'attendance:approve',
  body: missingRecordSchema,
  response: attendanceRecordSchema,
  status: 201,
  changes: ['attendance'],
  handler: ({transaction, body, now}) => createMissingRecord(transaction, body, now),
});

const correctAttendanceRecordRoute = defineRoute({
  operationId: 'correctAttendanceRecord',
  summary: "Correct a record's times, with a reason",
  method: 'patch',
  path: '/attendance/{id}',
  access: 'attendance:approve',
  body: correctionSchema,
  response: attendanceRecordSchema,
  changes: ['attendance'],
  handler: ({transaction, params, body, now}) => correctRecord(transaction, params.id, body, now),
});

const deleteAttendanceRecordRoute = defineRoute({
  operationId: 'deleteAttendanceRecord',
  summary: 'Delete an attendance record',
  method: 'delete',
  path: '/attendance/{id}',
  access: 'attendance:delete',
  changes: ['attendance'],
  handler: ({transaction, params}) => deleteAttendanceRecord(transaction, params.id),
});

export const routes = [
  listAttendanceRecordsRoute,
  getAttendanceRosterRoute,
  getAttendanceHistoryRoute,
  getAttendanceRecordRoute,
  checkInRoute,
  checkOutRoute,
  addMissingAttendanceRecordRoute,
  correctAttendanceRecordRoute,
  deleteAttendanceRecordRoute,
];
