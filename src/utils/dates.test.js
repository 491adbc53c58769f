import {
  countDaysBetween,
  formatInstant,
  formatRelativeDate,
  getTenantDate,
  getTenantTime,
  shiftDate,
} from './dates';

const LONDON = {
  utcOffsets: [
    {from: '2026-10-25T01:00:00Z', minutes: 0},
    {from: '2027-03-28T01:00:00Z', minutes: 60},
    {from: '2027-10-31T01:00:00Z', minutes: 0},
  ],
};
const buildTenant = minutes => ({utcOffsets: [{from: '2026-01-01T00:00:00Z', minutes}]});

test.each([
  ['2027-03-28T00:59:59Z', '00:59'],
  ['2027-03-28T01:00:00Z', '02:00'],
  ['2027-10-31T00:59:59Z', '01:59'],
  ['2027-10-31T01:00:00Z', '01:00'],
])('shows %s in London as %s', (instant, expectedTime) => {
  expect(getTenantTime(LONDON, instant)).toBe(expectedTime);
});

test.each([
  [330, '2027-01-10T18:29:59Z', '2027-01-10'],
  [330, '2027-01-10T18:30:00Z', '2027-01-11'],
  [345, '2026-12-31T18:15:00Z', '2027-01-01'],
  [-210, '2027-01-10T03:29:59Z', '2027-01-09'],
])('at an offset of %i minutes, %s is on %s', (minutes, instant, expectedDate) => {
  expect(getTenantDate(buildTenant(minutes), instant)).toBe(expectedDate);
});

test('uses the first offset for an earlier instant', () => {
  expect(getTenantTime(buildTenant(330), '2020-01-01T00:00:00Z')).toBe('05:30');
});

test.each([
  ['2027-03-27', 2, '2027-03-29'],
  ['2027-10-30', 2, '2027-11-01'],
  ['2028-02-28', 1, '2028-02-29'],
  ['2027-01-01', -1, '2026-12-31'],
])('%s and %i days is %s', (startDate, dayCount, endDate) => {
  expect(shiftDate(startDate, dayCount)).toBe(endDate);
  expect(countDaysBetween(startDate, endDate)).toBe(dayCount);
});

test.each([
  ['2026-12-31', 'Yesterday'],
  ['2027-01-01', 'Today'],
  ['2027-01-02', 'Tomorrow'],
  ['2027-01-14', 'Thu 14 Jan'],
  ['2026-12-30', '30 Dec 2026'],
])('on 1 January 2027, calls %s "%s"', (date, expectedText) => {
  expect(formatRelativeDate(date, '2027-01-01')).toBe(expectedText);
});

test.each([
  ['2027-01-10T18:30:00Z', 'Today, 00:00'],
  ['2027-01-10T18:29:00Z', 'Yesterday, 23:59'],
])("names the day of %s in the tenant's time zone", (instant, expectedText) => {
  expect(formatInstant(buildTenant(330), instant, '2027-01-11')).toBe(expectedText);
});
