import {normalizeAmountSearch} from './normalizeAmountSearch';

test.each([
  ['2,55', '2.55'],
  ['1,200', '1200'],
  ['1,200.50', '1200.50'],
  ['−£2,400.00', '2400.00'],
  ['Rent, May', 'Rent, May'],
])('searches for "%s" as "%s"', (search, expected) => {
  expect(normalizeAmountSearch(search)).toBe(expected);
});
