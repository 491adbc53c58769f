import {sortUpcomingFirst} from './leaveOrder';

test('lists upcoming leave from the soonest, then the rest from the latest', () => {
  const requests = ['2026-01-05', '2026-08-03', '2026-02-02', '2026-02-09'].map(start => ({
    id: start,
    start,
  }));

  expect(sortUpcomingFirst(requests, '2026-02-02').map(request => request.start)).toEqual([
    '2026-02-09',
    '2026-08-03',
    '2026-02-02',
    '2026-01-05',
  ]);
});
