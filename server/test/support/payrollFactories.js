import {createEmployeeMember} from './employeeFactories.js';
import {createTenant, readBody} from './factories.js';

export const FEBRUARY = {periodStart: '2026-02-01', periodEnd: '2026-02-28'};
export const MARCH = {periodStart: '2026-03-01', periodEnd: '2026-03-31'};
export const SELF_SERVICE = {leave: ['view', 'create'], payroll: ['view']};

/** A tenant with one self-service employee, who has 10 annual days and a base salary of 3000. */
export async function createTenantWithEmployee(employeeFields = {}, tenantFields = {}) {
  const {admin, tenant} = await createTenant(tenantFields);
  const employee = await createEmployeeMember(admin, {
    permissions: SELF_SERVICE,
    baseSalary: '3000',
    leaveBalance: {annual: 10},
    ...employeeFields,
  });
  return {admin, tenant, employee};
}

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

export async function listPayslips(client, query) {
  const {items} = await readBody(client.get('/payslips', query));
  return items;
}

/** Returns the draft run and its first payslip by name. */
export async function createRun(client, period = FEBRUARY) {
  const run = await readBody(client.post('/payroll', period));
  const [payslip] = await listPayslips(client, {runId: run.id});
  return {run, payslip};
}

export async function createFinalisedRun(client, period) {
  const {run, payslip} = await createRun(client, period);
  return {run: await readBody(client.post(`/payroll/${run.id}/finalise`)), payslip};
}

/** Awaits simultaneous requests, and returns the sorted error code or "ok" of each. */
export async function listOutcomes(pendingResponses) {
  const responses = await Promise.all(pendingResponses);
  return responses.map(response => (response.ok ? 'ok' : response.body.code)).sort();
}
