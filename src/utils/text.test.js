import {formatCount, getInitials, matchesSearch, preventLineBreaks} from './text';

test.each([
  [0, '0 tasks'],
  [1, '1 task'],
  [1200, '1,200 tasks'],
])('counts %i as "%s"', (count, expectedText) => {
  expect(formatCount(count, 'task')).toBe(expectedText);
});

test.each([
  [' ann  van Dijk ', 'AD'],
  ['Ann', 'A'],
  ['𠮷田 太郎', '𠮷太'],
  ['', ''],
])('gives "%s" the initials "%s"', (name, expectedInitials) => {
  expect(getInitials(name)).toBe(expectedInitials);
});

test.each([
  ['JOSE', true],
  [' garcía  jos ', true],
  ['jose smith', false],
  ['.*', false],
])('matching "José García" with "%s" is %s', (search, isMatch) => {
  expect(matchesSearch('José García', search)).toBe(isMatch);
});

test('leaves no break opportunity in a date range', () => {
  expect(preventLineBreaks('18–22 Jan')).toBe('18–\u206022\u00a0Jan');
});
