import {readBody} from './factories.js';

export const FEBRUARY = {periodStart: '2026-02-01', periodEnd: '2026-02-28'};
export const MARCH = {periodStart: '2026-03-01', periodEnd: '2026-03-31'};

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
