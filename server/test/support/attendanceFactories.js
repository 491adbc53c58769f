import {createEmployeeMember} from './employeeFactories.js';
import {createTenant, readBody} from './factories.js';
import {server} from './server.js';

/** Returns the client of an employee who may check in and out. */
export function createAttendanceMember(admin, employeeFields = {}) {
  return createEmployeeMember(admin, {permissions: {attendance: ['create']}, ...employeeFields});
}

export async function createAttendanceTenant(tenantFields) {
  const {admin} = await createTenant(tenantFields);
  return {admin, employee: await createAttendanceMember(admin)};
}

/** Sets the server's clock to `arrivalTime` and returns the response to a check-in. */
export function postCheckIn(client, arrivalTime, body = {}) {
  server.clock.setTime(arrivalTime);
  return client.post('/attendance', body);
}

export function postCheckOut(client, record, arrivalTime, body = {}) {
  server.clock.setTime(arrivalTime);
  return client.post(`/attendance/${record.id}/check-out`, body);
}

/** Returns the record, which stays open without `checkOut`. */
export async function createAttendanceRecord(client, checkIn, checkOut) {
  const record = await readBody(postCheckIn(client, checkIn));
  return checkOut ? readBody(postCheckOut(client, record, checkOut)) : record;
}
