import {findTeamCounts, listShortcuts} from './peopleSections';

test.each([
  ['a working day', '2026-02-02', {present: 2, dayOff: 0}, {present: 2, dayOff: 0}],
  ['a day off', '2026-02-02', {present: 0, dayOff: 2}, undefined],
  ["yesterday's response", '2026-02-01', {present: 2, dayOff: 0}, undefined],
  ['scope "own"', '2026-02-02', null, undefined],
])("finds the team's counts of %s", (_, today, rosterCounts, expectedCounts) => {
  expect(findTeamCounts({today, attendance: {rosterCounts}}, '2026-02-02')).toEqual(expectedCounts);
});

test.each([
  ['an employee', {}, ['Request leave', 'My payslips', 'My documents']],
  ['an unlinked member', {employeeId: null}, []],
  ['a read-only plan', {isReadOnly: true}, ['My payslips', 'My documents']],
  ['a role with payroll alone', {hasPermission: name => name === 'payroll:view'}, ['My payslips']],
])('lists the shortcuts for %s', (_, overrides, expectedTitles) => {
  const shortcuts = listShortcuts({employeeId: 'ben', hasPermission: () => true, ...overrides});

  expect(shortcuts.map(shortcut => shortcut.title)).toEqual(expectedTitles);
});
