import {applyEffectsToHistory, countWorkedMinutes} from './attendanceDays';

const TENANT_CONTEXT = {today: '2026-02-03', tenant: {workWeek: [1, 2, 3, 4, 5]}};
const HISTORY = {employeeId: 'ann', from: '2026-02-01', to: '2026-02-28', days: []};

function createCheckInEffect(date, values) {
  const record = {id: date, employeeId: 'ann', date, checkIn: `${date}T09:00:00Z`, ...values};
  return {type: 'create', recordId: date, values: record, isPending: true};
}

test('adds a day for a queued check-in that the cached history lacks', () => {
  const effects = [createCheckInEffect('2026-02-03', {isLate: true})];

  expect(applyEffectsToHistory(HISTORY, effects, TENANT_CONTEXT)).toMatchObject([
    {date: '2026-02-03', status: 'late', isPending: true},
  ]);
});

test("shows yesterday's queued check-in without a check-out as incomplete", () => {
  const effects = [createCheckInEffect('2026-02-02')];

  expect(applyEffectsToHistory(HISTORY, effects, TENANT_CONTEXT)[0].status).toBe('incomplete');
});

test("ignores another employee's queued record", () => {
  const effects = [createCheckInEffect('2026-02-03', {employeeId: 'ben'})];

  expect(applyEffectsToHistory(HISTORY, effects, TENANT_CONTEXT)).toEqual([]);
});

test('counts an open record up to now, after the completed ones', () => {
  const records = [
    {checkIn: '2026-02-03T09:00:00Z', checkOut: '2026-02-03T12:00:00Z'},
    {checkIn: '2026-02-03T13:00:00Z', checkOut: null},
  ];

  expect(countWorkedMinutes(records, new Date('2026-02-03T13:30:00Z'))).toBe(210);
});

test('counts 08:00:40 to 17:00:00 as nine hours', () => {
  const record = {checkIn: '2026-02-03T08:00:40Z', checkOut: '2026-02-03T17:00:00Z'};

  expect(countWorkedMinutes([record])).toBe(540);
});
