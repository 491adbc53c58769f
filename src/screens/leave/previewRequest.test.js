import {previewRequest} from './previewRequest';

const WEEK = {type: 'annual', start: '2026-02-02', end: '2026-02-06', isHalfDay: false};
const CONTEXT = {
  workWeek: [1, 2, 3, 4, 5],
  holidays: [],
  employeeBalance: {balance: {annual: 10, sick: 1}, pendingDays: {annual: 6, sick: 0}},
};

test('counts pending days against the annual balance', () => {
  expect(previewRequest(WEEK, CONTEXT).problem).toEqual({
    code: 'insufficient_leave_balance',
    availableDays: 4,
  });
});

test('does not count the edited request against itself', () => {
  const request = {...WEEK, end: '2026-02-04', days: 3};

  expect(previewRequest(WEEK, {...CONTEXT, request})).toMatchObject({days: 5, availableDays: 7});
});

test('lets sick leave go below zero', () => {
  expect(previewRequest({...WEEK, type: 'sick'}, CONTEXT).problem).toBeUndefined();
});

test('counts a half day as 0.5', () => {
  expect(previewRequest({...WEEK, end: WEEK.start, isHalfDay: true}, CONTEXT).days).toBe(0.5);
});

test.each([
  ['2026-02-06', '2026-02-05', 'end_before_start'],
  ['2026-02-07', '2026-02-08', 'no_working_days'],
  ['2026-01-01', '2027-01-02', 'range_too_long'],
])('refuses %s to %s with %s', (start, end, code) => {
  expect(previewRequest({...WEEK, start, end}, CONTEXT).problem).toEqual({code});
});
