import {formatPayPeriod, isOneMonthLong} from './payPeriods';

test.each([
  ['2026-02-01', '2026-02-28', true],
  ['2028-02-01', '2028-02-28', false],
  ['2026-02-15', '2026-03-14', true],
  ['2026-02-01', '2026-02-14', false],
  ['2026-01-01', '2026-02-28', false],
])('%s to %s is one month long: %s', (periodStart, periodEnd, expected) => {
  expect(isOneMonthLong({periodStart, periodEnd})).toBe(expected);
});

test.each([
  ['2026-02-01', '2026-02-28', 'February 2026'],
  ['2026-02-15', '2026-03-14', '15 Feb – 14 Mar 2026'],
  ['2025-12-15', '2026-01-14', '15 Dec 2025 – 14 Jan 2026'],
])('formats %s to %s as %s', (periodStart, periodEnd, expected) => {
  expect(formatPayPeriod({periodStart, periodEnd})).toBe(expected);
});
