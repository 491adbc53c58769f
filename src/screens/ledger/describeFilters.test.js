import {describeFilters} from './describeFilters';

test.each([
  [{}, ''],
  [{from: '2028-02-01', to: '2028-02-29'}, 'February 2028'],
  [{from: '2028-02-01', to: '2028-02-28'}, '1 Feb 2028 to 28 Feb 2028'],
  [{from: '2026-04-01', to: '2026-05-31'}, '1 Apr 2026 to 31 May 2026'],
  [{from: '2026-05-01', to: null}, 'From 1 May 2026'],
  [{to: '2026-05-01'}, 'Until 1 May 2026'],
  [{kind: 'expense', account: 'Bank', category: 'Rent'}, 'Expenses · Bank · Rent'],
])('describes %j as "%s"', (filters, expectedText) => {
  expect(describeFilters(filters)).toBe(expectedText);
});
