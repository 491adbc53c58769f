import {endOfMonth, format, parseISO, subMonths} from 'date-fns';
import {readBody} from '../scriptedServer.js';

const FINALISED_RUN_COUNT = 3;

function getMonth(today, monthsAgo) {
  const date = subMonths(parseISO(today), monthsAgo);
  return {
    periodStart: format(date, 'yyyy-MM-01'),
    periodEnd: format(endOfMonth(date), 'yyyy-MM-dd'),
  };
}

/** Finalises the last three months, and leaves this month as a draft with one edited payslip. */
export async function seedData({server, clients: {hrManager}, today}) {
  for (let monthsAgo = FINALISED_RUN_COUNT; monthsAgo > 0; monthsAgo--) {
    const period = getMonth(today, monthsAgo);
    server.clock.setTime(`${period.periodEnd}T15:00:00Z`);
    const run = await readBody(hrManager.post('/payroll', period));
    await readBody(hrManager.post(`/payroll/${run.id}/finalise`));
  }

  server.clock.resetTime();
  const draft = await readBody(hrManager.post('/payroll', getMonth(today, 0)));
  const {items} = await readBody(
    hrManager.get('/payslips', {runId: draft.id, search: 'Anika Verma'}),
  );
  await readBody(hrManager.patch(`/payslips/${items[0].id}`, {allowances: '400'}));
}
