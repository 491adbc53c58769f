import {readBody} from './factories.js';

/** Defaults to annual leave from Monday 2 to Friday 6 February 2026. */
export function sendLeaveRequest(
  client,
  {start = '2026-02-02', end = '2026-02-06', ...fields} = {},
) {
  return client.post('/leave', {type: 'annual', start, end, ...fields});
}

export function createLeaveRequest(client, fields) {
  return readBody(sendLeaveRequest(client, fields));
}

export async function createApprovedLeave(approver, {employeeId}, fields) {
  const request = await createLeaveRequest(approver, {employeeId, ...fields});
  return readBody(approver.post(`/leave/${request.id}/approve`));
}

export function createUnpaidLeave(approver, employee, start, end = start) {
  return createApprovedLeave(approver, employee, {type: 'unpaid', start, end});
}

export async function getBalance(client, {employeeId}) {
  const {balance} = await readBody(client.get(`/leave/balances/${employeeId}`));
  return balance;
}

export function createHoliday(admin, date, name = 'Bank holiday') {
  return readBody(admin.post('/holidays', {date, name}));
}
