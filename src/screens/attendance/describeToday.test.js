import {describeToday} from './describeToday';

const tenant = {
  lateThreshold: '09:15',
  workWeek: [1, 2, 3, 4, 5],
  utcOffsets: [{from: '2026-01-01T00:00:00Z', minutes: 0}],
};

test.each([
  ['early on a working day', '2026-02-02T08:00:00Z', undefined, 'On time until 09:15'],
  ['late on a working day', '2026-02-02T09:16:00Z', undefined, 'No time recorded today'],
  ['outside the work week', '2026-02-01T08:00:00Z', undefined, 'Not a working day'],
  [
    'on a holiday',
    '2026-02-02T08:00:00Z',
    {status: 'dayOff', holidayName: 'Founding Day'},
    'Founding Day',
  ],
  ['on leave', '2026-02-02T08:00:00Z', {status: 'onLeave', leaveDays: 1}, 'Approved leave'],
])('describes a day without records %s', (_, now, day, expectedDetail) => {
  expect(describeToday({status: 'ready', records: [], day, tenant, now}).detail).toBe(
    expectedDetail,
  );
});

test.each([
  [{status: 'dayOff', holidayName: 'Founding Day'}, 'Day off'],
  [{status: 'onLeave', leaveDays: 1}, 'Day off'],
  [{status: 'onLeave', leaveDays: 0.5}, 'Not checked in'],
])('gives the day %j the title "%s"', (day, expectedTitle) => {
  const now = '2026-02-02T08:00:00Z';

  expect(describeToday({status: 'ready', records: [], day, tenant, now}).title).toBe(expectedTitle);
});
