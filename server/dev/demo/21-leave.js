import {readBody} from '../scriptedServer.js';
import {getTimeHoursAgo, shiftDate} from './dates.js';

const HISTORY_DAY_COUNT = 120;

// Each is [fullName, type, first day, working days, reason, action, comment].
// The first day counts working days from today, which is 0 when it is one.
const REQUESTS = [
  ['Rita Silva', 'annual', -55, 5, 'Lisbon', 'approve', 'Enjoy it'],
  ['Leo Martin', 'annual', -48, 3, '', 'approve'],
  ['Jon Kim', 'annual', -40, 4, 'Half term', 'approve'],
  ['Amir Bashir', 'sick', -34, 2, 'Flu', 'approve', 'Get well soon'],
  [
    'Rita Silva',
    'annual',
    -30,
    1,
    'Long weekend',
    'reject',
    'That is the client presentation. Could you take the week after?',
  ],
  ['Rita Silva', 'unpaid', -23, 2, 'Moving house', 'approve'],
  ['Connor Boyle', 'unpaid', -21, 3, 'Family matter', 'approve'],
  ['Priya Shah', 'annual', -15, 3, '', 'approve'],
  ['Maya Okafor', 'annual', -12, 2, '', 'approve'],
  ['Rita Silva', 'sick', -9, 0.5, 'Dentist', 'approve'],
  ['Freya Lindqvist', 'annual', -6, 14, 'Visiting family in Sweden', 'approve'],
  ['Hana Sato', 'annual', -2, 5, 'Skiing', 'approve'],
  ['Andre Campbell', 'sick', -1, 3, 'Sprained wrist', 'approve'],
  ['Ewan Fraser', 'annual', 0, 2, '', 'approve'],
  ['Dan Walsh', 'annual', 8, 2, 'Wedding', 'approve'],
  ['Rita Silva', 'annual', 30, 3, 'Spring break', 'approve'],
  ['Isla McGregor', 'annual', 18, 2, '', 'cancel'],
  ['Jon Kim', 'annual', 5, 5, 'Family visit'],
  ['Kwame Asante', 'annual', 7, 3, 'School play and a long weekend'],
  ['Rita Silva', 'unpaid', 13, 2, 'Exam revision'],
  ['Zoë Lambert', 'annual', 11, 0.5, 'Parents’ evening'],
  ['Mei Chen', 'annual', 22, 8, 'Visiting my parents'],
];

/** Returns a function from an offset in working days to its date. */
async function loadCalendar({clients, tenant, today}) {
  const {items: holidays} = await readBody(clients.admin.get('/holidays'));
  const dates = Array.from({length: 2 * HISTORY_DAY_COUNT}, (_, index) =>
    shiftDate(today, index - HISTORY_DAY_COUNT),
  ).filter(
    date =>
      tenant.workWeek.includes(new Date(date).getUTCDay() || 7) &&
      !holidays.some(holiday => holiday.date === date),
  );
  const todayIndex = dates.findIndex(date => date >= today);
  return offset => dates[todayIndex + offset];
}

export async function seedData(demo) {
  const {server, clients, employees, employeesByLogin} = demo;
  const getDate = await loadCalendar(demo);
  // The opening balances precede the history below.
  await server.dependencies.pool.query('update leave_balance_entries set created_at = $1', [
    getTimeHoursAgo(HISTORY_DAY_COUNT * 24),
  ]);

  for (const [
    index,
    [fullName, type, offset, days, reason, action, comment],
  ] of REQUESTS.entries()) {
    const employee = employees.find(candidate => candidate.fullName === fullName);
    const requestTime = action
      ? new Date(`${getDate(Math.min(type === 'sick' ? offset : offset - 2, -1))}T08:30:00Z`)
      : getTimeHoursAgo((REQUESTS.length - index) * 9);
    server.clock.setTime(requestTime);
    const request = await readBody(
      clients.hrManager.post('/leave', {
        employeeId: employee.id,
        type,
        reason,
        start: getDate(offset),
        end: getDate(offset + Math.ceil(days) - 1),
        isHalfDay: days === 0.5,
      }),
    );
    if (action) {
      const hrApprover =
        employee === employeesByLogin.hrManager ? clients.admin : clients.hrManager;
      const approver =
        employee.managerId === employeesByLogin.manager.id ? clients.manager : hrApprover;
      await readBody(approver.post(`/leave/${request.id}/${action}`, {comment}));
    }
  }

  server.clock.setTime(getTimeHoursAgo(5));
  await readBody(
    clients.manager.post('/leave/adjustments', {
      employeeId: employeesByLogin.employee.id,
      type: 'annual',
      days: 1,
      reason: 'Day in lieu for a Saturday site visit',
    }),
  );
}
