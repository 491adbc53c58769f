import {listWorkingDates} from './workingDates';

const CALENDAR = {workWeek: [1, 2, 3, 4, 5], holidays: []};

test('counts 7 working days from 6 to 16 February 2026', () => {
  expect(listWorkingDates({start: '2026-02-06', end: '2026-02-16'}, CALENDAR)).toHaveLength(7);
});

test('lists one working day across the clock change of March 2026', () => {
  expect(listWorkingDates({start: '2026-03-28', end: '2026-03-30'}, CALENDAR)).toEqual([
    '2026-03-30',
  ]);
});

test('follows a work week that includes Sunday, and skips holidays', () => {
  const calendar = {workWeek: [7, 1, 2, 3, 4], holidays: [{date: '2026-02-09'}]};

  expect(listWorkingDates({start: '2026-02-06', end: '2026-02-10'}, calendar)).toEqual([
    '2026-02-08',
    '2026-02-10',
  ]);
});
